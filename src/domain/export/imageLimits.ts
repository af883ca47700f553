import { clamp } from 'es-toolkit';

import type { PhotosPerPage } from './exportOptions';

// Base64 turns 18 MB into the 25 MB that mail services accept. The rest is for the cover and text.
const PHOTO_BUDGET_BYTES = 16_000_000;
const TYPICAL_COVER_AND_FONT_BYTES = 300_000;

export const REPORT_JPEG_QUALITY = 75;
const TYPICAL_BYTES_PER_PIXEL = 0.15;
const MAX_BYTES_PER_PIXEL = 0.2;
const ASPECT_RATIO = 4 / 3;

/** In pixels: from about 150 dots per inch on the page to about 250. */
const LONG_EDGE_RANGES: Record<PhotosPerPage, { min: number; max: number }> = {
  1: { min: 1200, max: 2000 },
  2: { min: 800, max: 1300 },
  4: { min: 640, max: 1000 },
};

export interface ImageLimits {
  maxLongEdge: number;
  maxBytes: number;
}

export const COVER_LIMITS: ImageLimits = { maxLongEdge: 1600, maxBytes: 600_000 };

function getPixelCount(longEdge: number): number {
  return longEdge ** 2 / ASPECT_RATIO;
}

/** Keeps a report small enough to e-mail, unless that would make its photos too coarse to print. */
export function getImageLimits(photoCount: number, photosPerPage: PhotosPerPage): ImageLimits {
  const { min, max } = LONG_EDGE_RANGES[photosPerPage];
  const budgetBytes = PHOTO_BUDGET_BYTES / photoCount;
  const budgetLongEdge = Math.sqrt((budgetBytes / MAX_BYTES_PER_PIXEL) * ASPECT_RATIO);
  return {
    maxLongEdge: Math.floor(clamp(budgetLongEdge, min, max)),
    maxBytes: Math.max(budgetBytes, getPixelCount(min) * MAX_BYTES_PER_PIXEL),
  };
}

export function estimateReportBytes(photoCount: number, photosPerPage: PhotosPerPage): number {
  const { maxLongEdge } = getImageLimits(photoCount, photosPerPage);
  const photoBytes = getPixelCount(maxLongEdge) * TYPICAL_BYTES_PER_PIXEL;
  const totalBytes = TYPICAL_COVER_AND_FONT_BYTES + photoCount * photoBytes;
  return Number(totalBytes.toPrecision(totalBytes < 1e6 ? 1 : 2));
}
