import { round } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { formatUtcOffset, formatWallClockTime } from '../../../domain/capture/captureTime';
import type { ArchiveEntry } from '../../../domain/export/archivePlan';
import { type CsvValue, type DecimalSeparator, formatCsv } from '../../../domain/export/csv';

const COLUMNS = [
  'path',
  'sha256',
  'takenAt',
  'lat',
  'lng',
  'accuracyM',
  'uploaderName',
  'uploadedAt',
] as const;

const COORDINATE_PRECISION = 6;

/** ISO 8601 to the second, with the offset. */
function formatTimestamp(time: number, utcOffsetMinutes: number): string {
  const wallClockTime = formatWallClockTime({ takenAt: time, utcOffsetMinutes });
  return wallClockTime.replace(' ', 'T') + formatUtcOffset(utcOffsetMinutes);
}

function buildRow({ path, photo }: ArchiveEntry): CsvValue[] {
  const { sha256, lat, lng, accuracyM, uploaderName, uploadedAt } = photo;
  const values: Record<(typeof COLUMNS)[number], CsvValue> = {
    path,
    sha256,
    takenAt: formatTimestamp(photo.takenAt, photo.utcOffsetMinutes),
    lat: lat === null ? null : round(lat, COORDINATE_PRECISION),
    lng: lng === null ? null : round(lng, COORDINATE_PRECISION),
    // Rounding down would overstate the accuracy.
    accuracyM: accuracyM === null ? null : Math.ceil(accuracyM),
    uploaderName,
    uploadedAt: uploadedAt === null ? null : formatTimestamp(uploadedAt, 0),
  };
  return COLUMNS.map((column) => values[column]);
}

/** A value that was never recorded stays empty. */
export function formatEvidenceList(
  t: TFunction,
  entries: ArchiveEntry[],
  decimalSeparator: DecimalSeparator,
): string {
  const header = COLUMNS.map((column) => t(`report.evidenceList.columns.${column}`));
  return formatCsv([header, ...entries.map(buildRow)], decimalSeparator);
}
