"""The per-user change log that `GET /sync` reads.

For one user, `updated_at` rises strictly in commit order, so a cursor never skips a row. That
holds, without deadlocks, when every writer keeps this order:

1. Lock the trees involved (`jobroll.sync.locks`).
2. Read access and audience, and write the records.
3. Call `record_changes` once, which locks the audience's counters until the commit.
"""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Text, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.access import get_audience
from jobroll.accounts.models import User
from jobroll.folders.models import Folder
from jobroll.folders.tree import get_subtree, is_in_subtree
from jobroll.photos.models import IS_UPLOADED, Photo
from jobroll.sync.models import RecordType

NOTIFICATION_CHANNEL = "sync_changes"

# PostgreSQL delivers the notifications at commit.
LOCK_COUNTERS_AND_NOTIFY = text("""
    INSERT INTO sync_counters (user_id, updated_at)
    SELECT user_id, clock_timestamp()
    FROM unnest(CAST(:user_ids AS uuid[])) AS user_id
    ORDER BY user_id
    ON CONFLICT (user_id) DO UPDATE
    SET updated_at = greatest(clock_timestamp(), sync_counters.updated_at)
    RETURNING pg_notify(:channel, CAST(user_id AS text))
""")

# Advances each counter by one microsecond a record, and gives each record one of those values.
UPSERT_CHANGES = text("""
    WITH counters AS (
        UPDATE sync_counters
        SET updated_at = updated_at + :record_count * interval '1 microsecond'
        WHERE user_id = ANY(CAST(:user_ids AS uuid[]))
        RETURNING user_id, updated_at - :record_count * interval '1 microsecond' AS start_time
    )
    INSERT INTO sync_changes (user_id, record_type, record_id, updated_at)
    SELECT user_id, :record_type, record_id, start_time + ordinal * interval '1 microsecond'
    FROM counters,
        unnest(CAST(:record_ids AS uuid[])) WITH ORDINALITY AS records (record_id, ordinal)
    ON CONFLICT (user_id, record_type, record_id) DO UPDATE SET updated_at = excluded.updated_at
""")


@dataclass(frozen=True)
class Change:
    """Records that changed, appeared or disappeared for each of `user_ids`."""

    record_type: RecordType
    record_ids: Sequence[UUID]
    user_ids: Collection[UUID]


async def record_changes(session: AsyncSession, changes: Iterable[Change]) -> None:
    nonempty_changes = [change for change in changes if change.record_ids and change.user_ids]
    user_ids = {user_id for change in nonempty_changes for user_id in change.user_ids}
    await session.execute(
        LOCK_COUNTERS_AND_NOTIFY, {"user_ids": list(user_ids), "channel": NOTIFICATION_CHANNEL}
    )
    for change in nonempty_changes:
        await session.execute(
            UPSERT_CHANGES,
            {
                "user_ids": list(change.user_ids),
                "record_type": change.record_type,
                "record_ids": change.record_ids,
                "record_count": len(change.record_ids),
            },
        )


async def build_subtree_changes(
    session: AsyncSession, folder_id: UUID, user_ids: Collection[UUID]
) -> list[Change]:
    """Return the changes for users who gain or lose a folder with everything in it."""
    if not user_ids:
        return []
    folders = await get_subtree(session, folder_id)
    photo_ids = await session.scalars(
        select(Photo.id).join(Folder).where(is_in_subtree(folder_id), IS_UPLOADED)
    )
    return [
        Change("folder", [folder.id for folder in folders], user_ids),
        Change("photo", photo_ids.all(), user_ids),
    ]


async def build_membership_changes(
    session: AsyncSession, folder: Folder, member_id: UUID
) -> list[Change]:
    """Return the changes after `member_id` joined or left `folder`, its `crewCount` included."""
    crew_count_change = Change("folder", [folder.id], await get_audience(session, folder))
    return [crew_count_change, *await build_subtree_changes(session, folder.id, [member_id])]


async def record_membership_change(session: AsyncSession, folder: Folder, member_id: UUID) -> None:
    await record_changes(session, await build_membership_changes(session, folder, member_id))


async def notify_user(session: AsyncSession, user_id: UUID) -> None:
    """Notify the user's WebSockets, in every process, when the transaction commits."""
    await session.execute(select(func.pg_notify(NOTIFICATION_CHANNEL, str(user_id))))


async def notify_invite_change(session: AsyncSession, folder: Folder, invited_email: str) -> None:
    """Send the owner and the invitee an event. A pending invite has no row in the change log."""
    await session.execute(
        select(func.pg_notify(NOTIFICATION_CHANNEL, User.id.cast(Text))).where(
            (User.id == folder.owner_id) | (User.email == invited_email)
        )
    )


async def commit_redelivery(
    session: AsyncSession, user_id: UUID, record_type: RecordType, record_id: UUID
) -> None:
    """Put an unchanged record in the user's next pull, although the request is about to fail.

    A phone drops an edit that is answered with 404 and relies on that pull to undo it.
    """
    await record_changes(session, [Change(record_type, [record_id], [user_id])])
    await session.commit()
