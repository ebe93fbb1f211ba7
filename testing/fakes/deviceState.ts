import { createStore } from 'zustand/vanilla';

import type { AppLifecycle, Connectivity, InstanceLock } from '../../src/platform/types';

/** A flag that starts as true and notifies its listeners only of a change. */
function createObservableFlag() {
  const store = createStore<boolean>(() => true);
  return {
    getValue: store.getState,
    setValue: (value: boolean) => store.setState(value, true),
    subscribe: (listener: (value: boolean) => void) => store.subscribe(value => listener(value)),
  };
}

export interface ManualConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createManualConnectivity(): ManualConnectivity {
  const { getValue, setValue, subscribe } = createObservableFlag();
  return { isOnline: getValue, setOnline: setValue, subscribe };
}

export interface ManualLifecycle extends AppLifecycle {
  setInForeground(isInForeground: boolean): void;
}

export function createManualLifecycle(): ManualLifecycle {
  const { getValue, setValue, subscribe } = createObservableFlag();
  return { isInForeground: getValue, setInForeground: setValue, subscribe };
}

/** Behaves as in a browser: a second `acquireLock` takes the lock from the first. */
export function createMemoryInstanceLock(): InstanceLock {
  let holder: { onLost: () => void } | null = null;
  return {
    acquireLock(onLost) {
      holder?.onLost();
      const acquired = { onLost };
      holder = acquired;
      return Promise.resolve(() => {
        if (holder === acquired) {
          holder = null;
        }
      });
    },
  };
}
