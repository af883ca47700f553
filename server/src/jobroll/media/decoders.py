"""Process-wide limits of the image decoders."""

import os
import warnings

from PIL import Image

# A progressive JPEG takes up to 8 bytes a pixel, whatever its file size or the output's size.
MAX_LIBJPEG_MEGABYTES = 200


def limit_image_decoders(max_pixel_count: int) -> None:
    # Pillow raises above twice this value. Below that it warns, and the callers' checks refuse.
    Image.MAX_IMAGE_PIXELS = max_pixel_count
    warnings.simplefilter("ignore", Image.DecompressionBombWarning)
    # libjpeg reads this variable for each image, and fails one that needs more memory.
    os.environ["JPEGMEM"] = f"{MAX_LIBJPEG_MEGABYTES}m"
