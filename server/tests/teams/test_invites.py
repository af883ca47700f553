import asyncio

import pytest

from jobroll.teams import invites
from tests.interleaving import run_after_call, run_until_blocked
from tests.library import (
    create_folder,
    create_photo,
    delete_folder,
    download_file,
    get_cursor,
    get_error,
    get_ids,
    get_json,
    pull_changes,
)
from tests.sign_in import sign_in_client
from tests.teams.requests import (
    accept_invite,
    delete_membership,
    list_invites,
    list_member_emails,
    send_invite,
)


async def test_mail_names_owner_folder_and_server(invite, mailbox):
    [mail] = mailbox.list_mails("dana@example.com")

    assert mail.subject == "Olivia Owner invited you to “Kitchen Refit” on Jobroll"
    for body in (mail.text, mail.html):
        assert "Sign in as dana@example.com, with the server address jobroll.example.com" in body


async def test_folder_name_stays_text_in_mail(owner_client, mailbox):
    folder = await create_folder(owner_client, "<script>{email}\nO’Brien")

    await send_invite(owner_client, folder, "dana@example.com")

    [mail] = mailbox.list_mails()
    assert "<script>{email} O’Brien" in mail.subject
    assert "&lt;script&gt;{email}" in mail.html
    assert "<script>" not in mail.html


async def test_typed_address_matches_later_sign_in(owner_client, folder, client, mailbox):
    await send_invite(owner_client, folder, "Crew@Example.com ")
    await sign_in_client(client, mailbox, "crew@example.com")

    [invite] = await list_invites(client)
    get_json(await accept_invite(client, invite))

    assert await list_member_emails(client, folder) == ["owner@example.com", "crew@example.com"]


async def test_invite_does_not_reveal_existing_account(invite):
    assert (invite["status"], invite["userId"], invite["displayName"]) == ("pending", None, None)


async def test_repeated_invite_mails_same_membership(owner_client, folder, invite, mailbox):
    response = await send_invite(owner_client, folder, "DANA@example.com")

    assert response.json() == invite
    assert len(mailbox.list_mails("dana@example.com")) == 2


@pytest.mark.parametrize("email", ["owner@example.com", "dana@example.com"])
async def test_invite_for_member_returns_409(owner_client, folder, membership, email):
    assert get_error(await send_invite(owner_client, folder, email)) == (409, "already_member")


async def test_crew_cannot_invite(crew_client, folder, mailbox):
    response = await send_invite(crew_client, folder, "lee@example.com")

    assert (response.status_code, mailbox.list_mails()) == (403, [])


async def test_invite_over_daily_limit_is_not_created(owner_client, folder, invite, settings):
    settings.max_invites_per_day = 1

    response = await send_invite(owner_client, folder, "lee@example.com")

    assert get_error(response) == (429, "rate_limited")
    assert "lee@example.com" not in await list_member_emails(owner_client, folder)


async def test_failed_mail_leaves_no_invite(owner_client, folder, invitee_client, mailbox):
    mailbox.stop_server()

    response = await send_invite(owner_client, folder, "dana@example.com")

    assert get_error(response) == (503, "mail_unavailable")
    assert await list_invites(invitee_client) == []


async def test_failed_resend_keeps_invite(owner_client, folder, invitee_client, invite, mailbox):
    mailbox.stop_server()

    await send_invite(owner_client, folder, "dana@example.com")

    assert get_ids(await list_invites(invitee_client)) == {invite["id"]}


async def test_failed_mail_does_not_count_against_limit(owner_client, folder, mailbox, settings):
    settings.max_invites_per_day = 1
    mailbox.stop_server()
    await send_invite(owner_client, folder, "dana@example.com")

    await mailbox.start_server()

    assert (await send_invite(owner_client, folder, "dana@example.com")).status_code == 200


async def test_only_invitee_lists_invite(invitee_client, stranger_client, invite):
    [listed] = await list_invites(invitee_client)

    assert (listed["folderName"], listed["ownerName"]) == ("Kitchen Refit", "Olivia Owner")
    assert await list_invites(stranger_client) == []


async def test_pending_invite_gives_no_access(invitee_client, photo, invite):
    changes = await pull_changes(invitee_client)

    assert (changes["folders"], changes["photos"]) == ([], [])
    assert (await download_file(invitee_client, photo)).status_code == 404


async def test_accept_delivers_older_photos(owner_client, invitee_client, folder, photo, invite):
    subfolder = await create_folder(owner_client, "Tiling", folder)
    nested_photo = await create_photo(owner_client, subfolder)
    cursor = await get_cursor(invitee_client)

    await accept_invite(invitee_client, invite)

    changes = await pull_changes(invitee_client, cursor)
    assert get_ids(changes["photos"]) == get_ids([photo, nested_photo])


async def test_accepted_invite_is_no_longer_listed(invitee_client, membership):
    assert await list_invites(invitee_client) == []


async def test_repeated_accept_changes_nothing(invitee_client, membership):
    assert get_json(await accept_invite(invitee_client, membership)) == membership


async def test_only_invitee_can_accept(owner_client, stranger_client, invite):
    assert (await accept_invite(owner_client, invite)).status_code == 404
    assert (await accept_invite(stranger_client, invite)).status_code == 404


async def test_folder_deletion_ends_invite(owner_client, invitee_client, folder, invite):
    await delete_folder(owner_client, folder)

    assert await list_invites(invitee_client) == []
    assert get_error(await accept_invite(invitee_client, invite)) == (404, "membership_not_found")


async def test_cancel_during_accept_leaves_no_access(owner_client, invitee_client, photo, invite):
    await asyncio.gather(
        accept_invite(invitee_client, invite), delete_membership(owner_client, invite)
    )

    assert (await download_file(invitee_client, photo)).status_code == 404


async def test_mail_failure_during_accept_keeps_membership(
    owner_client, invitee_client, folder, mailbox, session_factory, monkeypatch
):
    send_started_event, fail_event = asyncio.Event(), asyncio.Event()

    async def refuse_mail(_server, _session, _envelope):
        send_started_event.set()
        await fail_event.wait()
        return "451 Try again later"

    async def fail_invite_request():
        fail_event.set()
        await invite_request

    mailbox.handle_DATA = refuse_mail
    invite_request = asyncio.create_task(send_invite(owner_client, folder, "dana@example.com"))
    await send_started_event.wait()
    [invite] = await list_invites(invitee_client)
    failure = run_until_blocked(session_factory, fail_invite_request())
    run_after_call(monkeypatch, invites, "lock_membership", failure)

    response = await accept_invite(invitee_client, invite)

    assert (response.status_code, (await invite_request).status_code) == (200, 503)
