import type {
  AuthenticationResult,
  Biometrics,
  BiometryType,
  ScreenProtection,
} from '../../src/services/appServices';
import { createObservable, type Observable } from './observable';

interface FakeBiometrics extends Biometrics {
  biometryType: Observable<BiometryType | null>;
  promptResult: Observable<AuthenticationResult>;
  promptCount: Observable<number>;
}

export function createFakeBiometrics(): FakeBiometrics {
  const biometryType = createObservable<BiometryType | null>('faceId');
  const promptResult = createObservable<AuthenticationResult>('success');
  const promptCount = createObservable(0);
  return {
    biometryType,
    promptResult,
    promptCount,
    getBiometryType: () => Promise.resolve(biometryType.get()),
    authenticate() {
      promptCount.set(promptCount.get() + 1);
      return Promise.resolve(promptResult.get());
    },
  };
}

export function createFakeScreenProtection(): ScreenProtection & {
  isCaptureBlocked: Observable<boolean>;
} {
  const isCaptureBlocked = createObservable(false);
  return {
    isCaptureBlocked,
    setCaptureBlocked(isBlocked) {
      isCaptureBlocked.set(isBlocked);
      return Promise.resolve();
    },
  };
}
