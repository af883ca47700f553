"""Tree locks. One lock covers all folders, photos, memberships and links of one owner.

To prevent deadlocks, a transaction takes its locks in this order:

1. The id of the one record that it can create.
2. All of its trees, in one call, before it reads access or audience.
3. The caller's row in `users`.
4. The audience's counters (`jobroll.sync.change_log`).
"""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import BigInteger, Integer, bindparam, func, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.accounts.models import User
from jobroll.errors import ConcurrentChangeError, UnauthorizedError
from jobroll.folders.models import Folder
from jobroll.photos.models import Photo
from jobroll.teams.models import Membership

# The key in `AsyncSession.info` that lists the trees which the session has locked.
LOCKED_OWNER_IDS_KEY = "locked_owner_ids"
# The first half of a two-integer advisory key, which cannot collide with a tree's one-integer key.
RECORD_ID_LOCK_NAMESPACE = 1

ACQUIRE_RECORD_ID_LOCK = select(
    func.pg_advisory_xact_lock(RECORD_ID_LOCK_NAMESPACE, bindparam("key", type_=Integer))
)
ACQUIRE_TREE_LOCK = select(func.pg_advisory_xact_lock(bindparam("key", type_=BigInteger)))
SELECT_FOLDER_OWNER = select(Folder.owner_id).where(Folder.id == bindparam("folder_id"))
SELECT_PHOTO_OWNER = select(Folder.owner_id).join(Photo).where(Photo.id == bindparam("photo_id"))


async def lock_record_id(session: AsyncSession, record_id: UUID) -> None:
    """Serialize the requests that can create `record_id`. They may have no tree in common."""
    key = int.from_bytes(record_id.bytes[-4:], signed=True)
    await session.execute(ACQUIRE_RECORD_ID_LOCK, {"key": key})


async def lock_trees(session: AsyncSession, owner_ids: Iterable[UUID]) -> None:
    """Hold each owner's lock until the transaction ends. The id order prevents deadlocks."""
    sorted_owner_ids = sorted(set(owner_ids))
    for owner_id in sorted_owner_ids:
        key = int.from_bytes(owner_id.bytes[:8], signed=True)
        await session.execute(ACQUIRE_TREE_LOCK, {"key": key})
    session.info[LOCKED_OWNER_IDS_KEY] = sorted_owner_ids


def check_trees_locked(session: AsyncSession, owner_ids: Iterable[UUID]) -> None:
    """Raise if a record was created in, or moved to, a tree after the locks were chosen.

    Locking that tree now would break the lock order, so the client retries.
    """
    for owner_id in owner_ids:
        if owner_id not in session.info[LOCKED_OWNER_IDS_KEY]:
            raise ConcurrentChangeError("a record entered a tree that this request has not locked")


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
    owner_ids = await session.scalars(SELECT_PHOTO_OWNER, parameters)
    await lock_trees(session, [*owner_ids, *other_owner_ids])
    check_trees_locked(session, await session.scalars(SELECT_PHOTO_OWNER, parameters))


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Return the caller's current row. It can be renamed or deleted after the authentication."""
    # key_share selects FOR NO KEY UPDATE, which does not block inserts that reference the user.
    user = await session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise UnauthorizedError(f"user_id={user_id} was deleted")
    return user


async def lock_account(session: AsyncSession, user_id: UUID) -> None:
    """Lock the user's row, their own tree, and each tree where they are crew or have photos."""
    select_owner_ids = union(
        select(Folder.owner_id).join(Membership).where(Membership.user_id == user_id),
        select(Folder.owner_id).join(Photo).where(Photo.uploader_id == user_id),
    )
    await lock_trees(session, [user_id, *await session.scalars(select_owner_ids)])
    # Accepting an invite locks this row too, so the user cannot join a tree after the check.
    await lock_user(session, user_id)
    check_trees_locked(session, await session.scalars(select_owner_ids))
