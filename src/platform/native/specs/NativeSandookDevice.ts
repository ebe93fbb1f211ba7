import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** Implemented by `SandookDeviceModule` in `android/` and `ios/`. Codegen reads this file. */
export interface Spec extends TurboModule {
  /** Milliseconds since boot, including deep sleep, which `performance.now()` leaves out. */
  getElapsedRealtime(): number;
  /** Does nothing on iOS, which has no API for it. */
  setScreenshotsBlocked(isBlocked: boolean): void;
  /** Resolves when the print dialog opens on Android, and when it closes on iOS. */
  printHtml(html: string, jobName: string): Promise<void>;
  /** "Cancel" in the system's language, for Android's biometric prompt. iOS labels its own. */
  getCancelLabel(): string;
  /** Records the current set of enrolled biometrics for `hasBiometricEnrollmentChanged`. */
  recordBiometricEnrollment(): Promise<void>;
  /** Always false on iOS, where the keychain itself invalidates the entry. */
  hasBiometricEnrollmentChanged(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SandookDevice');
