import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import type { Size } from '../../domain/geometry';
import type { Coordinates, Site } from '../../domain/location/position';
import { usePlatform } from '../../hooks/useServiceContext';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { SiteDiagram, type SiteDiagramProps } from './SiteDiagram';

const WINDOW_HEIGHT_FRACTION = 0.33;

interface SitePreviewProps extends Omit<SiteDiagramProps, 'site' | 'size'> {
  site: Site | null;
  onSelectCoordinates: (coordinates: Coordinates) => void;
}

/** The site on the platform's map where there is one, and otherwise in a diagram. */
export function SitePreview({
  site,
  onSelectCoordinates,
  ...diagramProps
}: SitePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { SiteMap } = usePlatform();
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const [size, setSize] = useState<Size | null>(null);

  return (
    <ListCard>
      <View
        style={[styles.frame, { minHeight }]}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        {!site && (
          <EmptyState
            icon={MapPin}
            title={t('siteLocation.diagram.emptyTitle')}
            message={t('siteLocation.diagram.emptyMessage')}
          />
        )}
        {site && SiteMap && (
          <SiteMap
            site={site}
            strokeColor={colors.primary}
            fillColor={colors.siteArea}
            style={StyleSheet.absoluteFill}
            onSelectCoordinates={onSelectCoordinates}
          />
        )}
        {site && !SiteMap && size && <SiteDiagram site={site} size={size} {...diagramProps} />}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, overflow: 'hidden' },
});
