"""The catalogue of billers, and the bill that a reference or a barcode names."""

import re

from sqlalchemy import bindparam, select

from cauce.bills.formats import extract_reference, matches_format
from cauce.bills.models import billers
from cauce.bills.schemas import Bill, Biller, BillScan
from cauce.database import Transaction
from cauce.errors import DomainError, ErrorCode

SEPARATOR_PATTERN = re.compile(r"[\s-]")

_SELECT_BILLERS = select(billers).where(billers.c.is_active).order_by(billers.c.id)
_SELECT_BILLER = _SELECT_BILLERS.where(billers.c.id == bindparam("biller_id"))


def list_billers(transaction: Transaction) -> list[Biller]:
    return transaction.fetch_models(Biller, _SELECT_BILLERS)


def identify_bill(transaction: Transaction, biller_id: str, reference_text: str) -> Bill:
    """Return the same bill for a typed reference and for the barcode that contains it."""
    biller = transaction.find_model(Biller, _SELECT_BILLER, {"biller_id": biller_id})
    if biller is None:
        raise DomainError(ErrorCode.BILLER_NOT_FOUND, "No active biller has this id")
    digits = SEPARATOR_PATTERN.sub("", reference_text)
    reference = digits if _is_reference(biller, digits) else _read_barcode(biller, digits)
    if reference is None:
        raise DomainError(
            ErrorCode.INVALID_BILL_REFERENCE, "reference matches none of the biller's formats"
        )
    return Bill(biller=biller, reference=reference)


def resolve_bill_scan(transaction: Transaction, _user_id: str, payload: str) -> BillScan | None:
    """Return a match for every biller that could have printed the barcode."""
    barcode = SEPARATOR_PATTERN.sub("", payload)
    matches = [
        Bill(biller=biller, reference=reference)
        for biller in list_billers(transaction)
        if (reference := _read_barcode(biller, barcode))
    ]
    return BillScan(type="bill", matches=matches) if matches else None


def _is_reference(biller: Biller, digits: str) -> bool:
    return any(matches_format(item, digits) for item in biller.reference_formats)


def _read_barcode(biller: Biller, barcode: str) -> str | None:
    references = (
        extract_reference(barcode_format, barcode)
        for barcode_format in biller.barcode_formats
        if matches_format(barcode_format, barcode)
    )
    return next((item for item in references if _is_reference(biller, item)), None)
