import type { FieldValue } from '../../../core/change/fieldChanges';
import {
  createPlainPart,
  formatSentence,
  joinSentenceParts,
  type SentencePart,
} from '../../../core/expression/formatSentence';
import { isUnconditional, listAlternatives, type Outline } from '../../../core/expression/outline';
import { isTextField, type FieldId, type Predicate } from '../../../core/expression/predicate';
import { getTranslator } from '../../../i18n';
import { formatCountry } from '../../../i18n/countries';
import { capitalizeText } from '../../../i18n/format';

const t = getTranslator('ruleConditions');

export const CONTINENT_NAMES: Readonly<Record<string, string>> = t('continents', {
  returnObjects: true,
});

export function getPolarity({ isNegated }: { isNegated: boolean }): 'positive' | 'negative' {
  return isNegated ? 'negative' : 'positive';
}

// Without quotes, the value `a or b` would read as two values.
function quoteIfAmbiguous(value: string): string {
  return /^[^\s,()]+$/.test(value) ? value : t('quoted', { value });
}

export function formatFieldValue(field: FieldId, value: string): string {
  if (isTextField(field)) {
    return quoteIfAmbiguous(value);
  }
  if (field === 'country') {
    return formatCountry(value);
  }
  if (field === 'continent') {
    return CONTINENT_NAMES[value] ?? value;
  }
  const [from = '', to] = value.split('..').map(bound => (field === 'asn' ? `AS${bound}` : bound));
  return to === undefined ? from : t('range', { from, to });
}

function formatValues({ field, operator, values }: Predicate): SentencePart[] {
  return values.flatMap((value, index) => {
    const part: SentencePart = {
      text: formatFieldValue(field, value),
      style: operator === 'regex' ? 'code' : 'value',
    };
    return index === 0
      ? part
      : [createPlainPart(index === values.length - 1 ? ` ${t('or')} ` : ', '), part];
  });
}

function formatOperator(predicate: Predicate): string {
  const { field, operator, values } = predicate;
  const hasRange = !isTextField(field) && values.some(value => /\/|\.\./.test(value));
  const equalityOperator = hasRange ? 'inRange' : 'is';
  const isEquality = operator === 'is' || operator === 'oneOf';
  return t(`operators.${isEquality ? equalityOperator : operator}.${getPolarity(predicate)}`);
}

function formatFieldNoun({ field, key }: Predicate): string {
  return t(`fields.${field}.noun`, { key: quoteIfAmbiguous(key) });
}

function formatPredicate(predicate: Predicate): SentencePart[] {
  const { field, values } = predicate;
  const template =
    field === 'verifiedBot' || field === 'https'
      ? t(`booleans.${field}.${getPolarity(predicate)}`)
      : t(values.length > 0 ? 'clause' : 'clauseWithoutValue');
  const partsByPlaceholder: Partial<Record<string, SentencePart[]>> = {
    '<field>': [{ text: formatFieldNoun(predicate), style: 'field' }],
    '<operator>': [createPlainPart(formatOperator(predicate))],
    '<values>': formatValues(predicate),
  };
  const parts = template
    .split(/(<\w+>)/)
    .flatMap(text => partsByPlaceholder[text] ?? createPlainPart(text));
  return predicate.ignoresCase ? [...parts, createPlainPart(` ${t('anyCase')}`)] : parts;
}

/** "the path starts with /admin and the country is not Germany or France" */
export function formatClause(outline: Outline): SentencePart[] {
  return formatSentence(outline, { and: t('and'), or: t('or'), not: t('not'), formatPredicate });
}

export function formatCondition(outline: Outline, prefix: string = t('when')): SentencePart[] {
  return isUnconditional(outline)
    ? [createPlainPart(t('everyRequest'))]
    : [createPlainPart(`${prefix} `), ...formatClause(outline)];
}

function describeTerm(term: Outline): FieldValue {
  if (term.type !== 'predicate' || term.predicate.values.length === 0) {
    return {
      label: t('when'),
      value: isUnconditional(term) ? t('everyRequest') : joinSentenceParts(formatClause(term)),
    };
  }
  const { predicate } = term;
  const value = joinSentenceParts(formatValues(predicate));
  return {
    label: `${capitalizeText(formatFieldNoun(predicate))} ${formatOperator(predicate)}`,
    value: predicate.ignoresCase ? `${value} ${t('anyCase')}` : value,
  };
}

/** Returns one field per condition, so that Review shows only the conditions that changed. */
export function describeConditionFields(outline: Outline): FieldValue[] {
  return listAlternatives(outline).flatMap((terms, groupIndex) =>
    terms.map(describeTerm).map(({ label, value }, termIndex, fields) => {
      const repeatCount = fields.slice(0, termIndex).filter(field => field.label === label).length;
      const uniqueLabel = repeatCount === 0 ? label : `${label} (${repeatCount + 1})`;
      return {
        label:
          groupIndex === 0
            ? uniqueLabel
            : t('alternative', { position: groupIndex + 1, label: uniqueLabel }),
        value,
      };
    }),
  );
}
