import type { ReactElement } from 'react';

import { usePlatform } from '../hooks/useServiceContext';
import { ListRow, type ListRowProps } from './ListRow';
import { Switch } from './Switch';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { haptics } = usePlatform();

  function toggleSwitch(): void {
    haptics.playEffect('selection');
    onChange(!isOn);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={<Switch isOn={isOn} />}
      onPress={toggleSwitch}
      {...rowProps}
    />
  );
}
