import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import {
  Banner,
  Button,
  ModalFrame,
  Screen,
  Text,
  useAnnouncement,
  VStack,
} from '../../components';
import { getChangedKeys } from '../../core/change/mergeEdits';
import { useAppNavigation, useToast } from '../../hooks';
import { getTranslator } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { ConflictPage } from './ConflictPage';
import { DiscardGuard } from './DiscardGuard';
import { FormFooter } from './FormFooter';
import type { FormStep, GuidedFormProps } from './guidedFormTypes';
import { ReviewPage } from './ReviewPage';
import { StepProgress } from './StepProgress';
import { useCloseOnSuccess } from './useCloseOnSuccess';
import { useFormSubmission } from './useFormSubmission';

const t = getTranslator('forms');
const tCommon = getTranslator('common');

/** A modal form: one question per step, then Review, then the changes. */
export function GuidedForm<Values extends FieldValues, Result>(
  props: GuidedFormProps<Values, Result>,
): ReactElement {
  const {
    title,
    schema,
    initialValues,
    describeValues,
    locateError,
    successMessage,
    renderResult,
  } = props;
  const navigation = useAppNavigation();
  const showToast = useToast();
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
    mode: 'onTouched',
  });
  const submission = useFormSubmission<Values, Result>(props);
  const [stepIndex, setStepIndex] = useState(0);
  const [reviewedValues, setReviewedValues] = useState<Values | null>(null);
  const [isResultDismissed, setIsResultDismissed] = useState(false);

  const { state } = submission;
  const hasSucceeded = state.status === 'succeeded';
  const values = form.watch();
  const steps = props.steps.filter(step => step.isRelevant?.(values) ?? true);
  const currentStep = steps[stepIndex];
  const hasResultPage = hasSucceeded && renderResult !== undefined;
  useCloseOnSuccess(
    hasResultPage ? isResultDismissed : hasSucceeded,
    hasResultPage ? undefined : successMessage,
  );
  useAnnouncement(reviewedValues ? t('reviewTitle') : currentStep?.question);

  /** Opens the step that has `fieldName`, and returns whether there is one. */
  function openStepOfField(fieldName: string): boolean {
    const index = steps.findIndex(step =>
      step.fieldNames.some(name => `${fieldName}.`.startsWith(`${name}.`)),
    );
    if (index >= 0) {
      setStepIndex(index);
      setReviewedValues(null);
    }
    return index >= 0;
  }

  async function completeStep(step: FormStep<Values>): Promise<void> {
    if (!(await form.trigger(step.fieldNames, { shouldFocus: true }))) {
      return;
    }
    Keyboard.dismiss();
    if (step !== steps.at(-1)) {
      setStepIndex(stepIndex + 1);
      return;
    }
    const { data, error } = schema.safeParse(form.getValues());
    const issue = error?.issues[0];
    setReviewedValues(data ?? null);
    if (issue !== undefined) {
      await form.trigger();
      if (!openStepOfField(issue.path.join('.'))) {
        showToast(issue.message, 'failure');
      }
    }
  }

  async function submitValues(submittedValues: Values): Promise<void> {
    const failure = await submission.submit(submittedValues);
    // Only Review says that a change was, or may have been, applied.
    const location =
      failure && !failure.isPartlyApplied && !failure.error.isOutcomeUnknown
        ? locateError?.(failure.error, submittedValues)
        : undefined;
    if (failure && location && openStepOfField(location.fieldName)) {
      submission.reset();
      // The field can be scrolled out of view, or hidden by another answer.
      showToast(describeError(failure.error).title, 'failure');
      form.setError(location.fieldName, {
        message: location.message ?? describeError(failure.error).message,
      });
    }
  }

  function renderPage(): ReactElement | undefined {
    if (state.status === 'succeeded' && renderResult) {
      return (
        <Screen
          footer={<Button label={tCommon('done')} onPress={() => setIsResultDismissed(true)} />}
        >
          <Banner isAlert tone="success" message={successMessage} />
          {renderResult(state.result)}
        </Screen>
      );
    }
    if (state.status === 'conflict') {
      return (
        <ConflictPage
          conflict={state.conflict}
          describeValues={describeValues}
          onResolve={resolvedValues => {
            form.reset(resolvedValues);
            setReviewedValues(resolvedValues);
            submission.reset(state.conflict.remoteValues);
          }}
        />
      );
    }
    if (reviewedValues !== null) {
      return (
        <ReviewPage
          {...props}
          values={reviewedValues}
          submission={submission}
          onSubmit={() => void submitValues(reviewedValues)}
          onBack={() => {
            submission.reset();
            setStepIndex(steps.length - 1);
            setReviewedValues(null);
          }}
        />
      );
    }
    return (
      currentStep && (
        <Screen
          key={stepIndex}
          footer={
            <FormFooter onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}>
              <Button
                label={t(currentStep === steps.at(-1) ? 'review' : 'next')}
                onPress={() => void completeStep(currentStep)}
              />
            </FormFooter>
          }
        >
          <VStack gap="xs">
            <Text role="heading" variant="heading">
              {currentStep.question}
            </Text>
            {currentStep.hint !== undefined && (
              <Text variant="secondary" color="textMuted">
                {currentStep.hint}
              </Text>
            )}
          </VStack>
          <VStack gap="screen">{currentStep.render(form, values)}</VStack>
        </Screen>
      )
    );
  }

  const progress = {
    stepIndex: reviewedValues ? steps.length : stepIndex,
    stepCount: steps.length + 1,
  };
  const hasProgress = steps.length > 1 && !hasResultPage;
  return (
    <ModalFrame
      title={title}
      caption={
        hasProgress
          ? t('stepCount', { stepNumber: progress.stepIndex + 1, stepCount: progress.stepCount })
          : undefined
      }
      closeLabel={hasResultPage ? tCommon('close') : undefined}
      onClose={() => (hasResultPage ? setIsResultDismissed(true) : navigation.goBack())}
    >
      {hasProgress && <StepProgress {...progress} />}
      <FormProvider {...form}>{renderPage()}</FormProvider>
      <DiscardGuard
        // A result page can hold a secret that is shown only once.
        isRemovalBlocked={state.status === 'sending' || (hasResultPage && !isResultDismissed)}
        isActive={!hasSucceeded && getChangedKeys(submission.baseValues, values).length > 0}
      />
    </ModalFrame>
  );
}
