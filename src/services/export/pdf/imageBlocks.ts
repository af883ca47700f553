import { fitSize, type Size } from '../../../domain/geometry';
import { getMarkupScale, MARKUP_COLORS, MARKUP_STROKE_WIDTH } from '../../../domain/photos/markup';
import type { Photo } from '../../../domain/photos/photo';
import type { Block } from './blocks';

export const PHOTO_RADIUS = 5;

/** `bytes` is a JPEG or a PNG, which `contentFit` centres in `size`. */
export function createImageBlock(
  bytes: Uint8Array,
  { width, height }: Size,
  contentFit: 'fit' | 'cover',
): Block {
  const options = { [contentFit]: [width, height], align: 'center', valign: 'center' } as const;
  // pdfkit reads any Uint8Array, although its types name only Node's subclass.
  return { width, height, draw: (pdf, x, y) => pdf.image(bytes as Buffer, x, y, options) };
}

export function roundCorners(block: Block, radius: number): Block {
  return {
    ...block,
    draw(pdf, x, y) {
      pdf.save().roundedRect(x, y, block.width, block.height, radius).clip();
      block.draw(pdf, x, y);
      pdf.restore();
    },
  };
}

/** The whole photo, as large as `bounds` allows, under its markup as vector paths. */
export function createPhotoBlock(photo: Photo, jpegBytes: Uint8Array, bounds: Size): Block {
  const image = createImageBlock(jpegBytes, fitSize(photo, bounds), 'fit');
  const markedImage: Block = {
    ...image,
    draw(pdf, x, y) {
      image.draw(pdf, x, y);
      for (const { path, color } of photo.markup) {
        pdf.save().translate(x, y).scale(getMarkupScale(image));
        pdf.lineWidth(MARKUP_STROKE_WIDTH).lineCap('round').lineJoin('round');
        pdf.strokeColor(MARKUP_COLORS[color]).path(path).stroke().restore();
      }
    },
  };
  return roundCorners(markedImage, PHOTO_RADIUS);
}
