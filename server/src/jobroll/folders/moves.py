"""Moving a folder, with its subtree, inside its owner's tree."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.access import get_audience, require_permission
from jobroll.errors import ConflictError
from jobroll.folders.models import Folder
from jobroll.folders.tree import check_depth, get_subtree, is_in_subtree
from jobroll.sync.change_log import Change, build_subtree_changes
from jobroll.teams.models import IS_MEMBERSHIP_ACTIVE, Membership


def check_destination(folder: Folder, parent: Folder) -> None:
    require_permission(parent.owner_id == folder.owner_id, "move a folder to another owner's tree")
    if folder.id in parent.path:
        raise ConflictError("folder_cycle", f"parent_id={parent.id} is in folder_id={folder.id}")


async def move_subtree(
    session: AsyncSession, folder: Folder, parent: Folder | None
) -> list[Change]:
    """Rewrite the paths of `folder` and its descendants, and return the changes to record."""
    if parent is not None:
        check_destination(folder, parent)
    parent_path = parent.path if parent else []
    previous_ancestor_count = folder.depth - 1
    previous_audience = await get_audience(session, folder)

    subtree = await get_subtree(session, folder.id)
    for descendant in subtree:
        descendant.path = parent_path + descendant.path[previous_ancestor_count:]
        check_depth(descendant.depth)

    audience = await get_audience(session, folder)
    # Users who gain or lose the subtree need its photos too. The others only need the new depths.
    changes = await build_subtree_changes(session, folder.id, audience ^ previous_audience)
    subtree_ids = [descendant.id for descendant in subtree]
    changes.append(Change("folder", subtree_ids, audience & previous_audience))
    # Crew of a descendant are in neither audience, but the depths of their folders change too.
    nested_memberships = await session.execute(
        select(Membership.folder_id, Membership.user_id)
        .join(Folder)
        .where(is_in_subtree(folder.id), IS_MEMBERSHIP_ACTIVE)
    )
    for shared_folder_id, user_id in nested_memberships:
        if user_id is not None and user_id not in audience:
            folder_ids = [
                descendant.id for descendant in subtree if shared_folder_id in descendant.path
            ]
            changes.append(Change("folder", folder_ids, [user_id]))
    return changes
