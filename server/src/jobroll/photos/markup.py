"""Shapes drawn over a photo. The app computes the geometry; the server validates and draws it."""

from typing import Literal

from pydantic import Field

from jobroll.schemas import Schema

MAX_SHAPE_COUNT = 50
MAX_PATH_LENGTH = 2000

POINT_PATTERN = "(?: -?[0-9]{1,5}){2}"
PATH_PATTERN = (
    f"^M{POINT_PATTERN}(?: [ML]{POINT_PATTERN}| Q{POINT_PATTERN * 2}| C{POINT_PATTERN * 3}| Z)*$"
)


class MarkupShape(Schema):
    color: Literal["red", "yellow", "green", "blue", "white"]
    path: str = Field(
        max_length=MAX_PATH_LENGTH,
        pattern=PATH_PATTERN,
        description="SVG path data, in units where the photo's long edge is 1000.",
    )
