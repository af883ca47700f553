import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import { type FolderTree, getDescendants } from '../../domain/folders/folderTree';
import type { Size } from '../../domain/geometry';
import { getDistanceM, type Position, type Site } from '../../domain/location/position';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/useTheme';
import { DiagramGrid } from './DiagramGrid';
import {
  clampToDiagram,
  type DiagramLayout,
  getDiagramLayout,
  PIN_RADIUS,
  listNeighbors,
  projectCoordinates,
} from './diagramLayout';
import { SiteLabels } from './SiteLabels';

export interface SiteDiagramProps {
  tree: FolderTree;
  folderId: string;
  site: Site;
  position: Position | null;
  size: Size;
}

/** The site, the sites around it and the user, drawn to scale. */
export function SiteDiagram({
  tree,
  folderId,
  site,
  position,
  size,
}: SiteDiagramProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const { width, height } = size;
  const layout = getDiagramLayout(site, size);
  const otherFolders = getDescendants(tree, null).filter(({ id }) => id !== folderId);
  const neighbors = listNeighbors(layout, otherFolders);
  const siteRadius = site.radiusM * layout.pointsPerMeter;
  const radius = formatDistance(site.radiusM);
  const label = position
    ? t('siteLocation.diagram.labelWithDistance', {
        radius,
        distance: formatDistance(getDistanceM(site, position)),
      })
    : t('siteLocation.diagram.label', { radius });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[StyleSheet.absoluteFill, styles.diagram]}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
        style={StyleSheet.absoluteFill}
      >
        <DiagramGrid layout={layout} />
        {neighbors.map((neighbor) => (
          <Circle
            key={neighbor.folder.id}
            cx={neighbor.x}
            cy={neighbor.y}
            r={neighbor.radius}
            fill={colors.outline}
            fillOpacity={0.1}
            stroke={colors.outline}
            strokeDasharray="4 4"
          />
        ))}
        <Circle r={siteRadius} fill={colors.siteArea} stroke={colors.primary} strokeWidth={2} />
        <Line x2={siteRadius} stroke={colors.primary} strokeWidth={1.5} strokeDasharray="3 4" />
        <Circle r={PIN_RADIUS} fill={colors.primary} stroke={colors.surface} strokeWidth={3} />
        {position && <UserMarker layout={layout} position={position} />}
      </Svg>
      <Icon icon={MapPin} size={17} color="onPrimary" />
      <SiteLabels layout={layout} neighbors={neighbors} position={position} />
    </View>
  );
}

interface UserMarkerProps {
  layout: DiagramLayout;
  position: Position;
}

/** A dot, a ring around the site's pin, or an arrow at the edge that points at a distant user. */
function UserMarker({ layout, position }: UserMarkerProps): ReactElement {
  const { colors } = useTheme();
  const { x, y, isClamped } = clampToDiagram(layout, projectCoordinates(layout, position));

  if (Math.hypot(x, y) < PIN_RADIUS) {
    return <Circle r={PIN_RADIUS + 3} fill="none" stroke={colors.success} strokeWidth={3} />;
  }
  const degrees = (Math.atan2(y, x) * 180) / Math.PI;
  return (
    <>
      <Circle cx={x} cy={y} r={15} fill={colors.success} fillOpacity={0.2} />
      {isClamped ? (
        <Path
          d="M 9 0 L -6 7 L -3 0 L -6 -7 Z"
          transform={`translate(${x} ${y}) rotate(${degrees})`}
          fill={colors.success}
        />
      ) : (
        <Circle
          cx={x}
          cy={y}
          r={7}
          fill={colors.success}
          stroke={colors.surface}
          strokeWidth={2.5}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  diagram: { alignItems: 'center', justifyContent: 'center' },
});
