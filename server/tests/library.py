"""Builders for folders, photos, memberships and links."""

import hashlib
import io
import itertools
import json
import struct
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4

from PIL import Image

from jobroll.access import lock_folder_access
from jobroll.sync.change_log import record_membership_change
from jobroll.teams.models import Membership

TEST_CASES_DIRECTORY = Path(__file__).parents[2] / "test-cases"
CREATED_AT = datetime(2024, 1, 4, 8, 0, tzinfo=UTC)

edit_minutes = itertools.count(1)


def load_test_cases(file_name):
    return json.loads((TEST_CASES_DIRECTORY / file_name).read_text(encoding="utf-8"))


def format_time(minutes_after_creation):
    timestamp = CREATED_AT + timedelta(minutes=minutes_after_creation)
    return timestamp.strftime("%Y-%m-%dT%H:%M:%SZ")


def get_json(response):
    assert response.is_success, response.text
    return response.json()


def get_error(response):
    return response.status_code, response.json()["code"]


def get_ids(records):
    return {record["id"] for record in records}


def build_jpeg(size=(64, 48), color="teal", **save_options):
    output = io.BytesIO()
    Image.new("RGB", size, color).save(output, "JPEG", **save_options)
    return output.getvalue()


JPEG = build_jpeg()


def build_jpeg_with_declared_size(width, height, **save_options):
    """Return a small JPEG whose frame header declares `width` by `height` pixels."""
    content = build_jpeg((64, 48), **save_options)
    return content.replace(struct.pack(">HH", 48, 64), struct.pack(">HH", height, width), 1)


def build_folder(**overrides):
    return {
        "id": str(uuid4()),
        "parentId": None,
        "name": "Kitchen Refit",
        "siteLat": None,
        "siteLng": None,
        "siteRadiusM": 150,
        "createdAt": format_time(0),
        "updatedAt": format_time(0),
        "deletedAt": None,
        "changedFields": [],
    } | overrides


def build_photo(folder, content=JPEG, **overrides):
    return {
        "id": str(uuid4()),
        "folderId": folder["id"],
        "fileName": "JOB_20240104_080000_A1B2.jpg",
        "tag": "none",
        "note": "",
        "takenAt": format_time(0),
        "utcOffsetMinutes": 0,
        "lat": None,
        "lng": None,
        "accuracyM": None,
        "watermarked": False,
        "width": 64,
        "height": 48,
        "bytes": len(content),
        "sha256": hashlib.sha256(content).hexdigest(),
        "updatedAt": format_time(0),
        "changedFields": [],
    } | overrides


def build_edit(record, updated_at, changes):
    """Without `updated_at`, the edit is later than every earlier one."""
    updated_at = updated_at or format_time(next(edit_minutes))
    return record | changes | {"updatedAt": updated_at, "changedFields": list(changes)}


async def put_folder(client, folder):
    return await client.put(f"/folders/{folder['id']}", json=folder)


async def create_folder(client, name="Kitchen Refit", parent=None, **overrides):
    folder = build_folder(name=name, parentId=parent and parent["id"], **overrides)
    return get_json(await put_folder(client, folder))


async def create_nested_folders(client, depth, name="Level"):
    folders = [await create_folder(client, name)]
    while len(folders) < depth:
        folders.append(await create_folder(client, name, folders[-1]))
    return folders


async def get_folder(client, folder):
    return get_json(await client.get(f"/folders/{folder['id']}"))


async def edit_folder(client, folder, updated_at=None, **changes):
    return await put_folder(client, build_edit(folder, updated_at, changes))


async def delete_folder(client, folder):
    return await edit_folder(client, folder, deletedAt=format_time(1))


async def put_photo(client, photo):
    return await client.put(f"/photos/{photo['id']}", json=photo)


async def create_photo_record(client, folder, content=JPEG, **overrides):
    return get_json(await put_photo(client, build_photo(folder, content, **overrides)))


async def upload_file(client, photo, content=JPEG):
    headers = {"Content-Type": "image/jpeg"}
    return await client.put(f"/photos/{photo['id']}/file", content=content, headers=headers)


async def download_file(client, photo, **options):
    return await client.get(f"/photos/{photo['id']}/file", **options)


async def create_photo(client, folder, content=JPEG, **overrides):
    photo = await create_photo_record(client, folder, content, **overrides)
    return get_json(await upload_file(client, photo, content))


async def get_photo(client, photo):
    return get_json(await client.get(f"/photos/{photo['id']}"))


async def edit_photo(client, photo, updated_at=None, **changes):
    return await put_photo(client, build_edit(photo, updated_at, changes))


async def delete_photo(client, photo):
    return await client.delete(f"/photos/{photo['id']}/file")


async def pull_changes(client, since=None):
    return get_json(await client.get("/sync", params={"since": since} if since else {}))


async def get_cursor(client):
    return (await pull_changes(client))["nextSince"]


async def create_link(client, folder, expires_in_days=7):
    body = {"expiresInDays": expires_in_days}
    return get_json(await client.post(f"/folders/{folder['id']}/links", json=body))


def build_membership(folder, user):
    return Membership(
        folder_id=UUID(folder["id"]),
        user_id=user.id,
        invited_email=user.email,
        status="active",
        joined_at=CREATED_AT,
    )


async def add_crew(session_factory, folder, client):
    """Make the user of `client` an active member, without an invite."""
    async with session_factory.begin() as session:
        access = await lock_folder_access(session, UUID(folder["ownerId"]), UUID(folder["id"]))
        session.add(build_membership(folder, client.user))
        await record_membership_change(session, access.folder, client.user.id)


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]
