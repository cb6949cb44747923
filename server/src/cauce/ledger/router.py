from typing import Annotated

from fastapi import Query
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from cauce.api.callers import Holder
from cauce.api.routing import create_router, describe_query
from cauce.ledger import accounts, history
from cauce.ledger.filters import MovementFilter, PeriodFilter
from cauce.ledger.schemas import Balance, Movement, MovementPage, MovementSummary
from cauce.schemas import ResourceId

router = create_router("ledger")


@router.get("/balance")
async def get_balance(holder: Holder) -> Balance:
    return await holder.run_read(accounts.get_balance)


@router.get("/movements", openapi_extra=describe_query(MovementFilter))
async def list_movements(holder: Holder) -> MovementPage:
    # `Query()` inspects each field's annotation per request, at a tenth of this route's cost.
    query = holder.request.query_params
    try:
        filters = MovementFilter.model_validate({**query, "type": query.getlist("type")})
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from None
    return await holder.run_read(history.list_movements, filters)


@router.get("/movements/summary")
async def summarize_movements(
    period: Annotated[PeriodFilter, Query()], holder: Holder
) -> MovementSummary:
    return await holder.run_read(history.summarize_movements, period)


@router.get("/movements/{movement_id}")
async def get_movement(movement_id: ResourceId, holder: Holder) -> Movement:
    return await holder.run_read(history.get_movement, movement_id)
