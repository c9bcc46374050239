import Copy from 'lucide-react-native/icons/copy';
import { useRef, useState, type ReactElement } from 'react';

import {
  Badge,
  Banner,
  Button,
  Icon,
  ListRow,
  RowGroup,
  Section,
  Sheet,
  ValueRow,
  type TextButtonProps,
} from '../../components';
import { ActivationCheck, getZoneStatus } from '../../containers';
import type { HealthIssue } from '../../core/zone/healthIssues';
import { useAppDispatch, useAppNavigation, useCopyToClipboard } from '../../hooks';
import { getTranslator } from '../../i18n';
import { accountSelected } from '../../store/connections/connectionsSlice';
import { catalogZoneSelected } from '../../store/zones/zoneChoicesSlice';
import type { ZoneTabProps } from '../zoneDetail/zoneTabProps';
import { getIssueTone, type ZoneHealth } from './useZoneHealth';

const t = getTranslator('health');
const tCommon = getTranslator('common');

interface HealthSheetProps extends ZoneTabProps {
  health: ZoneHealth;
  isVisible: boolean;
  onClose: () => void;
  onOpenSettings: () => void;
}

function NameServerSection({
  title,
  nameServers,
}: {
  title: string;
  nameServers: readonly string[];
}): ReactElement {
  const copyToClipboard = useCopyToClipboard();
  // The toast is hidden under the sheet, so the row confirms the copy too.
  const [copiedNameServer, setCopiedNameServer] = useState<string>();
  return (
    <Section title={title} footnote={nameServers.length === 0 ? t('noNameServers') : undefined}>
      <RowGroup>
        {nameServers.map(nameServer => (
          <ListRow
            key={nameServer}
            title={nameServer}
            titleVariant="mono"
            hasChevron={false}
            trailing={
              nameServer === copiedNameServer ? (
                <Badge tone="success" label={tCommon('copied')} />
              ) : (
                <Icon icon={Copy} size="medium" color="accent" />
              )
            }
            touchableProps={{ 'aria-label': tCommon('copyValue', { label: nameServer }) }}
            onPress={() => {
              copyToClipboard(nameServer);
              setCopiedNameServer(nameServer);
            }}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function HealthSheet({
  zone,
  scope,
  health: { issues, sslLabel = tCommon('loading'), sslTone },
  isVisible,
  onClose,
  onOpenSettings,
}: HealthSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const pendingNavigation = useRef<() => void>(undefined);
  const status = getZoneStatus({ ...zone, paused: false });
  const nameServerIssue = issues.find(issue => issue === 'pending' || issue === 'moved');

  function openPauseControls(): void {
    // The catalog addresses its own chosen zone of the current account.
    dispatch(accountSelected(scope));
    dispatch(catalogZoneSelected(scope));
    navigation.navigate('WorkspaceItem', { itemKey: 'zone-lifecycle' });
  }

  function getIssueAction(issue: HealthIssue): TextButtonProps | undefined {
    switch (issue) {
      case 'paused':
      case 'sslOff':
      case 'sslFlexible':
      case 'developmentMode':
        return {
          label: t(`issues.${issue}.action`),
          onPress() {
            pendingNavigation.current = issue === 'paused' ? openPauseControls : onOpenSettings;
            onClose();
          },
        };
      default:
        return undefined;
    }
  }

  function renderIssue(issue: HealthIssue): ReactElement {
    return (
      <Banner
        key={issue}
        tone={getIssueTone(issue)}
        title={t(`issues.${issue}.title`)}
        message={t(`issues.${issue}.message`)}
        action={getIssueAction(issue)}
      />
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('sheetTitle', { zoneName: zone.displayName })}
      onClose={onClose}
      onHidden={() => {
        pendingNavigation.current?.();
        pendingNavigation.current = undefined;
      }}
      footer={<Button label={tCommon('done')} variant="secondary" onPress={onClose} />}
    >
      {nameServerIssue && (
        <>
          {renderIssue(nameServerIssue)}
          <NameServerSection title={t('nameServersToSet')} nameServers={zone.nameServers} />
        </>
      )}
      {zone.status === 'pending' && <ActivationCheck zone={zone} scope={scope} />}
      {issues.filter(issue => issue !== nameServerIssue).map(renderIssue)}
      {issues.length === 0 && zone.status === 'active' && (
        <Banner tone="success" message={t('healthy')} />
      )}
      <RowGroup>
        <ValueRow label={tCommon('status')} value={status.label} tone={status.tone} />
        <ValueRow label={t('sslMode')} value={sslLabel} tone={sslTone} />
        <ValueRow label={t('paused')} value={tCommon(zone.paused ? 'yes' : 'no')} />
      </RowGroup>
      {!nameServerIssue && (
        <NameServerSection title={t('nameServers')} nameServers={zone.nameServers} />
      )}
    </Sheet>
  );
}
