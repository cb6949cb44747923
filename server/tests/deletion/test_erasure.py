import pytest

from cauce.disputes.resolution import Refund
from cauce.errors import DomainError
from cauce.imports.roster import ROSTER_IMPORTER
from cauce.imports.runner import import_file
from cauce.ledger.accounts import get_balance, lock_account
from cauce.ledger.refunds import refund_movement
from cauce.notifications.email import OutgoingEmail, enqueue_email
from cauce.notifications.models import NotificationType
from cauce.notifications.push import enqueue_push
from cauce.notifications.schemas import Notification, NotificationValues
from cauce.outbox.models import outbox_messages
from cauce.registration.models import roster_entries
from tests.support.cases import (
    answer_case,
    create_case,
    create_debit,
    erase_holder,
    open_case,
    request_deletion,
    run_erasure,
)
from tests.support.clients import (
    PASSWORD,
    PIN,
    BearerClient,
    generate_key,
    get_refusal,
    get_result,
)
from tests.support.factories import EMAIL, create_deposit, create_holder, create_roster_entry
from tests.support.registration import request_institution_code, sign_in


def test_erasure_waits_for_the_cancellation_period(server, empty_holder):
    folio = get_result(request_deletion(empty_holder))["folio"]
    server.clock.advance(days=7, seconds=-1)

    with pytest.raises(DomainError, match="can cancel"):
        run_erasure(server, folio)


def test_cancelled_request_is_not_erased_through_a_later_one(server, empty_holder):
    cancelled_folio = get_result(request_deletion(empty_holder))["folio"]
    empty_holder.post("/me/deletion/cancel")
    get_result(request_deletion(empty_holder))
    server.clock.advance(days=7)

    with pytest.raises(DomainError, match="cancelled or erased"):
        run_erasure(server, cancelled_folio)


@pytest.mark.parametrize(
    ("is_refunded", "message"), [(True, "Balance is 300000"), (False, "Open case count is 1")]
)
def test_erasure_rechecks_what_arrived_after_the_request(server, holder, is_refunded, message):
    movement_id = create_debit(holder, 300_000)
    folio = get_result(request_deletion(holder))["folio"]
    case = get_result(open_case(holder, movement_id))
    if is_refunded:
        answer_case(server, case["folio"], Refund())
    server.clock.advance(days=7)

    with pytest.raises(DomainError, match=message):
        run_erasure(server, folio)


def test_erased_holder_cannot_sign_in(server, empty_holder):
    erase_holder(empty_holder)

    assert get_refusal(sign_in(server, empty_holder.username)) == (401, "invalid_credentials")


def test_erased_holder_gets_no_emailed_recovery(server, empty_holder):
    erase_holder(empty_holder)

    response = server.client.post("/recovery/check", json={"curp": empty_holder.curp})

    assert get_result(response)["maskedEmail"] is None


def test_erasure_deletes_the_undelivered_messages(server, empty_holder):
    device = {"pushToken": "token-1", "platform": "android"}
    empty_holder.request("PUT", "/me/device", json=device)
    notification = Notification(
        sequence=1,
        type=NotificationType.CREDIT,
        values=NotificationValues(),
        is_read=False,
        created_at=server.clock.now(),
    )
    with server.database.begin_write() as transaction:
        enqueue_push(transaction, empty_holder.id, notification)
        enqueue_email(transaction, OutgoingEmail(recipient="otra@example.com", subject="", body=""))

    erase_holder(empty_holder)

    assert len(server.fetch_rows(outbox_messages)) == 1
    assert [email.recipient for email in server.receive_emails()] == ["otra@example.com"]


def test_erasure_keeps_an_email_to_a_mailbox_that_another_holder_shares(server, empty_holder):
    create_holder(server)
    with server.database.begin_write() as transaction:
        enqueue_email(transaction, OutgoingEmail(recipient=EMAIL, subject="Usuario", body=""))

    erase_holder(empty_holder)

    assert "Usuario" in [email.subject for email in server.receive_emails()]


def test_roster_import_does_not_restore_an_erased_address(server, empty_holder, holder, tmp_path):
    erase_holder(empty_holder)
    rows = [f"{person.curp},Ana Ruiz,1955-01-01,{EMAIL},true" for person in (empty_holder, holder)]
    path = tmp_path / "roster.csv"
    path.write_text("\n".join(["curp,full_name,birth_date,email,accepted", *rows]))

    import_file(server.database, ROSTER_IMPORTER, path)

    assert [entry.email for entry in server.fetch_rows(roster_entries)] == [None, EMAIL]


def test_transfer_to_a_blocked_account_is_refused(empty_holder, holder):
    token = get_result(empty_holder.get("/me/receive-code"))["recipientToken"]
    get_result(request_deletion(empty_holder))

    body = {"recipientToken": token, "amountCents": 100, "pin": PIN}

    assert (
        get_refusal(holder.post("/transfers", body, generate_key()))[1] == "recipient_unavailable"
    )


def test_refund_after_the_erasure_is_credited(server, holder):
    movement_id = create_debit(holder, 300_000)
    erase_holder(holder)

    with server.database.begin_write() as transaction:
        account = lock_account(transaction, holder.id)
        refund_movement(transaction, account, movement_id, None, "partner:1")

        assert get_balance(transaction, holder.id).balance_cents == 300_000


def test_institution_code_reopens_the_account_with_its_history_and_deposits(server, holder):
    create_roster_entry(server, holder.curp)
    answer_case(server, create_case(holder, 300_000)["folio"])
    erase_holder(holder)
    deposit_id = create_deposit(holder)

    body = {"curp": holder.curp, "verificationCode": request_institution_code(server, holder.curp)}
    verification = get_result(server.client.post("/recovery/verify", json=body))
    body = {"recoveryToken": verification["recoveryToken"], "password": PASSWORD}
    get_result(server.client.post("/recovery", json=body))
    login = get_result(sign_in(server, verification["username"]))

    client = BearerClient(server, login["accessToken"])
    assert (login["user"]["id"], login["user"]["status"]) == (holder.id, "active")
    assert len(get_result(client.get("/movements"))["items"]) == 2
    assert client.post(f"/deposits/{deposit_id}/collect", key=generate_key()).is_success
