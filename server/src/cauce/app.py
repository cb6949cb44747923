"""Assembles the HTTP application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from importlib.metadata import version

from fastapi import FastAPI

from cauce.api.admission import AdmissionControl
from cauce.api.error_handlers import add_error_handlers
from cauce.api.health import router as health_router
from cauce.api.middleware import BodyLimitMiddleware, ResponseMiddleware
from cauce.auth.router import router as auth_router
from cauce.benefits.router import router as benefits_router
from cauce.bills.router import router as bills_router
from cauce.cards.router import router as cards_router
from cauce.clock import Clock, SystemClock
from cauce.config import Settings, load_settings
from cauce.deletion.router import router as deletion_router
from cauce.disputes.router import router as disputes_router
from cauce.gateways import Gateways, create_gateways
from cauce.gift_cards.router import router as gift_cards_router
from cauce.idempotency.router import router as idempotency_router
from cauce.ledger.router import router as ledger_router
from cauce.logs import configure_logging
from cauce.migrations.runner import open_database
from cauce.notifications.router import router as notifications_router
from cauce.partners.router import router as partners_router
from cauce.payments.router import router as payments_router
from cauce.registration.router import router as registration_router
from cauce.transfers.router import router as transfers_router
from cauce.users.router import router as users_router
from cauce.withdrawals.router import router as withdrawals_router
from cauce.worker import Worker
from cauce.workflows.router import router as workflows_router

GC_ALLOCATION_THRESHOLD = 20_000

# Routes are matched in order, so the most frequent come first.
ROUTERS = (
    ledger_router,
    workflows_router,
    transfers_router,
    notifications_router,
    withdrawals_router,
    payments_router,
    benefits_router,
    auth_router,
    idempotency_router,
    cards_router,
    gift_cards_router,
    bills_router,
    partners_router,
    users_router,
    registration_router,
    disputes_router,
    deletion_router,
    health_router,
)


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    with closing(app.state.database):
        async with app.state.worker.run_in_background():
            yield


def create_api() -> FastAPI:
    """Return the routes alone, which is enough for the OpenAPI document."""
    return FastAPI(
        title="Cauce API",
        version=version("cauce"),
        # One flat list: `include_router` would match every request twice.
        routes=[route for router in ROUTERS for route in router.routes],
        lifespan=_run_lifespan,
        openapi_url=None,
        redirect_slashes=False,
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )


def create_app(settings: Settings, clock: Clock, gateways: Gateways) -> FastAPI:
    """Return the application. Its lifespan runs the worker and closes the database."""
    configure_logging()
    app = create_api()
    app.state.database = open_database(settings, clock)
    app.state.worker = Worker(app.state.database, gateways)
    app.state.biller_gateway = gateways.biller
    app.state.admission = AdmissionControl(settings, clock, app.state.database)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponseMiddleware, clock=clock)
    return app


def create_app_from_environment() -> FastAPI:
    """The factory that each uvicorn process calls."""
    settings = load_settings()
    app = create_app(settings, SystemClock(), create_gateways(settings))
    # With the defaults, full collections rescan every imported module and pause all requests.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
