import { z } from 'zod';

import {
  createNormalizedTextSchema,
  FormChips,
  FormOptionCards,
  FormTextField,
  type FormStep,
} from '../../../containers';
import {
  getForwarding,
  getUrlPattern,
  normalizeUrlPattern,
  type PageRuleAction,
  type PageRuleDefinition,
} from '../../../core/rules/pageRule';
import { normalizeTargetUrl } from '../../../core/rules/redirectTarget';
import { isRuleEnabled } from '../../../core/rules/rule';
import { getTranslator } from '../../../i18n';
import { describeStatusCode } from '../redirects/presentation';
import type { RuleFormDefinition } from '../shared/ruleProduct';
import type { RuleZone } from '../shared/ruleZone';
import { getPageRuleMode, listOtherActions, MODE_ICONS, PAGE_RULE_MODES } from './product';
import { SettingFields } from './SettingFields';
import { isSetting, type Setting } from './settings';

const t = getTranslator('ruleActions');

const valuesSchema = z.object({
  urlPattern: z.string(),
  mode: z.enum(PAGE_RULE_MODES),
  forwardUrl: z.string().overwrite(url => normalizeTargetUrl(url) ?? url),
  statusCode: z.number(),
  settings: z.custom<Setting[]>(),
  hasOtherActions: z.boolean(),
  isEnabled: z.boolean(),
  runsFirst: z.boolean(),
});

type Values = z.infer<typeof valuesSchema>;

function createSchema(zone: RuleZone): z.ZodType<Values, Values> {
  return (
    valuesSchema
      .extend({
        urlPattern: createNormalizedTextSchema(
          text => normalizeUrlPattern(text, zone.name),
          t('page.invalidPattern', { zoneName: zone.displayName }),
        ),
      })
      // Unlike a redirect rule, a page rule cannot forward to a bare path.
      .refine(
        ({ mode, forwardUrl }) =>
          mode !== 'forward' || normalizeTargetUrl(forwardUrl)?.startsWith('/') === false,
        { path: ['forwardUrl'], error: t('redirect.invalidUrl') },
      )
      .refine(
        ({ mode, settings, hasOtherActions }) =>
          mode !== 'settings' || settings.length > 0 || hasOtherActions,
        { path: ['settings'], error: t('page.missingSetting') },
      )
  );
}

function readValues(definition: PageRuleDefinition): Values {
  const forwarding = getForwarding(definition);
  return {
    urlPattern: getUrlPattern(definition),
    mode: getPageRuleMode(definition),
    forwardUrl: forwarding?.url ?? '',
    statusCode: forwarding?.status_code ?? 302,
    settings: definition.actions.filter(isSetting),
    hasOtherActions: listOtherActions(definition).length > 0,
    isEnabled: isRuleEnabled(definition),
    runsFirst: false,
  };
}

function buildActions(
  { mode, forwardUrl, statusCode, settings }: Values,
  base: PageRuleDefinition,
): PageRuleAction[] {
  switch (mode) {
    case 'forward':
      return [
        {
          id: 'forwarding_url',
          value: { ...getForwarding(base), url: forwardUrl, status_code: statusCode },
        },
      ];
    case 'https':
      return [{ id: 'always_use_https' }];
    case 'settings':
      return [...settings, ...listOtherActions(base)];
  }
}

function createSteps(zone: RuleZone): FormStep<Values>[] {
  return [
    {
      question: t('page.patternQuestion'),
      fieldNames: ['urlPattern'],
      render: ({ control }) => (
        <FormTextField
          control={control}
          name="urlPattern"
          variant="code"
          keyboardType="url"
          label={t('page.pattern')}
          placeholder={`${zone.displayName}/blog/*`}
          hint={t('page.patternHint')}
        />
      ),
    },
    {
      question: t('question'),
      fieldNames: ['mode', 'forwardUrl', 'settings'],
      render: ({ control }, { mode }) => (
        <>
          <FormOptionCards
            control={control}
            name="mode"
            options={PAGE_RULE_MODES.map(value => ({
              value,
              icon: MODE_ICONS[value],
              ...t(`page.modes.${value}`, { returnObjects: true }),
            }))}
          />
          {mode === 'settings' && <SettingFields zone={zone} />}
          {mode === 'forward' && (
            <>
              <FormTextField
                control={control}
                name="forwardUrl"
                variant="code"
                keyboardType="url"
                label={t('redirect.modes.url.field')}
                hint={t('page.forwardHint')}
              />
              <FormChips
                control={control}
                name="statusCode"
                label={t('redirect.kind')}
                options={[302, 301].map(describeStatusCode)}
              />
            </>
          )}
        </>
      ),
    },
  ];
}

export const pageRuleForm: RuleFormDefinition<PageRuleDefinition, Values> = {
  createBlankDefinition: () => ({ targets: [], actions: [] }),
  createSchema,
  createSteps: (_scope, zone) => createSteps(zone),
  readValues,
  applyValues: (base, values) => ({
    targets:
      values.urlPattern === getUrlPattern(base)
        ? base.targets
        : [{ target: 'url', constraint: { operator: 'matches', value: values.urlPattern } }],
    actions: buildActions(values, base),
    enabled: values.isEnabled,
  }),
  errorFields: { targets: 'urlPattern', actions: 'mode' },
  templates: [],
};
