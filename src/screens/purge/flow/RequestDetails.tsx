import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup, Text, ValueRow } from '../../../components';
import type { PurgeRequest } from '../../../core/purge/purgeRequest';
import { spacing } from '../../../theme';
import { describeVariant } from '../presentation';

/** Lists every target in full, as it is sent, and the cache key variant. */
export function RequestDetails({ request }: { request: PurgeRequest }): ReactElement {
  return (
    <>
      <RowGroup>
        {request.targets.map(target => (
          <Text key={target} variant="mono" selectable style={styles.target}>
            {target}
          </Text>
        ))}
      </RowGroup>
      <RowGroup>
        {describeVariant(request.variant).map(({ label, value }) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  target: { paddingHorizontal: spacing.card, paddingVertical: spacing.md },
});
