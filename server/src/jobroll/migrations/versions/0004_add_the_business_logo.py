"""Add the business logo."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "logos",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_logos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_logos")),
    )
    op.add_column("users", sa.Column("logo_sha256", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("users", "logo_sha256")
    op.drop_table("logos")
