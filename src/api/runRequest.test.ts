import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { REQUEST_TIMEOUT_MS } from '../domain/limits';
import { runRequest } from './runRequest';

afterEach(() => jest.useRealTimers());

function rejectWithDetails(details: unknown) {
  return () => Promise.reject(new FunctionsError('failed-precondition', 'Refused', details));
}

test("keeps the code and details of the server's refusal", async () => {
  const failure = { code: 'asset_limit_reached', details: { limit: 5 } };

  await expect(runRequest(rejectWithDetails(failure))).rejects.toMatchObject(failure);
});

test('reports a code from a newer server as unknown', async () => {
  const reply = runRequest(rejectWithDetails({ code: 'future_code', details: {} }));

  await expect(reply).rejects.toMatchObject({ code: 'unknown' });
});

test('does not report a disabled sign-in record as a deletion, which would erase the device', async () => {
  const reply = runRequest(() =>
    Promise.reject(new FirebaseError('auth/user-disabled', 'Disabled')),
  );

  await expect(reply).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('rejects with timeout when no reply comes', async () => {
  jest.useFakeTimers();
  const reply = runRequest(() => new Promise(() => undefined));

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(reply).rejects.toMatchObject({ code: 'timeout' });
});
