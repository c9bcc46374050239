import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactElement } from 'react';

import type { WorkspaceItem } from '../../catalog/shared';
import { Button, IconButton, ListRow, RowGroup, Sheet } from '../../components';
import { useAppDispatch } from '../../hooks';
import { getTranslator } from '../../i18n';
import { itemUnpinned, pinMoved } from '../../store/pins/pinsSlice';

const t = getTranslator('dashboard');
const tCommon = getTranslator('common');

interface ReorderPinsSheetProps {
  items: readonly WorkspaceItem[];
  isVisible: boolean;
  onClose: () => void;
}

export function ReorderPinsSheet({
  items,
  isVisible,
  onClose,
}: ReorderPinsSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('pins.reorderTitle')}
      footer={<Button label={tCommon('done')} onPress={onClose} />}
    >
      <RowGroup>
        {items.map(({ key: itemKey, title }, index) => (
          <ListRow
            key={itemKey}
            title={title}
            control={
              <>
                <IconButton
                  icon={ArrowUp}
                  color="accent"
                  label={t('pins.moveUp', { title })}
                  isDisabled={index === 0}
                  onPress={() => dispatch(pinMoved({ itemKey, index: index - 1 }))}
                />
                <IconButton
                  icon={ArrowDown}
                  color="accent"
                  label={t('pins.moveDown', { title })}
                  isDisabled={index === items.length - 1}
                  onPress={() => dispatch(pinMoved({ itemKey, index: index + 1 }))}
                />
                <IconButton
                  icon={PinOff}
                  label={t('pins.unpin', { title })}
                  onPress={() => dispatch(itemUnpinned(itemKey))}
                />
              </>
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
