import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PHOTOS_PER_PAGE_CHOICES, type PhotosPerPage } from '../../domain/export/exportOptions';
import type { Size } from '../../domain/geometry';
import { usePlatform } from '../../hooks/useServiceContext';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';

const CELL_SIZES: Record<PhotosPerPage, Size> = {
  1: { width: 39, height: 55 },
  2: { width: 39, height: 26 },
  4: { width: 18, height: 26 },
};

interface LayoutPickerProps {
  value: PhotosPerPage;
  onChange: (value: PhotosPerPage) => void;
}

export function LayoutPicker({ value, onChange }: LayoutPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = usePlatform();

  return (
    <View role="radiogroup" aria-label={t('export.photosPerPage')} style={styles.choices}>
      {PHOTOS_PER_PAGE_CHOICES.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('export.layout', { count })}
          aria-checked={count === value}
          style={[styles.choice, count === value && styles.selectedChoice]}
          onPress={() => {
            haptics.playEffect('selection');
            onChange(count);
          }}
        >
          <View style={[styles.page, count === value && styles.selectedPage]}>
            {range(count).map((index) => (
              <View
                key={index}
                style={[styles.cell, CELL_SIZES[count], count === value && styles.selectedCell]}
              />
            ))}
          </View>
          <Text variant="bodyStrong" color={count === value ? 'primary' : 'text'}>
            {count}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  choices: { flexDirection: 'row', gap: 8 },
  choice: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingTop: 10,
    paddingBottom: 8,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selectedChoice: { borderColor: colors.primary },
  page: {
    width: 52,
    height: 68,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 3,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 6,
  },
  selectedPage: { borderColor: colors.primary },
  cell: { borderRadius: 2, backgroundColor: colors.outline, opacity: 0.35 },
  selectedCell: { backgroundColor: colors.primary, opacity: 0.45 },
}));
