import pytest

from tests.support.cards import create_processor, reveal_card


@pytest.fixture
def processor(server):
    return create_processor(server)


@pytest.fixture
def card(holder):
    return reveal_card(holder)
