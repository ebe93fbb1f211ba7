import { dequal } from 'dequal';

/** Returns `previous` if it equals `next`, so that subscribers see no change. */
export function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && dequal(previous, next) ? previous : next;
}
