import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';
import type { DiagramPoint } from './diagramLayout';
import { LABEL_SIZE } from './labelLayout';

interface DiagramLabelProps extends DiagramPoint {
  color: ColorName;
  text: string;
}

/** Centred on its point. It is opaque, so that it stays legible over a circle's outline. */
export function DiagramLabel({ x, y, color, text }: DiagramLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.label, { transform: [{ translateX: x }, { translateY: y }] }]}>
      <Text variant="badge" color={color} numberOfLines={1} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: {
    position: 'absolute',
    maxWidth: LABEL_SIZE.width,
    height: LABEL_SIZE.height,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
