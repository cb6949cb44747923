import pytest
from typer.testing import CliRunner

from cauce.cli.main import app
from tests.imports.files import (
    DEPOSIT_HEADER,
    ROSTER_HEADER,
    build_deposit_line,
    build_deposit_lines,
    build_roster_line,
    load_deposits,
    load_roster,
)
from tests.support.server import SECRET_KEY


@pytest.fixture
def run_import(settings, file_path):
    def write_and_invoke(command, lines, *options):
        if lines:
            file_path.write_text("\n".join(lines), encoding="utf-8")
        environment = {"CAUCE_DATABASE_URL": settings.database_url, "CAUCE_SECRET_KEY": SECRET_KEY}
        return CliRunner().invoke(app, [command, str(file_path), *options], env=environment)

    return write_and_invoke


def test_import_roster_writes_the_entries(database, run_import):
    result = run_import("import-roster", [ROSTER_HEADER, build_roster_line()])

    assert result.exit_code == 0
    assert len(load_roster(database)) == 1


def test_dry_run_prints_the_counts_and_the_peso_total(database, run_import):
    result = run_import("import-deposits", [DEPOSIT_HEADER, *build_deposit_lines(2)], "--dry-run")

    assert result.stdout.splitlines() == [
        "Dry run: the file is valid, and nothing was written.",
        "Rows: 2 (2 new, 0 updated, 0 unchanged, 0 repeated in the file)",
        "Total: $6,000.00 ($6,000.00 new)",
    ]
    assert load_deposits(database) == []


def test_progress_goes_to_standard_error(run_import):
    result = run_import("import-deposits", [DEPOSIT_HEADER, *build_deposit_lines(2)])

    assert "Writing: 2 of 2 rows" in result.stderr


def test_summary_lists_ignored_columns(run_import):
    result = run_import("import-deposits", [f"{DEPOSIT_HEADER},Municipio", build_deposit_line()])

    assert "Ignored columns: 'Municipio'" in result.stdout


def test_invalid_row_exits_with_its_row_column_and_cause(run_import):
    result = run_import("import-deposits", [DEPOSIT_HEADER, build_deposit_line(amount="1.500")])

    assert result.exit_code == 1
    assert "row 2, column amount: '1.500' is ambiguous" in result.stderr


def test_missing_file_exits_with_its_path(run_import, file_path):
    result = run_import("import-roster", [])

    assert result.exit_code == 1
    assert f"{file_path} does not exist" in result.stderr
