"""Add pairing and markup to photos."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("photos", sa.Column("paired_photo_id", sa.Uuid(), nullable=True))
    op.add_column(
        "photos",
        sa.Column(
            "markup", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
    )
    op.create_index(op.f("ix_photos_paired_photo_id"), "photos", ["paired_photo_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_photos_paired_photo_id"), table_name="photos")
    op.drop_column("photos", "markup")
    op.drop_column("photos", "paired_photo_id")
