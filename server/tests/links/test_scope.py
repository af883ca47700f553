import pytest
from sqlalchemy import func, update

from jobroll.links.models import ShareLink
from tests.library import (
    JPEG,
    create_folder,
    create_link,
    create_photo,
    create_photo_record,
    delete_folder,
    edit_folder,
    edit_photo,
)

UNKNOWN_LINK_ID = "a" * 22
URL_SUFFIXES = [
    "",
    "?photo={photo_id}",
    "?folder={folder_id}&tag=after",
    "/photos/{photo_id}",
    "/photos/{photo_id}?size=thumbnail",
    "/photos/{photo_id}?size=preview",
    "/download",
    "/logo",
]


@pytest.fixture(params=URL_SUFFIXES)
async def url(request, owner_client, link, photo):
    await owner_client.put("/me/logo", files={"file": JPEG})
    return link["url"] + request.param.format(photo_id=photo["id"], folder_id=photo["folderId"])


async def test_url_is_public_but_neither_indexed_nor_cached(client, url):
    response = await client.get(url)

    assert response.status_code == 200
    assert "noindex" in response.headers["X-Robots-Tag"]
    assert response.headers["Referrer-Policy"] == "no-referrer"
    assert response.headers["Cache-Control"] == "private, no-cache"
    assert "default-src 'none'" in response.headers["Content-Security-Policy"]


async def test_revoked_url_returns_the_page_of_an_unknown_link(client, owner_client, link, url):
    etag = (await client.get(url)).headers.get("ETag", "*")
    await owner_client.delete(f"/links/{link['id']}")

    response = await client.get(url, headers={"If-None-Match": etag, "Range": "bytes=0-"})

    expected_page = (await client.get(f"/s/{UNKNOWN_LINK_ID}")).text
    assert (response.status_code, response.text) == (410, expected_page)


async def test_url_with_another_link_id_returns_410(client, link, url):
    assert (await client.get(url.replace(link["id"], UNKNOWN_LINK_ID))).status_code == 410


async def test_expired_url_returns_410(client, url, session_factory):
    async with session_factory.begin() as session:
        await session.execute(update(ShareLink).values(expires_at=func.now()))

    assert (await client.get(url)).status_code == 410


async def test_link_of_a_deleted_folder_returns_410(client, owner_client, folder, link):
    await delete_folder(owner_client, folder)

    assert (await client.get(link["url"])).status_code == 410


@pytest.mark.parametrize("link_id", [UNKNOWN_LINK_ID, "short", "%00"])
async def test_unknown_link_shows_the_unavailable_message(client, link_id):
    response = await client.get(f"/s/{link_id}")

    assert response.status_code == 410
    assert "This link is no longer available" in response.text


async def test_original_downloads_under_its_capture_name(client, link, photo):
    response = await client.get(f"{link['url']}/photos/{photo['id']}")

    assert response.content == JPEG
    assert response.headers["Content-Disposition"].endswith(photo["fileName"])


class TestPhotoMovedOut:
    @pytest.fixture(autouse=True)
    async def move_photo_out(self, owner_client, link, photo):
        await edit_photo(owner_client, photo, folderId=(await create_folder(owner_client))["id"])

    async def test_page_omits_the_photo(self, client, link, photo):
        response = await client.get(link["url"], params={"photo": photo["id"]})

        assert response.status_code == 200
        assert photo["id"] not in response.text

    @pytest.mark.parametrize("query", ["", "?size=thumbnail", "?size=preview"])
    async def test_file_urls_return_404(self, client, link, photo, query):
        assert (await client.get(f"{link['url']}/photos/{photo['id']}{query}")).status_code == 404

    async def test_download_shows_the_unavailable_page(self, client, link, photo):
        response = await client.get(f"{link['url']}/photos/{photo['id']}")

        assert "This link is no longer available" in response.text

    async def test_zip_omits_the_photo(self, client, link):
        response = await client.get(f"{link['url']}/download")

        assert response.status_code == 200
        assert JPEG not in response.content


async def test_photo_of_a_moved_out_subfolder_returns_404(client, owner_client, folder, link):
    subfolder = await create_folder(owner_client, "Tiling", folder)
    photo = await create_photo(owner_client, subfolder)

    await edit_folder(owner_client, subfolder, parentId=None)

    assert (await client.get(f"{link['url']}/photos/{photo['id']}")).status_code == 404


async def test_photo_that_only_another_link_covers_returns_404(client, owner_client, link, photo):
    other_link = await create_link(owner_client, await create_folder(owner_client, "Deck"))

    assert (await client.get(f"{other_link['url']}/photos/{photo['id']}")).status_code == 404


async def test_record_without_a_file_is_not_listed(client, owner_client, folder, link):
    record = await create_photo_record(owner_client, folder)

    assert record["id"] not in (await client.get(link["url"])).text


class TestLinkToSubfolder:
    @pytest.fixture
    async def link(self, owner_client, folder):
        return await create_link(owner_client, await create_folder(owner_client, "Tiling", folder))

    async def test_page_does_not_name_the_parent(self, client, folder, link):
        assert folder["name"] not in (await client.get(link["url"])).text

    async def test_page_of_the_parent_redirects_to_the_link(self, client, folder, link):
        response = await client.get(link["url"], params={"folder": folder["id"]})

        assert response.headers["Location"] == f"/s/{link['id']}"

    async def test_zip_of_the_parent_returns_404(self, client, folder, link):
        response = await client.get(f"{link['url']}/download", params={"folder": folder["id"]})

        assert response.status_code == 404

    async def test_photo_of_the_parent_returns_404(self, client, photo, link):
        assert (await client.get(f"{link['url']}/photos/{photo['id']}")).status_code == 404
