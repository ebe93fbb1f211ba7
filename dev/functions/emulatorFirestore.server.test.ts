import { GrpcStatus } from 'firebase-admin/firestore';

import { setUpTestServer } from '../../testing/server/testServer';

const { firestore } = setUpTestServer().dependencies;

/** Rejects its first attempt with INVALID_ARGUMENT and `message`. */
function createFailingUpdate(message: string) {
  const error = Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  return jest.fn<Promise<string>, []>().mockRejectedValueOnce(error).mockResolvedValue('committed');
}

it('retries a transaction that the emulator closed', async () => {
  const runUpdate = createFailingUpdate('3 INVALID_ARGUMENT: Transaction is invalid or closed.');

  await expect(firestore.runTransaction(runUpdate)).resolves.toBe('committed');
});

it('does not retry another invalid argument', async () => {
  const runUpdate = createFailingUpdate('3 INVALID_ARGUMENT: The value is too long.');

  await expect(firestore.runTransaction(runUpdate)).rejects.toThrow('The value is too long');
});
