import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { TEXT_STYLES } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import type { DiagramPoint } from './diagramLayout';

interface DiagramLabelProps extends DiagramPoint {
  color: ColorName;
  text: string;
}

/** Centred on `x`, with its baseline at `y`. An outline keeps it legible over lines. */
export function DiagramLabel({ x, y, color, text }: DiagramLabelProps): ReactElement {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = TEXT_STYLES.badge;
  const textProps = { x, y, fontFamily, fontSize, textAnchor: 'middle' } as const;
  return (
    <>
      <Text {...textProps} stroke={colors.surface} strokeWidth={3} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...textProps} fill={colors[color]}>
        {text}
      </Text>
    </>
  );
}
