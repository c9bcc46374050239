import type { ReactElement } from 'react';

import type { Tone } from '../../theme';
import { Badge, type Status } from '../atoms/Badge';
import type { LucideIcon } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { HStack, VStack } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Banner } from './Banner';

interface ResourceHeadingProps {
  icon: LucideIcon;
  iconTone?: Tone;
  title: string;
  status?: Status;
  caption?: string;
  /** What the status means, and what to do about it. */
  explanation?: string;
  /** Defaults to the tone of `status`. */
  explanationTone?: Tone;
}

/** The top of a detail page: what the resource is, and its status first. */
export function ResourceHeading({
  icon,
  iconTone,
  title,
  status,
  caption,
  explanation,
  explanationTone = status?.tone ?? 'accent',
}: ResourceHeadingProps): ReactElement {
  return (
    <VStack gap="card">
      <HStack gap="card">
        <IconTile icon={icon} tone={iconTone} size="hero" />
        <VStack gap="xs" isFlexible>
          <Text role="heading" variant="heading" selectable>
            {title}
          </Text>
          <HStack rowGap="xxs" canWrap>
            {status && <Badge label={status.label} tone={status.tone} hasDot />}
            {caption !== undefined && (
              <Text variant="secondary" color="textMuted">
                {caption}
              </Text>
            )}
          </HStack>
        </VStack>
      </HStack>
      {explanation !== undefined && <Banner tone={explanationTone} message={explanation} />}
    </VStack>
  );
}
