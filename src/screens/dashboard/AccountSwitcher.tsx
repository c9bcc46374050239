import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HStack, Icon, PickerSheet, Text, Touchable } from '../../components';
import { useAccountScope, useAppDispatch, useAppSelector, useScopeNames } from '../../hooks';
import { getTranslator } from '../../i18n';
import { accountSelected } from '../../store/connections/connectionsSlice';
import { selectAccounts, selectConnectionZones } from '../../store/zones/zoneSelectors';
import { COMPACT_FONT_SCALE } from '../../theme';

const t = getTranslator('dashboard');
const tCommon = getTranslator('common');

export function AccountSwitcher(): ReactElement {
  const dispatch = useAppDispatch();
  const scope = useAccountScope();
  const { connectionId } = scope;
  const { accountName } = useScopeNames(scope);
  const accounts = useAppSelector(state => selectAccounts(state, connectionId));
  const zones = useAppSelector(state => selectConnectionZones(state, connectionId));
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(
    () =>
      accounts.map(({ id, name }) => ({
        value: id,
        label: name,
        description: t('zoneCount', { count: zones.filter(zone => zone.accountId === id).length }),
      })),
    [accounts, zones],
  );

  if (accounts.length === 0) {
    return (
      <Text role="heading" variant="heading">
        {tCommon('tabs.dashboard')}
      </Text>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t('switchAccount', { accountName })}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <Text variant="caption" color="textSubtle">
          {t('account')}
        </Text>
        <HStack gap="xs">
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {accountName}
          </Text>
          <Icon icon={ChevronDown} />
        </HStack>
      </Touchable>
      <PickerSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('accounts')}
        options={options}
        value={scope.accountId}
        onSelect={accountId => dispatch(accountSelected({ connectionId, accountId }))}
      />
    </>
  );
}

const styles = StyleSheet.create({ target: { flexShrink: 1 } });
