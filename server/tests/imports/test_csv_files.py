import unicodedata

import pytest

from cauce.imports import sources
from cauce.imports.deposits import DEPOSIT_IMPORTER
from cauce.imports.errors import ImportFileError
from cauce.imports.runner import import_file
from tests.imports.files import (
    CURP,
    DEPOSIT_HEADER,
    OTHER_CURP,
    build_deposit_line,
    load_deposits,
)

LINE = build_deposit_line()
SAVED_FILES = {
    "semicolons": f"{DEPOSIT_HEADER}\n{LINE}".replace(",", ";").replace(".00", ",00"),
    "tabs": f"{DEPOSIT_HEADER}\n{LINE}".replace(",", "\t"),
    "carriage_returns": f"{DEPOSIT_HEADER}\r{LINE}\r",
    "title_rows": f'sep=,\n"Pagos; enero, 2027"\n\nPrograma:,Pensión\n{DEPOSIT_HEADER}\n{LINE}',
    "empty_rows": f"{DEPOSIT_HEADER}\n\n  \n{LINE}\n,,,,,\n",
    "repeated_header": f"{DEPOSIT_HEADER}\n{LINE}\n{DEPOSIT_HEADER}",
    "padded_cells": f"{DEPOSIT_HEADER}\n{LINE}".replace(",", "\u00a0, \u200b"),
    "decomposed_accents": unicodedata.normalize("NFD", f"{DEPOSIT_HEADER}\n{LINE}"),
    "trailing_separator": f"{DEPOSIT_HEADER}\n{LINE},",
    "omitted_last_cell": f"{DEPOSIT_HEADER}\n{LINE.removesuffix(',')}",
    "spanish_reordered_columns": (
        "FECHA DE PAGO,Notas,Monto (MXN),Período,Programa,C.U.R.P.\n"
        f'04/01/2027,"dos\nlíneas","$3,000.00",2027-01,Pensión,{CURP.lower()}'
    ),
}


@pytest.mark.parametrize("content", SAVED_FILES.values(), ids=SAVED_FILES)
def test_saved_file_gives_the_result_of_the_clean_file(database, import_deposits, content):
    import_deposits(header=content)

    assert import_deposits(LINE).unchanged_count == 1
    assert [deposit.program for deposit in load_deposits(database)] == ["Pensión"]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp1252", "utf-16"])
def test_accents_survive_every_encoding(database, import_deposits, encoding):
    import_deposits(build_deposit_line(program="NIÑAS Y NIÑOS"), encoding=encoding)

    assert load_deposits(database)[0].program == "NIÑAS Y NIÑOS"


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252", "utf-16"])
@pytest.mark.parametrize("sample_bytes", range(2, 10, 2))
@pytest.mark.parametrize("program", ["Pensión", "La Pensión"])
def test_encoding_is_detected_wherever_the_first_accent_falls(
    database, import_deposits, monkeypatch, encoding, sample_bytes, program
):
    monkeypatch.setattr(sources, "ENCODING_SAMPLE_BYTES", sample_bytes)

    import_deposits(build_deposit_line(program=program), encoding=encoding)

    assert load_deposits(database)[0].program == program


def test_row_in_another_encoding_is_refused(database, file_path):
    other_line = build_deposit_line(curp=OTHER_CURP)
    file_path.write_bytes(f"{DEPOSIT_HEADER}\n{LINE}\n".encode() + other_line.encode("cp1252"))

    with pytest.raises(ImportFileError, match=r"column program: .* wrong encoding"):
        import_file(database, DEPOSIT_IMPORTER, file_path)


@pytest.mark.parametrize(("heading", "cell"), [("", ""), (",notes", ",")])
def test_unquoted_thousands_separator_is_refused(import_deposits, heading, cell):
    with pytest.raises(ImportFileError, match=r"row 2, .* beyond the header"):
        import_deposits(
            f"{CURP},Pensión,2027-01,2027-01-04,3,000.00{cell}",
            header=f"curp,program,period,available_at,amount{heading}",
        )


def test_unclosed_quote_is_refused(import_deposits):
    with pytest.raises(ImportFileError, match="row 2 is not valid CSV"):
        import_deposits(build_deposit_line(program='"Pensión'), LINE)


def test_missing_column_is_named(import_deposits):
    with pytest.raises(ImportFileError, match=r"no column amount \(or monto\); it has .*'total'"):
        import_deposits(LINE, header=DEPOSIT_HEADER.replace("amount", "total"))


def test_two_columns_with_one_meaning_are_refused(import_deposits):
    with pytest.raises(ImportFileError, match=r"'amount' and 'Importe' .* both mean amount"):
        import_deposits(f"{LINE},100", header=f"{DEPOSIT_HEADER},Importe")


def test_totals_row_is_refused(import_deposits):
    with pytest.raises(ImportFileError, match=r"row 3, column curp: .* delete the totals row"):
        import_deposits(LINE, "Total,,,3000.00,,")


def test_spreadsheet_error_value_is_refused(import_deposits):
    with pytest.raises(ImportFileError, match="'#¡REF!' is a spreadsheet error value"):
        import_deposits(build_deposit_line(program="#¡REF!"))


def test_empty_file_is_refused(import_deposits):
    with pytest.raises(ImportFileError, match="is empty"):
        import_deposits(header="")


def test_file_without_data_rows_is_refused(import_deposits):
    with pytest.raises(ImportFileError, match="no rows below the header"):
        import_deposits()


def test_file_over_the_size_limit_is_refused(database, file_path):
    with file_path.open("wb") as file:
        file.truncate(300_000_001)

    with pytest.raises(ImportFileError, match="the limit is 300 MB"):
        import_file(database, DEPOSIT_IMPORTER, file_path)
