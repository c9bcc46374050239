import type { ReactElement } from 'react';

import { SwitchIndicator } from '../atoms/SwitchIndicator';
import { ListRow, type ListRowProps } from './ListRow';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'subtitleColor' | 'icon' | 'iconTone' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} isDisabled={rowProps.isDisabled} />}
      touchableProps={{
        role: 'switch',
        'aria-checked': isOn,
        'aria-label': rowProps.title,
        accessibilityHint: rowProps.subtitle,
      }}
    />
  );
}
