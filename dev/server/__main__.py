"""Started by dev/launcher/apiServer.js."""

import os
import socket
import sys
from pathlib import Path
from threading import Thread
from typing import Annotated

import typer
import uvicorn

from cauce.cli.support import report_errors
from cauce.logs import configure_logging
from dev.server.app import create_dev_app


def stop_when_stdin_closes(server: uvicorn.Server) -> None:
    """The launcher holds stdin open, so a killed launcher leaves no server behind."""
    os.read(sys.stdin.fileno(), 1)
    server.should_exit = True


def serve_dev_api(
    data_directory: Annotated[Path, typer.Option()],
    smtp_port: Annotated[int, typer.Option()],
    host: Annotated[str, typer.Option()],
    port: Annotated[int, typer.Option(help="0 selects a free port.")],
) -> None:
    configure_logging()
    with report_errors():
        listener = socket.create_server((host, port))
        app = create_dev_app(data_directory, smtp_port, api_port=listener.getsockname()[1])
    # Without proxy headers, the loopback check sees only the socket's own peer address.
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning", proxy_headers=False))
    Thread(target=stop_when_stdin_closes, args=[server], daemon=True).start()
    typer.echo(f"Listening on port {listener.getsockname()[1]}")
    server.run([listener])


typer.run(serve_dev_api)
