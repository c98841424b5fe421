"""ERP keys."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "erp_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_erp_keys")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_erp_keys_key_hash")),
        sa.UniqueConstraint("name", name=op.f("uq_erp_keys_name")),
    )


def downgrade() -> None:
    op.drop_table("erp_keys")
