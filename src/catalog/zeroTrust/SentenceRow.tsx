import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { EmphasizedText, Icon } from '../../components';
import { RuleCardFrame, type RuleCardFrameProps } from '../shared';

export interface Sentence {
  sentence: string;
  emphasis: string[];
}

type SentenceRowProps = Sentence & Omit<RuleCardFrameProps, 'headerAccessory'>;

/** A policy or rule, read as a sentence. `children` form its last line. */
export function SentenceRow({
  sentence,
  emphasis,
  children,
  ...frameProps
}: SentenceRowProps): ReactElement {
  return (
    <RuleCardFrame
      {...frameProps}
      headerAccessory={frameProps.onPress && <Icon icon={ChevronRight} size="medium" />}
    >
      <EmphasizedText
        variant="secondary"
        color="textMuted"
        numberOfLines={4}
        text={sentence}
        emphasis={emphasis}
      />
      {children}
    </RuleCardFrame>
  );
}
