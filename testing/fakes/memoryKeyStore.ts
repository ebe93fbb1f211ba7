import type { BiometricResult, BiometricSensor, KeyStore } from '../../src/platform/types';
import { createFaultInjector, type FaultInjector } from './faultInjector';

export interface MemoryKeyStore extends KeyStore {
  values: Map<string, string>;
  /** Clearing this simulates a change of the enrolled biometrics. */
  biometricValues: Map<string, string>;
  biometrics: { sensor: BiometricSensor | null; promptResponse: 'accept' | 'cancel' };
  faults: FaultInjector;
}

export function createMemoryKeyStore(): MemoryKeyStore {
  const values = new Map<string, string>();
  const biometricValues = new Map<string, string>();
  const biometrics: MemoryKeyStore['biometrics'] = {
    sensor: 'fingerprint',
    promptResponse: 'accept',
  };
  const faults = createFaultInjector('key_store_failed');

  function readBiometricValue(name: string): BiometricResult {
    const value = biometricValues.get(name);
    if (value === undefined) {
      return { status: 'invalidated' };
    }
    return biometrics.promptResponse === 'accept'
      ? { status: 'success', value }
      : { status: 'cancelled' };
  }

  return {
    values,
    biometricValues,
    biometrics,
    faults,
    getValue: name => faults.runAction(() => values.get(name) ?? null),
    setValue: (name, value) =>
      faults.runAction(() => {
        values.set(name, value);
      }),
    removeValue: name =>
      faults.runAction(() => {
        values.delete(name);
        biometricValues.delete(name);
      }),
    getBiometricSensor: () => Promise.resolve(biometrics.sensor),
    setBiometricValue: (name, value) =>
      faults.runAction(() => {
        const isAccepted = biometrics.promptResponse === 'accept';
        if (isAccepted) {
          biometricValues.set(name, value);
        }
        return isAccepted;
      }),
    getBiometricValue: name => faults.runAction(() => readBiometricValue(name)),
  };
}
