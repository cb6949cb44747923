from sqlalchemy import insert

from cauce.bills.models import billers
from tests.support.clients import PIN, generate_key

BILLER_ID = "luz"
REFERENCE = "012345678901"
BARCODE = "010123456789012701050000026790"
AMOUNT_CENTS = 28_600
FEE_CENTS = 800
TOTAL_CENTS = AMOUNT_CENTS + FEE_CENTS


def create_biller(server, biller_id=BILLER_ID, **overrides):
    biller = {
        "id": biller_id,
        "name": "Luz del Centro",
        "category": "electricity",
        "hint": "Arriba a la izquierda.",
        "fee_cents": FEE_CENTS,
        "reference_formats": ["### ### ### ###"],
        "barcode_formats": ["01 RRRRRRRRRRRR ################"],
        "is_active": True,
    }
    server.execute(insert(billers).values(biller | overrides))


def request_amount_due(holder, reference=REFERENCE, biller_id=BILLER_ID):
    return holder.get(f"/billers/{biller_id}/due", ref=reference)


def pay_bill(holder, key=None, **fields):
    body = {"billerId": BILLER_ID, "reference": REFERENCE, "amountCents": AMOUNT_CENTS, "pin": PIN}
    return holder.post("/bills/pay", body | fields, key or generate_key())
