import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../theme/metrics';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string | ReactElement;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** With neither `onBack` nor `onClose`, it is a tab's header and has the large title. */
export function Header({ title, subtitle, onBack, onClose, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
      {onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
      <View style={styles.titles}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant={onBack || onClose ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: 8,
  },
  titles: { flex: 1, paddingLeft: 4 },
});
