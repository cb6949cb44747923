"""Who may call each operation of the OpenAPI document, so that a new route cannot escape."""

from cauce.migrations.tables import metadata
from tests.api.owned_resources import HOLDER_RESOURCES, PARTNER_RESOURCES, create_request
from tests.support.clients import BearerClient, get_refusal, get_result
from tests.support.factories import create_holder, create_partner_client
from tests.support.openapi import OPERATIONS, get_schemes, parametrize_routes, send_request

HOLDER_SCHEME = "holderAccessToken"
PARTNER_SCHEME = "partnerApiKey"
ANONYMOUS_ROUTES = {
    "GET /health",
    "GET /ready",
    "POST /login",
    "POST /logout",
    "POST /recovery",
    "POST /recovery/check",
    "POST /recovery/verify",
    "POST /refresh",
    "POST /register",
    "POST /register/check",
    "POST /register/verify",
}
# Its id names an entry of the catalogue, which has no owner.
CATALOG_ROUTE = "GET /billers/{biller_id}/due"
# Keys are scoped to the caller, so this succeeds on the caller's own unused key.
CANCEL_REQUEST_ROUTE = "POST /requests/{idempotencyKey}/cancel"


def get_collection_path(route):
    return route.split()[1].partition("{")[0]


def is_owned_resource_route(route):
    return "{" in route and route not in (CATALOG_ROUTE, CANCEL_REQUEST_ROUTE)


def get_expected_schemes(route):
    if route in ANONYMOUS_ROUTES:
        return set()
    if " /requests/" in route:
        return {HOLDER_SCHEME, PARTNER_SCHEME}
    return {PARTNER_SCHEME if " /partner/" in route else HOLDER_SCHEME}


def create_resource(holder, route):
    """Return the owner, another caller of the same kind, and the id. An unlisted path raises."""
    path = get_collection_path(route)
    if path.startswith("/partner/"):
        partner_type, create = PARTNER_RESOURCES[path]
        other_caller = create_partner_client(holder.server, partner_type, "Otro socio")
    else:
        create = HOLDER_RESOURCES[path]
        other_caller = create_holder(holder.server)
    owner, resource_id = create(holder)
    return owner, other_caller, resource_id


def fetch_all_rows(server):
    """Every table but the one that stores the refusal itself."""
    tables = [table for table in metadata.sorted_tables if table.name != "idempotency_records"]
    return {table.name: server.fetch_rows(table) for table in tables}


def test_every_listed_route_exists():
    assert {*ANONYMOUS_ROUTES, CATALOG_ROUTE, CANCEL_REQUEST_ROUTE} <= OPERATIONS.keys()


def test_each_route_declares_the_credential_of_its_path():
    assert [
        route for route in OPERATIONS if get_schemes(route) != get_expected_schemes(route)
    ] == []


@parametrize_routes(lambda route: route not in ANONYMOUS_ROUTES)
def test_route_refuses_other_credentials(server, holder, chain, route):
    callers = {HOLDER_SCHEME: holder, PARTNER_SCHEME: chain}
    wrong_callers = [BearerClient(server, token) for token in ("", "unknown", holder.refresh_token)]
    wrong_callers += [callers[name] for name in callers.keys() - get_expected_schemes(route)]

    responses = [send_request(caller, route) for caller in wrong_callers]

    assert set(map(get_refusal, responses)) == {(401, "invalid_token")}


@parametrize_routes(is_owned_resource_route)
def test_resource_of_another_caller_is_not_found_and_not_changed(server, holder, route):
    owner, other_caller, resource_id = create_resource(holder, route)
    rows_before = fetch_all_rows(server)

    response = send_request(other_caller, route, path_value=resource_id)

    assert response.status_code == 404
    assert fetch_all_rows(server) == rows_before
    # The same request finds the resource for its owner, so the id is not simply wrong.
    assert send_request(owner, route, path_value=resource_id).status_code != 404


def test_cancelling_the_key_of_another_holder_reveals_and_changes_nothing(server, holder):
    _, key = create_request(holder)

    response = send_request(create_holder(server), CANCEL_REQUEST_ROUTE, path_value=key)

    assert get_result(response)["movementId"] is None
    assert get_result(holder.get(f"/requests/{key}"))["status"] == "completed"
