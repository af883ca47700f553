import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates, Site } from '../domain/location/position';

export interface SiteMapProps {
  site: Site;
  strokeColor: string;
  fillColor: string;
  style: StyleProp<ViewStyle>;
  onSelectCoordinates: (coordinates: Coordinates) => void;
}
