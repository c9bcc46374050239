import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppMark, Icon, Text, Touchable, useWindowLayout } from '../components';
import { COMPACT_FONT_SCALE, createThemedStyles, sizes, spacing } from '../theme';
import type { TabName } from '../types/routes';
import { TABS } from './tabs';

interface TabBarProps {
  activeTabName: TabName | undefined;
  onSelect: (tabName: TabName) => void;
}

/** The five tabs: a bottom bar, or a rail in a wide window. */
export function TabBar({ activeTabName, onSelect }: TabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasRail, isShort } = useWindowLayout();

  const tabs = TABS.map(({ name, label, icon }) => {
    const color = name === activeTabName ? 'accent' : 'textSubtle';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-label={label}
        aria-selected={name === activeTabName}
        onPress={() => onSelect(name)}
        style={[styles.tab, hasRail && styles.railTab]}
      >
        <Icon icon={icon} size="large" color={color} />
        <Text
          variant="tab"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
      </Touchable>
    );
  });

  if (!hasRail) {
    return (
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            height: sizes.tabBar + insets.bottom,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {tabs}
      </View>
    );
  }
  return (
    <View
      style={[
        styles.rail,
        {
          width: sizes.rail + insets.left,
          paddingLeft: insets.left,
          paddingTop: insets.top + spacing.md,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {!isShort && <AppMark size={sizes.iconTile} />}
      <View role="tablist" style={styles.railTabs}>
        {tabs}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  rail: {
    alignItems: 'center',
    gap: spacing.md,
    borderRightWidth: sizes.border,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  railTabs: { flex: 1, alignSelf: 'stretch' },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  railTab: { maxHeight: sizes.heroTile },
}));
