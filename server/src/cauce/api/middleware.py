"""Pure ASGI middleware; BaseHTTPMiddleware would add a task and two streams to each request."""

import itertools
import secrets
import time

import structlog
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from cauce.api.error_handlers import build_error_response
from cauce.clock import Clock
from cauce.errors import DomainError, ErrorCode

MAX_BODY_BYTES = 16 * 1024


class BodyLimitMiddleware:
    """Counts the bytes received, since a chunked request declares no length."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                raise HTTPException(413, f"Request body exceeds {MAX_BODY_BYTES} bytes")
            return message

        await self._app(scope, receive_within_limit, send)


class ResponseMiddleware:
    """Adds the common headers, answers an unexpected exception, and logs each request."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self._app = app
        self._clock = clock
        # Bound once: the lazy proxy of `get_logger` doubles the cost of each line.
        self._logger = structlog.get_logger().bind()
        # A random prefix per process and a counter make ids unique without a system call each.
        self._id_prefix = secrets.token_hex(6)
        self._request_numbers = itertools.count(1)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        started_at = time.perf_counter()
        request_id = f"{self._id_prefix}-{next(self._request_numbers):x}"
        status: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [
                    *message["headers"],
                    (b"x-server-time", b"%d" % round(self._clock.now().timestamp() * 1000)),
                    (b"cache-control", b"no-store"),
                    (b"x-request-id", request_id.encode()),
                ]
            await send(message)

        try:
            await self._app(scope, receive, send_with_headers)
        except Exception:
            self._logger.exception("request_failed", request_id=request_id, path=scope["path"])
            if status is None:
                error = DomainError(ErrorCode.INTERNAL_ERROR, "Unexpected server error")
                await build_error_response(error)(scope, receive, send_with_headers)
        self._logger.info(
            "request",
            request_id=request_id,
            method=scope["method"],
            path=scope["path"],
            status=status,
            duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
        )
