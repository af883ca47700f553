import { formatCoordinates, isPositionAccurate, type Position } from '../location/position';
import { type CaptureTime, formatWallClockTime } from './captureTime';

// The saved JPEG and the camera's live preview both draw from these values.
export const WATERMARK_FONT = 'GeistMono-Medium';
export const WATERMARK_TEXT_COLOR = '#FFFFFF';
export const WATERMARK_BACKGROUND_COLOR = 'rgba(0, 0, 0, 0.62)';

/** In the unit of the image's width and height. */
interface WatermarkLayout {
  fontSize: number;
  lineHeight: number;
  margin: number;
  paddingHorizontal: number;
  paddingVertical: number;
  borderRadius: number;
}

export function getWatermarkLayout(width: number, height: number): WatermarkLayout {
  'worklet';
  const fontSize = Math.min(width, height) * 0.03;
  return {
    fontSize,
    lineHeight: fontSize * 1.3,
    margin: fontSize * 0.85,
    paddingHorizontal: fontSize * 0.7,
    paddingVertical: fontSize * 0.45,
    borderRadius: fontSize * 0.5,
  };
}

function formatPosition(position: Position | null): string {
  if (position === null) {
    return 'No GPS';
  }
  if (position.accuracyM === null || isPositionAccurate(position)) {
    return formatCoordinates(position);
  }
  return `${formatCoordinates(position)} ±${Math.round(position.accuracyM)} m`;
}

export function getWatermarkLines(captureTime: CaptureTime, position: Position | null): string[] {
  const time = formatWallClockTime(captureTime).slice(0, 'yyyy-MM-dd HH:mm'.length);
  return [time, formatPosition(position)];
}
