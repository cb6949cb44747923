import pytest

from tests.support.counters import Atm


@pytest.fixture
def atm(server):
    return Atm(server)


@pytest.fixture
def session(atm):
    return atm.open_session()
