"""Create the initial schema"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "file_deletions",
        sa.Column("path", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("path", name=op.f("pk_file_deletions")),
    )
    op.create_table(
        "sign_in_nonces",
        sa.Column("nonce", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("nonce", name=op.f("pk_sign_in_nonces")),
    )
    op.create_table(
        "tracked_flights",
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "delayed",
                "boarding",
                "departed",
                "landed",
                "cancelled",
                "diverted",
                name="flightphase",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("sched_dep", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("est_dep", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("sched_arr", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("est_arr", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("terminal", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("gate", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("previous_gate", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("arr_terminal", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("arr_gate", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("arr_airport", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_diverted", sa.Boolean(), nullable=False),
        sa.Column("checked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("carrier_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("flight_number", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("dep_airport", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("announced_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("polled_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("next_poll_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("started_poll_index", sa.Integer(), nullable=False),
        sa.Column("applied_poll_index", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tracked_flights")),
        sa.UniqueConstraint(
            "date",
            "dep_airport",
            "carrier_code",
            "flight_number",
            name=op.f("uq_tracked_flights_date_dep_airport_carrier_code_flight_number"),
        ),
    )
    op.create_index(
        op.f("ix_tracked_flights_next_poll_at"), "tracked_flights", ["next_poll_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("email_verified_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("claimed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("forwarding_alias", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sender_emails", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("free", "pro", name="tier", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("pro_expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("subscription_product_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("subscription_will_renew", sa.Boolean(), nullable=True),
        sa.Column("calendar_token", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("muted_push_categories", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("calendar_token", name=op.f("uq_users_calendar_token")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("forwarding_alias", name=op.f("uq_users_forwarding_alias")),
    )
    op.create_index(op.f("ix_users_pro_expires_at"), "users", ["pro_expires_at"], unique=False)
    op.create_table(
        "applied_mutations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("applied_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_applied_mutations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_applied_mutations")),
    )
    op.create_index(
        op.f("ix_applied_mutations_applied_at"), "applied_mutations", ["applied_at"], unique=False
    )
    op.create_table(
        "assistant_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("label", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("scopes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("last_used_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("token_hash"),
    )
    op.create_index(
        op.f("ix_assistant_tokens_user_id"), "assistant_tokens", ["user_id"], unique=False
    )
    op.create_table(
        "cancellation_reminders",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("free_cancel_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("remind_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_cancellation_reminders_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "booking_id", "free_cancel_until", name=op.f("pk_cancellation_reminders")
        ),
    )
    op.create_index(
        op.f("ix_cancellation_reminders_remind_at"),
        "cancellation_reminders",
        ["remind_at"],
        unique=False,
    )
    op.create_table(
        "email_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "email_verification",
                "password_reset",
                name="codepurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_email_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "flight_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("flight_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "delay",
                "gate_change",
                "cancellation",
                "schedule_change",
                "diversion",
                name="flighteventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("old_value", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("new_value", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("local_time", sa.Time(), nullable=True),
        sa.Column("is_recovery", sa.Boolean(), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("read_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["flight_id"], ["tracked_flights.id"], name=op.f("fk_flight_events_flight_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_flight_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flight_events")),
    )
    op.create_index(op.f("ix_flight_events_plan_id"), "flight_events", ["plan_id"], unique=False)
    op.create_index(op.f("ix_flight_events_user_id"), "flight_events", ["user_id"], unique=False)
    op.create_table(
        "flight_statuses",
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "delayed",
                "boarding",
                "departed",
                "landed",
                "cancelled",
                "diverted",
                name="flightphase",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("sched_dep", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("est_dep", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("sched_arr", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("est_arr", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("terminal", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("gate", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("previous_gate", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("arr_terminal", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("arr_gate", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("arr_airport", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_diverted", sa.Boolean(), nullable=False),
        sa.Column("checked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("flight_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("stale_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("delay_risk_pct", sa.Integer(), nullable=True),
        sa.Column("delay_risk_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("connection_plan_id", sa.Uuid(), nullable=True),
        sa.Column("affected_plans", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("refund_notices", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("live_activity", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("live_activity_ends_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("notified_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["flight_id"], ["tracked_flights.id"], name=op.f("fk_flight_statuses_flight_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_flight_statuses_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flight_statuses")),
        sa.UniqueConstraint(
            "flight_id",
            "plan_id",
            "user_id",
            name=op.f("uq_flight_statuses_flight_id_plan_id_user_id"),
        ),
    )
    op.create_index(
        op.f("ix_flight_statuses_plan_id"), "flight_statuses", ["plan_id"], unique=False
    )
    op.create_index(
        op.f("ix_flight_statuses_user_id"), "flight_statuses", ["user_id"], unique=False
    )
    op.create_table(
        "inbound_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("from_address", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("received_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "parse_status",
            sa.Enum(
                "queued",
                "parsed",
                "partial",
                "failed",
                name="parsestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "outcome",
            sa.Enum(
                "added",
                "updated",
                "cancelled",
                "unchanged",
                "unmatched_cancellation",
                name="importoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "failure",
            sa.Enum(
                "not_a_booking",
                "too_large",
                "too_many_parts",
                "nested_too_deep",
                "unreadable",
                "timed_out",
                "trip_limit",
                name="importfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("plan_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("skipped_file_names", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_inbound_emails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inbound_emails")),
    )
    op.create_index(
        op.f("ix_inbound_emails_received_at"), "inbound_emails", ["received_at"], unique=False
    )
    op.create_index(op.f("ix_inbound_emails_user_id"), "inbound_emails", ["user_id"], unique=False)
    op.create_table(
        "invite_offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("invite_id", sa.Uuid(), nullable=False),
        sa.Column("trip_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("inviter_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_invite_offers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invite_offers")),
    )
    op.create_index(
        op.f("ix_invite_offers_invite_id"), "invite_offers", ["invite_id"], unique=False
    )
    op.create_index(op.f("ix_invite_offers_user_id"), "invite_offers", ["user_id"], unique=False)
    op.create_table(
        "notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "unlisted_sender",
                "unverified_sender",
                "forwarding_setup",
                "import_failed",
                "imported_to_shared_trip",
                "move_suggestion",
                "affected_plans",
                "invite",
                "membership_changed",
                "cancellation_reminder",
                "credit_expiry",
                "double_booking",
                name="noticekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=True),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("sender_email", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("link_url", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("group_key", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("occurrence_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("read_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notices")),
    )
    op.create_index(op.f("ix_notices_user_id"), "notices", ["user_id"], unique=False)
    op.create_table(
        "outbound_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outbound_emails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbound_emails")),
    )
    op.create_index(
        op.f("ix_outbound_emails_next_attempt_at"),
        "outbound_emails",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outbound_emails_user_id"), "outbound_emails", ["user_id"], unique=False
    )
    op.create_table(
        "price_watches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "off",
                "watching",
                "paused",
                "ended",
                name="watchstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("fingerprint", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("free_cancel_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("next_check_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("checked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("current_price", sa.Numeric(), nullable=True),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("baseline_price", sa.Numeric(), nullable=True),
        sa.Column("no_claim_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("history", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("latest_alert_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_price_watches_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_watches")),
    )
    op.create_index(
        op.f("ix_price_watches_next_check_at"), "price_watches", ["next_check_at"], unique=False
    )
    op.create_index(op.f("ix_price_watches_plan_id"), "price_watches", ["plan_id"], unique=False)
    op.create_index(op.f("ix_price_watches_user_id"), "price_watches", ["user_id"], unique=False)
    op.create_table(
        "provider_cancellations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan_fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sent_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("received_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_provider_cancellations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_provider_cancellations")),
    )
    op.create_index(
        op.f("ix_provider_cancellations_received_at"),
        "provider_cancellations",
        ["received_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_provider_cancellations_user_id"),
        "provider_cancellations",
        ["user_id"],
        unique=False,
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("receipt", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("product_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("next_check_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_next_check_at"), "subscriptions", ["next_check_at"], unique=False
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "travel_credits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("airline_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("used_amount", sa.Numeric(), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("code", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("expires_on", sa.Date(), nullable=True),
        sa.Column("timezone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=True),
        sa.Column("remind_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_travel_credits_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_travel_credits")),
    )
    op.create_index(
        op.f("ix_travel_credits_remind_at"), "travel_credits", ["remind_at"], unique=False
    )
    op.create_index(op.f("ix_travel_credits_user_id"), "travel_credits", ["user_id"], unique=False)
    op.create_table(
        "trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("email", "manual", "assistant", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("merged_into_trip_id", sa.Uuid(), nullable=True),
        sa.Column("purged_version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_trips_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trips")),
    )
    op.create_index(op.f("ix_trips_owner_id"), "trips", ["owner_id"], unique=False)
    op.create_table(
        "user_identities",
        sa.Column("provider", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_user_identities")),
    )
    op.create_index(
        op.f("ix_user_identities_user_id"), "user_identities", ["user_id"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("last_used_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "user_versions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("purged_version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_versions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_user_versions")),
    )
    op.create_table(
        "assistant_records",
        sa.Column("token_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("written_fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["token_id"], ["assistant_tokens.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("token_id", "record_id"),
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "revoked",
                name="invitestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_invites_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
    )
    op.create_index(op.f("ix_invites_email"), "invites", ["email"], unique=False)
    op.create_index(op.f("ix_invites_trip_id"), "invites", ["trip_id"], unique=False)
    op.create_table(
        "live_activity_devices",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("start_token", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("activity_token", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("start_due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("next_check_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_live_activity_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_live_activity_devices_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_live_activity_devices")),
    )
    op.create_index(
        op.f("ix_live_activity_devices_next_check_at"),
        "live_activity_devices",
        ["next_check_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_live_activity_devices_start_token"),
        "live_activity_devices",
        ["start_token"],
        unique=False,
    )
    op.create_index(
        op.f("ix_live_activity_devices_user_id"), "live_activity_devices", ["user_id"], unique=False
    )
    op.create_table(
        "local_reminders",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("free_cancel_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_local_reminders_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "session_id", "booking_id", "free_cancel_until", name=op.f("pk_local_reminders")
        ),
    )
    op.create_table(
        "pending_pushes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("push_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_pending_pushes_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_pushes")),
    )
    op.create_index(
        op.f("ix_pending_pushes_next_attempt_at"),
        "pending_pushes",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pending_pushes_session_id"), "pending_pushes", ["session_id"], unique=False
    )
    op.create_table(
        "plans",
        sa.Column("operator_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("train_number", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("dep_station", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("arr_station", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("coach_number", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("company", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("car_class", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("pickup_location", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("dropoff_location", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("property_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("room_type", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("rate_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("carrier_code", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("flight_number", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("dep_airport", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("arr_airport", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("fare_class", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("confirmation_code", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("provider", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("price_paid", sa.Numeric(), nullable=True),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("refundable", sa.Boolean(), nullable=True),
        sa.Column("free_cancel_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("booked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("traveler_count", sa.Integer(), nullable=True),
        sa.Column("seat", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("address", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("phone_number", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("notes", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("latitude", sa.Float(), nullable=True),
        sa.Column("longitude", sa.Float(), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("email", "manual", "assistant", name="source", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum(
                "flight",
                "hotel",
                "car",
                "train",
                "restaurant",
                "activity",
                name="plantype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("confirmed", "cancelled", name="planstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("review_fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=True),
        sa.Column("timezone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("end_time", sa.Time(), nullable=True),
        sa.Column("end_timezone", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("starts_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("ends_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_plans_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_plans_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
    )
    op.create_index(op.f("ix_plans_booking_id"), "plans", ["booking_id"], unique=False)
    op.create_index(op.f("ix_plans_created_by"), "plans", ["created_by"], unique=False)
    op.create_index("ix_plans_flight_number_date", "plans", ["flight_number", "date"], unique=False)
    op.create_index(op.f("ix_plans_trip_id_version"), "plans", ["trip_id", "version"], unique=False)
    op.create_table(
        "price_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("watch_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("timezone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("price_paid", sa.Numeric(), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("original_price", sa.Numeric(), nullable=False),
        sa.Column("new_price", sa.Numeric(), nullable=False),
        sa.Column("notified_price", sa.Numeric(), nullable=False),
        sa.Column("checked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("fee", sa.Numeric(), nullable=True),
        sa.Column("recoverable", sa.Numeric(), nullable=False),
        sa.Column("is_estimate", sa.Boolean(), nullable=False),
        sa.Column(
            "route",
            sa.Enum("refund", "credit", "rebook", name="claimroute", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("steps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("provider_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("provider_url", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("credit_validity_months", sa.Integer(), nullable=True),
        sa.Column("rules_reviewed_on", sa.Date(), nullable=True),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "viewed",
                "claimed",
                "dismissed",
                "declined",
                "expired",
                name="alertstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("was_viewed", sa.Boolean(), nullable=False),
        sa.Column("replaced_by_id", sa.Uuid(), nullable=True),
        sa.Column("claimed_amount", sa.Numeric(), nullable=True),
        sa.Column("resolved_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_price_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["watch_id"],
            ["price_watches.id"],
            name=op.f("fk_price_alerts_watch_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_alerts")),
    )
    op.create_index(op.f("ix_price_alerts_user_id"), "price_alerts", ["user_id"], unique=False)
    op.create_index(op.f("ix_price_alerts_watch_id"), "price_alerts", ["watch_id"], unique=False)
    op.create_table(
        "price_checks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("watch_id", sa.Uuid(), nullable=False),
        sa.Column("checked_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("price", sa.Numeric(), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("matched_exactly", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["watch_id"],
            ["price_watches.id"],
            name=op.f("fk_price_checks_watch_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_checks")),
    )
    op.create_index(op.f("ix_price_checks_watch_id"), "price_checks", ["watch_id"], unique=False)
    op.create_table(
        "push_registrations",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("push_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_push_registrations_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_push_registrations_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_push_registrations")),
        sa.UniqueConstraint("push_id", name=op.f("uq_push_registrations_push_id")),
    )
    op.create_index(
        op.f("ix_push_registrations_user_id"), "push_registrations", ["user_id"], unique=False
    )
    op.create_table(
        "stored_messages",
        sa.Column("email_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("digest", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("content", sa.LargeBinary(), nullable=True),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["email_id"],
            ["inbound_emails.id"],
            name=op.f("fk_stored_messages_email_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_stored_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("email_id", name=op.f("pk_stored_messages")),
        sa.UniqueConstraint("user_id", "digest", name=op.f("uq_stored_messages_user_id_digest")),
    )
    op.create_index(
        op.f("ix_stored_messages_next_attempt_at"),
        "stored_messages",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column(
            "collection",
            sa.Enum(
                "trips",
                "plans",
                "attachments",
                "notices",
                "inboundEmails",
                "invites",
                "priceWatches",
                "priceAlerts",
                "travelCredits",
                "flightStatuses",
                "flightEvents",
                name="collection",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_tombstones_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tombstones")),
    )
    op.create_index(op.f("ix_tombstones_created_at"), "tombstones", ["created_at"], unique=False)
    op.create_index(op.f("ix_tombstones_trip_id"), "tombstones", ["trip_id"], unique=False)
    op.create_table(
        "trip_members",
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_trip_members_trip_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_trip_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trip_id", "user_id", name=op.f("pk_trip_members")),
    )
    op.create_index(op.f("ix_trip_members_user_id"), "trip_members", ["user_id"], unique=False)
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("field_edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "boarding_pass",
                "ticket",
                "visa",
                "other",
                name="attachmentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_private", sa.Boolean(), nullable=False),
        sa.Column("file_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("mime_type", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_attachments_owner_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["plans.id"], name=op.f("fk_attachments_plan_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_attachments_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(op.f("ix_attachments_owner_id"), "attachments", ["owner_id"], unique=False)
    op.create_index(op.f("ix_attachments_plan_id"), "attachments", ["plan_id"], unique=False)
    op.create_index(op.f("ix_attachments_trip_id"), "attachments", ["trip_id"], unique=False)
    op.create_table(
        "double_bookings",
        sa.Column("first_plan_id", sa.Uuid(), nullable=False),
        sa.Column("second_plan_id", sa.Uuid(), nullable=False),
        sa.Column("notice_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["first_plan_id"],
            ["plans.id"],
            name=op.f("fk_double_bookings_first_plan_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["second_plan_id"],
            ["plans.id"],
            name=op.f("fk_double_bookings_second_plan_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("first_plan_id", "second_plan_id", name=op.f("pk_double_bookings")),
    )
    op.create_index(
        op.f("ix_double_bookings_second_plan_id"),
        "double_bookings",
        ["second_plan_id"],
        unique=False,
    )
    op.create_table(
        "provider_states",
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan_fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("stated_totals", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "message_kind",
            sa.Enum(
                "confirmation",
                "change",
                "cancellation",
                name="messagekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("sent_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["plans.id"], name=op.f("fk_provider_states_plan_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_provider_states_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("plan_id", name=op.f("pk_provider_states")),
    )
    op.create_index(
        op.f("ix_provider_states_user_id"), "provider_states", ["user_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_provider_states_user_id"), table_name="provider_states")
    op.drop_table("provider_states")
    op.drop_index(op.f("ix_double_bookings_second_plan_id"), table_name="double_bookings")
    op.drop_table("double_bookings")
    op.drop_index(op.f("ix_attachments_trip_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_plan_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_owner_id"), table_name="attachments")
    op.drop_table("attachments")
    op.drop_index(op.f("ix_trip_members_user_id"), table_name="trip_members")
    op.drop_table("trip_members")
    op.drop_index(op.f("ix_tombstones_trip_id"), table_name="tombstones")
    op.drop_index(op.f("ix_tombstones_created_at"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_stored_messages_next_attempt_at"), table_name="stored_messages")
    op.drop_table("stored_messages")
    op.drop_index(op.f("ix_push_registrations_user_id"), table_name="push_registrations")
    op.drop_table("push_registrations")
    op.drop_index(op.f("ix_price_checks_watch_id"), table_name="price_checks")
    op.drop_table("price_checks")
    op.drop_index(op.f("ix_price_alerts_watch_id"), table_name="price_alerts")
    op.drop_index(op.f("ix_price_alerts_user_id"), table_name="price_alerts")
    op.drop_table("price_alerts")
    op.drop_index(op.f("ix_plans_trip_id_version"), table_name="plans")
    op.drop_index("ix_plans_flight_number_date", table_name="plans")
    op.drop_index(op.f("ix_plans_created_by"), table_name="plans")
    op.drop_index(op.f("ix_plans_booking_id"), table_name="plans")
    op.drop_table("plans")
    op.drop_index(op.f("ix_pending_pushes_session_id"), table_name="pending_pushes")
    op.drop_index(op.f("ix_pending_pushes_next_attempt_at"), table_name="pending_pushes")
    op.drop_table("pending_pushes")
    op.drop_table("local_reminders")
    op.drop_index(op.f("ix_live_activity_devices_user_id"), table_name="live_activity_devices")
    op.drop_index(op.f("ix_live_activity_devices_start_token"), table_name="live_activity_devices")
    op.drop_index(
        op.f("ix_live_activity_devices_next_check_at"), table_name="live_activity_devices"
    )
    op.drop_table("live_activity_devices")
    op.drop_index(op.f("ix_invites_trip_id"), table_name="invites")
    op.drop_index(op.f("ix_invites_email"), table_name="invites")
    op.drop_table("invites")
    op.drop_table("assistant_records")
    op.drop_table("user_versions")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_user_identities_user_id"), table_name="user_identities")
    op.drop_table("user_identities")
    op.drop_index(op.f("ix_trips_owner_id"), table_name="trips")
    op.drop_table("trips")
    op.drop_index(op.f("ix_travel_credits_user_id"), table_name="travel_credits")
    op.drop_index(op.f("ix_travel_credits_remind_at"), table_name="travel_credits")
    op.drop_table("travel_credits")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_next_check_at"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_provider_cancellations_user_id"), table_name="provider_cancellations")
    op.drop_index(
        op.f("ix_provider_cancellations_received_at"), table_name="provider_cancellations"
    )
    op.drop_table("provider_cancellations")
    op.drop_index(op.f("ix_price_watches_user_id"), table_name="price_watches")
    op.drop_index(op.f("ix_price_watches_plan_id"), table_name="price_watches")
    op.drop_index(op.f("ix_price_watches_next_check_at"), table_name="price_watches")
    op.drop_table("price_watches")
    op.drop_index(op.f("ix_outbound_emails_user_id"), table_name="outbound_emails")
    op.drop_index(op.f("ix_outbound_emails_next_attempt_at"), table_name="outbound_emails")
    op.drop_table("outbound_emails")
    op.drop_index(op.f("ix_notices_user_id"), table_name="notices")
    op.drop_table("notices")
    op.drop_index(op.f("ix_invite_offers_user_id"), table_name="invite_offers")
    op.drop_index(op.f("ix_invite_offers_invite_id"), table_name="invite_offers")
    op.drop_table("invite_offers")
    op.drop_index(op.f("ix_inbound_emails_user_id"), table_name="inbound_emails")
    op.drop_index(op.f("ix_inbound_emails_received_at"), table_name="inbound_emails")
    op.drop_table("inbound_emails")
    op.drop_index(op.f("ix_flight_statuses_user_id"), table_name="flight_statuses")
    op.drop_index(op.f("ix_flight_statuses_plan_id"), table_name="flight_statuses")
    op.drop_table("flight_statuses")
    op.drop_index(op.f("ix_flight_events_user_id"), table_name="flight_events")
    op.drop_index(op.f("ix_flight_events_plan_id"), table_name="flight_events")
    op.drop_table("flight_events")
    op.drop_table("email_codes")
    op.drop_index(op.f("ix_cancellation_reminders_remind_at"), table_name="cancellation_reminders")
    op.drop_table("cancellation_reminders")
    op.drop_index(op.f("ix_assistant_tokens_user_id"), table_name="assistant_tokens")
    op.drop_table("assistant_tokens")
    op.drop_index(op.f("ix_applied_mutations_applied_at"), table_name="applied_mutations")
    op.drop_table("applied_mutations")
    op.drop_index(op.f("ix_users_pro_expires_at"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_tracked_flights_next_poll_at"), table_name="tracked_flights")
    op.drop_table("tracked_flights")
    op.drop_table("sign_in_nonces")
    op.drop_table("file_deletions")
