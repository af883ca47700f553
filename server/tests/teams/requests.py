from tests.library import get_json


async def send_invite(client, folder, email):
    return await client.post(f"/folders/{folder['id']}/invites", json={"email": email})


async def list_invites(client):
    return get_json(await client.get("/invites"))


async def accept_invite(client, invite):
    return await client.post(f"/invites/{invite['id']}/accept")


async def list_members(client, folder):
    return get_json(await client.get(f"/folders/{folder['id']}/members"))


async def list_member_emails(client, folder):
    return [member["email"] for member in await list_members(client, folder)]


async def delete_membership(client, membership):
    return await client.delete(f"/memberships/{membership['id']}")
