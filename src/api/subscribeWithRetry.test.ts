import { type Observer, subscribeWithRetry } from './subscribeWithRetry';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSubscription() {
  const observers: Observer<string>[] = [];
  const detachListener = jest.fn();
  const listener = jest.fn();
  const unsubscribe = subscribeWithRetry<string>(observer => {
    observers.push(observer);
    return Promise.resolve(detachListener);
  }, listener);
  return { observers, detachListener, listener, unsubscribe };
}

test('delivers values again after a listener error', async () => {
  const { observers, listener } = createSubscription();

  observers[0]?.onError();
  await jest.runAllTimersAsync();
  observers[1]?.onValue('changed');

  expect(listener).toHaveBeenCalledWith('changed');
});

test('does not attach again after unsubscribing', async () => {
  const { observers, unsubscribe } = createSubscription();
  observers[0]?.onError();

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(observers).toHaveLength(1);
});

test('detaches a listener that attaches after unsubscribing', async () => {
  const { detachListener, unsubscribe } = createSubscription();

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(detachListener).toHaveBeenCalledTimes(1);
});
