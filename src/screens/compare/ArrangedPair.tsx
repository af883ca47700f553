import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoImage } from '../../components/photo/PhotoImage';
import { usePhotoLabel } from '../../components/photo/usePhotoLabel';
import { fitSize, scaleSize, type Size } from '../../domain/geometry';
import { type Arrangement, getComparisonLayout } from '../../domain/photos/comparison';
import { PAIR_SIDES, type PhotoPair } from '../../domain/photos/pairs';
import { PairLabel } from './PairLabel';

interface ArrangedPairProps {
  pair: PhotoPair;
  arrangement: Arrangement;
  bounds: Size;
}

/** The layout of the picture that would be sent, scaled to `bounds`. */
export function ArrangedPair({ pair, arrangement, bounds }: ArrangedPairProps): ReactElement {
  const getPhotoLabel = usePhotoLabel();
  const layout = getComparisonLayout(pair, arrangement);
  const size = fitSize(layout, bounds);
  const scale = size.width / layout.width;

  return (
    <View style={size}>
      {PAIR_SIDES.map((side) => (
        <View
          key={side}
          accessible
          role="img"
          aria-label={getPhotoLabel(pair[side])}
          style={{
            position: 'absolute',
            left: layout[side].x * scale,
            top: layout[side].y * scale,
          }}
        >
          <PhotoImage photo={pair[side]} size={scaleSize(layout[side], scale)} />
          <PairLabel pair={pair} side={side} corner="topLeft" />
        </View>
      ))}
    </View>
  );
}
