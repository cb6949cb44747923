import logging
from contextlib import suppress
from typing import Any

import structlog
from structlog.typing import Processor

_PROCESSORS: list[Processor] = [
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    structlog.processors.format_exc_info,
]


class _StdoutLogger(structlog.WriteLogger):
    def msg(self, message: str) -> None:
        # A full disk or a closed pipe costs the line, never the request or the job that logs it.
        with suppress(OSError):
            super().msg(message)

    info = warning = error = exception = critical = msg


def configure_logging() -> None:
    """Write JSON lines to stdout. Tracebacks omit local variables, which hold secrets."""
    structlog.configure(
        processors=[*_PROCESSORS, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=lambda *_names: _StdoutLogger(),
        cache_logger_on_first_use=True,
    )


def build_library_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        structlog.processors.JSONRenderer(), foreign_pre_chain=_PROCESSORS
    )


# Gives the records of uvicorn and other libraries the same format, on stderr.
LIBRARY_LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": build_library_formatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"uvicorn": {"level": "INFO"}},
}
