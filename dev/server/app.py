from pathlib import Path

from fastapi import FastAPI
from pydantic import HttpUrl, SecretStr

from cauce.app import create_app
from cauce.config import Settings
from cauce.gateways import create_gateways
from cauce.migrations.runner import migrate_database
from dev.server import biller_gateway, support
from dev.server.clock import AdjustableClock
from dev.server.neighbors import keep_neighbors_present
from dev.server.router import SimulatorState, router
from dev.server.schemas import Samples
from dev.server.seed import seed_database

DATABASE_FILE_NAME = "cauce.db"


def create_dev_app(data_directory: Path, smtp_port: int, api_port: int) -> FastAPI:
    """Migrate, seed once, and return the application with the simulator's routes."""
    settings = Settings(
        secret_key=SecretStr("public-secret-key-for-development-only"),
        database_url=f"sqlite:///{data_directory / DATABASE_FILE_NAME}",
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_starttls=False,
        smtp_username=None,
        smtp_sender="Cauce <no-reply@example.com>",
        biller_gateway_url=HttpUrl(f"http://127.0.0.1:{api_port}{biller_gateway.GATEWAY_PATH}"),
    )
    clock = AdjustableClock(data_directory / "clock-offset-seconds.txt")
    mailbox_path = data_directory / "mailbox.jsonl"
    mailbox_path.touch()

    # The seed writes this file last, so a database without it is half seeded.
    samples_path = data_directory / "samples.json"
    is_seeded = samples_path.exists()
    if not is_seeded:
        for path in data_directory.glob(f"{DATABASE_FILE_NAME}*"):
            path.unlink()

    migrate_database(settings)
    app = create_app(settings, clock, create_gateways(settings))
    if not is_seeded:
        samples = seed_database(app.state.database, clock.get_today())
        samples_path.write_text(samples.model_dump_json(indent=2), encoding="utf-8")

    app.state.simulator = SimulatorState(
        database=app.state.database,
        clock=clock,
        samples=Samples.model_validate_json(samples_path.read_bytes()),
        mailbox_path=mailbox_path,
    )
    app.include_router(router)
    app.include_router(support.router)
    app.state.biller_stand_in = biller_gateway.BillerStandIn()
    app.include_router(biller_gateway.router)
    app.middleware("http")(keep_neighbors_present)
    return app
