"""The URLs of a share page. All of the page's state is in its query string."""

from dataclasses import dataclass
from typing import Literal
from urllib.parse import urlencode
from uuid import UUID

TagFilter = Literal["before", "after"]


def append_query(path: str, **parameters: object) -> str:
    query = urlencode({name: value for name, value in parameters.items() if value is not None})
    return f"{path}?{query}" if query else path


@dataclass(frozen=True)
class PageLocation:
    link_id: str
    folder_id: UUID | None
    tag: TagFilter | None
    page_number: int

    @property
    def root_url(self) -> str:
        return f"/s/{self.link_id}"

    def build_folder_url(self, folder_id: UUID) -> str:
        return append_query(self.root_url, folder=folder_id)

    def build_filter_url(self, tag: TagFilter | None) -> str:
        return append_query(self.root_url, folder=self.folder_id, tag=tag)

    def build_page_url(self, page_number: int, photo_id: UUID | None = None) -> str:
        """With `photo_id`, the page has that photo open in the lightbox."""
        page = page_number if page_number > 1 else None
        return append_query(
            self.root_url, folder=self.folder_id, tag=self.tag, page=page, photo=photo_id
        )

    def build_file_url(self, photo_id: UUID, size: str | None = None) -> str:
        return append_query(f"{self.root_url}/photos/{photo_id}", size=size)

    def build_archive_url(self) -> str:
        return append_query(f"{self.root_url}/download", folder=self.folder_id)
