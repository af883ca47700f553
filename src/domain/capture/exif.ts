import type { Size } from '../geometry';
import type { Coordinates } from '../location/position';
import { type CaptureTime, formatUtcOffset, formatWallClockTime } from './captureTime';
import {
  appendDirectory,
  buildBinaryField,
  buildByteField,
  buildLongField,
  buildRationalField,
  buildShortField,
  buildTextField,
  encodeAscii,
  encodeHeader,
  encodeUint16,
  type Field,
} from './tiff';

// Writes the capture facts and the fields that Exif 2.32 requires, as an APP1 segment.

const TAGS = {
  gpsVersion: 0x0000,
  gpsLatitudeRef: 0x0001,
  gpsLatitude: 0x0002,
  gpsLongitudeRef: 0x0003,
  gpsLongitude: 0x0004,
  orientation: 0x0112,
  xResolution: 0x011a,
  yResolution: 0x011b,
  resolutionUnit: 0x0128,
  yCbCrPositioning: 0x0213,
  exifDirectory: 0x8769,
  gpsDirectory: 0x8825,
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
  componentsConfiguration: 0x9101,
  flashpixVersion: 0xa000,
  colorSpace: 0xa001,
  pixelXDimension: 0xa002,
  pixelYDimension: 0xa003,
};
const START_OF_IMAGE = [0xff, 0xd8];
const APP1_MARKER = [0xff, 0xe1];
const UPRIGHT_ORIENTATION = 1;
const DEFAULT_RESOLUTION = [72, 1];
const INCH_UNIT = 2;
const CENTERED_POSITIONING = 1;
const YCBCR_COMPONENTS = [1, 2, 3, 0];
const SRGB_COLOR_SPACE = 1;
const UNITS_PER_ARC_SECOND = 10_000;

interface CaptureFacts extends CaptureTime, Size {
  position: Coordinates | null;
  watermarked: boolean;
}

/** Degrees, minutes and seconds, without the sign. */
function buildAngleField(tag: number, angle: number): Field {
  const units = Math.round(Math.abs(angle) * 3600 * UNITS_PER_ARC_SECOND);
  const totalMinutes = Math.floor(units / (60 * UNITS_PER_ARC_SECOND));
  return buildRationalField(tag, [
    [Math.floor(totalMinutes / 60), 1],
    [totalMinutes % 60, 1],
    [units % (60 * UNITS_PER_ARC_SECOND), UNITS_PER_ARC_SECOND],
  ]);
}

function buildExifFields(capture: CaptureFacts): Field[] {
  return [
    buildBinaryField(TAGS.exifVersion, encodeAscii('0232')),
    buildTextField(TAGS.dateTimeOriginal, formatWallClockTime(capture).replace(/-/g, ':')),
    buildTextField(TAGS.offsetTimeOriginal, formatUtcOffset(capture.utcOffsetMinutes)),
    buildBinaryField(TAGS.componentsConfiguration, YCBCR_COMPONENTS),
    buildBinaryField(TAGS.flashpixVersion, encodeAscii('0100')),
    buildShortField(TAGS.colorSpace, SRGB_COLOR_SPACE),
    buildLongField(TAGS.pixelXDimension, capture.width),
    buildLongField(TAGS.pixelYDimension, capture.height),
  ];
}

function buildGpsFields({ lat, lng }: Coordinates): Field[] {
  return [
    buildByteField(TAGS.gpsVersion, [2, 3, 0, 0]),
    buildTextField(TAGS.gpsLatitudeRef, lat < 0 ? 'S' : 'N'),
    buildAngleField(TAGS.gpsLatitude, lat),
    buildTextField(TAGS.gpsLongitudeRef, lng < 0 ? 'W' : 'E'),
    buildAngleField(TAGS.gpsLongitude, lng),
  ];
}

function encodeTiff(capture: CaptureFacts): number[] {
  const body: number[] = [];
  const rootFields = [
    buildShortField(TAGS.orientation, UPRIGHT_ORIENTATION),
    buildRationalField(TAGS.xResolution, [DEFAULT_RESOLUTION]),
    buildRationalField(TAGS.yResolution, [DEFAULT_RESOLUTION]),
    buildShortField(TAGS.resolutionUnit, INCH_UNIT),
    buildShortField(TAGS.yCbCrPositioning, CENTERED_POSITIONING),
    buildLongField(TAGS.exifDirectory, appendDirectory(body, buildExifFields(capture))),
  ];
  // A shared file must not hold a position that the picture does not show.
  if (capture.watermarked && capture.position !== null) {
    const gpsOffset = appendDirectory(body, buildGpsFields(capture.position));
    rootFields.push(buildLongField(TAGS.gpsDirectory, gpsOffset));
  }
  const rootOffset = appendDirectory(body, rootFields);
  return [...encodeHeader(rootOffset), ...body];
}

/** `jpegBytes` is an upright JPEG without EXIF. */
export function addExif(jpegBytes: Uint8Array, capture: CaptureFacts): Uint8Array {
  const payload = [...encodeAscii('Exif\0\0'), ...encodeTiff(capture)];
  // A segment's length includes the two bytes that hold it.
  const head = [...START_OF_IMAGE, ...APP1_MARKER, ...encodeUint16(payload.length + 2), ...payload];
  const tail = jpegBytes.subarray(START_OF_IMAGE.length);
  const result = new Uint8Array(head.length + tail.length);
  result.set(head);
  result.set(tail, head.length);
  return result;
}
