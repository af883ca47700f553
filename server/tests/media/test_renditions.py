import pytest
from PIL import ExifTags, Image

from jobroll.media.renditions import RenditionSize, fit_dimensions, write_rendition

# The transform that a camera applies to an upright scene for each EXIF orientation.
STORED_TRANSFORMS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def create_thumbnail(directory, image, **save_options):
    image.save(directory / "original.jpg", **save_options)
    write_rendition(directory / "original.jpg", directory / "output.jpg", RenditionSize.THUMBNAIL)
    return directory / "output.jpg"


@pytest.mark.parametrize(("orientation", "transform"), STORED_TRANSFORMS.items())
def test_rendition_is_upright(tmp_path, orientation, transform):
    scene = Image.new("L", (800, 600), "black")
    scene.paste("white", (0, 0, 200, 200))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    with Image.open(create_thumbnail(tmp_path, scene.transpose(transform), exif=exif)) as thumbnail:
        assert thumbnail.size == (400, 300)
        assert thumbnail.getpixel((20, 20)) > 200


@pytest.mark.parametrize("size", [(800, 600), (80, 60)])
def test_rendition_has_no_metadata(tmp_path, size):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    path = create_thumbnail(
        tmp_path, Image.new("RGB", size), exif=exif, comment=b"private", xmp=b"private"
    )

    assert b"private" not in path.read_bytes()


def test_rendition_ignores_corrupt_exif(tmp_path):
    path = create_thumbnail(
        tmp_path, Image.new("RGB", (800, 600)), exif=b"Exif\x00\x00corrupt data"
    )

    with Image.open(path) as thumbnail:
        assert thumbnail.size == (400, 300)


def test_fit_dimensions_never_enlarges():
    assert fit_dimensions((64, 48), 400) == (64, 48)


def test_fit_dimensions_keeps_at_least_one_pixel():
    assert fit_dimensions((10000, 1), 400) == (400, 1)
