from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from tests.support.clients import get_refusal, get_result
from tests.support.factories import create_roster_entry
from tests.support.registration import check_curp


def test_readiness_reports_messages_until_they_are_delivered(server, client):
    create_roster_entry(server)
    check_curp(server)

    assert get_result(client.get("/ready"))["outboxBacklog"] == {"email": 1, "push": 0}
    server.deliver_outbox()
    assert get_result(client.get("/ready"))["outboxBacklog"] == {"email": 0, "push": 0}


def test_server_is_not_ready_without_its_database(client, database):
    def fail_statement(*_arguments):
        raise OperationalError(None, None, OSError("connection refused"))

    event.listen(database.engine, "before_cursor_execute", fail_statement)

    assert get_refusal(client.get("/ready")) == (503, "not_ready")


def test_each_response_has_its_own_request_id(client):
    assert len({client.get(path).headers["X-Request-Id"] for path in ("/health", "/x", "/x")}) == 3
