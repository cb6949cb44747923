import pytest

from cauce.users.names import extract_given_name


@pytest.mark.parametrize(
    ("full_name", "curp", "expected"),
    [
        ("María López Pérez", "LOPM550101MJCPRR08", "María"),
        ("LÓPEZ PÉREZ MARÍA", "LOPM550101MJCPRR08", "María"),
        ("López Pérez, María", "LOPM550101MJCPRR08", "María"),
        ("MARTINEZ MORA MIGUEL", "MAMM550101HJCRRG08", "Miguel"),
        ("MARTINEZ LOPEZ MARIA", "MALM550101MJCRPR08", "Maria"),
        ("María Guadalupe García Ruiz", "GARG550101MJCRZD08", "Guadalupe"),
        ("DE LA CRUZ LOPEZ JOSE LUIS", "CULL550101HJCRPS08", "Luis"),
        ("María de los Ángeles Núñez Ríos", "NURA550101MJCXSN08", "Ángeles"),
        ("SMITH SARA", "SIXS550101MNEMXR08", "Sara"),
        ("Rosa Díaz Vega", "ZZZZ550101MJCZZZ08", "Rosa"),
        ("Xóchitl", "XXXX550101MJCXXC08", "Xóchitl"),
        ("De La", "LOPM550101MJCPRR08", "De La"),
    ],
)
def test_given_name_is_found_in_any_case_and_order(full_name, curp, expected):
    assert extract_given_name(full_name, curp) == expected
