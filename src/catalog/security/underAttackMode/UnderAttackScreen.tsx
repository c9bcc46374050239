import Bot from 'lucide-react-native/icons/bot';
import Radar from 'lucide-react-native/icons/radar';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Users from 'lucide-react-native/icons/users';
import Webhook from 'lucide-react-native/icons/webhook';
import type { ReactElement } from 'react';

import {
  Badge,
  Card,
  HStack,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Text,
  VStack,
} from '../../../components';
import {
  MissingPermissionNotice,
  QueryFallback,
  ScopedChangeButton,
  StatusBanners,
} from '../../../containers';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { useAppNavigation, useRefresh } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { formatOnOff, formatRecentTime } from '../../../i18n/format';
import type { ZoneSetting } from '../../../services/provider/zoneSettings';
import { ScopeBar } from '../../shared';
import { useZoneSetting } from '../../shared/settings';
import { SECURITY_LEVEL_ID, UNDER_ATTACK_LEVEL } from './securityLevel';
import { useUnderAttackActions } from './useUnderAttackActions';

const t = getTranslator('underAttackMode');
const tCommon = getTranslator('common');
const effects = t('effects', { returnObjects: true });

function StatusCard({ setting }: { setting: ZoneSetting | undefined }): ReactElement {
  const isOn = setting?.value === UNDER_ATTACK_LEVEL;
  const status = isOn ? 'on' : 'off';
  return (
    <Card>
      <VStack gap="sm" align="center">
        <IconTile icon={ShieldAlert} tone={isOn ? 'danger' : 'accent'} size="hero" />
        <Text role="heading" variant="heading" align="center">
          {t(`status.${status}.headline`)}
        </Text>
        <HStack>
          <Badge
            label={setting ? formatOnOff(isOn) : tCommon('loading')}
            tone={isOn ? 'danger' : 'neutral'}
            hasDot
          />
          {isOn && Boolean(setting.modified_on) && (
            <Text variant="secondary" color="textMuted">
              {t('since', { time: formatRecentTime(setting.modified_on) })}
            </Text>
          )}
        </HStack>
        <Text variant="secondary" color="textMuted" align="center">
          {t(`status.${status}.explanation`)}
        </Text>
      </VStack>
    </Card>
  );
}

export function UnderAttackScreen({ scope }: { scope: ZoneScope }): ReactElement {
  const navigation = useAppNavigation();
  const query = useZoneSetting(scope, SECURITY_LEVEL_ID);
  const refresh = useRefresh(scope, [query]);
  const { confirmTurnOn, confirmTurnOff } = useUnderAttackActions(scope);
  const isOn = query.data?.value === UNDER_ATTACK_LEVEL;
  const statusCard = <StatusCard setting={query.data} />;

  return (
    <Screen
      onRefresh={refresh}
      // The button does not wait for the read: the change reads the level itself.
      footer={
        <ScopedChangeButton
          scope={scope}
          permission="zoneSettings.edit"
          label={t(isOn ? 'turnOff.action' : 'turnOn.action')}
          variant={isOn ? 'primary' : 'danger'}
          onPress={isOn ? confirmTurnOff : confirmTurnOn}
        />
      }
    >
      <ScopeBar scope={scope} />
      <StatusBanners query={query} />
      {query.data ? statusCard : <QueryFallback query={query} skeleton={statusCard} />}
      <MissingPermissionNotice scope={scope} permission="zoneSettings.edit" />
      <RowGroup>
        <ListRow
          icon={Radar}
          {...t('events', { returnObjects: true })}
          onPress={() => navigation.push('WorkspaceItem', { itemKey: 'security-events' })}
        />
      </RowGroup>
      <Section title={effects.title}>
        <RowGroup>
          <ListRow icon={Users} iconTone="success" {...effects.people} />
          <ListRow icon={Bot} iconTone="success" {...effects.bots} />
          <ListRow icon={Webhook} iconTone="warning" {...effects.clients} />
        </RowGroup>
      </Section>
    </Screen>
  );
}
