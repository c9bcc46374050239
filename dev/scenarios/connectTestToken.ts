import { addConnection } from '../../src/store/connections/connectionThunks';
import { inspectToken } from '../../src/store/connections/inspectToken';
import type { AppStore } from '../../src/store/createAppStore';
import { TEST_TOKENS, type TestTokenName } from '../server/testTokens';

/** Connects a test token as Add Connection does, and resolves the id of the new connection. */
export async function connectTestToken(store: AppStore, tokenName: TestTokenName): Promise<string> {
  const { secret, label } = TEST_TOKENS[tokenName];
  const inspection = await store.dispatch(inspectToken(secret));
  if (inspection.status !== 'usable') {
    throw new Error(`Test token "${tokenName}" cannot connect: ${JSON.stringify(inspection)}`);
  }
  return store.dispatch(addConnection(label, inspection));
}
