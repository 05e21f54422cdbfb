import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createProfileCollection } from '@/stores/createProfileCollection';

const notes = createProfileCollection('note', z.object({ id: z.string(), profileId: z.string() }));
const getLoadedRecords = () => notes.useStore.getState().records;

beforeEach(async () => {
  await AsyncStorage.clear();
  await notes.load('asha');
});

test('put keeps a record of another profile out of the state', async () => {
  await notes.put({ id: '1', profileId: 'ravi' });
  expect(getLoadedRecords()).toEqual([]);
  expect(await notes.getRecords('ravi')).toHaveLength(1);
});

test('put leaves the state unchanged when the write fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('I/O error'));
  await expect(notes.put({ id: '1', profileId: 'asha' })).rejects.toThrow('I/O error');
  expect(getLoadedRecords()).toEqual([]);
});

test('load hides the previous profile’s records at once', async () => {
  await notes.put({ id: '1', profileId: 'asha' });
  const loading = notes.load('ravi');
  expect(notes.useStore.getState()).toMatchObject({ records: [], isLoading: true });
  await loading;
});

test('moveAll keeps the id of each record', async () => {
  await notes.put({ id: '1', profileId: 'ravi' });
  await notes.moveAll('ravi', 'asha');
  expect(await notes.listIds()).toEqual([{ id: '1', profileId: 'asha' }]);
});

test('removeAll removes only the records of its profile', async () => {
  await notes.put({ id: '1', profileId: 'ravi' });
  await notes.put({ id: '2', profileId: 'asha' });
  await notes.removeAll('ravi');
  expect(await notes.listIds()).toEqual([{ id: '2', profileId: 'asha' }]);
});
