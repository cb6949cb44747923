"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("subject_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("resets_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("subject_hash", name=op.f("pk_attempt_counters")),
    )
    op.create_index(
        op.f("ix_attempt_counters_resets_at"), "attempt_counters", ["resets_at"], unique=False
    )

    op.create_table(
        "audit_events",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("started_at", sa.DateTime(), nullable=False),
        sa.Column("operator", sa.Text(), nullable=False),
        sa.Column("command", sa.Text(), nullable=False),
        sa.Column("arguments", sa.JSON(), nullable=False),
        sa.Column("exit_status", sa.Integer(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(
        op.f("ix_audit_events_started_at"), "audit_events", ["started_at"], unique=False
    )

    op.create_table(
        "billers",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("hint", sa.Text(), nullable=False),
        sa.Column("fee_cents", sa.BigInteger(), nullable=False),
        sa.Column("reference_formats", sa.JSON(), nullable=False),
        sa.Column("barcode_formats", sa.JSON(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_billers")),
    )

    op.create_table(
        "gift_card_brands",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.String(length=32), nullable=False),
        sa.Column("color", sa.String(length=7), nullable=False),
        sa.Column("denominations_cents", sa.JSON(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gift_card_brands")),
    )

    op.create_table(
        "idempotency_records",
        sa.Column("caller_id", sa.String(length=32), nullable=False),
        sa.Column("idempotency_key", sa.String(length=36), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=True),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("movement_id", sa.String(length=32), nullable=True),
        sa.Column("error_json", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint(
            "caller_id", "idempotency_key", name=op.f("pk_idempotency_records")
        ),
    )

    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("topic", sa.String(length=32), nullable=False),
        sa.Column("encrypted_payload", sa.LargeBinary(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_topic_next_attempt_at"),
        "outbox_messages",
        ["topic", "next_attempt_at"],
        unique=False,
    )

    op.create_table(
        "partners",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("type", sa.String(length=32), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("api_key_hash", sa.LargeBinary(), nullable=True),
        sa.Column("previous_key_hash", sa.LargeBinary(), nullable=True),
        sa.Column("previous_key_expires_at", sa.DateTime(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partners")),
        sa.UniqueConstraint("api_key_hash", name=op.f("uq_partners_api_key_hash")),
        sa.UniqueConstraint("previous_key_hash", name=op.f("uq_partners_previous_key_hash")),
        sa.UniqueConstraint("type", "name", name=op.f("uq_partners_type_name")),
    )

    op.create_table(
        "roster_entries",
        sa.Column("curp", sa.String(length=18), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("accepted", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("curp", name=op.f("pk_roster_entries")),
    )

    op.create_table(
        "secret_key_fingerprints",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("fingerprint", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_secret_key_fingerprints")),
    )

    op.create_table(
        "users",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("curp", sa.String(length=18), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("given_name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("verified_email", sa.Text(), nullable=True),
        sa.Column("language", sa.String(length=32), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("pin_hash", sa.LargeBinary(), nullable=True),
        sa.Column("radar_visible", sa.Boolean(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("curp", name=op.f("uq_users_curp")),
        sa.UniqueConstraint("username", name=op.f("uq_users_username")),
    )

    op.create_table(
        "verification_codes",
        sa.Column("curp", sa.String(length=18), nullable=False),
        sa.Column("channel", sa.String(length=32), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.PrimaryKeyConstraint("curp", "channel", name=op.f("pk_verification_codes")),
    )
    op.create_index(
        op.f("ix_verification_codes_expires_at"), "verification_codes", ["expires_at"], unique=False
    )

    op.create_table(
        "accounts",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("balance_cents", sa.BigInteger(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("limited_since", sa.DateTime(), nullable=True),
        sa.Column("limited_until", sa.DateTime(), nullable=True),
        sa.CheckConstraint("balance_cents >= 0", name=op.f("ck_accounts_balance_not_negative")),
        sa.ForeignKeyConstraint(["id"], ["users.id"], name=op.f("fk_accounts_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
    )

    op.create_table(
        "consents",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("document", sa.String(length=32), nullable=False),
        sa.Column("version", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("accepted_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_consents_user_id")),
        sa.PrimaryKeyConstraint("user_id", "document", "version", name=op.f("pk_consents")),
    )

    op.create_table(
        "deletion_requests",
        sa.Column("folio", sa.String(length=14), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("requested_at", sa.DateTime(), nullable=False),
        sa.Column("erasable_at", sa.DateTime(), nullable=False),
        sa.Column("closed_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id")
        ),
        sa.PrimaryKeyConstraint("folio", name=op.f("pk_deletion_requests")),
    )
    op.create_index(
        op.f("ix_deletion_requests_status_requested_at"),
        "deletion_requests",
        ["status", "requested_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deletion_requests_user_id"), "deletion_requests", ["user_id"], unique=False
    )

    op.create_table(
        "known_devices",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("device_hash", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_known_devices_user_id")),
        sa.PrimaryKeyConstraint("user_id", "device_hash", name=op.f("pk_known_devices")),
    )

    op.create_table(
        "merchant_chains",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("min_purchase_cents", sa.BigInteger(), nullable=False),
        sa.Column("max_withdraw_cents", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["partners.id"], name=op.f("fk_merchant_chains_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_merchant_chains")),
    )

    op.create_table(
        "notifications",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("sequence", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("type", sa.String(length=32), nullable=False),
        sa.Column("values_json", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("user_id", "sequence", name=op.f("pk_notifications")),
    )

    op.create_table(
        "radar_presences",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("grid_row", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_radar_presences_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_radar_presences")),
    )
    op.create_index(
        op.f("ix_radar_presences_grid_row_lng"),
        "radar_presences",
        ["grid_row", "lng"],
        unique=False,
    )
    op.create_index(
        op.f("ix_radar_presences_updated_at"), "radar_presences", ["updated_at"], unique=False
    )

    op.create_table(
        "read_markers",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_read_markers_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_read_markers")),
    )

    op.create_table(
        "recovery_tokens",
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("is_emailed", sa.Boolean(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=True),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_recovery_tokens_user_id")),
        sa.PrimaryKeyConstraint("user_id", "is_emailed", name=op.f("pk_recovery_tokens")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_recovery_tokens_token_hash")),
    )

    op.create_table(
        "registration_tokens",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("curp", sa.String(length=18), nullable=False),
        sa.Column("verified_email", sa.Text(), nullable=True),
        sa.Column("request_hash", sa.LargeBinary(), nullable=True),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["curp"], ["roster_entries.curp"], name=op.f("fk_registration_tokens_curp")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_registration_tokens")),
    )
    op.create_index(
        op.f("ix_registration_tokens_expires_at"),
        "registration_tokens",
        ["expires_at"],
        unique=False,
    )

    op.create_table(
        "saved_references",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("biller_id", sa.String(length=32), nullable=False),
        sa.Column("reference", sa.String(length=32), nullable=False),
        sa.Column("alias", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["biller_id"], ["billers.id"], name=op.f("fk_saved_references_biller_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_references_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_references")),
        sa.UniqueConstraint(
            "user_id",
            "biller_id",
            "reference",
            name=op.f("uq_saved_references_user_id_biller_id_reference"),
        ),
    )

    op.create_table(
        "sessions",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("access_token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("access_expires_at", sa.DateTime(), nullable=False),
        sa.Column("refresh_token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("refresh_expires_at", sa.DateTime(), nullable=False),
        sa.Column("pin_failure_count", sa.Integer(), nullable=False),
        sa.Column("device_hash", sa.LargeBinary(), nullable=True),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
        sa.UniqueConstraint("access_token_hash", name=op.f("uq_sessions_access_token_hash")),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_sessions_refresh_token_hash")),
    )
    op.create_index(
        op.f("ix_sessions_refresh_expires_at"), "sessions", ["refresh_expires_at"], unique=False
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)

    op.create_table(
        "cards",
        sa.Column("account_id", sa.String(length=32), nullable=False),
        sa.Column("pan_hash", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_pan", sa.LargeBinary(), nullable=False),
        sa.Column("last4", sa.String(length=4), nullable=False),
        sa.Column("expires_on", sa.Date(), nullable=False),
        sa.Column("lock_reason", sa.String(length=32), nullable=True),
        sa.Column("reveal_count", sa.Integer(), nullable=False),
        sa.Column("cvv_expires_at", sa.DateTime(), nullable=True),
        sa.Column("cvv_failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_cards_account_id")),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_cards")),
        sa.UniqueConstraint("pan_hash", name=op.f("uq_cards_pan_hash")),
    )

    op.create_table(
        "daily_transfer_totals",
        sa.Column("account_id", sa.String(length=32), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("total_cents", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_daily_transfer_totals_account_id")
        ),
        sa.PrimaryKeyConstraint("account_id", name=op.f("pk_daily_transfer_totals")),
    )

    op.create_table(
        "devices",
        sa.Column("push_token", sa.Text(), nullable=False),
        sa.Column("session_id", sa.String(length=32), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("platform", sa.String(length=32), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_devices_session_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_devices_user_id")),
        sa.PrimaryKeyConstraint("push_token", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_session_id"), "devices", ["session_id"], unique=False)
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)

    op.create_table(
        "movements",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("account_id", sa.String(length=32), nullable=False),
        sa.Column("type", sa.String(length=32), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("fee_cents", sa.BigInteger(), nullable=False),
        sa.Column("counterparty", sa.Text(), nullable=False),
        sa.Column("folio", sa.String(length=12), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("failure_reason", sa.String(length=32), nullable=True),
        sa.Column("details", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.CheckConstraint(
            "amount_cents > 0 AND fee_cents >= 0", name=op.f("ck_movements_amounts_valid")
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_movements_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_movements")),
        sa.UniqueConstraint("folio", name=op.f("uq_movements_folio")),
    )
    op.create_index(
        op.f("ix_movements_account_id_created_at_id_type"),
        "movements",
        ["account_id", "created_at", "id", "type"],
        unique=False,
    )

    op.create_table(
        "store_qr_codes",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("chain_id", sa.String(length=32), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("amount_cents", sa.BigInteger(), nullable=True),
        sa.Column("expires_at", sa.DateTime(), nullable=True),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.ForeignKeyConstraint(
            ["chain_id"], ["merchant_chains.id"], name=op.f("fk_store_qr_codes_chain_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_store_qr_codes")),
    )

    op.create_table(
        "atm_sessions",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("partner_id", sa.String(length=32), nullable=False),
        sa.Column("code", sa.String(length=12), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("movement_id", sa.String(length=32), nullable=True),
        sa.ForeignKeyConstraint(
            ["movement_id"], ["movements.id"], name=op.f("fk_atm_sessions_movement_id")
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_atm_sessions_partner_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_atm_sessions")),
        sa.UniqueConstraint("code", name=op.f("uq_atm_sessions_code")),
        sa.UniqueConstraint("movement_id", name=op.f("uq_atm_sessions_movement_id")),
    )

    op.create_table(
        "benefit_deposits",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("curp", sa.String(length=18), nullable=False),
        sa.Column("program", sa.Text(), nullable=False),
        sa.Column("period", sa.Text(), nullable=False),
        sa.Column("program_key", sa.Text(), nullable=False),
        sa.Column("period_key", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("available_at", sa.DateTime(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=True),
        sa.Column("movement_id", sa.String(length=32), nullable=True),
        sa.Column("is_announced", sa.Boolean(), nullable=False),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_benefit_deposits_amount_positive")),
        sa.ForeignKeyConstraint(
            ["movement_id"], ["movements.id"], name=op.f("fk_benefit_deposits_movement_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_benefit_deposits")),
        sa.UniqueConstraint(
            "curp",
            "program_key",
            "period_key",
            name=op.f("uq_benefit_deposits_curp_program_key_period_key"),
        ),
    )
    op.create_index(
        op.f("ix_benefit_deposits_is_announced_available_at"),
        "benefit_deposits",
        ["is_announced", "available_at"],
        unique=False,
    )

    op.create_table(
        "bill_payments",
        sa.Column("movement_id", sa.String(length=32), nullable=False),
        sa.Column("account_id", sa.String(length=32), nullable=False),
        sa.Column("biller_id", sa.String(length=32), nullable=False),
        sa.Column("reference", sa.String(length=32), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(), nullable=True),
        sa.Column("paid_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_bill_payments_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["biller_id"], ["billers.id"], name=op.f("fk_bill_payments_biller_id")
        ),
        sa.ForeignKeyConstraint(
            ["movement_id"], ["movements.id"], name=op.f("fk_bill_payments_movement_id")
        ),
        sa.PrimaryKeyConstraint("movement_id", name=op.f("pk_bill_payments")),
    )
    op.create_index(
        op.f("ix_bill_payments_account_id_biller_id_reference"),
        "bill_payments",
        ["account_id", "biller_id", "reference"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bill_payments_next_attempt_at"), "bill_payments", ["next_attempt_at"], unique=False
    )

    op.create_table(
        "card_authorizations",
        sa.Column("movement_id", sa.String(length=32), nullable=False),
        sa.Column("partner_id", sa.String(length=32), nullable=False),
        sa.ForeignKeyConstraint(
            ["movement_id"], ["movements.id"], name=op.f("fk_card_authorizations_movement_id")
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_card_authorizations_partner_id")
        ),
        sa.PrimaryKeyConstraint("movement_id", name=op.f("pk_card_authorizations")),
    )

    op.create_table(
        "dispute_cases",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("folio", sa.String(length=14), nullable=False),
        sa.Column("user_id", sa.String(length=32), nullable=False),
        sa.Column("movement_id", sa.String(length=32), nullable=False),
        sa.Column("reason", sa.String(length=32), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("status", sa.String(length=32), nullable=False),
        sa.Column("response", sa.Text(), nullable=True),
        sa.Column("refund_movement_id", sa.String(length=32), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("resolved_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["movement_id"], ["movements.id"], name=op.f("fk_dispute_cases_movement_id")
        ),
        sa.ForeignKeyConstraint(
            ["refund_movement_id"],
            ["movements.id"],
            name=op.f("fk_dispute_cases_refund_movement_id"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_dispute_cases_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dispute_cases")),
        sa.UniqueConstraint("folio", name=op.f("uq_dispute_cases_folio")),
    )
    op.create_index(
        op.f("ix_dispute_cases_status_created_at"),
        "dispute_cases",
        ["status", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_dispute_cases_user_id_id"), "dispute_cases", ["user_id", "id"], unique=False
    )

    op.create_table(
        "gift_codes",
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("brand_id", sa.String(length=32), nullable=False),
        sa.Column("denomination_cents", sa.BigInteger(), nullable=False),
        sa.Column("encrypted_code", sa.LargeBinary(), nullable=False),
        sa.Column("movement_id", sa.String(length=32), nullable=True),
        sa.Column("account_id", sa.String(length=32), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_gift_codes_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["brand_id"], ["gift_card_brands.id"], name=op.f("fk_gift_codes_brand_id")
        ),
        sa.ForeignKeyConstraint(
            ["movement_id"], ["movements.id"], name=op.f("fk_gift_codes_movement_id")
        ),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_gift_codes")),
        sa.UniqueConstraint("movement_id", name=op.f("uq_gift_codes_movement_id")),
    )
    op.create_index(
        op.f("ix_gift_codes_account_id_movement_id"),
        "gift_codes",
        ["account_id", "movement_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_gift_codes_brand_id_denomination_cents_movement_id"),
        "gift_codes",
        ["brand_id", "denomination_cents", "movement_id"],
        unique=False,
    )

    op.create_table(
        "holds",
        sa.Column("movement_id", sa.String(length=32), nullable=False),
        sa.Column("account_id", sa.String(length=32), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=True),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_holds_amount_positive")),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_holds_account_id")),
        sa.ForeignKeyConstraint(
            ["movement_id"], ["movements.id"], name=op.f("fk_holds_movement_id")
        ),
        sa.PrimaryKeyConstraint("movement_id", name=op.f("pk_holds")),
    )
    op.create_index(
        op.f("ix_holds_account_id_expires_at_amount_cents"),
        "holds",
        ["account_id", "expires_at", "amount_cents"],
        unique=False,
    )
    op.create_index(op.f("ix_holds_expires_at"), "holds", ["expires_at"], unique=False)

    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("posting_id", sa.String(length=32), nullable=False),
        sa.Column("movement_id", sa.String(length=32), nullable=False),
        sa.Column("account_id", sa.String(length=32), nullable=True),
        sa.Column("external_account", sa.Text(), nullable=True),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.CheckConstraint(
            "(account_id IS NULL) <> (external_account IS NULL)",
            name=op.f("ck_ledger_entries_one_account"),
        ),
        sa.CheckConstraint("amount_cents <> 0", name=op.f("ck_ledger_entries_amount_not_zero")),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_ledger_entries_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["movement_id"], ["movements.id"], name=op.f("fk_ledger_entries_movement_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
    )
    op.create_index(
        op.f("ix_ledger_entries_created_at"),
        "ledger_entries",
        ["created_at"],
        unique=False,
        sqlite_where=sa.text("external_account IS NOT NULL"),
        postgresql_where=sa.text("external_account IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_ledger_entries_movement_id"), "ledger_entries", ["movement_id"], unique=False
    )

    op.create_table(
        "refunds",
        sa.Column("movement_id", sa.String(length=32), nullable=False),
        sa.Column("original_movement_id", sa.String(length=32), nullable=False),
        sa.ForeignKeyConstraint(
            ["movement_id"], ["movements.id"], name=op.f("fk_refunds_movement_id")
        ),
        sa.ForeignKeyConstraint(
            ["original_movement_id"], ["movements.id"], name=op.f("fk_refunds_original_movement_id")
        ),
        sa.PrimaryKeyConstraint("movement_id", name=op.f("pk_refunds")),
    )

    op.create_table(
        "store_payments",
        sa.Column("movement_id", sa.String(length=32), nullable=False),
        sa.Column("chain_id", sa.String(length=32), nullable=False),
        sa.Column("qr_id", sa.String(length=32), nullable=True),
        sa.ForeignKeyConstraint(
            ["chain_id"], ["merchant_chains.id"], name=op.f("fk_store_payments_chain_id")
        ),
        sa.ForeignKeyConstraint(
            ["movement_id"], ["movements.id"], name=op.f("fk_store_payments_movement_id")
        ),
        sa.ForeignKeyConstraint(
            ["qr_id"], ["store_qr_codes.id"], name=op.f("fk_store_payments_qr_id")
        ),
        sa.PrimaryKeyConstraint("movement_id", name=op.f("pk_store_payments")),
    )
    op.create_index(
        op.f("ix_store_payments_qr_id_movement_id"),
        "store_payments",
        ["qr_id", "movement_id"],
        unique=False,
    )

    op.create_table(
        "withdrawal_tokens",
        sa.Column("movement_id", sa.String(length=32), nullable=False),
        sa.Column("channel", sa.String(length=32), nullable=False),
        sa.Column("chain_id", sa.String(length=32), nullable=True),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_code", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["chain_id"], ["merchant_chains.id"], name=op.f("fk_withdrawal_tokens_chain_id")
        ),
        sa.ForeignKeyConstraint(
            ["movement_id"], ["movements.id"], name=op.f("fk_withdrawal_tokens_movement_id")
        ),
        sa.PrimaryKeyConstraint("movement_id", name=op.f("pk_withdrawal_tokens")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_withdrawal_tokens_code_hash")),
    )
