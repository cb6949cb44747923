import pytest

from tests.support.counters import Till
from tests.support.factories import create_chain


@pytest.fixture
def till(chain):
    return Till(chain)


@pytest.fixture
def other_till(server):
    return Till(create_chain(server, "Mini Luna"))
