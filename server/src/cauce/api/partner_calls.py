"""Partner calls that need no idempotency key: reads, and writes that are safe to repeat."""

from collections.abc import Callable

from cauce.api.callers import PartnerCaller
from cauce.database import Result, Transaction
from cauce.partners.models import PartnerType
from cauce.partners.service import AuthenticatedPartner, authenticate_partner, authorize_partner

PartnerFunction = Callable[[Transaction, AuthenticatedPartner], Result]


async def run_partner_read(
    caller: PartnerCaller, partner_type: PartnerType, function: PartnerFunction[Result]
) -> Result:
    return await caller.database.run_read_transaction(_call, caller, partner_type, function)


async def run_partner_write(
    caller: PartnerCaller, partner_type: PartnerType, function: PartnerFunction[Result]
) -> Result:
    return await caller.database.run_write_transaction(_call, caller, partner_type, function)


def _call(
    transaction: Transaction,
    caller: PartnerCaller,
    partner_type: PartnerType,
    function: PartnerFunction[Result],
) -> Result:
    partner = authenticate_partner(transaction, caller.token)
    authorize_partner(transaction, partner, {partner_type})
    return function(transaction, partner)
