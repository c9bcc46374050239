import { selectItemAccess, type ItemAccess } from '../../catalog/catalogAccess';
import type { WorkspaceItem } from '../../catalog/shared';
import type { TouchableProps } from '../../components';
import { useAppNavigation, useAppSelector, useCatalogScope } from '../../hooks';
import { getTranslator } from '../../i18n';
import { formatNeededPermission } from '../../i18n/describeError';
import { usePin } from './usePin';

const t = getTranslator('catalog');

interface CatalogEntry {
  isPinned: boolean;
  unusableReason: string | undefined;
  openItem: () => void;
  /** Pins and unpins on a long press, and through an accessibility action. */
  pinGestureProps: TouchableProps;
}

function describeAccess(access: ItemAccess, item: WorkspaceItem): string | undefined {
  if (access === 'granted' || access === 'unknown') {
    return undefined;
  }
  return access === 'denied'
    ? formatNeededPermission(item.requiredPermission)
    : t(`access.${access}`);
}

/** The behavior that a catalog row and a pinned tool share. */
export function useCatalogEntry(item: WorkspaceItem): CatalogEntry {
  const navigation = useAppNavigation();
  const scope = useCatalogScope();
  const access = useAppSelector(state => selectItemAccess(state, scope, item));
  const { isPinned, actionLabel, togglePin } = usePin(item);
  return {
    isPinned,
    unusableReason: describeAccess(access, item),
    openItem: () => navigation.navigate('WorkspaceItem', { itemKey: item.key }),
    pinGestureProps: {
      onLongPress: togglePin,
      accessibilityActions: [{ name: 'togglePin', label: actionLabel }],
      onAccessibilityAction: togglePin,
    },
  };
}
