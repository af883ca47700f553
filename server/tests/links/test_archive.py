import io
import zipfile

import pytest
import zipstream.ng

from jobroll.links.archive import build_archive_response
from jobroll.links.scope import LinkUnavailableError
from tests.library import JPEG, build_jpeg, create_folder, create_photo, edit_folder, format_time

UTF8_NAME_FLAG = 1 << 11
ZIP64_END_SIGNATURE = b"PK\x06\x06"


async def download_archive(client, link, **params):
    response = await client.get(f"{link['url']}/download", params=params)
    assert int(response.headers["Content-Length"]) == len(response.content)
    return zipfile.ZipFile(io.BytesIO(response.content))


async def test_archive_mirrors_the_tree_with_the_original_bytes(client, owner_client, folder, link):
    await create_folder(owner_client, "Empty", folder)
    subfolder = await create_folder(owner_client, "A/B", folder)
    await create_photo(owner_client, subfolder, fileName="a.jpg")

    archive = await download_archive(client, link)

    assert {name: archive.read(name) for name in archive.namelist()} == {
        "Kitchen Refit/": b"",
        "Kitchen Refit/A_B/": b"",
        "Kitchen Refit/A_B/a.jpg": JPEG,
        "Kitchen Refit/Empty/": b"",
    }


async def test_later_photo_with_the_same_name_is_numbered(client, owner_client, folder, link):
    content = build_jpeg(color="red")
    await create_photo(owner_client, folder, content, fileName="a.jpg", takenAt=format_time(1))
    await create_photo(owner_client, folder, fileName="a.jpg")

    assert (await download_archive(client, link)).read("Kitchen Refit/a (2).jpg") == content


async def test_archive_of_a_subfolder_has_it_as_root(client, owner_client, folder, photo, link):
    subfolder = await create_folder(owner_client, "Tiling", folder)

    assert (await download_archive(client, link, folder=subfolder["id"])).namelist() == ["Tiling/"]


async def test_non_ascii_name_is_flagged_as_utf8(client, owner_client, folder, link):
    await edit_folder(owner_client, folder, name="Baño")

    assert (await download_archive(client, link)).getinfo("Baño/").flag_bits & UTF8_NAME_FLAG


async def test_archive_above_the_zip_limit_uses_zip64(
    client, owner_client, folder, link, monkeypatch
):
    monkeypatch.setattr(zipstream.ng, "ZIP64_LIMIT", 2 * len(JPEG))
    for name in ("a.jpg", "b.jpg", "c.jpg"):
        await create_photo(owner_client, folder, fileName=name)

    archive = await download_archive(client, link)

    assert ZIP64_END_SIGNATURE in archive.fp.getvalue()
    assert archive.testzip() is None


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("O’Brien", "O%E2%80%99Brien.zip"),
        ("<script>", "_script_.zip"),
        ("Line\r\nSet-Cookie: a", "Line__Set-Cookie_%20a.zip"),
    ],
)
async def test_file_name_is_encoded_in_the_header(
    client, owner_client, folder, link, name, expected
):
    await edit_folder(owner_client, folder, name=name)

    response = await client.get(f"{link['url']}/download")

    assert response.headers["Content-Disposition"] == f"attachment; filename*=UTF-8''{expected}"


async def test_missing_file_does_not_break_the_archive(client, link, photo, media_store):
    media_store.get_path(photo["cloudPath"]).unlink()

    assert (await download_archive(client, link)).namelist() == ["Kitchen Refit/"]


async def test_revocation_aborts_a_running_download(
    app, owner_client, photo, link, session_factory, media_store
):
    engine = app.state.engine
    response = await build_archive_response(session_factory, engine, media_store, link["id"], None)

    await owner_client.delete(f"/links/{link['id']}")

    with pytest.raises(LinkUnavailableError):
        await anext(response.body_iterator)
