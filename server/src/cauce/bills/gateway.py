"""The client of the biller gateway. docs/bills.md specifies the protocol."""

import asyncio
from datetime import date
from typing import Annotated, Literal, TypeVar

import httpx2
import structlog
from pydantic import Field, JsonValue, StringConstraints, TypeAdapter, ValidationError

from cauce.errors import DomainError, ErrorCode
from cauce.schemas import MAX_AMOUNT_CENTS, ApiModel

# A payment makes two calls, which must both end within the app's timeout of 12 s.
TIMEOUT_SECONDS = 5.0

Reply = TypeVar("Reply")

logger = structlog.get_logger()


class Quote(ApiModel):
    status: Literal["found"]
    amount_cents: Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_CENTS)]
    due_date: date | None = None


class _UnknownReference(ApiModel):
    status: Literal["unknownReference"]


class Paid(ApiModel):
    status: Literal["paid"]
    movement_id: str
    confirmation_number: Annotated[str, StringConstraints(pattern=r"^[ -~]{1,64}$")]


class Declined(ApiModel):
    status: Literal["declined"]
    movement_id: str


class PaymentOrder(ApiModel):
    movement_id: str
    biller_id: str
    reference: str
    amount_cents: int


_QUOTE_REPLY: TypeAdapter[Quote | _UnknownReference] = TypeAdapter(Quote | _UnknownReference)
_PAYMENT_REPLY: TypeAdapter[Paid | Declined] = TypeAdapter(Paid | Declined)


class BillerGateway:
    def __init__(
        self, url: str, token: str | None = None, timeout_seconds: float = TIMEOUT_SECONDS
    ) -> None:
        self._url = url
        self._headers = {"Authorization": f"Bearer {token}"} if token else {}
        self._timeout_seconds = timeout_seconds
        # Shared by all calls, because loading the trust store blocks the event loop.
        self._ssl_context = httpx2.create_ssl_context()

    async def fetch_quote(self, biller_id: str, reference: str) -> Quote:
        body: JsonValue = {"billerId": biller_id, "reference": reference}
        reply = await self._send_request("POST", "/quotes", body, _QUOTE_REPLY)
        if reply is None:
            raise DomainError(ErrorCode.BILLER_UNAVAILABLE, "Biller gateway returned no quote")
        if isinstance(reply, _UnknownReference):
            raise DomainError(ErrorCode.UNKNOWN_BILL_REFERENCE, "Biller has no such reference")
        return reply

    async def submit_payment(self, order: PaymentOrder) -> Paid | Declined | None:
        """Return None when the outcome is unknown, in which case the bill may have been paid."""
        body = order.model_dump(exclude={"movement_id"})
        path = f"/payments/{order.movement_id}"
        reply = await self._send_request("PUT", path, body, _PAYMENT_REPLY)
        if reply and reply.movement_id != order.movement_id:
            logger.warning("biller_gateway_failed", path=path, cause="movementId differs")
            return None
        return reply

    async def _send_request(
        self, method: str, path: str, body: JsonValue, reply_type: TypeAdapter[Reply]
    ) -> Reply | None:
        try:
            # httpx2's own timeout applies to each read, so it does not bound a slow response.
            async with (
                asyncio.timeout(self._timeout_seconds),
                httpx2.AsyncClient(base_url=self._url, verify=self._ssl_context) as client,
            ):
                response = await client.request(method, path, json=body, headers=self._headers)
            if response.status_code == httpx2.codes.OK:
                return reply_type.validate_json(response.content)
            cause = f"HTTP {response.status_code}"
        except (TimeoutError, httpx2.HTTPError, ValidationError) as error:
            # Only the type is logged, since a response can quote the reference.
            cause = type(error).__name__
        logger.warning("biller_gateway_failed", path=path, cause=cause)
        return None
