import { formatWallClockTime } from './capture';
import { type CaptureTime, formatUtcOffset } from './captureTime';
import type { Coordinates } from './position';

// Writes the few fields that a photo carries, as big-endian TIFF inside an APP1 segment (Exif 2.32).

const FIELD_TYPES = { byte: 1, ascii: 2, short: 3, long: 4, rational: 5, undefined: 7 };
const TAGS = {
  gpsVersion: 0x0000,
  gpsLatitudeRef: 0x0001,
  gpsLatitude: 0x0002,
  gpsLongitudeRef: 0x0003,
  gpsLongitude: 0x0004,
  orientation: 0x0112,
  exifDirectory: 0x8769,
  gpsDirectory: 0x8825,
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
};
const START_OF_IMAGE = [0xff, 0xd8];
const APP1_MARKER = [0xff, 0xe1];
const TIFF_SIGNATURE = [0x4d, 0x4d, 0x00, 0x2a];
const TIFF_HEADER_SIZE = 8;
const ENTRY_SIZE = 12;
const INLINE_VALUE_SIZE = 4;
const UPRIGHT_ORIENTATION = 1;
const UNITS_PER_ARC_SECOND = 10_000;

interface CaptureFacts extends CaptureTime {
  position: Coordinates | null;
  watermarked: boolean;
}

interface Field {
  tag: number;
  type: number;
  count: number;
  bytes: number[];
}

function encodeUint16(value: number): number[] {
  return [(value >>> 8) & 0xff, value & 0xff];
}

function encodeUint32(value: number): number[] {
  return [...encodeUint16(value >>> 16), ...encodeUint16(value)];
}

function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}

function buildTextField(tag: number, text: string): Field {
  return { tag, type: FIELD_TYPES.ascii, count: text.length + 1, bytes: encodeAscii(`${text}\0`) };
}

function buildOffsetField(tag: number, offset: number): Field {
  return { tag, type: FIELD_TYPES.long, count: 1, bytes: encodeUint32(offset) };
}

/** Degrees, minutes and seconds, without the sign. */
function buildAngleField(tag: number, angle: number): Field {
  const units = Math.round(Math.abs(angle) * 3600 * UNITS_PER_ARC_SECOND);
  const totalMinutes = Math.floor(units / (60 * UNITS_PER_ARC_SECOND));
  const rationals = [
    [Math.floor(totalMinutes / 60), 1],
    [totalMinutes % 60, 1],
    [units % (60 * UNITS_PER_ARC_SECOND), UNITS_PER_ARC_SECOND],
  ];
  const bytes = rationals.flat().flatMap(encodeUint32);
  return { tag, type: FIELD_TYPES.rational, count: rationals.length, bytes };
}

function buildTimeFields(capture: CaptureTime): Field[] {
  return [
    { tag: TAGS.exifVersion, type: FIELD_TYPES.undefined, count: 4, bytes: encodeAscii('0232') },
    buildTextField(TAGS.dateTimeOriginal, formatWallClockTime(capture).replace(/-/g, ':')),
    buildTextField(TAGS.offsetTimeOriginal, formatUtcOffset(capture.utcOffsetMinutes)),
  ];
}

function buildGpsFields({ lat, lng }: Coordinates): Field[] {
  return [
    { tag: TAGS.gpsVersion, type: FIELD_TYPES.byte, count: 4, bytes: [2, 3, 0, 0] },
    buildTextField(TAGS.gpsLatitudeRef, lat < 0 ? 'S' : 'N'),
    buildAngleField(TAGS.gpsLatitude, lat),
    buildTextField(TAGS.gpsLongitudeRef, lng < 0 ? 'W' : 'E'),
    buildAngleField(TAGS.gpsLongitude, lng),
  ];
}

/** Appends an image file directory to `body` and returns its offset. `fields` ascend by tag. */
function appendDirectory(body: number[], fields: Field[]): number {
  const directoryOffset = TIFF_HEADER_SIZE + body.length;
  const entryCount = encodeUint16(fields.length);
  const terminator = encodeUint32(0);
  const valuesOffset =
    directoryOffset + entryCount.length + fields.length * ENTRY_SIZE + terminator.length;
  const values: number[] = [];

  body.push(...entryCount);
  for (const { tag, type, count, bytes } of fields) {
    body.push(...encodeUint16(tag), ...encodeUint16(type), ...encodeUint32(count));
    if (bytes.length <= INLINE_VALUE_SIZE) {
      body.push(...bytes, ...new Uint8Array(INLINE_VALUE_SIZE - bytes.length));
    } else {
      body.push(...encodeUint32(valuesOffset + values.length));
      // Each value starts at an even offset.
      values.push(...bytes, ...new Uint8Array(bytes.length % 2));
    }
  }
  body.push(...terminator, ...values);
  return directoryOffset;
}

function encodeTiff(capture: CaptureFacts): number[] {
  const body: number[] = [];
  const orientation = encodeUint16(UPRIGHT_ORIENTATION);
  const rootFields = [
    { tag: TAGS.orientation, type: FIELD_TYPES.short, count: 1, bytes: orientation },
    buildOffsetField(TAGS.exifDirectory, appendDirectory(body, buildTimeFields(capture))),
  ];
  // A shared file must not hold a position that the picture does not show.
  if (capture.watermarked && capture.position !== null) {
    const gpsOffset = appendDirectory(body, buildGpsFields(capture.position));
    rootFields.push(buildOffsetField(TAGS.gpsDirectory, gpsOffset));
  }
  const rootOffset = appendDirectory(body, rootFields);
  return [...TIFF_SIGNATURE, ...encodeUint32(rootOffset), ...body];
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
