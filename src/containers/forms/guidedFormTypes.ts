import type { ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { FieldValue } from '../../core/change/fieldChanges';
import type { ProviderError } from '../../core/errors/providerError';
import type { Change } from '../../store/changes/change';
import type { ChangeTarget } from '../changes/ChangeControls';

export interface FormStep<Values extends FieldValues> {
  /** The one question that the step asks. */
  question: string;
  hint?: string;
  /** The fields that must be valid to continue. */
  fieldNames: FieldPath<Values>[];
  isRelevant?: (values: Values) => boolean;
  render: (form: UseFormReturn<Values>, values: Values) => ReactNode;
}

export interface FormEffect {
  /** What saving does, in one sentence. */
  sentence: string;
  emphasis?: readonly string[];
  /** Real risks only. Entries that are `false` are skipped. */
  warnings?: readonly (string | false)[];
  isDestructive?: boolean;
  /** The name that the user must type before saving. */
  typedName?: string;
}

/** `scope` and `permission` default to the form's, and `fieldChanges` to the reviewed ones. */
export type FormChange<Result = unknown> = Omit<Change<Result>, keyof ChangeTarget> &
  Partial<ChangeTarget>;

/**
 * Takes the form values of a freshly read resource, and returns them with the user's edits applied.
 * It throws when an edited field has changed remotely; the form then shows both values.
 */
export type MergeRemoteValues<Values> = (remoteValues: Partial<Values>) => Values;

export interface GuidedFormProps<
  Values extends FieldValues,
  Result = unknown,
> extends ChangeTarget {
  title: string;
  /** Shows before and after on Review, and requires at least one edit. */
  isEdit?: boolean;
  /** Validates and normalizes. Review and `createChanges` receive its output. */
  schema: z.ZodType<Values, Values>;
  /** Read once, when the form opens. */
  initialValues: NoInfer<Values>;
  /**
   * The fields that may merge with a remote change one by one. Defaults to all. The others conflict
   * as a whole, so a local Block never combines with a remote "every request" without a review.
   */
  independentFieldNames?: readonly (keyof NoInfer<Values>)[];
  steps: FormStep<NoInfer<Values>>[];
  /** Feeds Review, the conflict page and the activity entry. */
  describeValues: (values: NoInfer<Values>) => FieldValue[];
  describeEffect: (values: NoInfer<Values>) => FormEffect;
  /** Appears with the warnings, above the list of changes. */
  renderReviewStatus?: (values: NoInfer<Values>) => ReactNode;
  renderReviewDetails?: (values: NoInfer<Values>) => ReactNode;
  submitLabel: string;
  /**
   * Sent in order. After a failure, a retry starts at the change that failed. The edits are relative
   * to `baseValues`: the initial values, or the remote ones after a conflict.
   */
  createChanges: (
    values: NoInfer<Values>,
    mergeRemoteValues: MergeRemoteValues<NoInfer<Values>>,
    baseValues: NoInfer<Values>,
  ) => FormChange<Result>[];
  /** Places a provider error at a field. `message` defaults to the provider's. */
  locateError?: (
    error: ProviderError,
    values: NoInfer<Values>,
  ) => { fieldName: FieldPath<NoInfer<Values>>; message?: string } | undefined;
  successMessage: string;
  /** Replaces the toast with a final page, for a one-time secret or next steps. */
  renderResult?: (lastResult: Result) => ReactNode;
}
