import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import {
  Banner,
  Chip,
  Field,
  HStack,
  Icon,
  SegmentedControl,
  TextButton,
  TextField,
  VStack,
} from '../../../components';
import {
  compileDraft,
  convertDraftToText,
  createConditionDraft,
  type ConditionDraft,
} from '../../../core/expression/conditionDraft';
import { buildOutline } from '../../../core/expression/outline';
import { parseExpression } from '../../../core/expression/parseExpression';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { ConditionGroups } from './ConditionGroups';
import { createDefaultRow, type FieldPlans } from './rowOptions';
import { Sentence } from './Sentence';
import { formatCondition } from './sentences';

const t = getTranslator('ruleConditions');
const tRules = getTranslator('rules');

interface ConditionEditorProps {
  scope: ZoneScope;
  fieldPlans?: FieldPlans;
}

interface DraftProps {
  draft: ConditionDraft;
  error: string | undefined;
  onChange: (draft: ConditionDraft) => void;
}

function ConditionPreview({ expression }: { expression: string }): ReactElement {
  return (
    <HStack align="flex-start" style={useStyles().preview}>
      <Icon icon={Info} color="accent" />
      <Sentence
        color="accent"
        parts={formatCondition(buildOutline(expression), t('builder.preview'))}
      />
    </HStack>
  );
}

function ExpressionEditor({ draft, error, onChange }: DraftProps): ReactElement {
  const builderDraft = createConditionDraft(draft.text);
  const fitsBuilder = builderDraft.mode !== 'text';
  const isReadable = parseExpression(draft.text) !== null;
  const unreadableHint = t(/[“”]/.test(draft.text) ? 'builder.curlyQuotes' : 'builder.unreadable');
  const textOnlyHint = isReadable ? t('builder.tooComplex') : unreadableHint;
  return (
    <>
      <TextField
        multiline
        variant="code"
        keyboardType="ascii-capable"
        label={tRules('fields.expression')}
        hint={fitsBuilder ? undefined : textOnlyHint}
        error={error}
        value={draft.text}
        onChangeText={text => onChange({ ...draft, text })}
      />
      {fitsBuilder && (
        <HStack justify="flex-end">
          <TextButton label={t('builder.asBuilder')} onPress={() => onChange(builderDraft)} />
        </HStack>
      )}
      {isReadable && <ConditionPreview expression={draft.text} />}
    </>
  );
}

function ConditionBuilder({
  draft,
  error,
  onChange,
  ...editorProps
}: DraftProps & ConditionEditorProps): ReactElement {
  const { trigger } = useFormContext<{ condition: ConditionDraft }>();
  const { groups } = draft;
  const { expression, rowErrors } = compileDraft(draft);
  const changeGroups = (changedGroups: ConditionDraft['groups']): void =>
    onChange({ ...draft, groups: changedGroups });

  function switchToText(): void {
    const textDraft = convertDraftToText(draft);
    if (textDraft === null) {
      void trigger('condition');
    } else {
      onChange(textDraft);
    }
  }

  return (
    <>
      <Field error={error}>
        <ConditionGroups
          {...editorProps}
          groups={groups}
          rowErrors={rowErrors}
          isErrorForced={error !== undefined}
          onChange={changeGroups}
        />
      </Field>
      <HStack canWrap rowGap="none" justify="space-between">
        <HStack>
          <Chip
            icon={Plus}
            label={t('builder.addAnd')}
            accessibilityLabel={t('builder.addAndLabel')}
            onPress={() =>
              changeGroups([...groups.slice(0, -1), [...(groups.at(-1) ?? []), createDefaultRow()]])
            }
          />
          <Chip
            icon={Plus}
            label={t('builder.addOr')}
            accessibilityLabel={t('builder.addOrLabel')}
            onPress={() => changeGroups([...groups, [createDefaultRow()]])}
          />
        </HStack>
        <TextButton label={t('builder.asExpression')} onPress={switchToText} />
      </HStack>
      {expression !== null && <ConditionPreview expression={expression} />}
    </>
  );
}

/** Edits the `condition` field of the enclosing form. */
export function ConditionEditor(editorProps: ConditionEditorProps): ReactElement {
  const { control, trigger } = useFormContext<{ condition: ConditionDraft }>();
  const { field, fieldState } = useController({ control, name: 'condition' });
  const draft = field.value;
  const [conditionalMode, setConditionalMode] = useState<ConditionDraft['mode']>('builder');

  function changeDraft(changedDraft: ConditionDraft): void {
    field.onChange(changedDraft);
    if (fieldState.invalid) {
      void trigger('condition');
    }
  }

  function changeCoverage(coverage: 'some' | 'all'): void {
    if (coverage === 'all' && draft.mode !== 'all') {
      setConditionalMode(draft.mode);
      changeDraft({ ...draft, mode: 'all' });
    } else if (coverage === 'some' && draft.mode === 'all') {
      changeDraft({ ...draft, mode: conditionalMode });
    }
  }

  const draftProps = { draft, error: fieldState.error?.message, onChange: changeDraft };
  return (
    <VStack>
      <SegmentedControl
        options={[
          { value: 'some', label: t('builder.someRequests') },
          { value: 'all', label: t('builder.allRequests') },
        ]}
        value={draft.mode === 'all' ? 'all' : 'some'}
        onChange={changeCoverage}
      />
      <VStack gap="sm">
        {draft.mode === 'all' && <Banner tone="accent" message={t('builder.allPreview')} />}
        {draft.mode === 'builder' && <ConditionBuilder {...editorProps} {...draftProps} />}
        {draft.mode === 'text' && <ExpressionEditor {...draftProps} />}
      </VStack>
    </VStack>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: {
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.accentTint,
  },
}));
