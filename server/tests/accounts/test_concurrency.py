"""Requests that were authenticated before a concurrent rename or account deletion commits."""

from uuid import UUID

from jobroll.accounts.schemas import ProfileUpdate
from jobroll.accounts.service import delete_account, update_profile
from jobroll.links import share_page
from jobroll.sync.locks import lock_user
from jobroll.teams import invites, members
from tests.interleaving import run_after_call, run_until_blocked
from tests.library import (
    build_folder,
    create_link,
    create_photo_record,
    get_error,
    get_json,
    put_folder,
)
from tests.sign_in import sign_in_client
from tests.teams.requests import accept_invite, list_member_emails, send_invite


async def test_photo_created_during_rename_has_new_name(owner_client, folder, session_factory):
    async with session_factory.begin() as session:
        await update_profile(session, owner_client.user.id, ProfileUpdate(display_name="Olivia R"))
        request = await run_until_blocked(
            session_factory, create_photo_record(owner_client, folder)
        )

    assert (await request)["uploaderName"] == "Olivia R"


async def test_folder_creation_during_deletion_returns_401(owner_client, session_factory):
    async with session_factory.begin() as session:
        await delete_account(session, owner_client.user.id)
        request = await run_until_blocked(session_factory, put_folder(owner_client, build_folder()))

    assert get_error(await request) == (401, "unauthorized")


async def test_accept_during_deletion_returns_401(
    owner_client, stranger_client, folder, session_factory
):
    invite = get_json(await send_invite(owner_client, folder, stranger_client.user.email))

    async with session_factory.begin() as session:
        await delete_account(session, stranger_client.user.id)
        request = await run_until_blocked(session_factory, accept_invite(stranger_client, invite))

    assert get_error(await request) == (401, "unauthorized")


async def test_deletion_during_accept_returns_503(
    owner_client, stranger_client, folder, session_factory
):
    invite = get_json(await send_invite(owner_client, folder, stranger_client.user.email))

    async with session_factory.begin() as session:
        await invites.accept_invite(session, stranger_client.user, UUID(invite["id"]))
        request = await run_until_blocked(session_factory, stranger_client.delete("/me"))

    assert get_error(await request) == (503, "concurrent_change")


async def test_sign_in_during_deletion_creates_new_account(
    owner_client, client, mailbox, session_factory
):
    user = owner_client.user

    async with session_factory.begin() as session:
        await lock_user(session, user.id)
        request = await run_until_blocked(
            session_factory, sign_in_client(client, mailbox, user.email)
        )
        await delete_account(session, user.id)

    assert (await request)["user"]["id"] != str(user.id)


async def test_member_list_completes_during_owner_deletion(
    owner_client, crew_client, folder, monkeypatch
):
    run_after_call(monkeypatch, members, "get_folder_access", owner_client.delete("/me"))

    emails = await list_member_emails(crew_client, folder)

    assert emails == ["owner@example.com", "crew@example.com"]


async def test_share_page_completes_during_owner_deletion(
    owner_client, client, folder, monkeypatch
):
    link = await create_link(owner_client, folder)
    run_after_call(monkeypatch, share_page, "get_link_scope", owner_client.delete("/me"))

    assert (await client.get(link["url"])).status_code == 200
