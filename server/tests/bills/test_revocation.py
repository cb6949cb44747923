import pytest

from tests.support.bills import TOTAL_CENTS
from tests.support.recovery import freeze_account, recover_account, sign_in_again


@pytest.mark.usefixtures("pending_payment")
@pytest.mark.parametrize("revoke_access", [recover_account, freeze_account])
def test_submitted_bill_keeps_its_hold(holder, revoke_access):
    revoke_access(holder)

    sign_in_again(holder)
    assert holder.get_balances() == (300_000, 300_000 - TOTAL_CENTS)
