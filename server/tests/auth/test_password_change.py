from tests.support.clients import PASSWORD, BearerClient, get_refusal, get_result
from tests.support.recovery import NEW_PASSWORD
from tests.support.registration import sign_in


def change_password(holder, password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"password": password, "newPassword": new_password}
    return holder.request("PUT", "/me/password", json=body)


def test_only_the_new_password_signs_in(server, holder):
    change_password(holder)

    assert get_refusal(sign_in(server, holder.username)) == (401, "invalid_credentials")
    assert sign_in(server, holder.username, NEW_PASSWORD).status_code == 200


def test_only_the_other_sessions_end(server, holder):
    other_phone = BearerClient(server, get_result(sign_in(server, holder.username))["accessToken"])

    change_password(holder)

    assert [other_phone.get("/me").status_code, holder.get("/me").status_code] == [401, 200]


def test_wrong_password_changes_nothing(server, holder):
    assert get_refusal(change_password(holder, "wrong 1234")) == (401, "invalid_credentials")
    assert sign_in(server, holder.username).status_code == 200


def test_failures_count_towards_the_lockout(server, holder):
    for _ in range(5):
        change_password(holder, "wrong 1234")

    assert get_refusal(sign_in(server, holder.username)) == (423, "account_locked")


def test_new_password_follows_the_rules(holder):
    assert get_refusal(change_password(holder, new_password="no digits"))[1] == "invalid_request"


def test_notice_uses_the_chosen_language(server, holder):
    holder.request("PUT", "/me/language", json={"language": "en"})

    change_password(holder)

    assert [email.subject for email in server.receive_emails()] == ["Your Cauce password changed"]


def test_replacing_the_pin_sends_a_notice(server, holder):
    holder.set_pin("739164", password=PASSWORD)

    assert [email.subject for email in server.receive_emails()] == ["Tu NIP de Cauce cambió"]
