import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement } from 'react';

import { Badge, HStack, Icon, Text, type Status } from '../../../components';
import { RuleCardFrame } from '../../shared';
import { Sentence } from '../conditions/Sentence';
import { formatCondition } from '../conditions/sentences';
import { formatRuleName } from './presentation';
import type { RuleDescription } from './ruleProduct';

interface RuleCardProps {
  /** Starts at 1. */
  position: number;
  description: RuleDescription;
  status: Status;
  onPress: () => void;
}

export function RuleCard({ position, description, status, onPress }: RuleCardProps): ReactElement {
  const { action, outline, expression } = description;
  return (
    <RuleCardFrame
      position={position}
      title={formatRuleName(description)}
      status={status}
      onPress={onPress}
    >
      {expression !== undefined && <Sentence parts={formatCondition(outline)} numberOfLines={5} />}
      {action.detail ? (
        <HStack gap="xs" align="flex-start">
          <Icon icon={CornerDownRight} size="medium" />
          <Text variant="secondary" color="textMuted" numberOfLines={3}>
            {action.detail}
          </Text>
        </HStack>
      ) : null}
      <HStack justify="space-between">
        <Badge label={action.label} tone={action.tone} />
        <Icon icon={ChevronRight} size="medium" />
      </HStack>
    </RuleCardFrame>
  );
}
