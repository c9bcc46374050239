import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Banner } from '../../components';
import { isConnectivityError } from '../../core/errors/providerError';
import { useAppNavigation, useAppSelector, type QueryResult } from '../../hooks';
import { getTranslator } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { formatRecentTime } from '../../i18n/format';
import { RATE_LIMIT_DELAYS_MS } from '../../services/provider/client/sendRequest';
import { selectActiveConnection } from '../../store/connections/connectionsSlice';
import { selectIsOffline, selectRateLimitRetry } from '../../store/connectivity/connectivitySlice';

const t = getTranslator('common');
const tErrors = getTranslator('errors');

/** Shows the progress of the backoff while any request waits to be retried. */
export function RateLimitBanner(): ReactElement | null {
  const retry = useAppSelector(selectRateLimitRetry);
  if (retry === null) {
    return null;
  }
  const progress = {
    retryNumber: retry.retryNumber,
    retryCount: RATE_LIMIT_DELAYS_MS.length,
    seconds: retry.delayMs / 1000,
  };
  return (
    <Banner
      isAlert
      tone="warning"
      icon={Hourglass}
      title={tErrors('rateLimited.title')}
      message={t('banners.retryProgress', progress)}
    />
  );
}

function TokenBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const connection = useAppSelector(selectActiveConnection);
  if (connection === undefined || connection.tokenStatus === 'active') {
    return null;
  }
  return (
    <Banner
      isAlert
      tone="danger"
      icon={KeyRound}
      title={t(`banners.token.${connection.tokenStatus}`, { label: connection.label })}
      message={t('banners.tokenHint')}
      action={{
        label: t('banners.reenterToken'),
        onPress: () => navigation.navigate('ReplaceToken', { connectionId: connection.id }),
      }}
    />
  );
}

function StaleDataBanner({
  query: { error, fetchedAt, permission, refetch },
}: {
  query: QueryResult;
}): ReactElement | null {
  const isOffline = useAppSelector(selectIsOffline);
  const isNetworkAvailable = useAppSelector(state => state.connectivity.isNetworkAvailable);
  if (fetchedAt === undefined || (!isOffline && error === undefined)) {
    return null;
  }
  const isUnanswered = error === undefined || isConnectivityError(error);
  const connectivityCause = t(isNetworkAvailable ? 'banners.noAnswer' : 'banners.offline');
  const cause = isUnanswered ? connectivityCause : describeError(error, permission).title;
  return (
    <Banner
      isAlert
      tone="warning"
      icon={isUnanswered ? WifiOff : undefined}
      message={t('banners.lastUpdated', { cause, time: formatRecentTime(fetchedAt) })}
      action={isNetworkAvailable ? { label: t('retry'), onPress: () => void refetch() } : undefined}
    />
  );
}

/** Goes at the top of every screen that shows provider data. `query` is the screen's main read. */
export function StatusBanners({ query }: { query?: QueryResult }): ReactElement {
  return (
    <>
      <TokenBanner />
      <RateLimitBanner />
      {query && <StaleDataBanner query={query} />}
    </>
  );
}
