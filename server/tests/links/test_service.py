import re
from datetime import datetime, timedelta

import pytest
from sqlalchemy import select

from jobroll.links.models import ShareLink
from jobroll.links.service import delete_inactive_links
from tests.library import create_folder, create_link


async def test_url_is_the_public_url_with_22_random_characters(link, settings):
    assert re.fullmatch(rf"{settings.public_url}/s/[\w-]{{22}}", link["url"])


@pytest.mark.parametrize("day_count", [7, 30])
async def test_link_expires_after_the_chosen_days(owner_client, folder, day_count):
    link = await create_link(owner_client, folder, day_count)

    lifetime = datetime.fromisoformat(link["expiresAt"]) - datetime.fromisoformat(link["createdAt"])
    assert lifetime == timedelta(days=day_count)


async def test_link_without_expiry_opens(client, owner_client, folder):
    link = await create_link(owner_client, folder, None)

    assert link["expiresAt"] is None
    assert (await client.get(link["url"])).status_code == 200


@pytest.mark.parametrize("body", [{"expiresInDays": 8}, {}])
async def test_other_expiry_returns_422(owner_client, folder, body):
    response = await owner_client.post(f"/folders/{folder['id']}/links", json=body)

    assert response.status_code == 422
    assert "expiresInDays" in response.json()["detail"]


async def test_list_omits_revoked_links(owner_client, folder, link):
    await owner_client.delete(f"/links/{(await create_link(owner_client, folder))['id']}")

    assert (await owner_client.get(f"/folders/{folder['id']}/links")).json() == [link]


async def test_list_omits_links_of_other_folders(stranger_client, link):
    own_folder = await create_folder(stranger_client)

    assert (await stranger_client.get(f"/folders/{own_folder['id']}/links")).json() == []


async def test_repeated_revocation_returns_204(owner_client, link):
    await owner_client.delete(f"/links/{link['id']}")

    assert (await owner_client.delete(f"/links/{link['id']}")).status_code == 204


async def test_cleanup_deletes_only_inactive_links(owner_client, folder, link, session_factory):
    await owner_client.delete(f"/links/{(await create_link(owner_client, folder))['id']}")

    await delete_inactive_links(session_factory)

    async with session_factory() as session:
        assert list(await session.scalars(select(ShareLink.id))) == [link["id"]]
