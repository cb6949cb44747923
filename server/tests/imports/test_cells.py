from datetime import date, time

import pytest

from cauce.imports.amounts import parse_amount_cents
from cauce.imports.cells import parse_boolean, parse_text
from cauce.imports.dates import parse_datetime


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("3000", 300_000),
        ("$3,000.00", 300_000),
        ("3000,00", 300_000),
        ("3.000,00", 300_000),
        ("$ 3 000,00", 300_000),
        ("3,000.00 MXN", 300_000),
        ("MX$3,000", 300_000),
        ("3000.0000", 300_000),
        ("3.00000E+03", 300_000),
        ("1,500", 150_000),
        ("3,20", 320),
        ("8.2", 820),
        ("19.99", 1_999),
        ("1.15", 115),
    ],
)
def test_amount_is_parsed_to_exact_centavos(text, expected_cents):
    assert parse_amount_cents(text) == expected_cents


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("1.500", "ambiguous"),
        ("$1.500", "ambiguous"),
        ("6.25E+03", "scientific notation"),
        ("0.001", "fraction of a centavo"),
        ("0", "not between"),
        ("100000000.01", "not between"),
        ("-5", "not a positive amount"),
        ("(3,000.00)", "not a positive amount"),
        ("3000,000", "not a positive amount"),
        ("30,00,00", "not a positive amount"),
        ("3000 USD", "not a positive amount"),
        ("NaN", "not a positive amount"),
    ],
)
def test_invalid_amount_is_refused_with_its_cause(text, expected_cause):
    with pytest.raises(ValueError, match=expected_cause):
        parse_amount_cents(text)


@pytest.mark.parametrize(
    "text",
    [
        "2027-02-03",
        "2027/02/03",
        "03/02/2027",
        "3/2/2027",
        "03.02.2027",
        "03/02/27",
        "03-feb.-27",
        "3 Feb 2027",
        "miércoles, 3 de febrero de 2027",
        "2027-02-03 00:00:00",
    ],
)
def test_date_is_parsed_as_iso_or_day_first(text):
    assert parse_datetime(text).date() == date(2027, 2, 3)


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [
        ("03/02/2027 9:30", time(9, 30)),
        ("03/02/2027 12:00:00 a. m.", time(0, 0)),
        ("03/02/2027 01:15 p.m.", time(13, 15)),
    ],
)
def test_time_of_day_is_parsed(text, expected_time):
    assert parse_datetime(text).time() == expected_time


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("1/31/2027", "month-first"),
        ("46391", "serial number"),
        ("30/02/2027", "not a valid date"),
        ("2027-02-03 25:00", "not a valid date"),
        ("31/12/9999", "not in the years"),
        ("febrero", "not a date"),
    ],
)
def test_invalid_date_is_refused_with_its_cause(text, expected_cause):
    with pytest.raises(ValueError, match=expected_cause):
        parse_datetime(text)


@pytest.mark.parametrize("text", ["sí", "SI", "true", "VERDADERO", "1"])
def test_affirmative_word_is_true(text):
    assert parse_boolean(text) is True


@pytest.mark.parametrize("text", ["No", "false", "FALSO", "0"])
def test_negative_word_is_false(text):
    assert parse_boolean(text) is False


def test_other_word_is_not_a_boolean():
    with pytest.raises(ValueError, match="neither yes nor no"):
        parse_boolean("pendiente")


@pytest.mark.parametrize("encoding", ["utf-8", "mac-roman", "cp850"])
def test_text_decoded_with_the_wrong_encoding_is_refused(encoding):
    with pytest.raises(ValueError, match="wrong encoding"):
        parse_text("Pensión".encode(encoding).decode("cp1252"))


@pytest.mark.parametrize("text", ["JOÃO MUÑOZ", "Ana D\u2019Angelo Güemes", "¡Adelante!"])
def test_unusual_but_intact_text_is_accepted(text):
    assert parse_text(text) == text


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [("a" * 201, "longer than 200"), ("\x1b[31mAna", "control character"), ("-", "no letter")],
)
def test_invalid_text_is_refused_with_its_cause(text, expected_cause):
    with pytest.raises(ValueError, match=expected_cause):
        parse_text(text)
