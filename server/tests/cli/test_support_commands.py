import json
from datetime import UTC, datetime

import pytest

from cauce.users.models import users
from tests.support.cases import create_case, request_deletion
from tests.support.clients import get_result
from tests.support.factories import create_holder


def parse_lines(result):
    assert result.exit_code == 0, result.stderr
    return [json.loads(line) for line in result.stdout.splitlines()]


def resolve_case(run_command, folio, refund="none", response="Revisado"):
    return run_command("resolve-case", folio, "--refund", refund, "--response", response)


def test_list_cases_prints_only_the_open_ones(run_command, holder):
    closed_case, open_case = create_case(holder), create_case(holder)
    resolve_case(run_command, closed_case["folio"])

    (listed_case,) = parse_lines(run_command("list-cases"))

    assert (listed_case["folio"], listed_case["curp"]) == (open_case["folio"], holder.curp)


def test_note_reaches_the_terminal_as_one_line_of_printable_text(run_command, holder):
    note = "Sí\x1b[2J\x9b31m\x7f\r\nR-0000\u202e\u2028\U000e0041."
    create_case(holder, note=note)

    result = run_command("list-cases")

    assert result.stdout.removesuffix("\n").isprintable()
    assert parse_lines(result)[0]["note"] == note


@pytest.mark.parametrize(
    ("refund", "balance_cents"), [("all", 300_000), ("120.50", 262_050), ("none", 250_000)]
)
def test_resolve_case_refunds_what_the_operator_names(run_command, holder, refund, balance_cents):
    parse_lines(resolve_case(run_command, create_case(holder)["folio"].lower(), refund))

    assert holder.get_balances()[0] == balance_cents


@pytest.mark.parametrize(
    ("options", "message"),
    [
        ({"refund": "todo"}, "--refund 'todo'"),
        ({"refund": "0"}, "--refund '0'"),
        ({"refund": "500.01"}, "50000 cents left"),
        ({"response": " "}, "--response"),
        ({"response": "a" * 501}, "--response"),
        ({"folio": "R-0"}, "No case has the folio"),
    ],
)
def test_invalid_resolution_leaves_the_case_open(run_command, holder, options, message):
    result = resolve_case(run_command, **{"folio": create_case(holder)["folio"], **options})

    assert result.exit_code == 1
    assert message in result.stderr
    assert len(parse_lines(run_command("list-cases"))) == 1


def test_listed_deletion_request_can_be_erased(run_command, server):
    # Commands read the system clock, so the request is made long before it.
    server.clock.time = datetime(2020, 1, 1, tzinfo=UTC)
    get_result(request_deletion(create_holder(server)))
    (request,) = parse_lines(run_command("list-deletions"))

    result = run_command("erase-account", request["folio"])

    assert result.exit_code == 0
    assert [user.email for user in server.fetch_rows(users)] == [None]
    assert parse_lines(run_command("list-deletions")) == []


def test_erase_account_names_an_unknown_folio(run_command):
    result = run_command("erase-account", "E-0")

    assert result.exit_code == 1
    assert "No deletion request has the folio 'E-0'" in result.stderr
