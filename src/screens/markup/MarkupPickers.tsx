import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Touchable } from '../../components/Touchable';
import { MARKUP_COLORS, type MarkupColor } from '../../domain/photos/markup';
import { MARKUP_TOOLS, type MarkupTool } from '../../domain/photos/markupPaths';
import { createStyles } from '../../theme/createStyles';
import { MIN_TARGET_SIZE, RADII } from '../../theme/metrics';

const TOOL_ICONS = { arrow: MoveUpRight, ellipse: Circle, freehand: Pencil };
const COLOR_NAMES = Object.keys(MARKUP_COLORS) as MarkupColor[];

interface PickerProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function ToolPicker(props: PickerProps<MarkupTool>): ReactElement {
  const { t } = useTranslation();
  const segments = MARKUP_TOOLS.map((tool) => ({
    value: tool,
    label: t(`markup.tools.${tool}`),
    icon: TOOL_ICONS[tool],
  }));
  return <SegmentedControl label={t('markup.tools.label')} segments={segments} {...props} />;
}

export function ColorPicker({ value, onChange }: PickerProps<MarkupColor>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('markup.colors.label')} style={styles.colors}>
      {COLOR_NAMES.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-checked={color === value}
          aria-label={t(`markup.colors.${color}`)}
          style={[styles.target, color === value && styles.selected]}
          onPress={() => onChange(color)}
        >
          <View style={[styles.swatch, { backgroundColor: MARKUP_COLORS[color] }]}>
            {color === value && <Icon icon={Check} size={18} color="media" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  colors: { flexDirection: 'row', justifyContent: 'center', gap: 10 },
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 4,
    borderWidth: 2,
    borderColor: colors.media,
    borderRadius: RADII.pill,
  },
  selected: { borderColor: colors.onMedia },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
}));
