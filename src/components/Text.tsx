import { createContext, type ReactElement, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

/** The default `maxFontSizeMultiplier` of the texts in an area that cannot scroll. */
export const MaxFontScaleContext = createContext(Infinity);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = Math.min(useContext(MaxFontScaleContext), getMaxFontScale(variant));
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
