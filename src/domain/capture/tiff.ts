// The big-endian TIFF structure in which Exif stores its fields.

const FIELD_TYPES = { byte: 1, ascii: 2, short: 3, long: 4, rational: 5, undefined: 7 };
const TIFF_SIGNATURE = [0x4d, 0x4d, 0x00, 0x2a];
const TIFF_HEADER_SIZE = 8;
const ENTRY_SIZE = 12;
const INLINE_VALUE_SIZE = 4;

export interface Field {
  tag: number;
  type: number;
  count: number;
  bytes: number[];
}

export function encodeUint16(value: number): number[] {
  return [(value >>> 8) & 0xff, value & 0xff];
}

function encodeUint32(value: number): number[] {
  return [...encodeUint16(value >>> 16), ...encodeUint16(value)];
}

export function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}

export function buildTextField(tag: number, text: string): Field {
  return { tag, type: FIELD_TYPES.ascii, count: text.length + 1, bytes: encodeAscii(`${text}\0`) };
}

export function buildByteField(tag: number, bytes: number[]): Field {
  return { tag, type: FIELD_TYPES.byte, count: bytes.length, bytes };
}

export function buildShortField(tag: number, value: number): Field {
  return { tag, type: FIELD_TYPES.short, count: 1, bytes: encodeUint16(value) };
}

export function buildLongField(tag: number, value: number): Field {
  return { tag, type: FIELD_TYPES.long, count: 1, bytes: encodeUint32(value) };
}

/** Each of `rationals` is a numerator and a denominator. */
export function buildRationalField(tag: number, rationals: number[][]): Field {
  const bytes = rationals.flat().flatMap(encodeUint32);
  return { tag, type: FIELD_TYPES.rational, count: rationals.length, bytes };
}

export function buildBinaryField(tag: number, bytes: number[]): Field {
  return { tag, type: FIELD_TYPES.undefined, count: bytes.length, bytes };
}

/** Appends an image file directory to `body` and returns its offset. `fields` ascend by tag. */
export function appendDirectory(body: number[], fields: Field[]): number {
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

export function encodeHeader(rootDirectoryOffset: number): number[] {
  return [...TIFF_SIGNATURE, ...encodeUint32(rootDirectoryOffset)];
}
