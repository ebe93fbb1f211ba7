import * as z from 'zod';

import { defineOperation } from '../../src/domain/operations/defineOperation';
import { createAccountRecord } from '../../testing/server/accountRecord';
import { setUpTestServer } from '../../testing/server/testServer';
import { defineHandler } from './defineHandler';
import { routeOperation } from './routeOperation';

const server = setUpTestServer();

const greetOperation = defineOperation<string>()('greet', z.object({ greeting: z.string() }));
const greetHandler = defineHandler(greetOperation, ({ caller }, { greeting }) =>
  Promise.resolve(`${greeting}, ${caller.display_name}`),
);
const GREET_REQUEST = { name: 'greet', input: { greeting: 'Namaste' } };

function sendRequest(callerId: string | null, request: unknown) {
  return routeOperation([greetHandler], server.dependencies, callerId, request);
}

test('runs the named handler as the caller', async () => {
  const user = await createAccountRecord(server, { display_name: 'Meera' });

  await expect(sendRequest(user.id, GREET_REQUEST)).resolves.toBe('Namaste, Meera');
});

test.each([null, 'greet', { name: 'missing', input: {} }])(
  'refuses the request %j',
  async request => {
    await expect(sendRequest(null, request)).rejects.toMatchObject({ code: 'invalid_input' });
  },
);

test('refuses input that does not match the schema', async () => {
  const user = await createAccountRecord(server);

  const reply = sendRequest(user.id, { name: 'greet', input: { greeting: 1 } });

  await expect(reply).rejects.toMatchObject({ code: 'invalid_input' });
});

test('refuses a request without a caller', async () => {
  await expect(sendRequest(null, GREET_REQUEST)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('refuses a caller whose account is deleted', async () => {
  const user = await createAccountRecord(server, { deleted_at: server.clock.getTime() });

  const reply = sendRequest(user.id, GREET_REQUEST);

  await expect(reply).rejects.toMatchObject({ code: 'account_deleted' });
});
