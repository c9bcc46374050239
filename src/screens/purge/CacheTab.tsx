import Bookmark from 'lucide-react-native/icons/bookmark';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import {
  Banner,
  Button,
  ChangeButton,
  ChipGroup,
  Screen,
  TextButton,
  usePane,
} from '../../components';
import { MissingPermissionNotice, StatusBanners } from '../../containers';
import { EMPTY_PURGE_DRAFT } from '../../core/purge/purgeDraft';
import { PURGE_MODES } from '../../core/purge/purgeRequest';
import {
  useAppDispatch,
  useAppNavigation,
  useAppSelector,
  useChangeAvailability,
  usePermissionState,
  useProviderQuery,
  useRefresh,
} from '../../hooks';
import { getTranslator } from '../../i18n';
import {
  purgeDraftChanged,
  purgeModeSelected,
  selectPurgeDraft,
  selectPurgeMode,
} from '../../store/purge/purgeDraftsSlice';
import { inventoryQuery } from '../../store/zones/inventoryQuery';
import type { ZoneTabProps } from '../zoneDetail/zoneTabProps';
import { getLineNumbers } from './editor/diagnosticGroups';
import { PurgeEditorFields, PurgeSettingRows } from './editor/PurgeEditorFields';
import { usePurgeEditor, type PurgeEditor } from './editor/usePurgeEditor';
import { usePurgeFlow } from './flow/usePurgeFlow';
import { formatPurgeAction, formatPurgeSubject } from './presentation';
import { PURGE_PERMISSION } from './purgeChange';
import { RecentPurgesSection } from './RecentPurgesSection';
import { SavedPurgesSection } from './saved/SavedPurgesSection';
import { useSavedPurges } from './saved/useSavedPurges';
import { useCacheTabFixes } from './useCacheTabFixes';

const t = getTranslator('purge');
const tCommon = getTranslator('common');

const MODE_OPTIONS = PURGE_MODES.map(value => ({ value, label: t(`modes.${value}.label`) }));

function getPurgeButtonLabel({ mode, request, errorEntries, maxTargetCount }: PurgeEditor): string {
  const invalidEntries = errorEntries.filter(({ code }) => code !== 'tooManyTargets');
  if (invalidEntries.length > 0) {
    return t('editor.fixLines', { count: getLineNumbers(invalidEntries).length });
  }
  if (request.targets.length > maxTargetCount) {
    return t('editor.overLimit', {
      subject: formatPurgeSubject(request),
      max: maxTargetCount,
    });
  }
  return mode !== 'everything' && request.targets.length === 0
    ? t(`modes.${mode}.emptyAction`)
    : formatPurgeAction(request);
}

function PurgeButton({
  editor,
  onPress,
}: {
  editor: PurgeEditor;
  onPress: () => void;
}): ReactElement {
  const availability = useChangeAvailability(editor.scope, PURGE_PERMISSION);
  const buttonProps = {
    label: getPurgeButtonLabel(editor),
    variant: editor.mode === 'everything' ? 'danger' : 'primary',
    isDisabled: !editor.isValid,
    onPress,
  } as const;
  return editor.errorEntries.length > 0 && availability.blocker === null ? (
    <Button {...buttonProps} />
  ) : (
    <ChangeButton {...buttonProps} availability={availability} />
  );
}

export function CacheTab({ zone, scope }: ZoneTabProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isWide } = usePane();
  const mode = useAppSelector(state => selectPurgeMode(state, scope));
  const editor = usePurgeEditor({
    zone,
    mode,
    draft: useAppSelector(state => selectPurgeDraft(state, scope, mode)),
    onDraftChange: draft => dispatch(purgeDraftChanged({ scope, mode, draft })),
  });
  const { request } = editor;
  const { openStep, sheet } = usePurgeFlow();
  const getFixes = useCacheTabFixes(editor, openStep);
  const savedPurges = useSavedPurges([zone]);
  const inventory = useProviderQuery(inventoryQuery, { connectionId: scope.connectionId });
  const refresh = useRefresh(scope, [inventory, ...editor.queries], [PURGE_PERMISSION]);
  const canReadTopUrls = usePermissionState(scope, 'analytics.read').status !== 'denied';

  function confirmPurge(): void {
    const onAccepted = (): void => editor.updateDraft(EMPTY_PURGE_DRAFT);
    openStep({ type: 'confirm', zone, request, onAccepted });
  }

  function openTopUrls(): void {
    Keyboard.dismiss();
    navigation.navigate('TopUrls', { scope });
  }

  return (
    <>
      <Screen onRefresh={refresh} footer={<PurgeButton editor={editor} onPress={confirmPurge} />}>
        <StatusBanners query={inventory} />
        <ChipGroup
          layout={isWide ? 'scroll' : 'fill'}
          label={t('modeLabel')}
          options={MODE_OPTIONS}
          value={mode}
          onChange={selectedMode => dispatch(purgeModeSelected({ scope, mode: selectedMode }))}
        />
        <MissingPermissionNotice
          scope={scope}
          permission={PURGE_PERMISSION}
          title={t('deniedTitle')}
        />
        <PurgeEditorFields editor={editor} getFixes={getFixes}>
          {mode === 'files' && canReadTopUrls && (
            <TextButton icon={TrendingUp} label={t('editor.topUrls')} onPress={openTopUrls} />
          )}
          <TextButton
            icon={Bookmark}
            label={tCommon('save')}
            isDisabled={!editor.isValid}
            onPress={() => openStep({ type: 'save', zone, request })}
          />
        </PurgeEditorFields>
        {editor.warnings.map(warning => (
          <Banner key={warning} tone="warning" message={warning} />
        ))}
        <PurgeSettingRows editor={editor} />
        <SavedPurgesSection savedPurges={savedPurges} openStep={openStep} />
        <RecentPurgesSection zone={zone} scope={scope} openStep={openStep} />
      </Screen>
      {sheet}
    </>
  );
}
