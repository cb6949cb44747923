from functools import partial

from cauce.api.callers import Holder, Partner
from cauce.api.money import IdempotencyKey, run_debit, run_partner_operation
from cauce.api.routing import create_router
from cauce.partners.models import PartnerType
from cauce.schemas import ResourceId
from cauce.withdrawals import service
from cauce.withdrawals.redemption import get_redemption, redeem_store_token
from cauce.withdrawals.schemas import Redemption, RedemptionBody, Token, TokenList, WithdrawalBody

router = create_router("withdrawals")


@router.post("/withdrawals")
async def create_withdrawal(body: WithdrawalBody, holder: Holder, key: IdempotencyKey) -> Token:
    operation = partial(
        service.issue_store_token, chain_id=body.chain_id, amount_cents=body.amount_cents
    )
    return await run_debit(holder, key, body, operation, render=service.get_token)


@router.get("/withdrawals")
async def list_withdrawals(holder: Holder) -> TokenList:
    return await holder.run_read(service.list_issued_tokens)


@router.get("/withdrawals/{token_id}")
async def get_withdrawal(token_id: ResourceId, holder: Holder) -> Token:
    return await holder.run_read(service.get_token, token_id)


@router.post("/withdrawals/{token_id}/cancel")
async def cancel_withdrawal(token_id: ResourceId, holder: Holder) -> Token:
    return await holder.run_write(service.cancel_token, token_id)


@router.post("/partner/withdrawals/redeem")
async def redeem_withdrawal(
    body: RedemptionBody, partner: Partner, key: IdempotencyKey
) -> Redemption:
    operation = partial(redeem_store_token, code=body.code, purchase_cents=body.purchase_cents)
    return await run_partner_operation(
        partner, key, body, operation, render=get_redemption, allowed_types={PartnerType.STORE}
    )
