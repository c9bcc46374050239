import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { GradientCard, Icon, Text } from '../../components';
import { COMPACT_FONT_SCALE } from '../../theme';

export function PlanHero({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <GradientCard>
      <Icon icon={Sparkles} size="hero" color="onGradient" />
      <Text
        role="heading"
        variant="title"
        color="onGradient"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {title}
      </Text>
      <Text color="onGradientMuted">{message}</Text>
    </GradientCard>
  );
}
