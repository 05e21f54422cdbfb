import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { listKeys, readRecords, writeRecord } from '@/stores/storage';

const schema = z.object({ name: z.string().min(1) });

async function readQuarantinedValues() {
  return (await AsyncStorage.multiGet(await listKeys('quarantine:'))).map(([, value]) => value);
}

beforeEach(() => AsyncStorage.clear());

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['data that fails the schema', '{"version":1,"data":{"name":""}}'],
  ['a newer format version', '{"version":2,"data":{"name":"a"}}'],
])('readRecords quarantines %s and returns the other records', async (_, json) => {
  await AsyncStorage.setItem('invalid', json);
  await writeRecord('valid', schema, { name: 'आशा' });
  expect(await readRecords(['invalid', 'valid'], schema)).toEqual([{ name: 'आशा' }]);
  expect(await readQuarantinedValues()).toEqual([json]);
});

test('writeRecord does not replace the quarantined value of its key', async () => {
  await AsyncStorage.setItem('key', 'not JSON');
  await readRecords(['key'], schema);
  await writeRecord('key', schema, { name: 'a' });
  expect(await readQuarantinedValues()).toEqual(['not JSON']);
});

test('readRecords keeps an invalid value when storage is too full to quarantine it', async () => {
  await AsyncStorage.setItem('invalid', 'not JSON');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(readRecords(['invalid'], schema)).rejects.toMatchObject({ code: 'storageFull' });
  expect(await AsyncStorage.getItem('invalid')).toBe('not JSON');
});

test('writeRecord rejects a record that could not be read back', async () => {
  await expect(writeRecord('key', schema, { name: '' })).rejects.toThrow();
  expect(await listKeys('')).toEqual([]);
});
