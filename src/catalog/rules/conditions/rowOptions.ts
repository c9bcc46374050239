import type { Option } from '../../../components';
import {
  createConditionRow,
  hasSingleWordValues,
  isVerbatimRow,
  type ConditionRow,
} from '../../../core/expression/conditionRow';
import {
  canIgnoreCase,
  FIELD_IDS,
  FIELDS,
  getFieldOperators,
  isTextField,
  type FieldId,
} from '../../../core/expression/predicate';
import type { ZonePlan } from '../../../core/zone/zone';
import { getTranslator } from '../../../i18n';
import { COUNTRY_OPTIONS } from '../../../i18n/countries';
import { restrictOption, type RuleZone } from '../shared/ruleZone';
import { CONTINENT_NAMES, getPolarity } from './sentences';

const t = getTranslator('ruleConditions');
const tCommon = getTranslator('common');

/** The plan that each field needs. A field without an entry is on every plan. */
export type FieldPlans = Partial<Record<FieldId, ZonePlan>>;

type Comparison = Pick<ConditionRow, 'operator' | 'isNegated'>;

const DEFAULT_FIELD_PLANS: FieldPlans = {
  namedCookie: 'pro',
  botScore: 'enterprise',
  attackScore: 'enterprise',
};
const METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE', 'HEAD', 'OPTIONS', 'PURGE'];
const DEFAULT_OPERATORS: Partial<Record<FieldId, ConditionRow['operator']>> = {
  path: 'startsWith',
  pathAndQuery: 'startsWith',
  fullUrl: 'startsWith',
  query: 'contains',
  userAgent: 'contains',
  referrer: 'contains',
  cookie: 'contains',
  threatScore: 'gt',
  botScore: 'lt',
  attackScore: 'lt',
};

export const CHOICE_OPTIONS: Partial<Record<FieldId, readonly Option[]>> = {
  country: COUNTRY_OPTIONS,
  continent: Object.entries(CONTINENT_NAMES).map(([value, label]) => ({ value, label })),
  method: METHODS.map(value => ({ value, label: value })),
};

export function createDefaultRow(field: FieldId = 'path'): ConditionRow {
  return createConditionRow(field, { operator: DEFAULT_OPERATORS[field] ?? 'is' });
}

/** Lists the fields of the zone's plan first. */
export function getFieldOptions(
  zone: RuleZone,
  fieldPlans = DEFAULT_FIELD_PLANS,
): Option<FieldId>[] {
  const options = FIELD_IDS.map(value =>
    restrictOption(
      { value, label: t(`fields.${value}.label`), description: t(`fields.${value}.description`) },
      zone,
      fieldPlans[value],
    ),
  );
  return [
    ...options.filter(option => !option.isDisabled),
    ...options.filter(option => option.isDisabled),
  ];
}

export function getComparisonId(comparison: Comparison): string {
  return `${comparison.operator}.${getPolarity(comparison)}`;
}

function listComparisons(field: FieldId): Comparison[] {
  return getFieldOperators(field).flatMap(operator =>
    [false, true].map(isNegated => ({ operator, isNegated })),
  );
}

export function getComparisonOptions(row: ConditionRow, zone: RuleZone): Option[] {
  const { kind } = FIELDS[row.field];
  // "Is not below" repeats "is at least", so only an existing rule shows it.
  const isRedundant = ({ operator, isNegated }: Comparison): boolean =>
    kind === 'number' && isNegated && operator !== 'is';
  return listComparisons(row.field)
    .filter(
      comparison =>
        !isRedundant(comparison) || getComparisonId(comparison) === getComparisonId(row),
    )
    .map(comparison => {
      const label =
        kind === 'boolean'
          ? tCommon(comparison.isNegated ? 'no' : 'yes')
          : t(`operators.${comparison.operator}.${getPolarity(comparison)}`);
      return restrictOption(
        { value: getComparisonId(comparison), label },
        zone,
        comparison.operator === 'regex' ? 'business' : 'free',
      );
    });
}

/** Another text field keeps the text and its comparison, so that a negation is not dropped. */
export function changeField(row: ConditionRow, field: FieldId): ConditionRow {
  if (field === row.field) {
    return row;
  }
  const keepsText =
    isTextField(field) && isTextField(row.field) && row.text !== '' && row.operator !== 'exists';
  return keepsText ? { ...row, field, key: '' } : createDefaultRow(field);
}

export function changeComparison(row: ConditionRow, comparisonId: string): ConditionRow {
  const comparison = listComparisons(row.field).find(
    candidate => getComparisonId(candidate) === comparisonId,
  );
  const changedRow = { ...row, ...comparison };
  const keepsText = (row.operator === 'inList') === (changedRow.operator === 'inList');
  return {
    ...changedRow,
    text: keepsText ? row.text : '',
    ignoresCase: row.ignoresCase && canIgnoreCase(changedRow),
  };
}

export function getValueHint(row: ConditionRow): string {
  const { field, operator, text, ignoresCase } = row;
  const hasMetacharacters = operator === 'pattern' || operator === 'regex';
  return [
    operator === 'pattern' && t('hints.pattern'),
    operator === 'oneOf' &&
      t(hasSingleWordValues(field) ? 'hints.commaSeparated' : 'hints.lineSeparated'),
    !hasMetacharacters && isTextField(field) && text.includes('*') && t('hints.literalAsterisk'),
    isVerbatimRow(row) && text !== text.trim() && t('hints.outerSpace'),
    ignoresCase && t('hints.ignoresCase'),
  ]
    .filter(Boolean)
    .join(' ');
}
