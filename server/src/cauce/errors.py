"""Reason codes and the exceptions that carry them."""

from collections.abc import Mapping
from datetime import datetime
from enum import StrEnum
from typing import Self

from pydantic import JsonValue
from pydantic_core import to_jsonable_python


class ErrorCode(StrEnum):
    """Stable reason for a refusal."""

    http_status: int

    def __new__(cls, value: str, http_status: int = 422) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.http_status = http_status
        return member

    INVALID_REQUEST = "invalid_request", 422
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    REQUEST_TOO_LARGE = "request_too_large", 413
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    DATABASE_UNAVAILABLE = "database_unavailable", 503
    SERVER_BUSY = "server_busy", 503
    NOT_READY = "not_ready", 503

    CURP_NOT_IN_ROSTER = "curp_not_in_roster", 422
    CURP_ALREADY_REGISTERED = "curp_already_registered", 409
    INVALID_VERIFICATION_CODE = "invalid_verification_code", 422
    VERIFICATION_ATTEMPTS_EXCEEDED = "verification_attempts_exceeded", 429
    INVALID_REGISTRATION_TOKEN = "invalid_registration_token", 422
    CURP_NOT_REGISTERED = "curp_not_registered", 422
    INVALID_RECOVERY_TOKEN = "invalid_recovery_token", 422
    EMAIL_CHANGE_BLOCKED = "email_change_blocked", 409

    INVALID_CREDENTIALS = "invalid_credentials", 401
    ACCOUNT_LOCKED = "account_locked", 423
    INVALID_TOKEN = "invalid_token", 401
    SESSION_ENDED = "session_ended", 401
    PASSWORD_REQUIRED = "password_required", 403
    INVALID_PIN = "invalid_pin", 403
    PIN_NOT_SET = "pin_not_set", 409

    IDEMPOTENCY_KEY_REUSED = "idempotency_key_reused", 409
    REQUEST_CANCELLED = "request_cancelled", 409
    REQUEST_NOT_FOUND = "request_not_found", 404

    INSUFFICIENT_FUNDS = "insufficient_funds", 422
    ACCOUNT_FROZEN = "account_frozen", 409
    RECOVERY_LIMIT_EXCEEDED = "recovery_limit_exceeded", 422
    REFUND_EXCEEDS_CAPTURE = "refund_exceeds_capture", 422

    POSITION_REQUIRED = "position_required", 409
    INVALID_RECIPIENT_TOKEN = "invalid_recipient_token", 422
    RECIPIENT_TOKEN_EXPIRED = "recipient_token_expired", 409
    RECIPIENT_UNAVAILABLE = "recipient_unavailable", 409
    SELF_TRANSFER = "self_transfer", 422
    TRANSFER_LIMIT_EXCEEDED = "transfer_limit_exceeded", 422
    DAILY_LIMIT_EXCEEDED = "daily_limit_exceeded", 422

    DEPOSIT_ALREADY_COLLECTED = "deposit_already_collected", 409
    DEPOSIT_NOT_AVAILABLE = "deposit_not_available", 409
    DEPOSIT_EXPIRED = "deposit_expired", 409
    DEPOSIT_CANCELLED = "deposit_cancelled", 409

    CASE_ALREADY_OPEN = "case_already_open", 409
    CASE_LIMIT_EXCEEDED = "case_limit_exceeded", 409
    CASE_ALREADY_RESOLVED = "case_already_resolved", 409

    BALANCE_NOT_ZERO = "balance_not_zero", 409
    CASE_PENDING = "case_pending", 409
    DELETION_REQUESTED = "deletion_requested", 409
    ERASURE_NOT_DUE = "erasure_not_due", 409

    BILLS_UNAVAILABLE = "bills_unavailable", 424
    BILLER_UNAVAILABLE = "biller_unavailable", 424
    BILLER_NOT_FOUND = "biller_not_found", 404
    INVALID_BILL_REFERENCE = "invalid_bill_reference", 422
    UNKNOWN_BILL_REFERENCE = "unknown_bill_reference", 404
    BILL_NOTHING_DUE = "bill_nothing_due", 409
    BILL_AMOUNT_CHANGED = "bill_amount_changed", 409
    DUPLICATE_BILL_PAYMENT = "duplicate_bill_payment", 409
    SAVED_REFERENCE_LIMIT_EXCEEDED = "saved_reference_limit_exceeded", 409

    GIFT_CARD_NOT_OFFERED = "gift_card_not_offered", 404
    GIFT_CARD_SOLD_OUT = "gift_card_sold_out", 409
    GIFT_CARD_REFUNDED = "gift_card_refunded", 409

    CARD_NOT_FOUND = "card_not_found", 404
    CARD_LOCKED = "card_locked", 409
    INVALID_CVV = "invalid_cvv", 422
    INVALID_EXPIRY = "invalid_expiry", 422
    AUTHORIZATION_NOT_PENDING = "authorization_not_pending", 409

    PARTNER_NOT_ALLOWED = "partner_not_allowed", 403
    CHAIN_NOT_FOUND = "chain_not_found", 404
    CHAIN_LIMIT_EXCEEDED = "chain_limit_exceeded", 422
    MINIMUM_PURCHASE_NOT_MET = "minimum_purchase_not_met", 422
    TOKEN_NOT_FOUND = "token_not_found", 404
    TOKEN_EXPIRED = "token_expired", 409
    TOKEN_CANCELLED = "token_cancelled", 409
    TOKEN_ALREADY_REDEEMED = "token_already_redeemed", 409

    ATM_SESSION_NOT_FOUND = "atm_session_not_found", 404
    ATM_SESSION_EXPIRED = "atm_session_expired", 409
    ATM_SESSION_USED = "atm_session_used", 409
    ATM_LIMIT_EXCEEDED = "atm_limit_exceeded", 422
    ATM_AMOUNT_NOT_MULTIPLE = "atm_amount_not_multiple", 422
    ATM_ORDER_NOT_AVAILABLE = "atm_order_not_available", 409
    CAPTURE_EXCEEDS_HOLD = "capture_exceeds_hold", 422

    UNSUPPORTED_SCAN_PAYLOAD = "unsupported_scan_payload", 422
    INVALID_SCAN_PAYLOAD = "invalid_scan_payload", 422
    UNSUPPORTED_CURRENCY = "unsupported_currency", 422
    MERCHANT_NOT_PARTICIPATING = "merchant_not_participating", 422
    STORE_QR_EXPIRED = "store_qr_expired", 409
    STORE_QR_ALREADY_PAID = "store_qr_already_paid", 409
    AMOUNT_MISMATCH = "amount_mismatch", 422


class CauceError(Exception):
    """An expected failure, whose message is safe to show to the caller or the operator."""


class ConfigurationError(CauceError):
    """The settings, the schema or the secret key do not allow the server to run."""


class DomainError(CauceError):
    """A refusal with a reason code. It rolls the transaction back."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        details: Mapping[str, JsonValue | datetime] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details: dict[str, JsonValue] = to_jsonable_python(details or {})


class ServerBusyError(DomainError):
    """A queue is full. Raised only while the request has changed nothing."""

    RETRY_AFTER_SECONDS = 5

    def __init__(self, queue_name: str) -> None:
        super().__init__(ErrorCode.SERVER_BUSY, f"The {queue_name} queue is full; nothing was done")


class CommittingError(DomainError):
    """A refusal that commits the writes made before it, such as a failure counter."""
