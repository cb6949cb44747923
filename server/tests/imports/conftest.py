from functools import partial

import pytest

from cauce.imports.deposits import DEPOSIT_IMPORTER
from cauce.imports.roster import ROSTER_IMPORTER
from cauce.imports.runner import import_file
from tests.imports.files import DEPOSIT_HEADER, ROSTER_HEADER


@pytest.fixture
def file_path(tmp_path):
    return tmp_path / "institution-file"


@pytest.fixture
def import_lines(database, file_path):
    def write_and_import(importer, *lines, header, encoding="utf-8", **options):
        file_path.write_bytes("\r\n".join([header, *lines]).encode(encoding))
        return import_file(database, importer, file_path, **options)

    return write_and_import


@pytest.fixture
def import_deposits(import_lines):
    return partial(import_lines, DEPOSIT_IMPORTER, header=DEPOSIT_HEADER)


@pytest.fixture
def import_roster(import_lines):
    return partial(import_lines, ROSTER_IMPORTER, header=ROSTER_HEADER)
