import type { BaseFormValues, RuleFormDefinition } from './ruleProduct';

function addBehaviorField<Values extends BaseFormValues>(values: Values): Values {
  const { name, isEnabled, runsFirst, behavior, ...behaviorFields } = values;
  return { ...values, behavior: behaviorFields };
}

/**
 * Copies the condition and the action of `form` into one field, `behavior`, and builds the rule from
 * that field. Edits to different parts then conflict instead of merging: a local change to Block
 * and a remote change to every request would otherwise block the whole zone unreviewed.
 */
export function groupBehaviorFields<Definition, Values extends BaseFormValues>(
  form: RuleFormDefinition<Definition, Values>,
): RuleFormDefinition<Definition, Values> {
  return {
    ...form,
    createSchema: zone => form.createSchema(zone).overwrite(addBehaviorField),
    readValues: (definition, zone) => addBehaviorField(form.readValues(definition, zone)),
    applyValues: (base, values, zone) =>
      form.applyValues(base, { ...values, ...values.behavior }, zone),
  };
}
