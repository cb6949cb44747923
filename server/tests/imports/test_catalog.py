import pytest

from cauce.bills.models import billers
from cauce.gift_cards.models import gift_card_brands

BILLER = """
[billers.luz]
name = "Luz del Centro"
category = "electricity"
hint = "Está arriba."
fee = 8.20
reference_formats = ["#### ####"]
barcode_formats = ["01 RRRRRRRR ####"]
"""
OTHER_BILLER = BILLER.replace("billers.luz", "billers.otra")
BRAND = """
[gift_card_brands.pixel]
name = "Pixel"
category = "gaming"
color = "#112233"
denominations = [200, 100, 149.50]
instructions = "Canjéalo en la app."
"""


@pytest.fixture
def import_catalog(run_command, file_path):
    def write_and_import(text, *options, encoding="utf-8"):
        file_path.write_bytes(text.encode(encoding))
        return run_command("import-catalog", str(file_path), *options)

    return write_and_import


def list_active_ids(server, table):
    return [row.id for row in server.fetch_rows(table) if row.is_active]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig"])
def test_import_stores_pesos_as_exact_centavos(server, import_catalog, encoding):
    import_catalog(BILLER + BRAND, encoding=encoding)

    assert server.fetch_rows(billers)[0].fee_cents == 820
    assert server.fetch_rows(gift_card_brands)[0].denominations_cents == [10_000, 14_950, 20_000]


def test_same_file_again_changes_nothing(import_catalog):
    import_catalog(BILLER + BRAND)

    assert import_catalog(BILLER + BRAND).stdout.splitlines() == [
        "Imported.",
        "billers: 0 new, 0 updated, 0 retired, 1 unchanged",
        "gift_card_brands: 0 new, 0 updated, 0 retired, 1 unchanged",
    ]


def test_changed_entry_is_updated(server, import_catalog):
    import_catalog(BILLER)

    import_catalog(BILLER.replace("8.20", "0"))

    assert server.fetch_rows(billers)[0].fee_cents == 0


def test_missing_entry_is_retired_and_named(server, import_catalog):
    import_catalog(BILLER + OTHER_BILLER)

    assert "retired: otra" in import_catalog(BILLER).stdout
    assert list_active_ids(server, billers) == ["luz"]


def test_retired_entry_returns_with_the_file(server, import_catalog):
    import_catalog(BILLER)
    import_catalog("[billers]")

    import_catalog(BILLER)

    assert list_active_ids(server, billers) == ["luz"]


def test_absent_section_is_left_alone(server, import_catalog):
    import_catalog(BILLER + BRAND)

    import_catalog(BILLER)

    assert list_active_ids(server, gift_card_brands) == ["pixel"]


def test_dry_run_reports_and_writes_nothing(server, import_catalog):
    import_catalog(BILLER)

    assert "1 new, 0 updated, 1 retired" in import_catalog(OTHER_BILLER, "--dry-run").stdout
    assert list_active_ids(server, billers) == ["luz"]


@pytest.mark.parametrize(
    ("old_text", "new_text", "expected_message"),
    [
        ("electricity", "luz", "billers.luz.category"),
        ("fee =", "fees =", "billers.luz.fees"),
        ("8.20", "-1", "billers.luz.fee"),
        ("8.20", "true", "billers.luz.fee"),
        ("8.20", "8.205", "billers.luz.fee"),
        ('["#### ####"]', "[]", "reference_formats"),
        ("#### ####", "[0-9]{8}", "reference_formats.0"),
        ("#### ####", "#" * 33, "more than 32 digits"),
        ("RRRRRRRR", "RRRRRRR", "marks 7 digits with R, but a reference has 8"),
        ("billers.luz", "billers.Luz", "billers.Luz"),
        ("billers.luz", "biller.luz", "'biller'"),
        ("Está", "EstÃ¡", "wrong encoding"),
        ("#112233", "blue", "gift_card_brands.pixel.color"),
        ("[200,", "[0,", "denominations.0"),
        ("gift_card_brands.pixel", "billers.luz", "not TOML"),
        (BILLER + BRAND, "# empty", "no [billers.ID]"),
        ("fee", "#" * 1_000_000, "larger than"),
    ],
    ids=lambda value: value[:24],
)
def test_invalid_file_writes_nothing(server, import_catalog, old_text, new_text, expected_message):
    result = import_catalog((BILLER + BRAND).replace(old_text, new_text))

    assert result.exit_code == 1
    assert expected_message in result.stderr
    assert server.fetch_rows(billers) == server.fetch_rows(gift_card_brands) == []


def test_every_error_is_reported_at_once(import_catalog):
    text = (BILLER + BRAND).replace("name =", "nombre =")

    assert "the file has 4 errors" in import_catalog(text).stderr


def test_file_in_another_encoding_is_refused(import_catalog):
    assert "not TOML in UTF-8" in import_catalog(BILLER, encoding="cp1252").stderr
