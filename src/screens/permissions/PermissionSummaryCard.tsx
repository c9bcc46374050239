import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AccessSummary } from '../../catalog/catalogAccess';
import { Card, HStack, Meter, Separator, Text, TextButton, VStack } from '../../components';
import { ACCOUNT_TOKEN_LIST_URL, USER_TOKEN_LIST_URL } from '../../core/token/tokenTemplateUrl';
import { useAppSelector, useConnectionId, useOpenUrl } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatRelativeTime } from '../../i18n/format';
import { selectActiveConnection } from '../../store/connections/connectionsSlice';
import { spacing } from '../../theme';

const t = getTranslator('permissions');

interface PermissionSummaryCardProps extends AccessSummary {
  isChecking: boolean;
  onCheckAgain: () => void;
}

export function PermissionSummaryCard({
  availableCount,
  productCount,
  uncheckedCount,
  isChecking,
  onCheckAgain,
}: PermissionSummaryCardProps): ReactElement {
  const openUrl = useOpenUrl();
  const connectionId = useConnectionId();
  const checkedAt = useAppSelector(state => state.permissions[connectionId]?.policiesCheckedAt);
  const isAccountToken = useAppSelector(selectActiveConnection)?.tokenKind === 'account';

  function describeProgress(): string {
    if (isChecking) {
      return uncheckedCount > 0 ? t('checkingSlowly', { total: uncheckedCount }) : t('checking');
    }
    return checkedAt ? t('checkedAt', { time: formatRelativeTime(checkedAt) }) : t('notChecked');
  }

  return (
    <Card variant="flush">
      <VStack accessible gap="sm" style={styles.summary}>
        <HStack align="baseline" canWrap>
          <Text variant="figure">{t('availableCount', { availableCount, productCount })}</Text>
          <Text variant="secondary" color="textMuted">
            {t('productsAvailable')}
          </Text>
        </HStack>
        <Meter ratio={availableCount / productCount} tone="success" />
        <Text variant="caption" color="textSubtle">
          {describeProgress()}
        </Text>
      </VStack>
      <Separator />
      <HStack justify="space-around" canWrap>
        <TextButton
          icon={RotateCw}
          label={t('checkAgain')}
          isDisabled={isChecking}
          onPress={onCheckAgain}
        />
        <TextButton
          icon={ExternalLink}
          label={t('editToken')}
          onPress={() => openUrl(isAccountToken ? ACCOUNT_TOKEN_LIST_URL : USER_TOKEN_LIST_URL)}
        />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { padding: spacing.card } });
