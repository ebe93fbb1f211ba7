import { createStore } from 'zustand/vanilla';

import type { ServerApi } from '../../src/api/serverApi';
import { verifySignInCodeOperation } from '../../src/domain/operations/accountOperations';

/** The last sign-in code that the server accepted from this app. */
export const verifiedCodeStore = createStore<string | null>(() => null);

/** Returns `api`, with each accepted code also written to `verifiedCodeStore`. */
export function recordVerifiedCodes(api: ServerApi): ServerApi {
  return {
    ...api,
    async callOperation(operation, input) {
      const reply = await api.callOperation(operation, input);
      if (operation.name === verifySignInCodeOperation.name) {
        verifiedCodeStore.setState(verifySignInCodeOperation.inputSchema.parse(input).code);
      }
      return reply;
    },
  };
}
