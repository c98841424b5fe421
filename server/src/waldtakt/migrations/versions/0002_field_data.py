"""Password tokens, media, progress, documents, chat and maps."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

# On a conflict, the client-chosen id of an order is already a conversation's: it gets no chat.
CREATE_CONVERSATION = """
CREATE FUNCTION create_conversation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO conversations (id, kind) VALUES (NEW.id, TG_ARGV[0]) ON CONFLICT (id) DO NOTHING;
    RETURN NULL;
END $$
"""


def upgrade() -> None:
    op.create_table(
        "rescue_points",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("mercator_x", sa.Double(), nullable=False),
        sa.Column("mercator_y", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rescue_points")),
    )
    op.create_index(
        "ix_rescue_points_position",
        "rescue_points",
        [sa.literal_column("point(mercator_x, mercator_y)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "tile_sets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("format", sa.Text(), nullable=False),
        sa.Column("attribution", sa.Text(), nullable=True),
        sa.Column("min_zoom", sa.Integer(), nullable=False),
        sa.Column("max_zoom", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tile_sets")),
    )
    op.create_table(
        "tiles",
        sa.Column("z", sa.SmallInteger(), nullable=False),
        sa.Column("x", sa.Integer(), nullable=False),
        sa.Column("y", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("z", "x", "y", name=op.f("pk_tiles")),
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "direct", "team", "order", name="conversationkind", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("first_user_id", sa.Uuid(), nullable=True),
        sa.Column("second_user_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence_number", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "(kind = 'direct') = coalesce(first_user_id < second_user_id, false)",
            name=op.f("ck_conversations_pair"),
        ),
        sa.ForeignKeyConstraint(
            ["first_user_id"], ["users.id"], name=op.f("fk_conversations_first_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["second_user_id"], ["users.id"], name=op.f("fk_conversations_second_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "first_user_id",
            "second_user_id",
            name=op.f("uq_conversations_first_user_id_second_user_id"),
        ),
    )
    op.create_index(
        op.f("ix_conversations_second_user_id"), "conversations", ["second_user_id"], unique=False
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media")),
    )
    op.create_table(
        "password_tokens",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_tokens_user_id")),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_password_tokens")),
    )
    op.create_index(
        op.f("ix_password_tokens_user_id"), "password_tokens", ["user_id"], unique=False
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("sha256", sa.LargeBinary(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_documents_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(
        op.f("ix_documents_order_id_name"),
        "documents",
        ["order_id", "name"],
        unique=True,
        postgresql_where=sa.text("replaced_at IS NULL"),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "text IS NOT NULL OR photo_id IS NOT NULL", name=op.f("ck_messages_content")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id")
        ),
        sa.ForeignKeyConstraint(["photo_id"], ["media.id"], name=op.f("fk_messages_photo_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id",
            "sequence_number",
            name=op.f("uq_messages_conversation_id_sequence_number"),
        ),
    )
    op.create_index(
        op.f("ix_messages_photo_id"),
        "messages",
        ["photo_id"],
        unique=False,
        postgresql_where=sa.text("photo_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_sender_id_conversation_id_sequence_number"),
        "messages",
        ["sender_id", "conversation_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "progress_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("volume_m3", sa.Numeric(precision=18, scale=4), nullable=True),
        sa.Column("area_ha", sa.Numeric(precision=18, scale=4), nullable=True),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column(
            "change_xid",
            sa.BigInteger(),
            server_default=sa.text("pg_current_xact_id()::text::bigint"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(voided_at IS NULL) = (void_reason IS NULL)",
            name=op.f("ck_progress_entries_void_reason"),
        ),
        sa.CheckConstraint(
            "volume_m3 >= 0 AND area_ha >= 0", name=op.f("ck_progress_entries_quantities")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_progress_entries_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_progress_entries_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_progress_entries")),
    )
    op.create_index(
        op.f("ix_progress_entries_change_xid"), "progress_entries", ["change_xid"], unique=False
    )
    op.create_index(
        op.f("ix_progress_entries_created_at"), "progress_entries", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_progress_entries_order_id_created_at"),
        "progress_entries",
        ["order_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_progress_entries_photo_ids"),
        "progress_entries",
        ["photo_ids"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "read_cursors",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_read_cursors_conversation_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_read_cursors_user_id")),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_read_cursors")),
    )
    op.execute(
        "CREATE TRIGGER set_change_xid BEFORE UPDATE ON progress_entries "
        "FOR EACH ROW EXECUTE FUNCTION set_change_xid()"
    )
    op.execute(CREATE_CONVERSATION)
    for table, kind in (("teams", "team"), ("orders", "order")):
        op.execute(f"INSERT INTO conversations (id, kind) SELECT id, '{kind}' FROM {table}")
        op.execute(
            f"CREATE TRIGGER create_conversation AFTER INSERT ON {table} "
            f"FOR EACH ROW EXECUTE FUNCTION create_conversation('{kind}')"
        )


def downgrade() -> None:
    op.execute("DROP FUNCTION create_conversation CASCADE")
    op.drop_table("read_cursors")
    op.drop_table("progress_entries")
    op.drop_table("messages")
    op.drop_table("documents")
    op.drop_table("password_tokens")
    op.drop_table("media")
    op.drop_table("conversations")
    op.drop_table("tiles")
    op.drop_table("tile_sets")
    op.drop_table("rescue_points")
