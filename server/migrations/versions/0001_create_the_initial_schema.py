"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "cars",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column(
            "station_code",
            sa.Text(),
            sa.Computed("record ->> 'stationCode'", persisted=True),
            nullable=False,
        ),
        sa.Column("record", postgresql.JSONB(), nullable=False),
        sa.Column("source_digest", sa.Text(), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_cars")),
    )
    op.create_index(
        op.f("ix_cars_station_code_key"),
        "cars",
        ["station_code", "key"],
        postgresql_where="is_listed",
    )
    op.create_table(
        "employees",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column(
            "phone", sa.Text(), sa.Computed("record ->> 'phone'", persisted=True), nullable=False
        ),
        sa.Column(
            "display_name",
            sa.Text(),
            sa.Computed("record ->> 'displayName'", persisted=True),
            nullable=False,
        ),
        sa.Column("token_version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("record", postgresql.JSONB(), nullable=False),
        sa.Column("source_digest", sa.Text(), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_employees")),
    )
    op.create_index(op.f("ix_employees_phone"), "employees", ["phone"])
    op.create_table(
        "fault_codes",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("record", postgresql.JSONB(), nullable=False),
        sa.Column("source_digest", sa.Text(), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_fault_codes")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("phone", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "sign_in_requests",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("ip_address", sa.Text(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_requests")),
    )
    op.create_index(op.f("ix_sign_in_requests_ip_address"), "sign_in_requests", ["ip_address"])
    op.create_index(op.f("ix_sign_in_requests_phone"), "sign_in_requests", ["phone"])
    op.create_table(
        "stations",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column(
            "lat",
            sa.Double(),
            sa.Computed("(record ->> 'lat')::double precision", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "lon",
            sa.Double(),
            sa.Computed("(record ->> 'lon')::double precision", persisted=True),
            nullable=False,
        ),
        sa.Column("record", postgresql.JSONB(), nullable=False),
        sa.Column("source_digest", sa.Text(), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_stations")),
    )
    op.create_index(op.f("ix_stations_lat"), "stations", ["lat"])
    op.create_table(
        "inspections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("serial_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("author_id", sa.Text(), nullable=False),
        sa.Column("car_number", sa.Text(), nullable=False),
        sa.Column("inspected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conclusion", postgresql.JSONB(), nullable=False),
        sa.Column("conclusion_digest", sa.Text(), nullable=False),
        sa.Column("history_entry", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["employees.key"], name=op.f("fk_inspections_author_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspections")),
        sa.UniqueConstraint("serial_number", name=op.f("uq_inspections_serial_number")),
    )
    op.create_index(
        op.f("ix_inspections_car_number_inspected_at"),
        "inspections",
        ["car_number", "inspected_at"],
    )
    op.create_table(
        "media_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Text(), nullable=False),
        sa.Column("inspection_id", sa.Uuid(), nullable=False),
        sa.Column("finding_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("photo", "voice", name="mediakind", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("relative_path", sa.Text(), nullable=False),
        sa.Column("download_name", sa.Text(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["employees.key"], name=op.f("fk_media_files_author_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_files")),
    )
    op.create_index(op.f("ix_media_files_inspection_id"), "media_files", ["inspection_id"])
    op.create_table(
        "deliveries",
        sa.Column("inspection_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "delivered",
                "refused",
                name="deliverystate",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("accounting_reference", sa.Text(), nullable=True),
        sa.Column("refusal_text", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["inspection_id"], ["inspections.id"], name=op.f("fk_deliveries_inspection_id")
        ),
        sa.PrimaryKeyConstraint("inspection_id", name=op.f("pk_deliveries")),
    )
    op.create_index(op.f("ix_deliveries_next_attempt_at"), "deliveries", ["next_attempt_at"])
    op.create_table(
        "mail_messages",
        sa.Column("inspection_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("summary", "refused", "overdue", name="mailkind", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["inspection_id"], ["inspections.id"], name=op.f("fk_mail_messages_inspection_id")
        ),
        sa.PrimaryKeyConstraint("inspection_id", "kind", name=op.f("pk_mail_messages")),
    )
    op.create_index(op.f("ix_mail_messages_next_attempt_at"), "mail_messages", ["next_attempt_at"])


def downgrade() -> None:
    op.drop_table("mail_messages")
    op.drop_table("deliveries")
    op.drop_table("media_files")
    op.drop_table("inspections")
    op.drop_table("stations")
    op.drop_table("sign_in_requests")
    op.drop_table("sign_in_codes")
    op.drop_table("fault_codes")
    op.drop_table("employees")
    op.drop_table("cars")
