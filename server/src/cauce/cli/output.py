import json

import typer
from pydantic import BaseModel


def print_json_line(model: BaseModel) -> None:
    """Print one line of JSON with every control and direction character escaped."""
    typer.echo(
        "".join(
            character if character.isprintable() else json.dumps(character)[1:-1]
            for character in model.model_dump_json()
        )
    )
