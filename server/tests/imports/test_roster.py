from datetime import date

import pytest

from cauce.imports.errors import ImportFileError
from tests.imports.files import CURP, OTHER_CURP, ROSTER_HEADER, build_roster_line, load_roster
from tests.support.factories import EMAIL


def test_spanish_roster_is_imported(database, import_roster):
    import_roster(
        f"{CURP};Antonio Núñez;02/01/1955;antonio@EXAMPLE.com;Sí",
        header="CURP;Nombre;Fecha de nacimiento;Correo;Aceptado",
        encoding="cp1252",
    )

    assert load_roster(database) == [
        (CURP, "Antonio Núñez", date(1955, 1, 2), "antonio@example.com", True)
    ]


def test_email_may_be_empty(database, import_roster):
    import_roster(build_roster_line(email=""))

    assert load_roster(database)[0].email is None


@pytest.mark.parametrize(
    ("column_name", "text"),
    [
        ("curp", "OXCA5501"),
        ("full_name", ""),
        ("birth_date", "29/02/1955"),
        ("birth_date", "01/01/2099"),
        ("email", "no tiene"),
        ("email", "antonio@example"),
        ("email", "antonio..chan@example.com"),
        ("accepted", ""),
    ],
)
def test_invalid_cell_is_refused_by_row_and_column(import_roster, column_name, text):
    with pytest.raises(ImportFileError, match=f"row 2, column {column_name}: "):
        import_roster(build_roster_line(**{column_name: text}))


@pytest.mark.parametrize(
    ("curp", "text", "expected_year"),
    [("OXCA250101HYNYHN04", "01/01/25", 1925), (OTHER_CURP, "29/02/08", 2008)],
)
def test_curp_gives_the_century_of_a_two_digit_year(
    database, import_roster, curp, text, expected_year
):
    import_roster(build_roster_line(curp=curp, birth_date=text))

    assert load_roster(database)[0].birth_date.year == expected_year


@pytest.mark.parametrize("name", ["Antonio", "Antonio Núñez Chan"])
def test_surname_columns_complete_the_name(database, import_roster, name):
    import_roster(
        f"{build_roster_line(full_name=name)},Núñez,Chan",
        header=f"{ROSTER_HEADER},Apellido paterno,Apellido materno",
    )

    assert load_roster(database)[0].full_name == "Antonio Núñez Chan"


def test_later_file_updates_only_the_entries_that_it_lists(database, import_roster):
    import_roster(build_roster_line(), build_roster_line(curp=OTHER_CURP))

    import_roster(build_roster_line(accepted="no"))

    accepted_by_curp = {entry.curp: entry.accepted for entry in load_roster(database)}
    assert accepted_by_curp == {CURP: False, OTHER_CURP: True}


def test_curp_repeated_with_other_data_is_refused(import_roster):
    with pytest.raises(ImportFileError, match="row 3, column email: differs from row 2"):
        import_roster(build_roster_line(), build_roster_line(email="otro@example.com"))


def test_update_keeps_the_email_of_a_registered_holder(holder, import_roster):
    import_roster(build_roster_line(curp=holder.curp, email=EMAIL))

    import_roster(build_roster_line(curp=holder.curp, email="otro@example.com"))

    assert holder.get("/me").json()["email"] == EMAIL
