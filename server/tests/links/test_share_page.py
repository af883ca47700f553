import html
import re

import pytest
from markupsafe import Markup

from jobroll.links import grid
from tests.library import JPEG, create_folder, create_photo, edit_folder, format_time


async def get_page(client, link, **params):
    response = await client.get(link["url"], params=params)
    assert response.status_code == 200
    return response.text


def get_text(page):
    return Markup(page).striptags().replace("\u00a0", " ")


def get_tile_ids(page):
    return re.findall(r'id="photo-([\w-]+)"', page)


def get_lightbox_ids(page):
    return re.findall(r"/photos/([\w-]+)\?size=preview", page)


async def follow_link(client, page, element_id):
    url = re.search(rf'id="{element_id}" href="([^"]+)"', page)[1]
    return (await client.get(html.unescape(url))).text


async def create_photo_ids(client, folder, count):
    photos = [await create_photo(client, folder, takenAt=format_time(n)) for n in range(count)]
    return [photo["id"] for photo in photos]


async def create_pair_ids(client, before_folder, after_folder):
    before = await create_photo(client, before_folder, tag="before", takenAt=format_time(-10))
    after = await create_photo(
        client, after_folder, tag="after", pairedPhotoId=before["id"], takenAt=format_time(10)
    )
    return [before["id"], after["id"]]


async def test_empty_folder_offers_no_download(client, link):
    text = get_text(await get_page(client, link))

    assert "No photos yet" in text
    assert "Download all" not in text


async def test_totals_include_all_descendants(client, owner_client, folder, photo, link):
    subfolder = await create_folder(owner_client, "Plumbing", folder)
    nested_folder = await create_folder(owner_client, "Boiler", subfolder)
    await create_photo(owner_client, nested_folder, takenAt="2024-01-08T09:41:00Z")

    text = get_text(await get_page(client, link))

    assert "2 photos · 4–8 January 2024" in text
    assert "Plumbing · 1" in text


async def test_subfolder_page_links_to_its_ancestors(client, owner_client, folder, link):
    subfolder = await create_folder(owner_client, "Plumbing", folder)

    page = await get_page(client, link, folder=subfolder["id"])

    assert f'<a href="/s/{link["id"]}">Kitchen Refit</a>' in page


async def test_capture_time_is_shown_in_its_own_offset(client, owner_client, folder, link):
    await create_photo(owner_client, folder, takenAt="2024-03-11T06:30:00Z", utcOffsetMinutes=-420)

    text = get_text(await get_page(client, link))

    assert "1 photo · 10 March 2024" in text
    assert "10 Mar, 23:30" in text


async def test_page_shows_no_note_position_or_person(client, crew_client, folder, link):
    photo = await create_photo(crew_client, folder, note="Gate code", lat=51.45431, lng=-2.58792)

    page = await get_page(client, link, photo=photo["id"])

    assert not re.search(r"Gate code|51\.45|2\.587|Carl Crew|Olivia|@example", page)


async def test_folder_name_stays_text(client, owner_client, folder, link):
    await edit_folder(owner_client, folder, name="<script>alert(1)</script>")

    page = await get_page(client, link)

    assert "<script>alert" not in page
    assert "<h1>&lt;script&gt;alert(1)&lt;/script&gt;</h1>" in page


async def test_page_shows_the_business_name_and_logo(client, owner_client, link):
    await owner_client.patch("/me", json={"businessName": "Reyes Kitchens"})
    await owner_client.put("/me/logo", files={"file": JPEG})

    page = await get_page(client, link)

    assert "Reyes Kitchens" in page
    assert f'src="/s/{link["id"]}/logo"' in page


async def test_page_is_spanish_for_a_spanish_browser(client, link, photo):
    client.headers["Accept-Language"] = "es-MX"

    text = get_text(await get_page(client, link))

    assert "1 foto · 4 de enero de 2024 Descargar todo" in text


async def test_filter_shows_only_that_tag(client, owner_client, folder, photo, link):
    _, after_id = await create_pair_ids(owner_client, folder, folder)

    assert get_tile_ids(await get_page(client, link, tag="after")) == [after_id]


