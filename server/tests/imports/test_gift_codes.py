import openpyxl
import pytest
from typer.testing import CliRunner

from cauce.cli.main import app
from cauce.gift_cards.inventory import CODE_PURPOSE
from cauce.gift_cards.models import gift_codes
from cauce.imports.errors import ImportFileError
from cauce.imports.gift_codes import build_gift_code_importer
from cauce.imports.runner import import_file
from tests.support.cards import buy_gift_card, create_brand
from tests.support.clients import get_refusal, get_result
from tests.support.server import SECRET_KEY

HEADER = "brand,denomination,code"
CODE = "PXL-7Q2M-9K4T"
LINE = f"pixelandia,100,{CODE}"


@pytest.fixture(autouse=True)
def brand(server):
    create_brand(server)


@pytest.fixture
def import_codes(database, import_lines):
    def import_code_lines(*lines, header=HEADER):
        return import_lines(build_gift_code_importer(database), *lines, header=header)

    return import_code_lines


def load_codes(server):
    with server.database.begin_read() as transaction:
        return [
            transaction.keyring.decrypt(CODE_PURPOSE, row.encrypted_code)
            for row in transaction.execute(gift_codes.select())
        ]


def test_command_stocks_a_code_that_can_be_bought(settings, holder, file_path):
    file_path.write_text(f"{HEADER}\npixelandia,100,123456789012")
    environment = {"CAUCE_DATABASE_URL": settings.database_url, "CAUCE_SECRET_KEY": SECRET_KEY}

    result = CliRunner().invoke(app, ["import-gift-codes", str(file_path)], env=environment)

    assert "Total: $100.00 ($100.00 new)" in result.stdout
    assert buy_gift_card(holder).status_code == 200


def test_spanish_headings_and_the_brand_name_are_accepted(server, import_codes):
    import_codes(f"{CODE};PIXELANDIA MEXICO;$1,500.00", header="Código;Marca;Denominación")

    assert load_codes(server) == [CODE]


def test_code_in_another_case_and_grouping_is_stocked_once(import_codes):
    assert import_codes(LINE, "pixelandia,100,pxl7q2m 9k4t").created_count == 1


def test_second_import_does_not_restock_a_sold_code(import_codes, holder):
    import_codes(LINE)
    get_result(buy_gift_card(holder))

    import_codes(LINE)

    assert get_refusal(buy_gift_card(holder)) == (409, "gift_card_sold_out")


def test_stocked_code_cannot_change_its_denomination(import_codes):
    import_codes(LINE)

    with pytest.raises(ImportFileError, match=r"already imported for brand pixelandia at \$100"):
        import_codes(f"pixelandia,1500,{CODE}")


def test_name_shared_by_two_brands_is_refused(server, import_codes):
    create_brand(server, "pixelandia-pro")

    with pytest.raises(ImportFileError, match="names several brands"):
        import_codes(f"Pixelandia México,100,{CODE}")


@pytest.mark.parametrize(
    ("line", "expected_cause"),
    [
        (f"otra,100,{CODE}", "is not the id or name of a brand"),
        (f"pixelandia,200,{CODE}", r"offers only \$100.00, \$1,500.00"),
        (f"{CODE},100,pixelandia", "is not the id or name of a brand"),
        (f"pixelandia,{CODE},100", "is not a positive amount"),
        (f"pixelandia,100,{CODE}!", "is not 6 to 64 letters and digits"),
        (f'pixelandia,100,"{CODE}\nPXL-0000"', "contains a line break or a tab"),
        (f'pixelandia,100,"{CODE}\rPXL-0000"', "contains a line break or a tab"),
        (f'pixelandia,100,"{CODE}\tPXL-0000"', "contains a line break or a tab"),
        (f"pixelandia,1500,{CODE}", "differs from row 2"),
    ],
)
def test_invalid_row_stocks_nothing_and_is_not_quoted(server, import_codes, line, expected_cause):
    with pytest.raises(ImportFileError, match=f"(?s)row 3, .*{expected_cause}") as error:
        import_codes(LINE, line)

    assert CODE not in str(error.value)
    assert load_codes(server) == []


@pytest.mark.parametrize(
    ("codes", "expected_cause"),
    [
        (["1.23457E+15"], "converted to a number"),
        (['"1,23457E+15"'], "converted to a number"),
        (["1E+15"], "converted to a number"),
        (['"123,456,789"'], "converted to a number"),
        (["04-ene-27"], "converted to a date"),
        (["123456789012", "1234567890"], "10 to 12 digits and no leading zero"),
        (["123 456 789 012", "1 234 567 890"], "10 to 12 digits and no leading zero"),
        (["1234567890123450", "9234567890123450", CODE], "only zeros after digit 15"),
    ],
)
def test_codes_that_a_spreadsheet_altered_are_refused(server, import_codes, codes, expected_cause):
    with pytest.raises(ImportFileError, match=expected_cause):
        import_codes(*(f"pixelandia,100,{code}" for code in codes))

    assert load_codes(server) == []


@pytest.mark.parametrize(
    "codes",
    [
        ["123456789012", "923456789010"],
        ["001234567890", "1234567890"],
        ["1234567890123450", "1234567890123456"],
        ["0234567890123450"],
        ["1234 5678 9012 3450"],
        ["0012-3456-7890", "12E45A"],
    ],
)
def test_intact_codes_keep_every_character(server, import_codes, codes):
    import_codes(*(f"pixelandia,100,{code}" for code in codes))

    assert set(load_codes(server)) == set(codes)


def test_line_break_after_a_code_is_ignored(server, import_codes):
    import_codes(f'pixelandia,100,"{CODE}\n"')

    assert load_codes(server) == [CODE]


def test_brands_may_have_codes_of_different_lengths(server, import_codes):
    create_brand(server, "ruedo", name="Ruedo")

    assert import_codes("pixelandia,100,123456789012", "ruedo,100,1234567890").created_count == 2


def test_intact_brand_does_not_excuse_an_altered_one(server, import_codes):
    create_brand(server, "ruedo", name="Ruedo")

    with pytest.raises(ImportFileError, match="codes of brand ruedo"):
        import_codes("pixelandia,100,001234567890", "ruedo,100,1234567890123450")


@pytest.mark.parametrize("number", [1234567890123450, 1.23456789012345e15])
def test_numeric_xlsx_cell_that_lost_digits_is_refused(database, file_path, number):
    workbook = openpyxl.Workbook()
    for row in (HEADER.split(","), ["pixelandia", 100, number]):
        workbook.active.append(row)
    workbook.save(file_path)

    with pytest.raises(ImportFileError, match="supplier's original file"):
        import_file(database, build_gift_code_importer(database), file_path)


def test_staging_files_hold_no_code(import_codes, tmp_path, monkeypatch):
    staging_paths = []

    def open_staging_file():
        staging_paths.append(tmp_path / f"staging-{len(staging_paths)}")
        return staging_paths[-1].open("w+b")

    monkeypatch.setattr("tempfile.TemporaryFile", open_staging_file)

    import_codes(LINE)

    content = b"".join(path.read_bytes() for path in staging_paths)
    assert b"pixelandia" in content
    assert b"7Q2M" not in content
