import type { StoreApi } from 'zustand/vanilla';

/** A service's state as others see it: they read and subscribe, and only the service writes. */
export type ObservableState<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;
