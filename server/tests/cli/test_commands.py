import json
import stat

import pytest

from cauce.ledger.models import accounts
from tests.support.clients import BearerClient, generate_key, get_refusal, get_result
from tests.support.factories import CURP, create_roster_entry
from tests.support.registration import verify_code


def get_failure_message(result):
    assert result.exit_code != 0
    assert result.stdout == ""
    return result.stderr


def test_migrate_prepares_an_empty_database_and_can_be_repeated(run_command, storage):
    url = storage.create_empty_url()

    results = [
        run_command(command, CAUCE_DATABASE_URL=url)
        for command in ("migrate", "migrate", "reconcile")
    ]

    assert [result.exit_code for result in results] == [0, 0, 0]


def test_default_database_file_is_private(run_command, tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)

    run_command("migrate", CAUCE_DATABASE_URL=None)

    assert stat.S_IMODE((tmp_path / "cauce.db").stat().st_mode) == 0o600


def test_command_on_an_unmigrated_database_asks_for_migrate(run_command, storage):
    result = run_command("reconcile", CAUCE_DATABASE_URL=storage.create_empty_url())

    assert "run `cauce migrate`" in get_failure_message(result)


def test_database_that_cannot_be_opened_is_reported(run_command, tmp_path):
    result = run_command("reconcile", CAUCE_DATABASE_URL=f"sqlite:///{tmp_path}")

    assert "unable to open database file" in get_failure_message(result)


def test_only_migrate_creates_the_database_file(run_command, tmp_path):
    path = tmp_path / "cauce.db"

    result = run_command("reconcile", CAUCE_DATABASE_URL=f"sqlite:///{path}")

    assert f"{path} does not exist" in get_failure_message(result)
    assert not path.exists()


def test_argument_that_is_not_utf_8_is_reported(run_command):
    result = run_command("revoke-partner-key", "\udcff")

    assert "not valid UTF-8" in get_failure_message(result)


@pytest.mark.parametrize("command", ["migrate", "serve", "reconcile"])
def test_another_secret_key_is_refused(run_command, command):
    result = run_command(command, CAUCE_SECRET_KEY="x" * 32)

    assert "CAUCE_SECRET_KEY is not the key" in get_failure_message(result)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("CAUCE_SECRET_KEY", None),
        ("CAUCE_SECRET_KEY", "secreto".ljust(31, "x")),
        ("CAUCE_DATABASE_URL", "secreto"),
        ("CAUCE_DATABASE_URL", "sqlite://"),
        ("CAUCE_DATABASE_URL", "postgresql://user:secreto/cauce"),
        ("CAUCE_SMTP_PORT", "secreto"),
    ],
)
def test_invalid_setting_is_named_without_its_value(run_command, name, value):
    message = get_failure_message(run_command("migrate", **{name: value}))

    assert name in message
    assert "secreto" not in message


def test_serve_needs_an_smtp_host(run_command):
    assert "CAUCE_SMTP_HOST" in get_failure_message(run_command("serve"))


def test_issue_verification_code_prints_only_a_working_code(run_command, server):
    create_roster_entry(server)

    result = run_command("issue-verification-code", CURP.lower())

    # The command reads the system clock, and any earlier time is within the code's lifetime.
    server.clock.time = server.clock.time.replace(year=2000)
    assert verify_code(server, result.stdout.removesuffix("\n")).status_code == 200


@pytest.mark.parametrize(("curp", "expected_text"), [(CURP, "roster"), ("ABC", "4 letters")])
def test_issue_verification_code_refuses_an_unknown_curp(run_command, curp, expected_text):
    assert expected_text in get_failure_message(run_command("issue-verification-code", curp))


def test_store_partner_becomes_a_chain(run_command, holder):
    result = run_command(
        "create-partner", "--type", "store", "--name", "Luna", "--max-withdraw-cents", "100000"
    )

    (chain,) = get_result(holder.get("/chains"))["items"]
    assert (chain["id"], chain["maxWithdrawCents"]) == (json.loads(result.stdout)["id"], 100_000)


def test_printed_api_key_authenticates_the_partner(run_command, server):
    result = run_command("create-partner", "--type", "atm", "--name", "Cajeros")

    partner = BearerClient(server, json.loads(result.stdout)["apiKey"])
    assert get_refusal(partner.get(f"/requests/{generate_key()}")) == (404, "request_not_found")


@pytest.mark.parametrize(
    ("arguments", "expected_text"),
    [
        (["--type", "store", "--name", "Abarrotes  Sol"], "already exists"),
        (["--type", "store", "--name", " "], "name must have"),
        (["--type", "store", "--name", "Luna", "--max-withdraw-cents", "400001"], "400001"),
        (["--type", "atm", "--name", "Luna", "--max-withdraw-cents", "1"], "applies to type store"),
    ],
)
def test_invalid_partner_is_refused(run_command, chain, arguments, expected_text):
    assert expected_text in get_failure_message(run_command("create-partner", *arguments))


def test_reconcile_fails_and_names_a_corrupt_account(run_command, server, holder):
    server.execute(accounts.update().values(balance_cents=1))

    assert f"account {holder.id}" in get_failure_message(run_command("reconcile"))


def test_export_openapi_needs_no_settings(run_command, tmp_path):
    path = tmp_path / "openapi.json"

    run_command("export-openapi", str(path), CAUCE_SECRET_KEY=None, CAUCE_DATABASE_URL=None)

    assert json.loads(path.read_text())["info"]["title"] == "Cauce API"
