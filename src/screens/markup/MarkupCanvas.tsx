import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { MarkupLayer } from '../../components/photo/MarkupLayer';
import { PhotoImage } from '../../components/photo/PhotoImage';
import type { Point, Size } from '../../domain/geometry';
import {
  getMarkupBounds,
  getMarkupScale,
  MARKUP_COLORS,
  type MarkupColor,
  type MarkupShape,
} from '../../domain/photos/markup';
import { buildMarkupPath, type MarkupTool } from '../../domain/photos/markupPaths';
import { convertStrokeToPath } from '../../domain/photos/markupStroke';
import type { Photo } from '../../domain/photos/photo';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const MIN_DRAG_DISTANCE = 3;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface MarkupCanvasProps {
  photo: Photo;
  size: Size;
  shapes: MarkupShape[];
  tool: MarkupTool;
  color: MarkupColor;
  onDraw: (shape: MarkupShape) => void;
}

/** A drag draws a shape, previewed on the UI thread. A tap places one of a fixed size. */
export function MarkupCanvas({
  photo,
  size,
  shapes,
  tool,
  color,
  onDraw,
}: MarkupCanvasProps): ReactElement {
  const { t } = useTranslation();
  const bounds = getMarkupBounds(size);
  const scale = getMarkupScale(size);
  const points = useSharedValue<Point[]>([]);
  const isPreviewVisible = useSharedValue(false);
  const [strokeCount, setStrokeCount] = useState(0);

  // The preview stays until the render that draws the finished shape, so nothing flickers.
  useEffect(() => isPreviewVisible.set(false), [strokeCount, isPreviewVisible]);

  function finishStroke(strokePoints: Point[]): void {
    onDraw({ color, path: convertStrokeToPath(tool, strokePoints, bounds) });
    setStrokeCount((count) => count + 1);
  }

  function convertToPathUnits({ x, y }: Point): Point {
    'worklet';
    return { x: clamp(x / scale, 0, bounds.width), y: clamp(y / scale, 0, bounds.height) };
  }

  const drag = Gesture.Pan()
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin((event) => points.set([convertToPathUnits(event)]))
    .onUpdate((event) => {
      points.set([...points.get(), convertToPathUnits(event)]);
      isPreviewVisible.set(true);
    })
    .onEnd(() => scheduleOnRN(finishStroke, points.get()));
  const tap = Gesture.Tap().onStart((event) =>
    scheduleOnRN(finishStroke, [convertToPathUnits(event)]),
  );
  const previewProps = useAnimatedProps(() => ({
    d: buildMarkupPath(tool, isPreviewVisible.get() ? points.get() : []),
  }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="img"
        aria-label={t('markup.canvas', { count: shapes.length })}
        accessibilityHint={t('markup.canvasHint')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => finishStroke([{ x: bounds.width / 2, y: bounds.height / 2 }])}
      >
        <PhotoImage photo={photo} size={size} isMarkupHidden />
        <MarkupLayer size={size} shapes={shapes}>
          <AnimatedPath animatedProps={previewProps} stroke={MARKUP_COLORS[color]} />
        </MarkupLayer>
      </View>
    </GestureDetector>
  );
}
