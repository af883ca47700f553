import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { MAX_SITE_RADIUS_M, MIN_SITE_RADIUS_M } from '../../domain/folders/folder';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings } from '../../hooks/useSettings';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const RADIUS_STEP_M = 10;

interface RadiusCardProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export function RadiusCard({ radiusM, onChange }: RadiusCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const { autoFolderEnabled } = useSettings();

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="rowStrong">{t('siteLocation.radius')}</Text>
        <Text variant="rowStrong" color="primary">
          {formatDistance(radiusM)}
        </Text>
      </View>
      <Slider
        // The library passes its props straight to a native view, which knows no `aria-label`.
        accessibilityLabel={t('siteLocation.radius')}
        aria-valuemin={MIN_SITE_RADIUS_M}
        aria-valuemax={MAX_SITE_RADIUS_M}
        aria-valuenow={radiusM}
        minimumValue={MIN_SITE_RADIUS_M}
        maximumValue={MAX_SITE_RADIUS_M}
        step={RADIUS_STEP_M}
        value={radiusM}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={styles.slider}
        onValueChange={onChange}
      />
      <Text variant="caption" color="textMuted">
        {t(autoFolderEnabled ? 'siteLocation.radiusHint' : 'siteLocation.autoFolderOff')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between' },
  slider: { height: MIN_TARGET_SIZE },
});
