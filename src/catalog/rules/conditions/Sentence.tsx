import type { ReactElement } from 'react';

import { Text, type TextProps } from '../../../components';
import type { SentencePart } from '../../../core/expression/formatSentence';

interface SentenceProps extends Pick<TextProps, 'variant' | 'color' | 'numberOfLines'> {
  parts: readonly SentencePart[];
}

export function Sentence({
  parts,
  variant = 'secondary',
  color,
  numberOfLines,
}: SentenceProps): ReactElement {
  return (
    <Text variant={variant} color={color ?? 'textMuted'} numberOfLines={numberOfLines}>
      {parts.map(({ text, style }, index) =>
        style === 'plain' ? (
          text
        ) : (
          <Text
            key={index}
            variant={style === 'code' ? 'mono' : variant}
            color={color}
            isStrong={style !== 'code'}
          >
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}
