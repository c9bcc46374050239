import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  EmphasizedText,
  HStack,
  Icon,
  Text,
  Touchable,
  type Status,
} from '../../components';
import { spacing } from '../../theme';

export interface Sentence {
  sentence: string;
  emphasis: string[];
}

interface SentenceRowProps extends Sentence {
  /** The one-based position in an ordered list. */
  position?: number;
  title: string;
  status: Status;
  onPress?: () => void;
}

/** A policy or rule, read as a sentence. `children` form its last line. */
export function SentenceRow({
  position,
  title,
  status,
  sentence,
  emphasis,
  onPress,
  children,
}: PropsWithChildren<SentenceRowProps>): ReactElement {
  return (
    <Touchable disabled={onPress === undefined} onPress={onPress} style={styles.row}>
      <HStack>
        {position !== undefined && (
          <Text variant="secondary" color="textSubtle">
            {position}
          </Text>
        )}
        <Text isStrong numberOfLines={2} style={styles.flexible}>
          {title}
        </Text>
        <Badge label={status.label} tone={status.tone} hasDot />
        {onPress && <Icon icon={ChevronRight} size="medium" />}
      </HStack>
      <EmphasizedText
        variant="secondary"
        color="textMuted"
        numberOfLines={4}
        text={sentence}
        emphasis={emphasis}
      />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.card, gap: spacing.sm },
  flexible: { flex: 1 },
});
