"""Imports every module that defines a table, so that `metadata` is complete."""

import cauce.attempts
import cauce.audit
import cauce.auth.models
import cauce.benefits.models
import cauce.bills.models
import cauce.cards.models
import cauce.deletion.models
import cauce.disputes.models
import cauce.gift_cards.models
import cauce.idempotency.models
import cauce.ledger.models
import cauce.notifications.models
import cauce.outbox.models
import cauce.partners.models
import cauce.payments.models
import cauce.registration.models
import cauce.secret_key
import cauce.transfers.models
import cauce.users.models
import cauce.withdrawals.models  # noqa: F401
from cauce.columns import metadata

__all__ = ["metadata"]
