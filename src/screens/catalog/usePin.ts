import type { WorkspaceItem } from '../../catalog/shared';
import { useAppDispatch, useAppSelector, useLimitGuard, useToast } from '../../hooks';
import { getTranslator } from '../../i18n';
import { itemPinned, itemUnpinned, selectPinnedItemKeys } from '../../store/pins/pinsSlice';

const t = getTranslator('catalog');

interface PinControl {
  isPinned: boolean;
  actionLabel: string;
  togglePin: () => void;
}

export function usePin({ key, title }: WorkspaceItem): PinControl {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const runWithinLimit = useLimitGuard();
  const pinnedItemKeys = useAppSelector(selectPinnedItemKeys);
  const isPinned = pinnedItemKeys.includes(key);

  function togglePin(): void {
    if (isPinned) {
      dispatch(itemUnpinned(key));
      showToast(t('pins.unpinned', { title }));
      return;
    }
    runWithinLimit('pins', pinnedItemKeys.length, () => {
      dispatch(itemPinned(key));
      showToast(t('pins.pinned', { title }));
    });
  }

  return { isPinned, actionLabel: t(isPinned ? 'pins.unpin' : 'pins.pin'), togglePin };
}
