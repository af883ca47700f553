import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/useTheme';
import { DiagramLabel } from './DiagramLabel';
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

  return (
    <>
      <Path d={gridPath} stroke={colors.inset} />
      <Path d={`M ${left + 26} ${top + 14} l 6 16 l -6 -4 l -6 4 Z`} fill={colors.textMuted} />
      <DiagramLabel
        x={left + 26}
        y={top + 45}
        color="textMuted"
        text={t('siteLocation.diagram.north')}
      />
      <Path
        d={`M ${left + 18} ${bottom - 24} v 6 h ${barWidth} v -6`}
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={1.5}
      />
      <DiagramLabel
        x={left + 18 + barWidth / 2}
        y={bottom - 27}
        color="textMuted"
        text={formatDistance(scaleBarM)}
      />
    </>
  );
}
