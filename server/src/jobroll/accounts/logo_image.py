"""Re-encodes an uploaded logo. Share pages publish it, so metadata such as GPS must not survive."""

import io
from typing import NamedTuple

from PIL import Image

from jobroll.errors import ContentTooLargeError, UnprocessableError
from jobroll.media.renditions import fit_dimensions, get_upright_transform

LONG_EDGE_PIXELS = 1024
MAX_DECODED_PIXELS = 25_000_000
JPEG_QUALITY = 92


class EncodedImage(NamedTuple):
    content: bytes
    media_type: str


def encode_logo(uploaded_content: bytes) -> EncodedImage:
    try:
        with Image.open(io.BytesIO(uploaded_content), formats=["PNG", "JPEG"]) as original:
            image = resize_and_orient_image(original)
    except Image.DecompressionBombError as error:
        raise ContentTooLargeError("logo_too_large", f"file: {error}") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnprocessableError("invalid_logo", "file is not a valid PNG or JPEG") from error

    image_format = "png" if original.format == "PNG" else "jpeg"
    output = io.BytesIO()
    image.save(
        output,
        image_format,
        quality=JPEG_QUALITY,
        icc_profile=image.info.get("icc_profile"),
        comment=b"",
    )
    return EncodedImage(output.getvalue(), f"image/{image_format}")


def resize_and_orient_image(original: Image.Image) -> Image.Image:
    dimensions = fit_dimensions(original.size, LONG_EDGE_PIXELS)
    original.draft(None, dimensions)
    if original.width * original.height > MAX_DECODED_PIXELS:
        raise ContentTooLargeError(
            "logo_too_large", f"file exceeds MAX_DECODED_PIXELS={MAX_DECODED_PIXELS}"
        )
    # Pillow cannot interpolate palette indexes or a transparent colour key.
    needs_rgba = original.mode == "P" or "transparency" in original.info
    image = original.convert("RGBA") if needs_rgba else original
    image = image.resize(dimensions, Image.Resampling.LANCZOS)
    transform = get_upright_transform(original)
    return image if transform is None else image.transpose(transform)
