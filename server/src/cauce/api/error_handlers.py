"""Turns every failure into the one error body."""

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from cauce.batching import BatchAbortedError
from cauce.errors import DomainError, ErrorCode, ServerBusyError
from cauce.schemas import ErrorBody

_HEADERS_BY_HTTP_STATUS = {
    401: {"WWW-Authenticate": "Bearer"},
    503: {"Retry-After": str(ServerBusyError.RETRY_AFTER_SECONDS)},
}

logger = structlog.get_logger()

_CODE_BY_HTTP_STATUS = {
    code.http_status: code
    for code in (ErrorCode.NOT_FOUND, ErrorCode.METHOD_NOT_ALLOWED, ErrorCode.REQUEST_TOO_LARGE)
}


def build_error_response(error: DomainError) -> Response:
    status = error.code.http_status
    return Response(
        ErrorBody.from_error(error).model_dump_json(),
        status,
        headers=_HEADERS_BY_HTTP_STATUS.get(status),
        media_type="application/json",
    )


def _build_validation_response(problems: list[tuple[str, str]]) -> Response:
    return build_error_response(
        DomainError(
            ErrorCode.INVALID_REQUEST,
            f"Invalid request fields: {', '.join(field for field, _ in problems)}",
            {"fields": [{"field": field, "reason": reason} for field, reason in problems]},
        )
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> Response:
        return build_error_response(error)

    @app.exception_handler(OperationalError)
    @app.exception_handler(BatchAbortedError)
    async def handle_database_failure(request: Request, error: Exception) -> Response:
        # No traceback, since an outage fails every request and the log may share the full disk.
        logger.error("database_unavailable", path=request.scope["path"], cause=str(error.__cause__))
        # A connection can be lost after the commit, so the request may have taken effect.
        message = "Database operation failed; the outcome of the request is unknown"
        return build_error_response(DomainError(ErrorCode.DATABASE_UNAVAILABLE, message))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        # Only names and error types are returned: pydantic's messages can quote the input.
        problems = [
            ([part for part in problem["loc"] if isinstance(part, str)][-1], problem["type"])
            for problem in error.errors()
        ]
        return _build_validation_response(problems)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        code = _CODE_BY_HTTP_STATUS.get(error.status_code)
        if code is None:
            # FastAPI's 400 for a body that the JSON decoder cannot read.
            return _build_validation_response([("body", "json_invalid")])
        response = build_error_response(DomainError(code, error.detail))
        response.headers.update(error.headers or {})
        return response
