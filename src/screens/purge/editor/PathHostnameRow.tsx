import { useMemo, useState, type ReactElement } from 'react';

import { PickerSheet, ValueRow } from '../../../components';
import { formatHostname } from '../../../core/network/hostname';
import { listPathHostnames } from '../../../core/purge/proxyStatus';
import { useAppDispatch } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import { zoneChoicesChanged } from '../../../store/zones/zoneChoicesSlice';
import type { PurgeEditor } from './usePurgeEditor';

const t = getTranslator('purge');

export function PathHostnameRow({ editor }: { editor: PurgeEditor }): ReactElement {
  const { scope, zoneDns, pathHostname } = editor;
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(
    () => listPathHostnames(zoneDns).map(value => ({ value, label: formatHostname(value) })),
    [zoneDns],
  );
  return (
    <>
      <ValueRow
        label={t('editor.pathHostname')}
        value={formatHostname(pathHostname)}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('editor.pathHostname')}
        options={options}
        value={pathHostname}
        onSelect={purgeHostname =>
          dispatch(zoneChoicesChanged({ scope, choices: { purgeHostname } }))
        }
      />
    </>
  );
}
