import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDistanceM, type Position } from '../../domain/location/position';
import { useFormatters } from '../../hooks/useFormatters';
import { DiagramLabel } from './DiagramLabel';
import {
  clampToDiagram,
  type DiagramLayout,
  hasRoomForLabel,
  type Neighbor,
  PIN_RADIUS,
  projectCoordinates,
} from './diagramLayout';
import { excludeOverlappingLabels, getMarkerLabelPoint } from './labelLayout';

const PIN_POINT = { x: 0, y: 0 };
const RADIUS_LABEL_OFFSET = 14;

interface SiteLabelsProps {
  layout: DiagramLayout;
  neighbors: Neighbor[];
  position: Position | null;
}

/** The radius, the user's distance, and the names of those neighbours that have room. */
export function SiteLabels({ layout, neighbors, position }: SiteLabelsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { site, size, pointsPerMeter } = layout;

  const userPoint = position && clampToDiagram(layout, projectCoordinates(layout, position));
  const isUserAboveRadiusLine = userPoint !== null && userPoint.y < 0;
  const radiusLabelPoint = {
    x: Math.max((PIN_RADIUS + site.radiusM * pointsPerMeter) / 2, 3 * PIN_RADIUS),
    y: isUserAboveRadiusLine ? RADIUS_LABEL_OFFSET : -RADIUS_LABEL_OFFSET,
  };
  const userLabelPoint =
    userPoint && getMarkerLabelPoint(size, userPoint, [PIN_POINT, radiusLabelPoint]);
  const neighborLabels = excludeOverlappingLabels(
    neighbors
      .filter((neighbor) => hasRoomForLabel(layout, neighbor))
      .map((neighbor) => ({ ...neighbor, ...clampToDiagram(layout, neighbor) })),
    compact([PIN_POINT, radiusLabelPoint, userPoint, userLabelPoint]),
  );

  return (
    <>
      {neighborLabels.map(({ folder, x, y }) => (
        <DiagramLabel key={folder.id} x={x} y={y} color="textMuted" text={folder.name} />
      ))}
      <DiagramLabel {...radiusLabelPoint} color="primary" text={formatDistance(site.radiusM)} />
      {position && userLabelPoint && (
        <DiagramLabel
          {...userLabelPoint}
          color="success"
          text={t('siteLocation.diagram.you', {
            distance: formatDistance(getDistanceM(site, position)),
          })}
        />
      )}
    </>
  );
}
