import re
import zipfile
from datetime import date

import openpyxl
import pytest
from openpyxl.xml.constants import SHARED_STRINGS, SHEET_MAIN_NS

from cauce.imports import sources
from cauce.imports.deposits import DEPOSIT_IMPORTER
from cauce.imports.errors import ImportFileError
from cauce.imports.runner import import_file
from tests.imports.files import CURP, DEPOSIT_CELLS, build_deposit_line, load_deposits

HEADER = list(DEPOSIT_CELLS)
SHEET_PATH = "xl/worksheets/sheet1.xml"
TYPES_PATH = "[Content_Types].xml"


def build_row(**cells):
    return list((DEPOSIT_CELLS | cells).values())


def share_strings(path, rewrite_string):
    """Move the inline text that openpyxl writes to a shared table, where Excel keeps it."""
    with zipfile.ZipFile(path) as archive:
        members = {name: archive.read(name).decode() for name in archive.namelist()}
    strings = []

    def share_string(match):
        strings.append(f"<si>{rewrite_string(match[1])}</si>")
        return f't="s"><v>{len(strings) - 1}</v>'

    members[SHEET_PATH] = re.sub(r't="inlineStr"><is>(.*?)</is>', share_string, members[SHEET_PATH])
    members["xl/sharedStrings.xml"] = f'<sst xmlns="{SHEET_MAIN_NS}">{"".join(strings)}</sst>'
    part = f'<Override PartName="/xl/sharedStrings.xml" ContentType="{SHARED_STRINGS}"/>'
    members[TYPES_PATH] = members[TYPES_PATH].replace("</Types>", f"{part}</Types>")
    with zipfile.ZipFile(path, "w") as archive:
        for name, content in members.items():
            archive.writestr(name, content)


@pytest.fixture
def import_sheets(database, file_path):
    def write_and_import(hidden_title=None, **rows_by_title):
        workbook = openpyxl.Workbook()
        for title, rows in rows_by_title.items():
            worksheet = workbook.create_sheet(title)
            worksheet.sheet_state = "hidden" if title == hidden_title else "visible"
            for row in rows:
                worksheet.append(row)
        workbook.save(file_path)
        return import_file(database, DEPOSIT_IMPORTER, file_path)

    return write_and_import


def test_typed_cells_give_the_result_of_the_clean_file(import_sheets, import_deposits):
    row = [CURP, "Pensión", "2027-01", 3000, date(2027, 1, 4)]
    import_sheets(Notas=[["Instrucciones"]], Pagos=[["Pagos de enero"], [], HEADER, [], row])

    assert import_deposits(build_deposit_line()).unchanged_count == 1


def test_shared_text_with_mixed_formatting_is_read_whole(database, file_path):
    workbook = openpyxl.Workbook()
    for row in (HEADER, build_row(program="PROGRAM")):
        workbook.active.append(row)
    workbook.save(file_path)
    runs = '<r><t>Pen</t></r><r><t>sión</t></r><rPh sb="0" eb="1"><t>phonetic</t></rPh>'
    share_strings(file_path, lambda xml: xml.replace("<t>PROGRAM</t>", runs))

    import_file(database, DEPOSIT_IMPORTER, file_path)

    (deposit,) = load_deposits(database)
    assert (deposit.curp, deposit.program, deposit.period) == (CURP, "Pensión", "2027-01")


def test_binary_rounding_error_does_not_change_an_amount(database, import_sheets):
    import_sheets(Pagos=[HEADER, build_row(amount=9.700000000000001)])

    assert load_deposits(database)[0].amount_cents == 970


def test_date_cell_as_period_is_refused_with_its_sheet_row_number(import_sheets):
    with pytest.raises(ImportFileError, match=r"row 4, column period: .* Excel converted"):
        import_sheets(Pagos=[[], HEADER, [], build_row(period=date(2027, 1, 1))])


def test_two_sheets_with_the_columns_are_refused(import_sheets):
    with pytest.raises(ImportFileError, match="sheets 'Enero', 'Marzo' all have"):
        import_sheets(Enero=[HEADER, build_row()], Marzo=[HEADER, build_row(period="2027-03")])


def test_hidden_sheet_is_not_imported(database, import_sheets):
    import_sheets(
        hidden_title="Enero",
        Enero=[HEADER, build_row()],
        Marzo=[HEADER, build_row(period="2027-03")],
    )

    assert [deposit.period for deposit in load_deposits(database)] == ["2027-03"]


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [(b"PK\x03\x04truncated", "not a readable XLSX"), (b"\xd0\xcf\x11\xe0\xa1\xb1", "is an XLS")],
)
def test_unreadable_workbook_is_refused(database, file_path, content, expected_cause):
    file_path.write_bytes(content)

    with pytest.raises(ImportFileError, match=expected_cause):
        import_file(database, DEPOSIT_IMPORTER, file_path)


def test_workbook_over_the_uncompressed_limit_is_refused_before_it_is_parsed(
    database, file_path, monkeypatch
):
    monkeypatch.setattr(sources, "MAX_UNCOMPRESSED_MEGABYTES", 1)
    with zipfile.ZipFile(file_path, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr(SHEET_PATH, " " * 1_000_001)

    with pytest.raises(ImportFileError, match=r"workbook has 1,000,001 bytes .* 'CSV UTF-8'"):
        import_file(database, DEPOSIT_IMPORTER, file_path)
