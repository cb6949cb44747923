import shutil
from contextlib import closing

import pytest

from cauce.ledger.models import accounts
from cauce.workflows.backup import create_backup
from tests.support.clients import generate_key, get_result
from tests.support.server import Server, build_settings


@pytest.fixture
def backup_path(tmp_path, sqlite_engine):
    return tmp_path / "backup.db"


def test_restored_backup_serves_the_state_at_the_time_of_the_backup(
    holder, chain, run_command, backup_path, tmp_path
):
    key = generate_key()
    token = get_result(holder.withdraw(chain, 50_000, key=key))
    assert run_command("backup", str(backup_path)).exit_code == 0
    holder.withdraw(chain, 7_000)

    restored_url = f"sqlite:///{shutil.copy(backup_path, tmp_path / 'restored.db')}"

    with closing(Server(build_settings(restored_url))) as restored_server:
        holder.server = chain.server = restored_server
        assert get_result(holder.withdraw(chain, 50_000, key=key))["id"] == token["id"]
        get_result(chain.redeem(token["code"]))
        assert holder.get_balances() == (250_000, 250_000)
    assert run_command("reconcile", CAUCE_DATABASE_URL=restored_url).exit_code == 0


def test_backup_neither_waits_for_nor_includes_an_open_transaction(database, holder, backup_path):
    with database.begin_write() as transaction:
        transaction.execute(accounts.update().values(balance_cents=1))
        create_backup(database, backup_path)

    with closing(Server(build_settings(f"sqlite:///{backup_path}"))) as restored_server:
        assert restored_server.fetch_rows(accounts)[0].balance_cents == 300_000


def test_backup_is_one_file_that_only_its_owner_reads(run_command, backup_path):
    run_command("backup", str(backup_path))

    assert list(backup_path.parent.iterdir()) == [backup_path]
    assert backup_path.stat().st_mode & 0o777 == 0o600


def test_backup_replaces_no_file(run_command, backup_path):
    backup_path.write_text("older backup")

    assert run_command("backup", str(backup_path)).exit_code == 1
    assert backup_path.read_text() == "older backup"


def test_missing_directory_is_reported(run_command, backup_path):
    result = run_command("backup", str(backup_path / "missing.db"))

    assert (result.exit_code, "No such file or directory" in result.stderr) == (1, True)
