"""Downscaled, upright copies of an original."""

import struct
from enum import StrEnum
from pathlib import Path

from PIL import ExifTags, Image
from PIL.JpegImagePlugin import JpegImageFile

from jobroll.errors import UnprocessableError

JPEG_QUALITY = 82


class RenditionSize(StrEnum):
    THUMBNAIL = "thumbnail"
    PREVIEW = "preview"


LONG_EDGE_PIXELS = {RenditionSize.THUMBNAIL: 400, RenditionSize.PREVIEW: 1600}
TRANSFORM_BY_EXIF_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def fit_dimensions(dimensions: tuple[int, int], max_long_edge: int) -> tuple[int, int]:
    width, height = dimensions
    scale = min(1, max_long_edge / max(width, height))
    return max(1, round(width * scale)), max(1, round(height * scale))


def get_upright_transform(image: Image.Image) -> Image.Transpose | None:
    """Treat malformed EXIF as upright, as browsers do. ImageOps.exif_transpose raises on it."""
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (SyntaxError, struct.error):
        return None
    return TRANSFORM_BY_EXIF_ORIENTATION.get(orientation)


def write_rendition(original_path: Path, output_path: Path, size: RenditionSize) -> None:
    """Write a JPEG that keeps the colour profile and no other metadata."""
    with JpegImageFile(original_path) as original:
        dimensions = fit_dimensions(original.size, LONG_EDGE_PIXELS[size])
        # libjpeg decodes at 1/2, 1/4 or 1/8 scale when that still covers `dimensions`.
        original.draft(None, dimensions)
        try:
            rendition = original.resize(dimensions, Image.Resampling.BICUBIC)
        except OSError as error:
            raise UnprocessableError("invalid_jpeg", f"cannot decode the file: {error}") from error
        transform = get_upright_transform(original)
    if transform is not None:
        rendition = rendition.transpose(transform)
    rendition.save(
        output_path,
        "JPEG",
        quality=JPEG_QUALITY,
        icc_profile=rendition.info.get("icc_profile"),
        comment=b"",
    )
