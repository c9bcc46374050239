import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { z } from 'zod';

import { createConditionDraft } from '../../../core/expression/conditionDraft';
import { HEADER_NAME_PATTERN } from '../../../core/expression/conditionRow';
import type { ActionParameters, RuleDefinition } from '../../../core/rules/rule';
import { removeInvisibleCharacters } from '../../../core/text/invisibleCharacters';
import { getTranslator } from '../../../i18n';
import { addFieldIssue } from '../../shared';
import type { RuleFormDefinition, RuleTemplate } from '../shared/ruleProduct';
import { defineRulesetForm, rulesetFormSchema } from '../shared/rulesetForm';
import {
  createHeaderRow,
  HeaderFields,
  type HeaderOperation,
  type HeaderRow,
} from './HeaderFields';
import { HEADER_OPERATIONS } from './products';

const t = getTranslator('ruleActions');
const tConditions = getTranslator('ruleConditions');
const tForms = getTranslator('forms');

function findNameError(
  { name, operation }: HeaderRow,
  earlierRows: HeaderRow[],
): string | undefined {
  if (!HEADER_NAME_PATTERN.test(name)) {
    return name === '' ? tForms('required') : tConditions('errors.invalidHeaderName');
  }
  if (operation !== 'remove' && /^(x-)?cf-/i.test(name)) {
    return t('headers.reservedName');
  }
  return earlierRows.some(row => row.name.toLowerCase() === name.toLowerCase())
    ? t('headers.duplicateName')
    : undefined;
}

function validateHeaders(rows: HeaderRow[], context: z.RefinementCtx): void {
  rows.forEach((row, index) => {
    const nameError = findNameError(row, rows.slice(0, index));
    if (nameError !== undefined) {
      addFieldIssue(context, [index, 'name'], nameError);
    }
    const isMultiline = !row.isExpression && /[\r\n]/.test(row.text);
    if (row.operation !== 'remove' && (row.text === '' || isMultiline)) {
      addFieldIssue(
        context,
        [index, 'text'],
        isMultiline ? t('headers.multilineValue') : tForms('required'),
      );
    }
  });
}

const headerSchema = z.object({
  name: z.string().overwrite(name => removeInvisibleCharacters(name).trim().replace(/:$/, '')),
  operation: z.string(),
  text: z.string().trim(),
  isExpression: z.boolean(),
});
const schema = rulesetFormSchema.extend({
  headers: z.array(headerSchema).superRefine(validateHeaders),
});

type Values = z.infer<typeof schema>;

// HSTS and a content security policy are left out, because a wrong one breaks a site.
const securityHeadersTemplate: RuleTemplate<Values> = {
  id: 'securityHeaders',
  icon: ShieldCheck,
  createValues: () => ({
    condition: createConditionDraft('true'),
    headers: [
      createHeaderRow('X-Content-Type-Options', 'nosniff'),
      createHeaderRow('X-Frame-Options', 'SAMEORIGIN'),
      createHeaderRow('Referrer-Policy', 'strict-origin-when-cross-origin'),
    ],
  }),
};

function readHeaders({ action_parameters: parameters }: RuleDefinition): HeaderRow[] {
  const rows = Object.entries(parameters?.headers ?? {}).map(
    ([name, { operation, value, expression }]) => ({
      name,
      operation,
      text: expression ?? value ?? '',
      isExpression: Boolean(expression),
    }),
  );
  return rows.length > 0 ? rows : [createHeaderRow()];
}

function writeHeaders(
  rows: HeaderRow[],
  base: ActionParameters['headers'],
): ActionParameters['headers'] {
  return Object.fromEntries(
    rows.map(({ name, operation, text, isExpression }) => {
      const { value, expression, ...otherSettings } = base?.[name] ?? {};
      const source = isExpression ? { expression: text } : { value: text };
      return [
        name,
        { ...otherSettings, operation, ...(operation === 'remove' ? undefined : source) },
      ];
    }),
  );
}

function defineHeaderForm(
  operations: readonly HeaderOperation[],
  templates: RuleTemplate<Values>[],
): RuleFormDefinition<RuleDefinition, Values> {
  return defineRulesetForm<Values>({
    createBlankAction: () => ({ action: 'rewrite' }),
    createSchema: () => schema,
    createActionSteps: () => [
      {
        question: t('headers.question'),
        fieldNames: ['headers'],
        render: () => <HeaderFields operations={operations} />,
      },
    ],
    readAction: definition => ({ headers: readHeaders(definition) }),
    writeAction: ({ headers }, { action_parameters: parameters }) => ({
      action_parameters: { ...parameters, headers: writeHeaders(headers, parameters?.headers) },
    }),
    errorFields: { headers: 'headers' },
    templates,
  });
}

export const responseHeaderForm = defineHeaderForm(HEADER_OPERATIONS, [securityHeadersTemplate]);
// The provider has no `add` operation for request headers.
export const requestHeaderForm = defineHeaderForm(['set', 'remove'], []);
