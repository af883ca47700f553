import MapPin from 'lucide-react-native/icons/map-pin';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import { type FolderTree, getDescendants } from '../../domain/folderTree';
import type { Size } from '../../domain/geometry';
import { getDistanceM, type Position, type Site } from '../../domain/position';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/useTheme';
import { DiagramGrid } from './DiagramGrid';
import { DiagramLabel } from './DiagramLabel';
import {
  clampToDiagram,
  type DiagramLayout,
  getDiagramLayout,
  hasRoomForLabel,
  listNeighbors,
  projectCoordinates,
} from './diagramLayout';

const PIN_RADIUS = 17;
const MAX_NAME_LENGTH = 16;

export interface SiteDiagramProps {
  tree: FolderTree;
  folderId: string;
  site: Site;
  position: Position | null;
  size: Size;
}

/** SVG text has no `numberOfLines`. */
function shortenName(name: string): string {
  const characters = Array.from(name);
  return characters.length > MAX_NAME_LENGTH
    ? `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…`
    : name;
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
        {listNeighbors(layout, otherFolders).map((neighbor) => (
          <Fragment key={neighbor.folder.id}>
            <Circle
              cx={neighbor.x}
              cy={neighbor.y}
              r={neighbor.radius}
              fill={colors.outline}
              fillOpacity={0.1}
              stroke={colors.outline}
              strokeDasharray="4 4"
            />
            {hasRoomForLabel(layout, neighbor) && (
              <DiagramLabel
                {...clampToDiagram(layout, neighbor)}
                color="textMuted"
                text={shortenName(neighbor.folder.name)}
              />
            )}
          </Fragment>
        ))}
        <Circle r={siteRadius} fill={colors.siteArea} stroke={colors.primary} strokeWidth={2} />
        <Line x2={siteRadius} stroke={colors.primary} strokeWidth={1.5} strokeDasharray="3 4" />
        <DiagramLabel
          x={Math.max((PIN_RADIUS + siteRadius) / 2, 2.5 * PIN_RADIUS)}
          y={-8}
          color="primary"
          text={radius}
        />
        <Circle r={PIN_RADIUS} fill={colors.primary} stroke={colors.surface} strokeWidth={3} />
        {position && <UserMarker layout={layout} position={position} />}
      </Svg>
      <Icon icon={MapPin} size={17} color="onPrimary" />
    </View>
  );
}

interface UserMarkerProps {
  layout: DiagramLayout;
  position: Position;
}

/** A dot, a ring around the site's pin, or an arrow at the edge that points at a distant user. */
function UserMarker({ layout, position }: UserMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const { x, y, isClamped } = clampToDiagram(layout, projectCoordinates(layout, position));
  const text = t('siteLocation.diagram.you', {
    distance: formatDistance(getDistanceM(layout.site, position)),
  });

  if (Math.hypot(x, y) < PIN_RADIUS) {
    return (
      <>
        <Circle r={PIN_RADIUS + 3} fill="none" stroke={colors.success} strokeWidth={3} />
        <DiagramLabel x={0} y={PIN_RADIUS + 22} color="success" text={text} />
      </>
    );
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
      <DiagramLabel x={x} y={y + 30} color="success" text={text} />
    </>
  );
}

const styles = StyleSheet.create({
  diagram: { alignItems: 'center', justifyContent: 'center' },
});
