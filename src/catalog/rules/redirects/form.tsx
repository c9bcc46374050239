import FileSymlink from 'lucide-react-native/icons/file-symlink';
import Globe from 'lucide-react-native/icons/globe';
import Link from 'lucide-react-native/icons/link';
import Scissors from 'lucide-react-native/icons/scissors';
import SquareFunction from 'lucide-react-native/icons/square-function';
import { z } from 'zod';

import { RowGroup } from '../../../components';
import { FormOptionCards, FormSwitchRow, FormTextField, type FormStep } from '../../../containers';
import { createBuilderDraft } from '../../../core/expression/conditionDraft';
import { createConditionRow } from '../../../core/expression/conditionRow';
import {
  normalizeBaseUrl,
  normalizeTargetUrl,
  readRedirectTarget,
  TARGET_MODES,
  writeRedirectTarget,
  type RedirectTarget,
} from '../../../core/rules/redirectTarget';
import { getTranslator } from '../../../i18n';
import { addFieldIssue } from '../../shared';
import type { RuleTemplate } from '../shared/ruleProduct';
import { defineRulesetForm, rulesetFormSchema } from '../shared/rulesetForm';
import type { RuleZone } from '../shared/ruleZone';
import { DEFAULT_STATUS_CODE, describeStatusCode, STATUS_CODES } from './presentation';

const t = getTranslator('ruleActions');
const tForms = getTranslator('forms');

const MODE_ICONS = { url: Link, samePath: Globe, expression: SquareFunction };
const INVALID_TARGET_MESSAGES = {
  url: t('redirect.invalidUrl'),
  samePath: t('redirect.invalidSite'),
  expression: tForms('required'),
};

function normalizeTargetText({ mode, text }: RedirectTarget): string | null {
  if (mode === 'expression') {
    return text.trim() === '' ? null : text;
  }
  return mode === 'url' ? normalizeTargetUrl(text) : normalizeBaseUrl(text);
}

const schema = rulesetFormSchema.extend({
  destination: z
    .object({ mode: z.enum(TARGET_MODES), text: z.string() })
    .superRefine((target, context) => {
      if (normalizeTargetText(target) === null) {
        addFieldIssue(context, ['text'], INVALID_TARGET_MESSAGES[target.mode]);
      }
    })
    .overwrite(target => ({ ...target, text: normalizeTargetText(target) ?? target.text })),
  statusCode: z.number(),
  keepsQuery: z.boolean(),
});

type Values = z.infer<typeof schema>;

function createHostRedirectValues(fromHostname: string, toHostname: string): Partial<Values> {
  return {
    condition: createBuilderDraft(createConditionRow('hostname', { text: fromHostname })),
    destination: { mode: 'samePath', text: `https://${toHostname}` },
    statusCode: 301,
  };
}

const templates: RuleTemplate<Values>[] = [
  {
    id: 'movedPage',
    icon: FileSymlink,
    createValues: () => ({
      condition: createBuilderDraft(createConditionRow('path')),
      statusCode: 301,
    }),
  },
  {
    id: 'wwwToApex',
    icon: Scissors,
    createValues: ({ name }) => createHostRedirectValues(`www.${name}`, name),
  },
  {
    id: 'apexToWww',
    icon: Globe,
    createValues: ({ name }) => createHostRedirectValues(name, `www.${name}`),
  },
];

function createActionSteps(zone: RuleZone): FormStep<Values>[] {
  return [
    {
      question: t('redirect.question'),
      hint: t('redirect.hint'),
      fieldNames: ['destination.text'],
      render: ({ control }, { destination: { mode } }) => (
        <>
          <FormOptionCards
            control={control}
            name="destination.mode"
            options={TARGET_MODES.map(value => ({
              value,
              icon: MODE_ICONS[value],
              label: t(`redirect.modes.${value}.label`),
              description: t(`redirect.modes.${value}.description`),
            }))}
          />
          <FormTextField
            control={control}
            name="destination.text"
            variant="code"
            label={t(`redirect.modes.${mode}.field`)}
            {...(mode === 'expression'
              ? { multiline: true, keyboardType: 'ascii-capable', hint: t('expressionHint') }
              : { keyboardType: 'url', placeholder: `https://${zone.name}` })}
          />
        </>
      ),
    },
    {
      question: t('redirect.kindQuestion'),
      fieldNames: ['statusCode'],
      render: ({ control }) => (
        <>
          <FormOptionCards
            control={control}
            name="statusCode"
            options={STATUS_CODES.map(describeStatusCode)}
          />
          <RowGroup>
            <FormSwitchRow
              control={control}
              name="keepsQuery"
              title={t('redirect.keepsQuery')}
              subtitle={t('redirect.keepsQueryHint')}
            />
          </RowGroup>
        </>
      ),
    },
  ];
}

export const redirectForm = defineRulesetForm<Values>({
  createBlankAction: () => ({
    action: 'redirect',
    action_parameters: { from_value: { status_code: 302, preserve_query_string: true } },
  }),
  createSchema: () => schema,
  createActionSteps,
  readAction: ({ action_parameters: parameters }) => ({
    destination: readRedirectTarget(parameters?.from_value?.target_url),
    statusCode: parameters?.from_value?.status_code ?? DEFAULT_STATUS_CODE,
    keepsQuery: parameters?.from_value?.preserve_query_string ?? false,
  }),
  writeAction: ({ destination, statusCode, keepsQuery }, { action_parameters: parameters }) => ({
    action_parameters: {
      ...parameters,
      from_value: {
        ...parameters?.from_value,
        target_url: writeRedirectTarget(destination),
        status_code: statusCode,
        preserve_query_string: keepsQuery,
      },
    },
  }),
  errorFields: { target_url: 'destination.text', status_code: 'statusCode' },
  templates,
});
