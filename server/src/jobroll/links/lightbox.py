"""The open photo of a share page, with its pair and its neighbours."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jobroll.links.grid import GridPage, get_grid_page
from jobroll.links.location import PageLocation
from jobroll.links.scope import SELECT_COVERED_PHOTOS, LinkScope
from jobroll.photos.models import Photo


@dataclass(frozen=True)
class Lightbox:
    photo: Photo
    # `photo` alone, or the Before and the After photo of its pair.
    displayed_photos: list[Photo]
    previous_url: str | None
    next_url: str | None


async def get_displayed_photos(
    session: AsyncSession, scope: LinkScope, photo: Photo
) -> list[Photo]:
    """A pair whose other photo is outside the link is not shown as a pair."""
    if photo.tag == "before":
        condition = (Photo.tag == "after") & (Photo.paired_photo_id == photo.id)
    elif photo.tag == "after" and photo.paired_photo_id is not None:
        condition = (Photo.tag == "before") & (Photo.id == photo.paired_photo_id)
    else:
        return [photo]
    other_photo = await session.scalar(
        SELECT_COVERED_PHOTOS.where(condition).order_by(Photo.taken_at, Photo.id).limit(1),
        {"link_root_id": scope.root.id},
    )
    if other_photo is None:
        return [photo]
    return [photo, other_photo] if photo.tag == "before" else [other_photo, photo]


async def find_photo_url(
    session: AsyncSession, location: PageLocation, grid: GridPage, index: int
) -> str | None:
    """Return the URL that opens `grid.photos[index]`, continuing on the adjacent pages."""
    if 0 <= index < len(grid.photos):
        return location.build_page_url(location.page_number, grid.photos[index].id)
    page_number = location.page_number + (-1 if index < 0 else 1)
    if page_number < 1:
        return None
    other_page = await get_grid_page(session, grid.photos[0].folder_id, location.tag, page_number)
    if not other_page.photos:
        return None
    return location.build_page_url(page_number, other_page.photos[-1 if index < 0 else 0].id)


async def find_lightbox(
    session: AsyncSession, scope: LinkScope, location: PageLocation, grid: GridPage, photo_id: UUID
) -> Lightbox | None:
    """Return None when the photo is not on this page, for example because it has moved."""
    photo = next((photo for photo in grid.photos if photo.id == photo_id), None)
    if photo is None:
        return None
    displayed_photos = await get_displayed_photos(session, scope, photo)
    index = grid.photos.index(photo)
    # Two adjacent photos of a pair are one slide.
    displayed_indexes = {
        grid.photos.index(item) for item in displayed_photos if item in grid.photos
    }
    previous_index = index - 2 if index - 1 in displayed_indexes else index - 1
    next_index = index + 2 if index + 1 in displayed_indexes else index + 1
    return Lightbox(
        photo,
        displayed_photos,
        previous_url=await find_photo_url(session, location, grid, previous_index),
        next_url=await find_photo_url(session, location, grid, next_index),
    )
