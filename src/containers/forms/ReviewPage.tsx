import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import {
  Banner,
  EmphasizedText,
  FieldChangeList,
  GradientCard,
  HStack,
  Icon,
  ListRow,
  RowGroup,
  Screen,
  Text,
  TypedNameField,
  type Status,
} from '../../components';
import { matchesTypedName } from '../../core/change/matchesTypedName';
import { getChangedKeys } from '../../core/change/mergeEdits';
import { useScopeNames } from '../../hooks';
import { getTranslator } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { ScopedChangeButton } from '../changes/ChangeControls';
import { ChangeErrorBanner } from '../changes/ChangeErrorBanner';
import { MissingPermissionNotice } from '../changes/MissingPermissionNotice';
import { StatusBanners } from '../states/StatusBanners';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FormFooter } from './FormFooter';
import type { GuidedFormProps } from './guidedFormTypes';
import type { FormSubmission } from './useFormSubmission';

const t = getTranslator('forms');
const tCommon = getTranslator('common');

interface ReviewPageProps<Values extends FieldValues, Result> extends Pick<
  GuidedFormProps<Values, Result>,
  | 'scope'
  | 'permission'
  | 'isEdit'
  | 'describeEffect'
  | 'renderReviewStatus'
  | 'renderReviewDetails'
  | 'submitLabel'
> {
  values: Values;
  submission: FormSubmission<Values, Result>;
  onBack: () => void;
  onSubmit: () => void;
}

function getPartStatus(index: number, completedCount: number): Status {
  if (index < completedCount) {
    return { label: t('parts.done'), tone: 'success' };
  }
  return index === completedCount
    ? { label: t('parts.failed'), tone: 'danger' }
    : { label: t('parts.notSent'), tone: 'neutral' };
}

export function ReviewPage<Values extends FieldValues, Result>({
  scope,
  permission,
  isEdit = false,
  describeEffect,
  renderReviewStatus,
  renderReviewDetails,
  submitLabel,
  values,
  submission,
  onBack,
  onSubmit,
}: ReviewPageProps<Values, Result>): ReactElement {
  const { state, baseValues, completedCount } = submission;
  const { zoneName, accountName, hasSeveralAccounts } = useScopeNames(scope);
  const [typedText, setTypedText] = useState('');
  const { sentence, emphasis, warnings = [], isDestructive, typedName } = describeEffect(values);
  const fieldChanges = submission.getFieldChanges(values);
  const changes = submission.getChanges(values);
  const hasChanges =
    changes.length > 0 && (!isEdit || getChangedKeys(baseValues, values).length > 0);
  const isBusy = state.status === 'sending' || state.status === 'succeeded';
  const isPartlyApplied = state.status === 'failed' && completedCount > 0;
  const nextChange = changes[completedCount];
  const target = {
    scope: nextChange?.scope ?? scope,
    permission: nextChange?.permission ?? permission,
  };

  const footer = (
    <FormFooter onBack={isPartlyApplied ? undefined : onBack} isBackDisabled={isBusy}>
      <ScopedChangeButton
        {...target}
        label={isPartlyApplied ? t('parts.retry') : submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={
          !hasChanges || (typedName !== undefined && !matchesTypedName(typedText, typedName))
        }
        isLoading={isBusy}
        onPress={onSubmit}
      />
      <DoubleTapGuard />
    </FormFooter>
  );

  if (!hasChanges) {
    return (
      <Screen footer={footer}>
        <Banner tone="neutral" title={t('noChanges')} message={t('noChangesHint')} />
      </Screen>
    );
  }
  return (
    // The key scrolls a long review back to its top, where a failure is reported.
    <Screen key={String(state.status === 'failed')} footer={footer}>
      <Text role="heading" variant="heading">
        {isEdit && fieldChanges.length > 0
          ? t('reviewChanges', { count: fieldChanges.length })
          : t('reviewTitle')}
      </Text>
      <StatusBanners />
      {state.status === 'failed' && (
        <ChangeErrorBanner error={state.error} permission={state.permission} />
      )}
      {state.status === 'failed' && changes.length > 1 && (
        <RowGroup>
          {changes.map(({ summary }, index) => (
            <ListRow key={index} title={summary} status={getPartStatus(index, completedCount)} />
          ))}
        </RowGroup>
      )}
      <GradientCard>
        <Text variant="caption" color="onGradientMuted">
          {joinDetails(zoneName, (hasSeveralAccounts || zoneName === '') && accountName)}
        </Text>
        <EmphasizedText variant="lead" color="onGradient" text={sentence} emphasis={emphasis} />
      </GradientCard>
      {warnings.map(
        warning => warning !== false && <Banner key={warning} tone="warning" message={warning} />,
      )}
      {renderReviewStatus?.(values)}
      <FieldChangeList fieldChanges={fieldChanges} />
      {renderReviewDetails?.(values)}
      {typedName !== undefined && (
        <TypedNameField expectedName={typedName} value={typedText} onChangeText={setTypedText} />
      )}
      <MissingPermissionNotice {...target} />
      {changes.every(change => change.createUndo !== undefined) && (
        <HStack>
          <Icon icon={Undo2} size="medium" />
          <Text variant="secondary" color="textMuted">
            {tCommon('change.undoHint')}
          </Text>
        </HStack>
      )}
    </Screen>
  );
}
