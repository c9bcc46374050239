import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, HStack, Icon, Text, TextButton, VStack } from '../../components';
import {
  getPermissionName,
  getPermissionPath,
  type Permission,
} from '../../core/permissions/permission';
import type { ProviderScope } from '../../core/scope/providerScope';
import { useAppDispatch, useCopyToClipboard, usePermissionState } from '../../hooks';
import { getTranslator } from '../../i18n';
import {
  overrideInferredDenial,
  recheckPermissions,
} from '../../store/permissions/recheckPermissions';
import { spacing } from '../../theme';

const t = getTranslator('common');

interface MissingPermissionNoticeProps {
  scope: ProviderScope;
  permission: Permission;
  title?: string;
}

/** Explains how to add an edit permission. It renders nothing unless `permission` is denied. */
export function MissingPermissionNotice({
  scope,
  permission,
  title = t('change.deniedTitle'),
}: MissingPermissionNoticeProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const copyToClipboard = useCopyToClipboard();
  const { status, isInferred } = usePermissionState(scope, permission);
  if (status !== 'denied') {
    return null;
  }
  return (
    <Card style={styles.card}>
      <HStack gap="md" align="flex-start">
        <Icon icon={Lock} color="warning" />
        <VStack gap="xxs" isFlexible>
          <Text variant="secondary" isStrong>
            {title}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t('change.deniedMessage', { path: getPermissionPath(permission) })}
          </Text>
          <HStack gap="card" rowGap="none" canWrap>
            <TextButton
              label={t('change.checkAgain')}
              onPress={() => void dispatch(recheckPermissions(scope, [permission]))}
            />
            <TextButton
              label={t('copy')}
              accessibilityLabel={t('change.copyPermission')}
              onPress={() => copyToClipboard(getPermissionName(permission))}
            />
            {isInferred && (
              <TextButton
                label={t('change.tryAnyway')}
                onPress={() => dispatch(overrideInferredDenial(scope, permission))}
              />
            )}
          </HStack>
        </VStack>
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xxs },
});
