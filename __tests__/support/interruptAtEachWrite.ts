import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestContext, type TestContext } from './createTestServices';
import { resetStores, restartApp } from './libraryFixtures';

interface Scenario<State> {
  arrange(context: TestContext): Promise<State>;
  act(context: TestContext, state: State): Promise<unknown>;
  /** Runs after the restart. */
  verify(context: TestContext, state: State): Promise<void>;
}

const PARTIAL_COPY_BYTES = 100;

/**
 * Runs `action` as a process that is killed after `allowedCount` writes: every later write fails,
 * cleanup included, and a copy in progress leaves a truncated file. Resolves to whether it was killed.
 */
async function runUntilWrite(
  context: TestContext,
  allowedCount: number,
  action: () => Promise<unknown>,
) {
  const { files } = context.services;
  const originalFiles = { ...files };
  const { setItem, removeItem } = AsyncStorage;
  let writeCount = 0;

  function limitWrite<Args extends unknown[]>(
    write: (...args: Args) => Promise<void>,
    writePartially?: (...args: Args) => Promise<void>,
  ) {
    return async (...args: Args) => {
      writeCount += 1;
      if (writeCount <= allowedCount) return write(...args);
      if (writeCount === allowedCount + 1) await writePartially?.(...args);
      throw new Error(`process was killed after ${allowedCount} writes`);
    };
  }

  files.copy = limitWrite(files.copy, async (sourceUri, destinationUri) => {
    const head = await files.readBytes(sourceUri, { offset: 0, length: PARTIAL_COPY_BYTES });
    await files.writeBytes(destinationUri, head);
  });
  files.move = limitWrite(files.move);
  files.remove = limitWrite(files.remove);
  AsyncStorage.setItem = limitWrite(setItem);
  AsyncStorage.removeItem = limitWrite(removeItem);
  try {
    await action();
  } catch (error) {
    if (writeCount <= allowedCount) throw error;
  } finally {
    Object.assign(files, originalFiles);
    Object.assign(AsyncStorage, { setItem, removeItem });
  }
  return writeCount > allowedCount;
}

/** Runs the scenario once for each write of `act`, killed at that write, and once to its end. */
export async function interruptAtEachWrite<State>({ arrange, act, verify }: Scenario<State>) {
  let wasKilled = true;
  for (let allowedCount = 0; wasKilled; allowedCount++) {
    const context = createTestContext();
    try {
      await resetStores();
      const state = await arrange(context);
      wasKilled = await runUntilWrite(context, allowedCount, () => act(context, state));
      if (allowedCount === 0 && !wasKilled) throw new Error('act made no write');
      await restartApp(context);
      await verify(context, state);
    } finally {
      await context.services.dispose();
    }
  }
}
