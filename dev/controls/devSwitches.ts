import type { FakeServices } from '../fakes/createFakeServices';
import { BILLING_OUTCOMES, SUBSCRIPTION_STATES } from '../fakes/fakeBilling';
import { SHARE_OUTCOMES } from '../fakes/fakeFileSharing';
import { STORAGE_FAULTS } from '../fakes/fakeStorage';
import { createObservable, type Observable } from '../fakes/observable';
import { FAULT_TYPES } from '../server/faultTypes';
import { ZONE_IDS } from '../server/fixtureIds';
import { sendControlRequest } from './providerControl';

/** One setting of the stand-ins, as the preview's panel and the phone's dev menu offer it. */
export interface DevSwitch extends Pick<Observable<string>, 'get' | 'set'> {
  label: string;
  options: string[];
  subscribe: (listener: () => void) => () => void;
}

export function createSwitch<Value>(
  label: string,
  observable: Observable<Value>,
  values: readonly NoInfer<Value>[],
): DevSwitch {
  return {
    label,
    options: values.map(String),
    subscribe: observable.subscribe,
    get: () => String(observable.get()),
    set: option => values.filter(value => String(value) === option).forEach(observable.set),
  };
}

function createProviderSwitches(baseUrl: string): DevSwitch[] {
  function createRemoteSwitch(
    label: string,
    options: [string, ...string[]],
    applyOption: (option: string) => Promise<unknown>,
  ): DevSwitch {
    const observable = createObservable(options[0]);
    observable.subscribe(option => void applyOption(option));
    return createSwitch(label, observable, options);
  }

  return [
    createRemoteSwitch('Provider fault', ['none', ...FAULT_TYPES], async type => {
      await sendControlRequest(baseUrl, 'DELETE', 'faults');
      if (type !== 'none') {
        await sendControlRequest(baseUrl, 'POST', 'faults', { type });
      }
    }),
    createRemoteSwitch('Latency in ms', ['0', '150', '1000', '5000'], latency =>
      sendControlRequest(baseUrl, 'PUT', 'latency', { latencyMs: Number(latency) }),
    ),
    createRemoteSwitch('Status of example.net', ['pending', 'active', 'moved'], status =>
      sendControlRequest(baseUrl, 'PUT', `zones/${ZONE_IDS.exampleNet}`, { status }),
    ),
  ];
}

export function createDevSwitches(services: FakeServices): DevSwitch[] {
  return [
    createSwitch('Network connected', services.networkStatus.isConnected, [true, false]),
    ...createProviderSwitches(services.providerBaseUrl),
    createSwitch('App state', services.appLifecycle.status, ['active', 'inactive', 'background']),
    createSwitch('Enrolled biometrics', services.biometrics.biometryType, [
      'faceId',
      'fingerprint',
      null,
    ]),
    createSwitch('Biometric prompt', services.biometrics.promptResult, [
      'success',
      'cancelled',
      'failed',
    ]),
    createSwitch('Notification prompt', services.notifications.promptResult, ['granted', 'denied']),
    createSwitch('Subscription', services.billing.subscription, SUBSCRIPTION_STATES),
    createSwitch('Billing outcome', services.billing.outcome, BILLING_OUTCOMES),
    createSwitch('Ad loads', services.isAdLoaded, [true, false]),
    createSwitch('Share sheet', services.fileSharing.outcome, SHARE_OUTCOMES),
    createSwitch('Storage fault', services.keyValueStorage.fault, STORAGE_FAULTS),
  ];
}

/** Sends the app to the background for `durationMs` of its clock, and brings it back. */
export function simulateResume({ appLifecycle, clock }: FakeServices, durationMs: number): void {
  appLifecycle.status.set('inactive');
  appLifecycle.status.set('background');
  clock.advance(durationMs);
  appLifecycle.status.set('active');
}
