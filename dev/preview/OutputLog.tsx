import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';

import { sendControlRequest } from '../controls/providerControl';
import type { FakeServices } from '../fakes/createFakeServices';
import type { LoggedRequest } from '../server/http/context';

const POLLING_INTERVAL_MS = 1500;

function useWriteRequests(providerBaseUrl: string): LoggedRequest[] {
  const [requests, setRequests] = useState<LoggedRequest[]>([]);
  useEffect(() => {
    async function loadRequests(): Promise<void> {
      const response = await sendControlRequest(providerBaseUrl, 'GET', 'writes');
      setRequests((await response.json()) as LoggedRequest[]);
    }
    const timer = setInterval(() => void loadRequests(), POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [providerBaseUrl]);
  return requests;
}

/** What has left the app: changes that reached the provider, notifications, files and links. */
export function OutputLog({ services }: { services: FakeServices }): ReactElement {
  const { notifications, fileSharing, links } = services;
  const requests = useWriteRequests(services.providerBaseUrl);
  const displayedNotifications = useSyncExternalStore(
    notifications.displayed.subscribe,
    notifications.displayed.get,
  );
  const sharedFiles = useSyncExternalStore(
    fileSharing.sharedFiles.subscribe,
    fileSharing.sharedFiles.get,
  );
  const openedUrls = useSyncExternalStore(links.openedUrls.subscribe, links.openedUrls.get);
  return (
    <>
      <details open>
        <summary>Notifications, files and links</summary>
        {displayedNotifications.map((notification, index) => (
          <button key={index} onClick={() => notifications.pressNotification(notification)}>
            {notification.title}
            <small>{notification.body}</small>
          </button>
        ))}
        {sharedFiles.map(({ fileName, mimeType, content }, index) => (
          <a
            key={index}
            download={fileName}
            href={`data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`}
          >
            {fileName}
          </a>
        ))}
        {openedUrls.map((url, index) => (
          <pre key={index}>{url}</pre>
        ))}
      </details>
      <details open>
        <summary>Changes received by the provider</summary>
        {requests
          .map(({ method, path, status, body }, index) => (
            <pre
              key={index}
            >{`${method} ${path} ${status ?? ''}\n${JSON.stringify(body ?? {})}`}</pre>
          ))
          .reverse()}
      </details>
    </>
  );
}
