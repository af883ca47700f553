import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from './Sheet';

export interface SheetOption extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  /** Given for every option when they are the values of one setting. */
  isSelected?: boolean;
  /** Disables the option and replaces its subtitle. */
  disabledReason?: string | null;
  onPress: () => void;
}

interface OptionSheetProps {
  title: string;
  subtitle?: string;
  options: SheetOption[];
  /** Also called just before an option's `onPress`. */
  onClose: () => void;
}

export function OptionSheet({ title, subtitle, options, onClose }: OptionSheetProps): ReactElement {
  return (
    <Sheet title={title} subtitle={subtitle} hasCloseButton onClose={onClose}>
      <View>
        {options.map(({ isSelected, disabledReason = null, onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            subtitle={disabledReason ?? rowProps.subtitle}
            isDisabled={disabledReason !== null}
            trailing={isSelected ? <Icon icon={Check} color="primary" /> : null}
            style={styles.row}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 4 },
});
