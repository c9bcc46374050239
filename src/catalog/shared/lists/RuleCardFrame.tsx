import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, HStack, Text, Touchable, VStack, type Status } from '../../../components';
import { spacing } from '../../../theme';

export interface RuleCardFrameProps extends PropsWithChildren {
  /** The one-based position in an ordered list. */
  position?: number;
  title: string;
  status: Status;
  /** Follows the status badge. */
  headerAccessory?: ReactElement;
  onPress?: () => void;
}

/** The list entry of a rule or a policy: a header line above `children`. */
export function RuleCardFrame({
  position,
  title,
  status,
  headerAccessory,
  onPress,
  children,
}: RuleCardFrameProps): ReactElement {
  return (
    <Touchable disabled={onPress === undefined} onPress={onPress} style={styles.card}>
      <HStack>
        {position !== undefined && (
          <Text variant="secondary" color="textSubtle">
            {position}
          </Text>
        )}
        <VStack isFlexible>
          <Text isStrong numberOfLines={2}>
            {title}
          </Text>
        </VStack>
        <Badge label={status.label} tone={status.tone} hasDot />
        {headerAccessory}
      </HStack>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.card, gap: spacing.sm } });
