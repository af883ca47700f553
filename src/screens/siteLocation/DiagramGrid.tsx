import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, Path } from 'react-native-svg';

import { useFormatters } from '../../hooks/useFormatters';
import { TEXT_STYLES } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import type { DiagramLayout } from './diagramLayout';

/** Enough for a diagram four times as wide as it is high. */
const GRID_LINE_INDEXES = range(-18, 19);

interface DiagramGridProps {
  layout: DiagramLayout;
}

/** The grid, the north arrow and the scale bar. */
export function DiagramGrid({
  layout: { size, scaleBarM, pointsPerMeter },
}: DiagramGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const left = -size.width / 2;
  const top = -size.height / 2;
  const bottom = size.height / 2;
  const barWidth = scaleBarM * pointsPerMeter;
  const gridPath = GRID_LINE_INDEXES.map((index) => (index * barWidth) / 2)
    .map((offset) => `M ${offset} ${top} v ${size.height} M ${left} ${offset} h ${size.width}`)
    .join(' ');
  const { fontFamily, fontSize } = TEXT_STYLES.badge;
  const textProps = { fontFamily, fontSize, fill: colors.textMuted, textAnchor: 'middle' } as const;

  return (
    <>
      <Path d={gridPath} stroke={colors.inset} />
      <Path d={`M ${left + 26} ${top + 14} l 6 16 l -6 -4 l -6 4 Z`} fill={colors.textMuted} />
      <Text x={left + 26} y={top + 45} {...textProps}>
        {t('siteLocation.diagram.north')}
      </Text>
      <Path
        d={`M ${left + 18} ${bottom - 24} v 6 h ${barWidth} v -6`}
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={1.5}
      />
      <Text x={left + 18 + barWidth / 2} y={bottom - 27} {...textProps}>
        {formatDistance(scaleBarM)}
      </Text>
    </>
  );
}
