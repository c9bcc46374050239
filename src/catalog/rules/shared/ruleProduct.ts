import type { FieldPath } from 'react-hook-form';
import type { z } from 'zod';

import type { LucideIcon } from '../../../components';
import type { FormStep } from '../../../containers';
import type { FieldValue } from '../../../core/change/fieldChanges';
import type { ConditionDraft } from '../../../core/expression/conditionDraft';
import type { Outline } from '../../../core/expression/outline';
import type { Permission } from '../../../core/permissions/permission';
import type { BaseDefinition, StoredRule } from '../../../core/rules/rule';
import type { ZoneScope } from '../../../core/scope/providerScope';
import type { ZonePlan } from '../../../core/zone/zone';
import type { QueryResult } from '../../../hooks';
import type { ruleProducts } from '../../../i18n/en/items/rules/ruleProducts';
import type { ProviderClient } from '../../../services/provider/client';
import type { RuleEditor } from '../../../services/provider/ruleEditor';
import type { QueryReference } from '../../../store/queries/defineProviderQuery';
import type { Tone } from '../../../theme';
import type { RuleZone } from './ruleZone';

export type TemplateId = keyof typeof ruleProducts.templates;

export interface ActionDescription {
  label: string;
  tone: Tone;
  icon: LucideIcon;
  /** One line for the list, where `label` does not say enough. */
  detail?: string;
  /** What the action means, for the detail page. */
  description?: string;
  /** A field with `copyText` is copyable on the detail page. */
  fields: (FieldValue & { copyText?: string })[];
  /** `requests` is "requests" or "every request". Returns a phrase such as "Block requests". */
  formatEffect: (requests: string) => string;
  emphasis: string[];
}

export interface RuleDescription {
  /** Empty for a rule without a name. */
  name: string;
  outline: Outline;
  /** Absent for a page rule, whose name is its condition. */
  expression?: string;
  action: ActionDescription;
  /** The API names of the settings that the form does not show. */
  otherParameters: string[];
  /** The rule involves a header or cookie value, so it has no undo. */
  isSensitive: boolean;
}

/** One ordered list of rules. The shared screens and changes are written against it. */
export interface RuleProduct<Definition extends BaseDefinition> {
  /** Part of the page names and of the stored undo kind, so it never changes. */
  id: keyof typeof ruleProducts.products;
  icon: LucideIcon;
  editPermission: Permission;
  /** How many rules each plan includes. Add-ons raise it, so it never disables a control. */
  quotas: Partial<Record<ZonePlan, number>>;
  query: QueryReference;
  getListPath: (zoneId: string) => string;
  useRules: (scope: ZoneScope) => QueryResult<StoredRule<Definition>[]>;
  loadEditor: (client: ProviderClient, zoneId: string) => Promise<RuleEditor<Definition>>;
  /** Absent where the API has no dry run. */
  loadDryRunEditor?: (client: ProviderClient, zoneId: string) => Promise<RuleEditor<Definition>>;
  /** Returns the writable fields of `rule`. */
  toDefinition: (rule: StoredRule<Definition>) => Definition;
  createCopy: (definition: Definition) => Definition;
  describeRule: (definition: Definition) => RuleDescription;
  /** Returns the risks of a rule that is on. Entries that are `false` are skipped. */
  getWarnings?: (definition: Definition, zone: RuleZone) => (string | false)[];
}

export interface BaseFormValues {
  /** Absent for a page rule. */
  name?: string;
  isEnabled: boolean;
  /** Applies to a new rule only. */
  runsFirst: boolean;
}

export interface RuleTemplate<Values = unknown> {
  id: TemplateId;
  icon: LucideIcon;
  createValues: (zone: RuleZone) => Partial<Values>;
}

export interface RuleFormDefinition<Definition, Values extends BaseFormValues> {
  createBlankDefinition: (zone: RuleZone) => Definition;
  createSchema: (zone: RuleZone) => z.ZodType<Values, Values>;
  createSteps: (scope: ZoneScope, zone: RuleZone, initialValues: Values) => FormStep<Values>[];
  readValues: (definition: Definition, zone: RuleZone) => Values;
  /** Returns `base` with `values` applied, and with every field that the form does not show. */
  applyValues: (base: Definition, values: Values, zone: RuleZone) => Definition;
  /** The form field for each property name that the pointer of a provider error can contain. */
  errorFields: Partial<Record<string, FieldPath<Values>>>;
  templates: RuleTemplate<Values>[];
}

/** A rule can hold header values, so a route names it by id. */
export interface RuleFormParams {
  scope: ZoneScope;
  /** The rule to edit or, with `isCopy`, to duplicate. */
  ruleId?: string;
  isCopy?: boolean;
  templateId?: TemplateId;
  prefill?: { name: string; action: string; condition: ConditionDraft };
}

export interface RuleDetailParams {
  scope: ZoneScope;
  ruleId: string;
}

/** The fields outside the condition and the action. */
export const INDEPENDENT_FIELD_NAMES = ['name', 'isEnabled', 'runsFirst'] as const;
