import json

import pytest
from sqlalchemy.exc import OperationalError

from cauce import audit
from cauce.audit import audit_events
from cauce.cli.main import AUDITED_COMMANDS, app
from cauce.partners.models import partners
from tests.support.cases import RESPONSE, create_case
from tests.support.factories import CURP, create_roster_entry

CREATE_PARTNER = ("create-partner", "--type", "atm", "--name", "Cajeros")


@pytest.fixture
def unwritable_log(monkeypatch):
    def fail_write(*_arguments):
        raise OperationalError(None, None, OSError("disk is full"))

    return lambda function_name: monkeypatch.setattr(audit, function_name, fail_write)


def test_every_command_that_opens_the_database_is_audited():
    names = {command.name for command in app.registered_commands}

    assert names - AUDITED_COMMANDS.keys() == {"export-openapi"}


def test_log_lists_each_command_with_its_arguments_and_exit_status(run_command):
    run_command("migrate")
    run_command("freeze-account", CURP)

    output = run_command("list-audit-events", "--since", "2000-01-01").stdout

    events = list(map(json.loads, output.splitlines()))
    assert [(event["command"], event["exitStatus"]) for event in events] == [
        ("migrate", 0),
        ("freeze-account", 1),
        ("list-audit-events", None),
    ]
    assert events[1]["arguments"] == {"curp": CURP}


def test_log_names_the_user_behind_sudo(server, run_command):
    run_command("reconcile", SUDO_USER="ana")

    assert server.fetch_rows(audit_events)[0].operator.startswith("ana@")


def test_log_holds_no_printed_secret_and_no_text_for_a_holder(server, holder, run_command):
    create_roster_entry(server)
    api_key = json.loads(run_command(*CREATE_PARTNER).stdout)["apiKey"]
    code = run_command("issue-verification-code", CURP).stdout.strip()
    folio = create_case(holder)["folio"]
    run_command("resolve-case", folio, "--refund", "none", "--response", RESPONSE)

    log = repr(server.fetch_rows(audit_events))

    assert folio in log
    assert [text for text in (api_key, code, RESPONSE) if text in log] == []


def test_command_does_not_run_unrecorded(server, run_command, unwritable_log):
    unwritable_log("record_start")

    assert run_command(*CREATE_PARTNER).exit_code == 1
    assert server.fetch_rows(partners) == []


def test_reconcile_runs_with_a_warning_when_the_log_is_unwritable(run_command, unwritable_log):
    unwritable_log("record_start")

    result = run_command("reconcile")

    assert (result.exit_code, "disk is full" in result.stderr) == (0, True)


def test_completed_command_succeeds_when_its_status_cannot_be_recorded(run_command, unwritable_log):
    unwritable_log("record_exit_status")

    assert run_command(*CREATE_PARTNER).exit_code == 0
