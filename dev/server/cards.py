"""Sample gift codes, and a sample holder's past gift cards and online purchases."""

import csv
import secrets
from datetime import date, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import select

from cauce.cards.authorizations import authorize_purchase, capture_authorization
from cauce.cards.schemas import AuthorizationBody
from cauce.cards.service import reveal_card
from cauce.clock import get_day_start
from cauce.database import Database, Transaction
from cauce.folios import FOLIO_ALPHABET
from cauce.gift_cards.inventory import list_brands
from cauce.gift_cards.service import buy_gift_card
from cauce.imports.gift_codes import build_gift_code_importer
from cauce.imports.runner import import_file
from cauce.ledger.accounts import lock_account
from cauce.partners.models import PartnerType, partners
from cauce.partners.service import AuthenticatedPartner
from dev.server.history import travel_to_time

CODES_PER_PRODUCT = 100
SOLD_OUT_PRODUCTS = frozenset([("pixelandia", 50_000), ("vitrina", 30_000), ("vitrina", 50_000)])
GIFT_CARDS_BY_DAYS_AGO = {41: ("pixelandia", 10_000), 11: ("vamonos", 5_000)}
PURCHASES_BY_DAYS_AGO = {52: ("Librería El Faro", 12_900), 6: ("Farmacia Alivio", 8_650)}


def stock_gift_codes(database: Database) -> None:
    with database.begin_read() as transaction:
        brands = list_brands(transaction).items
    rows = [
        (brand.id, denomination.denomination_cents // 100, _generate_code(brand.id))
        for brand in brands
        for denomination in brand.denominations
        if (brand.id, denomination.denomination_cents) not in SOLD_OUT_PRODUCTS
        for _ in range(CODES_PER_PRODUCT)
    ]
    with TemporaryDirectory() as directory:
        path = Path(directory) / "gift_codes.csv"
        with path.open("w", encoding="utf-8", newline="") as file:
            csv.writer(file).writerows([("brand", "denomination", "code"), *rows])
        import_file(database, build_gift_code_importer(database), path)


def create_card_history(transaction: Transaction, user_id: str, today: date) -> None:
    def travel_back(days_ago: int) -> Transaction:
        day_start = get_day_start(today - timedelta(days=days_ago))
        return travel_to_time(transaction, day_start + timedelta(hours=17, minutes=days_ago))

    account = lock_account(transaction, user_id)
    for days_ago, product in GIFT_CARDS_BY_DAYS_AGO.items():
        buy_gift_card(travel_back(days_ago), account, *product)

    select_processor = select(partners.c.id).where(partners.c.type == PartnerType.CARD)
    processor_id = transaction.execute(select_processor).scalar_one()
    processor = AuthenticatedPartner(processor_id, PartnerType.CARD)
    for days_ago, (merchant_name, amount_cents) in PURCHASES_BY_DAYS_AGO.items():
        past_transaction = travel_back(days_ago)
        card = reveal_card(past_transaction, account)
        purchase = AuthorizationBody(
            **card.model_dump(), amount_cents=amount_cents, merchant_name=merchant_name
        )
        authorization_id = authorize_purchase(past_transaction, processor, purchase)
        capture_authorization(past_transaction, processor, authorization_id, amount_cents)


def _generate_code(brand_id: str) -> str:
    groups = ("".join(secrets.choice(FOLIO_ALPHABET) for _ in range(4)) for _ in range(3))
    return "-".join([brand_id[:3].upper(), *groups])
