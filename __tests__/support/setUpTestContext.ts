import { createTestContext, type TestContext } from './createTestServices';

/** Gives each test of the calling file new services, and deletes their files afterwards. */
export function setUpTestContext(): () => TestContext {
  let context: TestContext;
  beforeEach(() => {
    context = createTestContext();
  });
  afterEach(() => context.services.dispose());
  return () => context;
}
