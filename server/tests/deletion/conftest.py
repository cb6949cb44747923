import pytest

from tests.support.factories import create_holder


@pytest.fixture
def empty_holder(server):
    """A signed-in holder whose balance is 0."""
    return create_holder(server)
