import Images from 'lucide-react-native/icons/images';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { z } from 'zod';

import type { Option } from '../../../components';
import { FormOptionCards, FormSelect, type FormStep } from '../../../containers';
import { createBuilderDraft } from '../../../core/expression/conditionDraft';
import { createConditionRow } from '../../../core/expression/conditionRow';
import type { RuleDefinition, TtlSetting } from '../../../core/rules/rule';
import { omitIfEmpty } from '../../../core/rules/ruleParameters';
import { getTranslator } from '../../../i18n';
import { CACHE_DURATIONS_SECONDS, getEdgeCacheDurations } from '../shared/cacheDurations';
import type { RuleTemplate } from '../shared/ruleProduct';
import { defineRulesetForm, rulesetFormSchema } from '../shared/rulesetForm';
import type { RuleZone } from '../shared/ruleZone';
import {
  CACHE_MODES,
  describeCacheMode,
  formatTtl,
  getCacheMode,
  readTtl,
  type TtlChoice,
} from './product';

const t = getTranslator('ruleActions');

const STATIC_EXTENSIONS = 'css, js, jpg, jpeg, png, gif, webp, avif, svg, ico, woff, woff2';

const ttlSchema = z.union([z.string(), z.number()]);
const schema = rulesetFormSchema.extend({
  mode: z.enum(CACHE_MODES),
  edgeTtl: ttlSchema,
  browserTtl: ttlSchema,
});

type Values = z.infer<typeof schema>;

const templates: RuleTemplate<Values>[] = [
  {
    id: 'cacheStaticFiles',
    icon: Images,
    createValues: () => ({
      condition: createBuilderDraft(
        createConditionRow('extension', { operator: 'oneOf', text: STATIC_EXTENSIONS }),
      ),
      edgeTtl: 604_800,
      browserTtl: 86_400,
    }),
  },
  { id: 'bypassCache', icon: ZapOff, createValues: () => ({ mode: 'bypass' }) },
];

function writeTtl(choice: TtlChoice, base: TtlSetting | undefined): TtlSetting | undefined {
  if (choice === readTtl(base)) {
    return base;
  }
  if (typeof choice === 'number') {
    return { ...base, mode: 'override_origin', default: choice };
  }
  const otherSettings = omitIfEmpty({ ...base, mode: undefined, default: undefined });
  if (choice === 'unset') {
    // Settings such as `status_code_ttl` survive only beside a mode.
    return otherSettings && { ...otherSettings, mode: 'respect_origin' };
  }
  return { ...otherSettings, mode: choice };
}

function writeAction(
  { mode, edgeTtl, browserTtl }: Values,
  { action_parameters: parameters }: RuleDefinition,
): Partial<RuleDefinition> {
  const stopsCaching = mode === 'bypass' && parameters?.cache !== false;
  return {
    action_parameters: {
      ...parameters,
      cache: mode === 'inherit' ? undefined : mode === 'cache',
      edge_ttl: stopsCaching ? undefined : writeTtl(edgeTtl, parameters?.edge_ttl),
      browser_ttl: writeTtl(browserTtl, parameters?.browser_ttl),
    },
  };
}

function getTtlOptions(...choices: TtlChoice[]): Option<TtlChoice>[] {
  return [...new Set(['unset', 'respect_origin', ...choices])].map(value => ({
    value,
    label: formatTtl(value),
  }));
}

function createActionStep(zone: RuleZone, initialValues: Values): FormStep<Values> {
  const modes = CACHE_MODES.filter(mode => mode !== 'inherit' || initialValues.mode === mode);
  return {
    question: t('cache.question'),
    fieldNames: ['mode', 'edgeTtl', 'browserTtl'],
    render: ({ control }, { mode }) => (
      <>
        <FormOptionCards
          control={control}
          name="mode"
          options={modes.map(value => ({ value, ...describeCacheMode(value) }))}
        />
        {mode !== 'bypass' && (
          <FormSelect
            control={control}
            name="edgeTtl"
            label={t('cache.edgeTtl')}
            options={getTtlOptions(
              'bypass_by_default',
              ...getEdgeCacheDurations(zone),
              initialValues.edgeTtl,
            )}
          />
        )}
        <FormSelect
          control={control}
          name="browserTtl"
          label={t('cache.browserTtl')}
          options={getTtlOptions('bypass', ...CACHE_DURATIONS_SECONDS, initialValues.browserTtl)}
        />
      </>
    ),
  };
}

export const cacheForm = defineRulesetForm<Values>({
  createBlankAction: () => ({ action: 'set_cache_settings', action_parameters: { cache: true } }),
  createSchema: () => schema,
  createActionSteps: (zone, initialValues) => [createActionStep(zone, initialValues)],
  readAction: definition => ({
    mode: getCacheMode(definition),
    edgeTtl: readTtl(definition.action_parameters?.edge_ttl),
    browserTtl: readTtl(definition.action_parameters?.browser_ttl),
  }),
  writeAction,
  errorFields: { edge_ttl: 'edgeTtl', browser_ttl: 'browserTtl' },
  templates,
});
