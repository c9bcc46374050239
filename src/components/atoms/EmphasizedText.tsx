import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

interface EmphasizedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** The parts of `text` to set in bold. A part inside a longer word is left as it is. */
  emphasis?: readonly string[];
}

/** Returns alternating plain and emphasized segments, starting with a plain one. */
function splitAtEmphasis(text: string, emphasis: readonly string[]): string[] {
  const patterns = emphasis
    .filter(Boolean)
    .sort((left, right) => right.length - left.length)
    .map(part =>
      part
        .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
        .replace(/^\w/, '\\b$&')
        .replace(/\w$/, '$&\\b'),
    );
  return patterns.length === 0 ? [text] : text.split(new RegExp(`(${patterns.join('|')})`));
}

export function EmphasizedText({
  text,
  emphasis = [],
  ...textProps
}: EmphasizedTextProps): ReactElement {
  const { variant, color } = textProps;
  return (
    <Text {...textProps}>
      {splitAtEmphasis(text, emphasis).map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text
            key={index}
            variant={variant}
            color={color === 'textMuted' ? 'text' : color}
            isStrong
          >
            {segment}
          </Text>
        ),
      )}
    </Text>
  );
}
