import { Fragment } from 'react';
import { z } from 'zod';

import { FormChips, FormTextField, type FormStep } from '../../../containers';
import { encodeRequestPath } from '../../../core/expression/conditionRow';
import type { ValueSource } from '../../../core/rules/rule';
import { getTranslator } from '../../../i18n';
import { addFieldIssue } from '../../shared';
import { defineRulesetForm, rulesetFormSchema } from '../shared/rulesetForm';
import { URL_PARTS } from './products';

const t = getTranslator('ruleActions');
const tForms = getTranslator('forms');

const MODES = ['keep', 'value', 'expression'] as const;

const partSchema = z
  .object({ mode: z.enum(MODES), text: z.string().trim() })
  .refine(({ mode, text }) => mode !== 'expression' || text !== '', {
    path: ['text'],
    error: tForms('required'),
  });

const schema = rulesetFormSchema
  .extend({ path: partSchema, query: partSchema })
  .superRefine(({ path, query }, context) => {
    if (path.mode === 'keep' && query.mode === 'keep') {
      addFieldIssue(context, ['query', 'mode'], t('urlRewrite.missingChange'));
    }
    if (path.mode === 'value' && !/^\/[^?#]*$/.test(path.text)) {
      addFieldIssue(context, ['path', 'text'], t('urlRewrite.invalidPath'));
    }
  });

type Values = z.infer<typeof schema>;
type PartValues = Values['path'];

function readPart(source: ValueSource | undefined): PartValues {
  if (!source) {
    return { mode: 'keep', text: '' };
  }
  return source.expression
    ? { mode: 'expression', text: source.expression }
    : { mode: 'value', text: source.value ?? '' };
}

function writePart(
  { mode, text }: PartValues,
  normalizeValue: (text: string) => string,
): ValueSource | undefined {
  if (mode === 'keep') {
    return undefined;
  }
  return mode === 'value' ? { value: normalizeValue(text) } : { expression: text };
}

const rewriteStep: FormStep<Values> = {
  question: t('urlRewrite.question'),
  hint: t('urlRewrite.hint'),
  fieldNames: [...URL_PARTS],
  render: ({ control }, values) =>
    URL_PARTS.map(part => {
      const { mode } = values[part];
      const valueHint = part === 'query' ? t('urlRewrite.emptyQueryHint') : undefined;
      return (
        <Fragment key={part}>
          <FormChips
            control={control}
            name={`${part}.mode`}
            label={t(`urlRewrite.${part}.label`)}
            options={MODES.map(value => ({ value, label: t(`urlRewrite.modes.${value}`) }))}
          />
          {mode !== 'keep' && (
            <FormTextField
              control={control}
              name={`${part}.text`}
              variant="code"
              keyboardType="ascii-capable"
              multiline={mode === 'expression'}
              label={t(`urlRewrite.${part}.${mode}`)}
              hint={mode === 'expression' ? t('expressionHint') : valueHint}
            />
          )}
        </Fragment>
      );
    }),
};

export const urlRewriteForm = defineRulesetForm<Values>({
  createBlankAction: () => ({
    action: 'rewrite',
    action_parameters: { uri: { path: { value: '' } } },
  }),
  createSchema: () => schema,
  createActionSteps: () => [rewriteStep],
  readAction: ({ action_parameters: parameters }) => ({
    path: readPart(parameters?.uri?.path),
    query: readPart(parameters?.uri?.query),
  }),
  writeAction: ({ path, query }, { action_parameters: parameters }) => ({
    action_parameters: {
      ...parameters,
      uri: {
        ...parameters?.uri,
        path: writePart(path, encodeRequestPath),
        query: writePart(query, text => text.replace(/^\?/, '')),
      },
    },
  }),
  errorFields: { path: 'path.text', query: 'query.text' },
});
