"""Tree locks. One lock covers all folders, photos, memberships and links of one owner.

A transaction calls one of these functions once, before it reads access or audience.
"""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import BigInteger, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.errors import ServiceUnavailableError
from jobroll.folders.models import Folder
from jobroll.photos.models import Photo

ACQUIRE_LOCK = select(func.pg_advisory_xact_lock(bindparam("key", type_=BigInteger)))
SELECT_FOLDER_OWNER = select(Folder.owner_id).where(Folder.id == bindparam("folder_id"))
SELECT_PHOTO_OWNER = select(Folder.owner_id).join(Photo).where(Photo.id == bindparam("photo_id"))


async def lock_trees(session: AsyncSession, owner_ids: Iterable[UUID]) -> None:
    """Hold each owner's lock until the transaction ends. The id order prevents deadlocks."""
    for owner_id in sorted(set(owner_ids)):
        key = int.from_bytes(owner_id.bytes[:8], signed=True)
        await session.execute(ACQUIRE_LOCK, {"key": key})


async def get_owner_ids(session: AsyncSession, folder_ids: Iterable[UUID]) -> set[UUID]:
    owner_ids: set[UUID] = set()
    for folder_id in folder_ids:
        owner_ids.update(await session.scalars(SELECT_FOLDER_OWNER, {"folder_id": folder_id}))
    return owner_ids


async def lock_photo_tree(
    session: AsyncSession, photo_id: UUID, other_owner_ids: Iterable[UUID] = ()
) -> None:
    """Lock the tree that contains the photo, if it exists, and the trees of `other_owner_ids`."""
    parameters = {"photo_id": photo_id}
    owner_ids = {*await session.scalars(SELECT_PHOTO_OWNER, parameters), *other_owner_ids}
    await lock_trees(session, owner_ids)
    # Unlike a folder, a photo can move to another tree while this transaction waits. Locking that
    # tree now would break the lock order, so the client retries.
    if not owner_ids.issuperset(await session.scalars(SELECT_PHOTO_OWNER, parameters)):
        raise ServiceUnavailableError("concurrent_move", f"photo_id={photo_id} moved; retry")
