import pytest
from typer.testing import CliRunner

from cauce.cli.main import app
from tests.support.server import SECRET_KEY


@pytest.fixture
def environment(settings):
    return {"CAUCE_DATABASE_URL": settings.database_url, "CAUCE_SECRET_KEY": SECRET_KEY}


@pytest.fixture
def run_command(environment):
    def invoke_command(*arguments, **overrides):
        return CliRunner().invoke(
            app, arguments, env=environment | overrides, catch_exceptions=False
        )

    return invoke_command
