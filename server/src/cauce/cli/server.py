import json
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from cauce.app import create_api
from cauce.cli.support import open_command_database, report_errors
from cauce.config import load_settings
from cauce.gateways import create_gateways
from cauce.logs import LIBRARY_LOG_CONFIG

# Longer than the usual 60 seconds of a proxy, which then never reuses a closing connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 25


def serve_api(
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    workers: Annotated[int, typer.Option(min=1, help="Number of server processes.")] = 1,
) -> None:
    """Run the API and the background worker."""
    # Report a bad setting here, once, rather than as a traceback from each process.
    with open_command_database():
        settings = load_settings()
        create_gateways(settings)
    uvicorn.run(
        "cauce.app:create_app_from_environment",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=False,
        log_config=LIBRARY_LOG_CONFIG,
        server_header=False,
        proxy_headers=bool(settings.trusted_proxies),
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


def export_openapi(
    file: Annotated[Path | None, typer.Argument(help="Output file; stdout by default.")] = None,
) -> None:
    """Write the OpenAPI document. Needs no settings."""
    document = json.dumps(create_api().openapi(), indent=2) + "\n"
    if file is None:
        typer.echo(document, nl=False)
        return
    with report_errors():
        file.write_text(document, encoding="utf-8")
