import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/metrics';
import { TEXT_STYLES } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves the label to screen readers, where a placeholder says the same. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Shown below the field while it has no error. */
  hint?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  isMonospace?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error = null,
  hint,
  placeholder,
  icon,
  trailing,
  isMonospace = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Large text would cut an example off, and a visible label is enough without it.
  const isPlaceholderHidden = useHasLargeText() && !isLabelHidden;
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong" color="textMuted" style={styles.caption}>
          {label}
        </Text>
      )}
      <View
        style={[styles.box, isFocused && styles.focusedBox, error !== null && styles.invalidBox]}
      >
        {icon && <Icon icon={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          placeholder={isPlaceholderHidden ? undefined : placeholder}
          placeholderTextColor={colors.textMuted}
          style={[
            styles.input,
            isMonospace && styles.monospace,
            inputProps.multiline && styles.multiline,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== null && (
        <Text role="alert" variant="caption" color="danger" style={styles.caption}>
          {error}
        </Text>
      )}
      {error === null && hint !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 8 },
  caption: { paddingHorizontal: 4 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingLeft: 0,
    paddingRight: 14,
    paddingVertical: 12,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: 16,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  monospace: { fontFamily: TEXT_STYLES.mono.fontFamily },
  multiline: { minHeight: 112, maxHeight: 180, textAlignVertical: 'top' },
}));
