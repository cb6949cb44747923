from functools import partial

from cauce.api.callers import Holder, Partner
from cauce.api.money import IdempotencyKey, run_partner_operation
from cauce.api.routing import create_router
from cauce.cards import authorizations, service
from cauce.cards.schemas import (
    Authorization,
    AuthorizationBody,
    Card,
    CardUpdateBody,
    RevealedCard,
    SettlementBody,
)
from cauce.partners.models import PartnerType
from cauce.schemas import ApiModel, PinBody, ResourceId

AUTHORIZATIONS_PATH = "/partner/card/authorizations"

router = create_router("card")

_run_processor_operation = partial(
    run_partner_operation,
    render=authorizations.get_authorization,
    allowed_types={PartnerType.CARD},
)


@router.get("/card")
async def get_card(holder: Holder) -> Card:
    card = await holder.run_read(service.find_card)
    if card is not None:
        return card
    return await holder.run_write(service.issue_card)


@router.patch("/card")
async def update_card(body: CardUpdateBody, holder: Holder) -> Card:
    return await holder.run_write(service.set_card_locked, body.locked)


@router.post("/card/reveal")
async def reveal_card(body: PinBody, holder: Holder) -> RevealedCard:
    return await holder.run_with_pin(body.pin, service.reveal_card)


@router.post(AUTHORIZATIONS_PATH)
async def authorize_card_purchase(
    body: AuthorizationBody, partner: Partner, key: IdempotencyKey
) -> Authorization:
    operation = partial(authorizations.authorize_purchase, purchase=body)
    return await _run_processor_operation(partner, key, body, operation)


@router.post(AUTHORIZATIONS_PATH + "/{authorization_id}/capture")
async def capture_card_purchase(
    authorization_id: ResourceId, body: SettlementBody, partner: Partner, key: IdempotencyKey
) -> Authorization:
    operation = partial(
        authorizations.capture_authorization,
        authorization_id=authorization_id,
        amount_cents=body.amount_cents,
    )
    return await _run_processor_operation(partner, key, body, operation)


@router.post(AUTHORIZATIONS_PATH + "/{authorization_id}/reverse")
async def reverse_card_purchase(
    authorization_id: ResourceId, partner: Partner, key: IdempotencyKey
) -> Authorization:
    operation = partial(authorizations.reverse_authorization, authorization_id=authorization_id)
    return await _run_processor_operation(partner, key, ApiModel(), operation)


@router.post(AUTHORIZATIONS_PATH + "/{authorization_id}/refund")
async def refund_card_purchase(
    authorization_id: ResourceId, body: SettlementBody, partner: Partner, key: IdempotencyKey
) -> Authorization:
    operation = partial(
        authorizations.refund_authorization,
        authorization_id=authorization_id,
        amount_cents=body.amount_cents,
    )
    return await _run_processor_operation(partner, key, body, operation)
