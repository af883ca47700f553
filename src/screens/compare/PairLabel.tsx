import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import type { PairSide, PhotoPair } from '../../domain/photos/pairs';
import { useFormatters } from '../../hooks/useFormatters';

interface PairLabelProps {
  pair: PhotoPair;
  side: PairSide;
  corner: 'topLeft' | 'topRight';
}

export function PairLabel({ pair, side, corner }: PairLabelProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  return (
    <View style={styles[corner]}>
      <Badge tone={side} label={t(`compare.labels.${side}`, { date: formatDay(pair[side]) })} />
    </View>
  );
}

const styles = StyleSheet.create({
  topLeft: { position: 'absolute', top: 10, left: 10 },
  topRight: { position: 'absolute', top: 10, right: 10 },
});