async def test_lightbox_draws_the_markup(client, owner_client, folder, link):
    markup = [{"color": "red", "path": "M 10 20 L 30 40"}]
    photo = await create_photo(owner_client, folder, markup=markup)

    page = await get_page(client, link, photo=photo["id"])

    _, lightbox = page.split("<dialog")
    assert 'viewBox="0 0 1000.0 750.0"' in lightbox
    assert '<path class="markup markup-red" d="M 10 20 L 30 40"/>' in lightbox


async def test_grid_draws_the_markup(client, owner_client, folder, link):
    await create_photo(owner_client, folder, markup=[{"color": "red", "path": "M 10 20 L 30 40"}])

    assert '<path class="markup markup-red" d="M 10 20 L 30 40"/>' in await get_page(client, link)


class TestPairs:
    async def test_after_photo_follows_its_before_photo(self, client, owner_client, folder, link):
        pair_ids = await create_pair_ids(owner_client, folder, folder)
        other_ids = await create_photo_ids(owner_client, folder, 1)

        assert get_tile_ids(await get_page(client, link)) == pair_ids + other_ids

    @pytest.mark.parametrize("index", [0, 1])
    async def test_lightbox_shows_both_photos(self, client, owner_client, folder, link, index):
        subfolder = await create_folder(owner_client, "Tiling", folder)
        pair_ids = await create_pair_ids(owner_client, folder, subfolder)
        folder_id = [folder, subfolder][index]["id"]

        page = await get_page(client, link, folder=folder_id, photo=pair_ids[index])

        assert get_lightbox_ids(page) == pair_ids

    async def test_next_skips_the_other_photo(self, client, owner_client, folder, link, photo):
        before_id, _ = await create_pair_ids(owner_client, folder, folder)
        page = await get_page(client, link, photo=before_id)

        assert get_lightbox_ids(await follow_link(client, page, "lightbox-next")) == [photo["id"]]

    async def test_before_photo_outside_the_link_is_hidden(
        self, client, owner_client, folder, link
    ):
        private_folder = await create_folder(owner_client, "Private")
        before_id, after_id = await create_pair_ids(owner_client, private_folder, folder)

        page = await get_page(client, link, photo=after_id)

        assert get_lightbox_ids(page) == [after_id]
        assert before_id not in page

    async def test_after_photo_outside_the_link_is_hidden(self, client, owner_client, folder, link):
        private_folder = await create_folder(owner_client, "Private")
        before_id, _ = await create_pair_ids(owner_client, folder, private_folder)

        assert get_lightbox_ids(await get_page(client, link, photo=before_id)) == [before_id]


class TestPaging:
    @pytest.fixture
    async def photo_ids(self, owner_client, folder, monkeypatch):
        monkeypatch.setattr(grid, "PAGE_SIZE", 2)
        return await create_photo_ids(owner_client, folder, 3)

    async def test_pages_split_the_photos_in_capture_order(self, client, link, photo_ids):
        pages = [await get_page(client, link, page=number) for number in (1, 2)]

        assert [get_tile_ids(page) for page in pages] == [photo_ids[:2], photo_ids[2:]]
        assert ['rel="next"' in page for page in pages] == [True, False]

    async def test_lightbox_continues_on_the_next_page(self, client, link, photo_ids):
        page = await get_page(client, link, photo=photo_ids[1])

        assert get_lightbox_ids(await follow_link(client, page, "lightbox-next")) == [photo_ids[2]]

    async def test_lightbox_continues_on_the_previous_page(self, client, link, photo_ids):
        page = await get_page(client, link, page=2, photo=photo_ids[2])

        previous_page = await follow_link(client, page, "lightbox-previous")

        assert get_lightbox_ids(previous_page) == [photo_ids[1]]

    async def test_last_photo_has_no_next_link(self, client, link, photo_ids):
        assert "Next photo" not in await get_page(client, link, page=2, photo=photo_ids[2])

    async def test_page_past_the_end_redirects_to_the_first(self, client, link, photo_ids):
        response = await client.get(link["url"], params={"page": 3})

        assert response.headers["Location"] == f"/s/{link['id']}"
