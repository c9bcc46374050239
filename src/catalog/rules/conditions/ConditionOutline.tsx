import type { ReactElement } from 'react';

import { Badge, HStack, VStack } from '../../../components';
import { isUnconditional, type Outline } from '../../../core/expression/outline';
import { getTranslator } from '../../../i18n';
import { createThemedStyles, spacing } from '../../../theme';
import { Sentence } from './Sentence';
import { formatClause, formatCondition, getPolarity } from './sentences';

const t = getTranslator('ruleConditions');

/** Shows nested logic as indented "all of" and "any of" groups. */
export function ConditionOutline({ outline }: { outline: Outline }): ReactElement {
  const styles = useStyles();
  if (outline.type !== 'group') {
    return (
      <Sentence
        variant="body"
        parts={isUnconditional(outline) ? formatCondition(outline) : formatClause(outline)}
      />
    );
  }
  return (
    <VStack gap="sm">
      <HStack>
        <Badge
          label={t(`groups.${outline.operator}.${getPolarity(outline)}`)}
          tone={outline.operator === 'or' ? 'accent' : 'neutral'}
        />
      </HStack>
      <VStack style={styles.children}>
        {outline.children.map((child, index) => (
          <ConditionOutline key={index} outline={child} />
        ))}
      </VStack>
    </VStack>
  );
}

const useStyles = createThemedStyles(colors => ({
  children: {
    marginLeft: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: spacing.xxs,
    borderLeftColor: colors.border,
  },
}));
