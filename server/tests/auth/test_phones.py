from cauce.auth.phones import MAX_SESSION_COUNT
from cauce.auth.sessions import create_session
from tests.support.clients import PASSWORD, BearerClient, get_refusal, get_result
from tests.support.factories import create_holder
from tests.support.recovery import recover_account

NEW_PHONE_SUBJECT = "Entraron a tu cuenta de Cauce"


def sign_in_on_phone(holder, device_id="phone-1"):
    body = {"username": holder.username, "password": PASSWORD}
    body |= {"deviceId": device_id, "deviceName": "Moto E13"}
    session = get_result(holder.server.client.post("/login", json=body))
    return BearerClient(holder.server, session["accessToken"])


def list_phones(client):
    return get_result(client.get("/me/sessions"))["items"]


def count_new_phone_emails(server):
    return [email.subject for email in server.receive_emails()].count(NEW_PHONE_SUBJECT)


def test_list_starts_with_the_current_phone(clock, holder):
    clock.advance(minutes=1)
    sign_in_on_phone(holder)

    assert [
        (phone["isCurrent"], phone["deviceName"], phone["lastUsedAt"])
        for phone in list_phones(holder)
    ] == [(True, None, "2027-01-15T18:00:00Z"), (False, "Moto E13", "2027-01-15T18:01:00Z")]


def test_sign_in_replaces_the_session_of_the_same_phone(holder):
    first_session = sign_in_on_phone(holder)

    sign_in_on_phone(holder)

    assert get_refusal(first_session.get("/me")) == (401, "invalid_token")


def test_holders_who_share_a_phone_do_not_affect_each_other(server, holder):
    first_session = sign_in_on_phone(holder)

    sign_in_on_phone(create_holder(server))

    assert first_session.get("/me").status_code == 200
    assert count_new_phone_emails(server) == 2


def test_only_the_first_sign_in_of_a_phone_sends_an_email(server, holder):
    for device_id in ("phone-1", "phone-1", "phone-2"):
        sign_in_on_phone(holder, device_id)

    assert count_new_phone_emails(server) == 2


def test_recovery_makes_every_phone_new(server, holder):
    sign_in_on_phone(holder)
    recover_account(holder)
    email_count = count_new_phone_emails(server)

    sign_in_on_phone(holder)

    assert count_new_phone_emails(server) == email_count + 1


def test_remote_sign_out_ends_that_session(holder):
    other_phone = sign_in_on_phone(holder)

    holder.request("DELETE", f"/me/sessions/{list_phones(other_phone)[0]['id']}")

    assert get_refusal(other_phone.get("/me")) == (401, "invalid_token")
    assert len(list_phones(holder)) == 1


def test_session_of_another_holder_is_not_found(server, holder):
    other_holder = create_holder(server)

    response = holder.request("DELETE", f"/me/sessions/{list_phones(other_holder)[0]['id']}")

    assert get_refusal(response) == (404, "not_found")
    assert other_holder.get("/me").status_code == 200


def test_sign_in_past_the_session_limit_ends_the_idlest(database, clock, holder):
    clock.advance(seconds=1)
    with database.begin_write() as transaction:
        for _ in range(MAX_SESSION_COUNT - 1):
            create_session(transaction, holder.id)

    new_phone = sign_in_on_phone(holder)

    assert len(list_phones(new_phone)) == MAX_SESSION_COUNT
    assert get_refusal(holder.refresh()) == (401, "session_ended")
