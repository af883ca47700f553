import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhotoTag } from '../domain/photos/photo';
import { TONE_COLORS } from '../theme/colors';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

interface TagChipProps {
  tag: PhotoTag;
}

/** The tag's initial, for the corner of a thumbnail. An untagged photo has no chip. */
export function TagChip({ tag }: TagChipProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (tag === 'none') {
    return null;
  }
  const { foreground, background } = TONE_COLORS[tag];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      <Text variant="badge" color={foreground} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t(`common.tagInitials.${tag}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center', borderRadius: 7 },
});
