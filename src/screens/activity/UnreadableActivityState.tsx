import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { MessageState } from '../../components';
import { useAppDispatch } from '../../hooks';
import { getTranslator } from '../../i18n';
import { loadActivity } from '../../store/activity/loadActivity';

const t = getTranslator('activity');
const tCommon = getTranslator('common');

export function UnreadableActivityState(): ReactElement {
  const dispatch = useAppDispatch();

  return (
    <MessageState
      icon={TriangleAlert}
      tone="danger"
      title={t('unreadable.title')}
      message={t('unreadable.message')}
      action={{ label: tCommon('retry'), onPress: () => void dispatch(loadActivity()) }}
    />
  );
}
