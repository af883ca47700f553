import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MIN_TARGET_SIZE } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const EXIT_ICONS = { back: ChevronLeft, close: X };

interface MediaHeaderProps {
  title: string;
  subtitle?: string;
  exitKind: keyof typeof EXIT_ICONS;
  onExit: () => void;
  /** One IconButton at the trailing edge. */
  children?: ReactNode;
}

/** The header of a screen that a photo fills. */
export function MediaHeader({
  title,
  subtitle,
  exitKind,
  onExit,
  children,
}: MediaHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        variant="media"
        icon={EXIT_ICONS[exitKind]}
        label={t(`common.${exitKind}`)}
        onPress={onExit}
      />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="rowStrong"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            aria-live="polite"
            variant="caption"
            color="textMuted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 6,
    paddingBottom: 12,
  },
  titles: { flex: 1 },
  trailing: { minWidth: MIN_TARGET_SIZE },
});
