import type {
  AppLifecycle,
  AppStatus,
  Clipboard,
  Links,
  NetworkStatus,
} from '../../src/services/appServices';
import { createObservable, type Observable } from './observable';

export function createFakeNetworkStatus(): NetworkStatus & { isConnected: Observable<boolean> } {
  const isConnected = createObservable(true);
  return {
    isConnected,
    subscribe(listener) {
      listener(isConnected.get());
      return isConnected.subscribe(listener);
    },
  };
}

export function createFakeAppLifecycle(): AppLifecycle & { status: Observable<AppStatus> } {
  const status = createObservable<AppStatus>('active');
  return { status, getStatus: status.get, subscribe: status.subscribe };
}

interface FakeLinks extends Links {
  initialUrl: Observable<string | null>;
  /** What the app has opened outside itself. */
  openedUrls: Observable<string[]>;
  /** Delivers a deep link to the running app. */
  deliverUrl: (url: string) => void;
}

export function createFakeLinks(): FakeLinks {
  const initialUrl = createObservable<string | null>(null);
  const incomingUrl = createObservable('');
  const openedUrls = createObservable<string[]>([]);

  function openUrl(url: string): Promise<void> {
    openedUrls.set([...openedUrls.get(), url]);
    return Promise.resolve();
  }

  return {
    initialUrl,
    openedUrls,
    deliverUrl: incomingUrl.set,
    getInitialUrl: () => Promise.resolve(initialUrl.get()),
    subscribe: incomingUrl.subscribe,
    openUrl,
    openSystemSettings: () => openUrl('app-settings:'),
  };
}

export function createFakeClipboard(): Clipboard & { text: Observable<string> } {
  const text = createObservable('');
  return { text, getText: () => Promise.resolve(text.get()), setText: text.set };
}
