export const valueLists = {
  more: '{{count}} more',
  invalidValue: '“{{text}}” isn’t {{expected}}',
  invalidValues: '“{{text}}” and {{count}} more aren’t {{expected}}',
  tooMuchText: 'That is too much at once. Enter at most {{max}} characters',
} as const;
