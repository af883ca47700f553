import hashlib
import io

import pytest
from PIL import ExifTags, Image

from tests.library import JPEG, build_jpeg, get_error


def build_image(image_format, size=(32, 32), **save_options):
    output = io.BytesIO()
    Image.new("1", size).save(output, image_format, **save_options)
    return output.getvalue()


PNG = build_image("PNG")


async def upload_logo(client, content):
    return await client.put("/me/logo", files={"file": ("logo.png", content, "image/png")})


async def download_image(client):
    return Image.open(io.BytesIO((await client.get("/me/logo")).content))


@pytest.mark.parametrize(
    ("content", "expected_type"), [(PNG, "image/png"), (JPEG, "image/jpeg")], ids=["PNG", "JPEG"]
)
async def test_logo_is_served_with_its_real_type(owner_client, content, expected_type):
    await upload_logo(owner_client, content)

    response = await owner_client.get("/me/logo")

    assert response.headers["Content-Type"] == expected_type


async def test_logo_is_upright_and_downscaled(owner_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    await upload_logo(owner_client, build_jpeg((2048, 512), exif=exif))

    assert (await download_image(owner_client)).size == (256, 1024)


@pytest.mark.parametrize("image_format", ["PNG", "JPEG"])
async def test_logo_metadata_is_stripped(owner_client, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 27.0, 15.5)}

    await upload_logo(owner_client, build_image(image_format, exif=exif))

    assert dict((await download_image(owner_client)).getexif()) == {}


async def test_logo_keeps_transparency(owner_client):
    await upload_logo(owner_client, build_image("PNG", transparency=0))

    assert (await download_image(owner_client)).getpixel((0, 0)) == (0, 0, 0, 0)


async def test_upload_replaces_previous_logo(owner_client):
    await upload_logo(owner_client, PNG)

    await upload_logo(owner_client, JPEG)

    assert (await download_image(owner_client)).format == "JPEG"


async def test_profile_has_checksum_of_stored_logo(owner_client):
    response = await upload_logo(owner_client, JPEG)

    stored_content = (await owner_client.get("/me/logo")).content
    assert response.json()["logoSha256"] == hashlib.sha256(stored_content).hexdigest()


async def test_logo_belongs_to_one_user(owner_client, stranger_client):
    await upload_logo(owner_client, PNG)

    assert get_error(await stranger_client.get("/me/logo")) == (404, "logo_not_found")


async def test_delete_removes_logo(owner_client):
    await upload_logo(owner_client, PNG)

    await owner_client.delete("/me/logo")

    assert (await owner_client.get("/me")).json()["logoSha256"] is None
    assert (await owner_client.get("/me/logo")).status_code == 404


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_image("GIF"), PNG[:45]],
    ids=["empty", "SVG", "GIF", "truncated"],
)
async def test_invalid_file_is_refused_and_keeps_previous_logo(owner_client, content):
    await upload_logo(owner_client, PNG)

    assert get_error(await upload_logo(owner_client, content)) == (422, "invalid_logo")
    assert (await download_image(owner_client)).size == (32, 32)


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 200), (1, 413), (10**6, 413)])
async def test_byte_limit_applies_to_file(owner_client, settings, extra_bytes, expected_status):
    content = JPEG.ljust(settings.max_logo_bytes + extra_bytes)

    assert (await upload_logo(owner_client, content)).status_code == expected_status


async def test_logo_over_pixel_limit_is_refused(owner_client):
    response = await upload_logo(owner_client, build_image("PNG", (8000, 8000)))

    assert get_error(response) == (413, "logo_too_large")
