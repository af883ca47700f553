import { useEffect, useRef, type ReactElement } from 'react';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';

import type { Site } from '../../domain/location/position';
import type { SiteMapProps } from '../SiteMap';

const METERS_PER_LATITUDE_DEGREE = 111_320;
const REGION_HEIGHT_IN_RADII = 3;

function getRegion({ lat, lng, radiusM }: Site): Region {
  const delta = (radiusM * REGION_HEIGHT_IN_RADII) / METERS_PER_LATITUDE_DEGREE;
  // MapKit widens longitudeDelta to the view's aspect ratio.
  return { latitude: lat, longitude: lng, latitudeDelta: delta, longitudeDelta: delta };
}

export function SiteMap({
  site,
  strokeColor,
  fillColor,
  style,
  onSelectCoordinates,
}: SiteMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const { lat, lng, radiusM } = site;
  const center = { latitude: lat, longitude: lng };

  useEffect(() => {
    mapRef.current?.animateToRegion(getRegion({ lat, lng, radiusM }));
  }, [lat, lng, radiusM]);

  function selectCoordinates({ latitude, longitude }: LatLng): void {
    onSelectCoordinates({ lat: latitude, lng: longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={style}
      initialRegion={getRegion(site)}
      pitchEnabled={false}
      rotateEnabled={false}
      onPress={({ nativeEvent }) => selectCoordinates(nativeEvent.coordinate)}
    >
      <Circle
        center={center}
        radius={radiusM}
        strokeColor={strokeColor}
        strokeWidth={2}
        fillColor={fillColor}
      />
      <Marker
        coordinate={center}
        pinColor={strokeColor}
        draggable
        onDragEnd={({ nativeEvent }) => selectCoordinates(nativeEvent.coordinate)}
      />
    </MapView>
  );
}
