import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';

const FOLDER_PATH =
  'M13 21a4 4 0 0 1 4-4h9.5a3 3 0 0 1 2.3 1.1L32 22h15a4 4 0 0 1 4 4v18a4 4 0 0 1-4 4H17a4 4 0 0 1-4-4z';

/** The drawing in assets/logo.svg. */
export function AppLogo(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={64} height={64} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={18} fill={colors.brand} />
        <Path d={FOLDER_PATH} fill={colors.onBrand} />
        <Circle cx={32} cy={35} r={7} fill="none" stroke={colors.brand} strokeWidth={3.6} />
        <Circle cx={44.5} cy={28} r={2.2} fill={colors.before} />
      </Svg>
    </View>
  );
}
