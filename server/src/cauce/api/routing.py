from typing import Any

from fastapi import APIRouter
from pydantic import BaseModel

from cauce.schemas import ErrorBody


def create_router(tag: str) -> APIRouter:
    """Return a router that documents the error body and names operations by their function."""
    return APIRouter(
        tags=[tag],
        responses={
            "4XX": {"model": ErrorBody, "description": "Refusal; no money moved"},
            "5XX": {
                "model": ErrorBody,
                "description": "The outcome is unknown, unless the code is server_busy",
            },
        },
        generate_unique_id_function=lambda route: route.name,
    )


def describe_query(model: type[BaseModel]) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that validates the optional query `model` itself."""
    return {
        "parameters": [
            {"name": name, "in": "query", "required": False, "schema": schema}
            | ({"description": schema["description"]} if "description" in schema else {})
            for name, schema in model.model_json_schema()["properties"].items()
        ]
    }
