import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  HStack,
  SegmentedControl,
  Text,
  useScreenPadding,
  useWindowLayout,
  VStack,
} from '../../components';
import type { ZoneTab } from '../../core/zone/zone';
import { getTranslator } from '../../i18n';
import { COMPACT_FONT_SCALE, sizes, spacing } from '../../theme';
import { AddRecordButton } from '../dns/AddRecordButton';
import { HealthStrip } from '../health/HealthStrip';
import { PageTitleContext } from './PageTitleContext';
import type { ZoneTabProps } from './zoneTabProps';
import { ZONE_TAB_NAMES } from './zoneTabs';

const t = getTranslator('zones');

/** In a shorter window, the keyboard and the tabs leave the purge editor under five lines. */
const MIN_HEIGHT_FOR_TABS_WITH_EDITOR = 640;
const TAB_OPTIONS = ZONE_TAB_NAMES.map(value => ({ value, label: t(`tabs.${value}`) }));

interface ZoneHeaderProps extends ZoneTabProps {
  activeTab: ZoneTab | undefined;
  onSelectTab: (tab: ZoneTab) => void;
}

function ZonePageTitle({ zone, scope, activeTab }: ZoneHeaderProps): ReactElement {
  const marginTop = Math.max(useSafeAreaInsets().top, spacing.sm);
  return (
    <HStack gap="md" justify="space-between" style={[styles.pageTitle, { marginTop }]}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {zone.displayName}
      </Text>
      {activeTab === 'Dns' && <AddRecordButton scope={scope} size="compact" />}
    </HStack>
  );
}

/** Everything above a zone's tab. Where height is scarce, health and the tabs share one row. */
export function ZoneHeader(props: ZoneHeaderProps): ReactElement {
  const { zone, scope, activeTab, onSelectTab } = props;
  const hasPageTitle = use(PageTitleContext);
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);
  const isCompact = useWindowLayout().isShort || isKeyboardOpen;
  const { height } = useSafeAreaFrame();
  const areTabsHidden =
    isKeyboardOpen && activeTab === 'Cache' && height < MIN_HEIGHT_FOR_TABS_WITH_EDITOR;
  return (
    <VStack style={[styles.header, useScreenPadding()]}>
      {hasPageTitle && <ZonePageTitle {...props} />}
      <VStack gap="sm" style={[isCompact && styles.compactRow, areTabsHidden && styles.hidden]}>
        <HealthStrip
          zone={zone}
          scope={scope}
          isCompact={isCompact}
          onOpenSettings={() => onSelectTab('Settings')}
        />
        <VStack isFlexible={isCompact}>
          <SegmentedControl options={TAB_OPTIONS} value={activeTab} onChange={onSelectTab} />
        </VStack>
      </VStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  pageTitle: { minHeight: sizes.touchTarget },
  // The health button is wider than its icon, which leaves the gap.
  compactRow: { flexDirection: 'row', columnGap: spacing.none },
  hidden: { display: 'none' },
});
