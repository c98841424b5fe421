"""Accounts, orders and timesheets."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


SET_CHANGE_XID = """
CREATE FUNCTION set_change_xid() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.change_xid := pg_current_xact_id()::text::bigint;
    RETURN NEW;
END $$
"""

RECORD_TIME_ENTRY_CHANGE = """
CREATE FUNCTION record_time_entry_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO time_entry_changes (time_entry_id, user_id, changed_by, changed_at, entry_values)
    VALUES (NEW.id, NEW.user_id, NEW.changed_by, now(), to_jsonb(NEW) - 'changed_by');
    RETURN NULL;
END $$
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "machines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_machines")),
        sa.UniqueConstraint("name", name=op.f("uq_machines_name")),
    )
    op.create_table(
        "order_number_counters",
        sa.Column("year", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("last_value", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("year", name=op.f("pk_order_number_counters")),
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
        sa.UniqueConstraint("name", name=op.f("uq_teams_name")),
    )
    op.create_table(
        "time_entry_changes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("time_entry_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("changed_by", sa.Text(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "entry_values",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_entry_changes")),
    )
    op.create_index(
        op.f("ix_time_entry_changes_user_id_id"),
        "time_entry_changes",
        ["user_id", "id"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("personnel_number", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("worker", "lead", name="role", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("emergency_contact", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("de", "en", name="language", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("daily_target_min", sa.Integer(), nullable=False),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "change_xid",
            sa.BigInteger(),
            server_default=sa.text("pg_current_xact_id()::text::bigint"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_users_team_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint(
            "email", deferrable=True, initially="DEFERRED", name=op.f("uq_users_email")
        ),
        sa.UniqueConstraint("personnel_number", name=op.f("uq_users_personnel_number")),
    )
    op.create_index(op.f("ix_users_team_id"), "users", ["team_id"], unique=False)
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("socket_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_login_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_login_sessions")),
    )
    op.create_index(op.f("ix_login_sessions_user_id"), "login_sessions", ["user_id"], unique=False)
    op.create_table(
        "mutations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_rev", sa.Integer(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_mutations_user_id")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_mutations")),
    )
    op.create_index(op.f("ix_mutations_created_at"), "mutations", ["created_at"], unique=False)
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("client", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("location_name", sa.Text(), nullable=True),
        sa.Column("species", sa.Text(), nullable=True),
        sa.Column("planned_volume_m3", sa.Numeric(precision=18, scale=4), nullable=True),
        sa.Column("planned_area_ha", sa.Numeric(precision=18, scale=4), nullable=True),
        sa.Column("done_volume_m3", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.Column("done_area_ha", sa.Numeric(precision=18, scale=4), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "in_progress",
                "paused",
                "done",
                name="orderstatus",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("progress_pct", sa.Integer(), nullable=False),
        sa.Column(
            "meeting_point",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "boundary", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "source",
            sa.Enum("erp", "field", name="ordersource", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rev", sa.Integer(), nullable=False),
        sa.Column(
            "change_xid",
            sa.BigInteger(),
            server_default=sa.text("pg_current_xact_id()::text::bigint"),
            nullable=False,
        ),
        sa.CheckConstraint("progress_pct BETWEEN 0 AND 100", name=op.f("ck_orders_progress_pct")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_orders_created_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("number", name=op.f("uq_orders_number")),
    )
    op.create_index(op.f("ix_orders_change_xid"), "orders", ["change_xid"], unique=False)
    op.create_table(
        "assignments",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "change_xid",
            sa.BigInteger(),
            server_default=sa.text("pg_current_xact_id()::text::bigint"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_assignments_order_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_assignments_user_id")),
        sa.PrimaryKeyConstraint("order_id", "user_id", name=op.f("pk_assignments")),
    )
    op.create_index(
        op.f("ix_assignments_user_id_order_id"),
        "assignments",
        ["user_id", "order_id"],
        unique=False,
    )
    op.create_table(
        "time_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("work", "machine", name="timeentrytype", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("machine_id", sa.Uuid(), nullable=True),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("break_min", sa.Integer(), nullable=False),
        sa.Column("break_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "duration_min",
            sa.Integer(),
            sa.Computed(
                'coalesce((extract(epoch FROM "end" - start) / 60)::integer - break_min, 0)',
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "approved",
                "returned",
                name="timeentrystatus",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("return_comment", sa.Text(), nullable=True),
        sa.Column("approved_by", sa.Text(), nullable=True),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_by", sa.Text(), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("user_id"), "="),
            (sa.text('tstzrange(start, "end")'), "&&"),
            where=sa.text('"end" IS NOT NULL AND deleted_at IS NULL'),
            using="gist",
            name="ex_time_entries_overlap",
        ),
        sa.CheckConstraint(
            "(type = 'machine') = (machine_id IS NOT NULL)", name=op.f("ck_time_entries_machine")
        ),
        sa.CheckConstraint('"end" > start', name=op.f("ck_time_entries_end_after_start")),
        sa.CheckConstraint(
            "break_min >= 0 AND duration_min BETWEEN 0 AND 960",
            name=op.f("ck_time_entries_duration"),
        ),
        sa.ForeignKeyConstraint(
            ["machine_id"], ["machines.id"], name=op.f("fk_time_entries_machine_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_time_entries_order_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_time_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_entries")),
    )
    op.create_index(
        "ix_time_entries_returned",
        "time_entries",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("status = 'returned'"),
    )
    op.create_index(
        "ix_time_entries_submitted",
        "time_entries",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("status = 'submitted'"),
    )
    op.create_index(op.f("ix_time_entries_start"), "time_entries", ["start"], unique=False)
    op.create_index(
        op.f("ix_time_entries_user_id_start"), "time_entries", ["user_id", "start"], unique=False
    )
    op.create_index(
        "uq_time_entries_running_timer",
        "time_entries",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text('"end" IS NULL AND deleted_at IS NULL'),
    )

    op.execute(SET_CHANGE_XID)
    for table in ("orders", "assignments"):
        op.execute(
            f"CREATE TRIGGER set_change_xid BEFORE UPDATE ON {table} "
            "FOR EACH ROW EXECUTE FUNCTION set_change_xid()"
        )
    op.execute(
        "CREATE TRIGGER set_change_xid BEFORE UPDATE OF personnel_number, email, display_name, "
        "role, phone, emergency_contact, language, active, team_id, daily_target_min ON users "
        "FOR EACH ROW EXECUTE FUNCTION set_change_xid()"
    )
    op.execute(RECORD_TIME_ENTRY_CHANGE)
    op.execute(
        "CREATE TRIGGER record_change AFTER INSERT OR UPDATE ON time_entries "
        "FOR EACH ROW EXECUTE FUNCTION record_time_entry_change()"
    )


def downgrade() -> None:
    op.drop_table("time_entries")
    op.drop_table("assignments")
    op.drop_table("orders")
    op.drop_table("mutations")
    op.drop_table("login_sessions")
    op.drop_table("users")
    op.drop_table("time_entry_changes")
    op.drop_table("teams")
    op.drop_table("order_number_counters")
    op.drop_table("machines")
    op.execute("DROP FUNCTION set_change_xid, record_time_entry_change")
