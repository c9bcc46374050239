import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useServices } from '../hooks';
import { navigationRequested, type Destination } from '../store/navigation/navigationRequestSlice';

interface LinkParams {
  id?: string;
}

type LinkRoutes = Record<'Zone' | 'ZoneDns' | 'WorkspaceItem', LinkParams>;

const URL_PREFIX = 'app://';

const linkingConfig: LinkingOptions<LinkRoutes>['config'] = {
  screens: { Zone: 'zone/:id?', ZoneDns: 'zone/:id/dns', WorkspaceItem: 'workspace/:id?' },
};

/** Returns `null` for a URL outside the three routes. A query and a fragment are ignored. */
export function parseDeepLink(url: string): Destination | null {
  const normalizedUrl = url.trim().toLowerCase();
  if (!normalizedUrl.startsWith(URL_PREFIX)) {
    return null;
  }
  const [path = ''] = normalizedUrl.slice(URL_PREFIX.length).split(/[?#]/);
  // No valid id has other characters, and the parser cannot decode a malformed escape.
  const route = getStateFromPath(path.replace(/[^a-z\d/-]/g, '_'), linkingConfig)?.routes[0];
  const { id = '' }: LinkParams = route?.params ?? {};
  switch (route?.name) {
    case 'Zone':
      return { type: 'zone', zoneId: id };
    case 'ZoneDns':
      return { type: 'zone', zoneId: id, tab: 'Dns' };
    case 'WorkspaceItem':
      return { type: 'workspaceItem', itemKey: id };
    default:
      return null;
  }
}

/**
 * Turns the launch URL and later ones into navigation requests. The container's `linking` prop
 * would navigate at once, before unlocking, onboarding or an account switch.
 */
export function useDeepLinks(): void {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  useEffect(() => {
    function handleUrl(url: string | null): void {
      const destination = url === null ? null : parseDeepLink(url);
      if (destination !== null) {
        dispatch(navigationRequested({ destination }));
      }
    }

    void links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [dispatch, links]);
}
