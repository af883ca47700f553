import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import {
  getWatermarkLayout,
  getWatermarkLines,
  WATERMARK_BACKGROUND_COLOR,
  WATERMARK_FONT,
  WATERMARK_TEXT_COLOR,
} from '../../domain/capture/watermark';
import type { Size } from '../../domain/geometry';
import type { Position } from '../../domain/location/position';
import { usePlatform } from '../../hooks/useServiceContext';

const CLOCK_INTERVAL_MS = 1000;

interface WatermarkPreviewProps {
  frameSize: Size;
  position: Position | null;
}

/** What a photo taken now would carry, at the frame's scale. */
export function WatermarkPreview({ frameSize, position }: WatermarkPreviewProps): ReactElement {
  const { clock } = usePlatform();
  const [takenAt, setTakenAt] = useState(clock.getTime);
  useEffect(() => {
    const interval = setInterval(() => setTakenAt(clock.getTime()), CLOCK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);

  const captureTime = { takenAt, utcOffsetMinutes: clock.getUtcOffsetMinutes() };
  const { fontSize, lineHeight, ...boxLayout } = getWatermarkLayout(
    frameSize.width,
    frameSize.height,
  );
  return (
    <View style={[styles.box, boxLayout]}>
      {getWatermarkLines(captureTime, position).map((line, index) => (
        <Text key={index} allowFontScaling={false} style={[styles.line, { fontSize, lineHeight }]}>
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', left: 0, bottom: 0, backgroundColor: WATERMARK_BACKGROUND_COLOR },
  line: { fontFamily: WATERMARK_FONT, color: WATERMARK_TEXT_COLOR },
});
