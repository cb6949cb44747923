from functools import partial

from cauce.api.callers import Holder, Partner
from cauce.api.money import IdempotencyKey, run_debit, run_partner_operation
from cauce.api.partner_calls import run_partner_read, run_partner_write
from cauce.api.routing import create_router
from cauce.database import Result, Transaction
from cauce.errors import DomainError, ErrorCode
from cauce.ledger.accounts import LockedAccount
from cauce.partners.models import PartnerType
from cauce.partners.service import AuthenticatedPartner
from cauce.schemas import ApiModel, ResourceId
from cauce.withdrawals import atm_orders, atm_sessions, redemption, service
from cauce.withdrawals.schemas import (
    AtmReportBody,
    AtmSession,
    AtmSessionBody,
    PartnerReceipt,
    RedemptionBody,
    Token,
    TokenList,
    WithdrawalBody,
)

router = create_router("withdrawals")


def _require_field(value: Result | None, name: str) -> Result:
    if value is None:
        raise DomainError(ErrorCode.INVALID_REQUEST, f"{name} is required for this channel")
    return value


@router.post("/withdrawals")
async def create_withdrawal(body: WithdrawalBody, holder: Holder, key: IdempotencyKey) -> Token:
    def issue_token(transaction: Transaction, account: LockedAccount) -> str:
        if body.channel == "store":
            chain_id = _require_field(body.chain_id, "chainId")
            return service.issue_store_token(transaction, account, chain_id, body.amount_cents)
        if body.channel == "atm":
            session_id = _require_field(body.atm_session_id, "atmSessionId")
            return atm_sessions.order_cash(transaction, account, session_id, body.amount_cents)
        return service.issue_branch_token(transaction, account, body.amount_cents)

    return await run_debit(holder, key, body, issue_token, render=service.get_token)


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
) -> PartnerReceipt:
    def redeem_token(transaction: Transaction, redeemer: AuthenticatedPartner) -> str:
        if redeemer.type == PartnerType.BRANCH:
            curp = _require_field(body.curp, "curp")
            return redemption.redeem_branch_token(transaction, redeemer, body.code, curp)
        purchase_cents = _require_field(body.purchase_cents, "purchaseCents")
        return redemption.redeem_store_token(transaction, redeemer, body.code, purchase_cents)

    return await run_partner_operation(
        partner,
        key,
        body,
        redeem_token,
        render=redemption.get_partner_receipt,
        allowed_types={PartnerType.STORE, PartnerType.BRANCH},
    )


@router.post("/partner/atm/sessions")
async def open_atm_session(body: AtmSessionBody, partner: Partner) -> AtmSession:
    def open_session(transaction: Transaction, atm: AuthenticatedPartner) -> AtmSession:
        session_id = atm_sessions.open_session(transaction, atm, body.location)
        return atm_orders.get_session(transaction, atm, session_id)

    return await run_partner_write(partner, PartnerType.ATM, open_session)


@router.get("/partner/atm/sessions/{session_id}")
async def get_atm_session(session_id: ResourceId, partner: Partner) -> AtmSession:
    get_session = partial(atm_orders.get_session, session_id=session_id)
    return await run_partner_read(partner, PartnerType.ATM, get_session)


@router.post("/partner/atm/sessions/{session_id}/cancel")
async def cancel_atm_session(session_id: ResourceId, partner: Partner) -> AtmSession:
    cancel_session = partial(atm_orders.cancel_session, session_id=session_id)
    return await run_partner_write(partner, PartnerType.ATM, cancel_session)


_run_atm_operation = partial(
    run_partner_operation, render=atm_orders.get_session_of_order, allowed_types={PartnerType.ATM}
)


@router.post("/partner/atm/sessions/{session_id}/take")
async def take_atm_order(
    session_id: ResourceId, partner: Partner, key: IdempotencyKey
) -> AtmSession:
    operation = partial(atm_orders.take_order, session_id=session_id)
    return await _run_atm_operation(partner, key, ApiModel(), operation)


@router.post("/partner/atm/sessions/{session_id}/report")
async def report_atm_dispense(
    session_id: ResourceId, body: AtmReportBody, partner: Partner, key: IdempotencyKey
) -> AtmSession:
    operation = partial(
        atm_orders.report_dispense, session_id=session_id, dispensed_cents=body.dispensed_cents
    )
    return await _run_atm_operation(partner, key, body, operation)
