import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import {
  Button,
  ListRow,
  ResourceHeading,
  RowGroup,
  Screen,
  Section,
  ValueRow,
} from '../../components';
import {
  useAppDispatch,
  useAppSelector,
  useConnectionId,
  useScreenTitle,
  useServices,
} from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { connectionSelected, selectConnection } from '../../store/connections/connectionsSlice';
import type { ScreenProps } from '../../types/routes';
import { ReadOnlyConnectionBanner } from '../plans/DashboardPlanNotices';
import { DeleteConnectionRow } from './DeleteConnectionRow';
import { describeToken } from './describeToken';

const t = getTranslator('settings');
const tCommon = getTranslator('common');

export function ConnectionScreen({ navigation, route }: ScreenProps<'Connection'>): ReactElement {
  const { connectionId } = route.params;
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const connection = useAppSelector(state => selectConnection(state, connectionId));
  const isActive = useConnectionId() === connectionId;
  useScreenTitle(t('connection.title'));

  // The screen of a deleted connection is still mounted while it closes.
  if (connection === undefined) {
    return <Screen />;
  }
  // A token without an id could not be verified, so its expiry date is unknown rather than absent.
  const hasNoExpiry = connection.tokenId !== null && connection.tokenExpiresAt === null;

  return (
    <Screen
      footer={
        !isActive && (
          <Button
            label={t('connection.switch')}
            icon={ArrowLeftRight}
            onPress={() => dispatch(connectionSelected({ connectionId }))}
          />
        )
      }
    >
      <ResourceHeading
        {...describeToken(connection, clock.getTime())}
        icon={KeyRound}
        title={connection.label}
        caption={isActive ? t('connections.current') : undefined}
      />
      <ReadOnlyConnectionBanner connectionId={connectionId} />
      <Section title={t('connection.token')} footnote={t('connection.tokenFootnote')}>
        <RowGroup>
          <ValueRow
            label={t('connection.tokenKind')}
            value={t(`connection.tokenKinds.${connection.tokenKind}`)}
          />
          <ValueRow
            label={t('connection.expiry')}
            value={hasNoExpiry ? tCommon('none') : formatDate(connection.tokenExpiresAt)}
          />
          <ValueRow label={t('connection.added')} value={formatDate(connection.createdAt)} />
        </RowGroup>
      </Section>
      <Section title={t('connection.manage')}>
        <RowGroup>
          {isActive && (
            <ListRow
              icon={ShieldCheck}
              title={t('connection.permissions')}
              onPress={() => navigation.navigate('Permissions')}
            />
          )}
          <ListRow
            icon={Pencil}
            title={t('connection.rename')}
            onPress={() => navigation.navigate('RenameConnection', { connectionId })}
          />
          <ListRow
            icon={RefreshCw}
            title={t('connection.replaceToken')}
            onPress={() => navigation.navigate('ReplaceToken', { connectionId })}
          />
          <DeleteConnectionRow connection={connection} />
        </RowGroup>
      </Section>
    </Screen>
  );
}
