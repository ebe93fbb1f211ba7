const POLL_INTERVAL_MS = 20;

/** Polls `getValue` until its result is truthy, and resolves to that result. */
export async function waitUntil<Value>(
  getValue: () => Value | false | null | undefined | Promise<Value | false | null | undefined>,
  timeoutMs = 30_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`No truthy result within ${timeoutMs} ms from: ${getValue.toString()}`);
}
