import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getTranslator } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { SkeletonBlock } from '../atoms/SkeletonBlock';
import { HStack, VStack } from '../atoms/Stack';
import { RowGroup } from '../molecules/RowGroup';

const t = getTranslator('common');

const TITLE_WIDTHS = ['52%', '38%', '60%', '45%'] as const;

/** Placeholder rows with the height of a two-line `ListRow`. */
export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <VStack accessible role="progressbar" aria-label={t('loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <HStack key={index} style={styles.row}>
            <VStack gap="sm" isFlexible>
              <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
              <SkeletonBlock width="30%" height={spacing.md - sizes.border} />
            </VStack>
            <SkeletonBlock width={sizes.heroTile} height={spacing.xl} />
          </HStack>
        ))}
      </RowGroup>
    </VStack>
  );
}

/** A placeholder for a `ResourceHeading` and the rows below it. */
export function DetailSkeleton(): ReactElement {
  return (
    <VStack gap="card">
      <HStack gap="card">
        <SkeletonBlock width={sizes.heroTile} height={sizes.heroTile} />
        <VStack gap="sm" isFlexible>
          <SkeletonBlock width="60%" height={spacing.screen} />
          <SkeletonBlock width="35%" />
        </VStack>
      </HStack>
      <SkeletonBlock height={sizes.heroTile} />
      <ListSkeleton rowCount={4} />
    </VStack>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.card } });
