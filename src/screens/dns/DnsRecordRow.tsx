import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, HStack, Icon, Text, Touchable, VStack } from '../../components';
import type { RecordListEntry } from '../../core/dns/recordList';
import { formatRelativeName } from '../../core/dns/recordName';
import { getTranslator } from '../../i18n';
import { COMPACT_FONT_SCALE, createThemedStyles, radius, sizes, spacing } from '../../theme';
import { useScaledPaneWidth } from '../zoneDetail/useScaledPaneWidth';
import { formatProxyStatus, formatShortTtl, getReadOnlyReason } from './presentation';

const t = getTranslator('dns');

// In a narrower pane the badge would leave no room for the name, so its icon stands alone.
const MIN_PANE_WIDTH_FOR_BADGE = 350;

interface DnsRecordRowProps {
  entry: RecordListEntry;
  zoneName: string;
  onPress: () => void;
}

function ProxyBadge({ label, isProxied }: { label: string; isProxied: boolean }): ReactElement {
  const icon = isProxied ? Cloud : CloudOff;
  return useScaledPaneWidth() < MIN_PANE_WIDTH_FOR_BADGE ? (
    <Icon icon={icon} color={isProxied ? 'accent' : 'textSubtle'} />
  ) : (
    <Badge label={label} icon={icon} tone={isProxied ? 'accent' : 'neutral'} />
  );
}

export function DnsRecordRow({
  entry: { record, formattedAnswer },
  zoneName,
  onPress,
}: DnsRecordRowProps): ReactElement {
  const styles = useStyles();
  const name = formatRelativeName(record.name, zoneName);
  const proxyStatus = formatProxyStatus(record.type, record.proxied);
  const ttl = formatShortTtl(record.ttl);
  const isReadOnly = getReadOnlyReason(record) !== undefined;
  const labelParts = [
    `${record.type} ${name}`,
    formattedAnswer,
    proxyStatus,
    ttl,
    isReadOnly && t('readOnly'),
    record.comment,
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.typeTag}>
        <Text
          variant="caption"
          color="textMuted"
          isStrong
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {record.type}
        </Text>
      </View>
      <VStack gap="xxs" isFlexible>
        <HStack>
          <HStack gap="xs" isFlexible>
            <Text isStrong numberOfLines={1}>
              {name}
            </Text>
            {isReadOnly && <Icon icon={Lock} size="small" />}
          </HStack>
          {proxyStatus !== undefined && (
            <ProxyBadge label={proxyStatus} isProxied={record.proxied} />
          )}
        </HStack>
        <HStack>
          <Text variant="mono" color="textMuted" numberOfLines={1} style={styles.answer}>
            {formattedAnswer}
          </Text>
          <Text variant="caption" color="textSubtle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {ttl}
          </Text>
        </HStack>
        {record.comment !== undefined && (
          <Text variant="caption" color="textSubtle" numberOfLines={1}>
            {record.comment}
          </Text>
        )}
      </VStack>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  typeTag: {
    alignItems: 'center',
    minWidth: sizes.heroTile - spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.small,
    backgroundColor: colors.surfaceMuted,
  },
  answer: { flex: 1 },
}));
