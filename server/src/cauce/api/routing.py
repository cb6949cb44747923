from fastapi import APIRouter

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
