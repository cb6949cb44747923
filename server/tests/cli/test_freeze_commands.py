import pytest

from tests.support.factories import CURP
from tests.support.recovery import get_account_state, sign_in_again


def test_freeze_account_freezes(run_command, holder):
    assert run_command("freeze-account", holder.curp.lower()).exit_code == 0

    sign_in_again(holder)
    assert get_account_state(holder)["status"] == "frozen"


def test_unfreeze_account_reactivates(run_command, holder):
    run_command("freeze-account", holder.curp)

    assert run_command("unfreeze-account", holder.curp).exit_code == 0

    sign_in_again(holder)
    assert get_account_state(holder)["status"] == "active"


@pytest.mark.parametrize("command", ["freeze-account", "unfreeze-account"])
def test_curp_without_an_account_fails(run_command, command):
    result = run_command(command, CURP)

    assert (result.exit_code, result.stderr) == (1, "Error: curp has no account\n")
