import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { diffFieldValues, type FieldChange } from '../../core/change/fieldChanges';
import { mergeEdits, type MergeResult } from '../../core/change/mergeEdits';
import { ProviderRequestError, type ProviderError } from '../../core/errors/providerError';
import type { Permission } from '../../core/permissions/permission';
import { useChange } from '../../hooks';
import type { Change } from '../../store/changes/change';
import type { GuidedFormProps } from './guidedFormTypes';

export interface FormConflict<Values> extends MergeResult<Values> {
  remoteValues: Values;
}

type SubmissionState<Values, Result> =
  | { status: 'idle' | 'sending' }
  | { status: 'failed'; error: ProviderError; permission: Permission }
  | { status: 'conflict'; conflict: FormConflict<Values> }
  | { status: 'succeeded'; result: Result };

interface SubmissionFailure {
  error: ProviderError;
  /** An earlier change of the same submission has succeeded. */
  isPartlyApplied: boolean;
}

export interface FormSubmission<Values, Result> {
  state: SubmissionState<Values, Result>;
  /** The values that the edits are relative to. */
  baseValues: Values;
  /** How many of the changes have succeeded. */
  completedCount: number;
  getFieldChanges: (values: Values) => FieldChange[];
  getChanges: (values: Values) => Change<Result>[];
  submit: (values: Values) => Promise<SubmissionFailure | undefined>;
  /** Clears a failure or a conflict. After a conflict, pass its remote values as the new base. */
  reset: (baseValues?: Values) => void;
}

type SubmissionOptions<Values extends FieldValues, Result> = Pick<
  GuidedFormProps<Values, Result>,
  | 'scope'
  | 'permission'
  | 'isEdit'
  | 'initialValues'
  | 'independentFieldNames'
  | 'describeValues'
  | 'createChanges'
>;

/** Sends a form's changes in order, and tracks partial failures and remote conflicts. */
export function useFormSubmission<Values extends FieldValues, Result>({
  scope,
  permission,
  isEdit,
  initialValues,
  independentFieldNames,
  describeValues,
  createChanges,
}: SubmissionOptions<Values, Result>): FormSubmission<Values, Result> {
  const { sendChange } = useChange();
  const [state, setState] = useState<SubmissionState<Values, Result>>({ status: 'idle' });
  const [baseValues, setBaseValues] = useState<Values>(initialValues);
  const [completedCount, setCompletedCount] = useState(0);
  // A completed change refetches the data that `createChanges` reads, so a retry keeps this list.
  const [submittedChanges, setSubmittedChanges] = useState<Change<Result>[]>([]);
  const detectedConflict = useRef<FormConflict<Values>>(null);
  // What the earlier changes of a submission wrote, so that a later conflict does not repeat them.
  const writtenValues = useRef<Partial<Values>>({});

  function getFieldChanges(values: Values): FieldChange[] {
    return diffFieldValues(isEdit ? describeValues(baseValues) : [], describeValues(values));
  }

  function mergeRemoteValues(values: Values, readValues: Partial<Values>): Values {
    const remoteValues = { ...baseValues, ...writtenValues.current, ...readValues };
    const merge = mergeEdits(baseValues, values, remoteValues, independentFieldNames);
    if (merge.hasConflict) {
      detectedConflict.current = { ...merge, remoteValues };
      throw new ProviderRequestError({ kind: 'conflict' });
    }
    for (const key of Object.keys(readValues) as (keyof Values)[]) {
      writtenValues.current[key] = merge.preferringEdits[key];
    }
    return merge.preferringEdits;
  }

  function getChanges(values: Values): Change<Result>[] {
    if (completedCount > 0) {
      return submittedChanges;
    }
    const changes = createChanges(
      values,
      readValues => mergeRemoteValues(values, readValues),
      baseValues,
    );
    return changes.map(change => ({
      scope,
      permission,
      fieldChanges: getFieldChanges(values),
      hasSensitiveValue: describeValues(values).some(
        field => field.isSensitive && field.value !== '',
      ),
      ...change,
    }));
  }

  function handleFailure(change: Change<Result>, error: ProviderError): void {
    const conflict = detectedConflict.current;
    detectedConflict.current = null;
    setState(
      conflict
        ? { status: 'conflict', conflict }
        : { status: 'failed', error, permission: change.permission },
    );
  }

  async function submit(values: Values): Promise<SubmissionFailure | undefined> {
    const changes = getChanges(values);
    setSubmittedChanges(changes);
    for (const change of changes.slice(completedCount)) {
      setState({ status: 'sending' });
      const outcome = await sendChange(change);
      if (outcome === null) {
        break;
      }
      if (outcome.status === 'failure') {
        handleFailure(change, outcome.error);
        return { error: outcome.error, isPartlyApplied: change !== changes[0] };
      }
      setCompletedCount(count => count + 1);
      if (change === changes.at(-1)) {
        setState({ status: 'succeeded', result: outcome.result });
      }
    }
    return undefined;
  }

  function reset(newBaseValues = baseValues): void {
    setBaseValues(newBaseValues);
    setCompletedCount(0);
    writtenValues.current = {};
    setState({ status: 'idle' });
  }

  return { state, baseValues, completedCount, getFieldChanges, getChanges, submit, reset };
}
