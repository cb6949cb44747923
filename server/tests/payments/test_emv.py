import json
from binascii import crc_hqx
from pathlib import Path

import pytest
from hypothesis import given, strategies

from cauce.errors import DomainError
from cauce.payments.emv import MerchantCode, build_payload, parse_payload
from tests.support.clients import get_refusal
from tests.support.counters import scan_payload

CASES = json.loads(Path(__file__).with_name("emv_cases.json").read_text("utf-8"))


def add_crc(objects):
    text = f"000201{objects}6304"
    return f"{text}{crc_hqx(text.encode(), 0xFFFF):04X}"


def get_name(case):
    return case["name"]


@pytest.mark.parametrize("case", [case for case in CASES if not case["refusal"]], ids=get_name)
def test_valid_payload_gives_its_amount(case):
    assert parse_payload(case["payload"]).amount_cents == case["amountCents"]


@pytest.mark.parametrize("case", CASES, ids=get_name)
def test_scan_of_another_scheme_is_refused_with_its_first_fault(holder, case):
    expected_code = case["refusal"] or "merchant_not_participating"

    assert get_refusal(scan_payload(holder, case["payload"])) == (422, expected_code)


@pytest.mark.parametrize(
    "objects",
    [
        pytest.param("5303484550201", id="tip"),
        pytest.param("53034845402105402" + "99", id="repeated amount"),
        pytest.param("530348454051.005", id="fraction of a centavo"),
        pytest.param("530348454031e3", id="exponent"),
        pytest.param("53034845402٩٨", id="non-ASCII digits"),
        pytest.param("5802MX", id="no currency"),
        pytest.param("26040009" + "5303484", id="truncated template"),
        pytest.param("530384054010", id="zero amount before foreign currency"),
        pytest.param("5303484" + "".join(f"8{n}99{'x' * 99}" for n in range(5)), id="too long"),
    ],
)
def test_malformed_payload_with_a_right_crc_is_invalid(objects):
    with pytest.raises(DomainError) as raised:
        parse_payload(add_crc(objects))

    assert raised.value.code == "invalid_scan_payload"


@given(
    name=strategies.text(min_size=1, max_size=80),
    amount_cents=strategies.none() | strategies.integers(1, 10_000_000_000),
)
def test_built_payload_parses_to_its_inputs(name, amount_cents):
    payload = build_payload("a" * 32, name, amount_cents)

    assert parse_payload(payload) == MerchantCode("a" * 32, amount_cents)


@pytest.mark.parametrize("payload", ["https://example.com", "hola", " ", "000201\0x", "000201"])
def test_payload_of_no_known_format_is_unsupported(holder, payload):
    assert get_refusal(scan_payload(holder, payload)) == (422, "unsupported_scan_payload")
