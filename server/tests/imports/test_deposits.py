import pytest
from sqlalchemy import update

from cauce.benefits.models import DepositStatus, benefit_deposits
from cauce.imports.errors import ImportFileError
from tests.imports.files import build_deposit_line, load_deposits


def test_deposit_is_available_from_midnight_in_mexico_city(database, import_deposits):
    import_deposits(build_deposit_line(available_at="2027-01-04"))

    assert load_deposits(database)[0].available_at.isoformat() == "2027-01-04T06:00:00+00:00"


def test_available_at_keeps_an_explicit_instant(database, import_deposits):
    import_deposits(build_deposit_line(available_at="2027-01-04T03:30:00Z"))

    assert load_deposits(database)[0].available_at.isoformat() == "2027-01-04T03:30:00+00:00"


@pytest.mark.parametrize("text", ["2027-01-04", "04/01/2027 09:00", "2027-01-05T03:30:00Z"])
def test_deposit_expires_at_the_end_of_its_day_in_mexico_city(database, import_deposits, text):
    import_deposits(build_deposit_line(expires_at=text))

    assert load_deposits(database)[0].expires_at.isoformat() == "2027-01-05T06:00:00+00:00"


def test_deposit_without_an_expiry_date_never_expires(database, import_deposits):
    import_deposits(build_deposit_line(expires_at=""))

    assert load_deposits(database)[0].expires_at is None


def test_expiry_before_the_payment_date_is_refused(import_deposits):
    with pytest.raises(ImportFileError, match=r"row 2, column expires_at: .* before available_at"):
        import_deposits(build_deposit_line(available_at="2027-01-04", expires_at="2027-01-03"))


@pytest.mark.parametrize("period", ["ENERO-FEBRERO 2027", "enero \u2013 febrero  2027"])
def test_other_case_accents_and_spacing_are_the_same_deposit(database, import_deposits, period):
    import_deposits(build_deposit_line(program="Pensión", period="Enero-Febrero 2027"))

    import_deposits(build_deposit_line(program="PENSION", period=period))

    assert len(load_deposits(database)) == 1


def test_other_program_or_period_is_another_deposit(import_deposits):
    import_deposits(build_deposit_line())

    summary = import_deposits(
        build_deposit_line(program="Beca"), build_deposit_line(period="2027-03")
    )

    assert summary.created_count == 2


def test_row_repeated_in_the_file_is_paid_once(database, import_deposits):
    summary = import_deposits(build_deposit_line(), build_deposit_line(program="pension"))

    assert (summary.duplicate_count, summary.total_cents) == (1, 300_000)
    assert len(load_deposits(database)) == 1


def test_row_repeated_with_another_amount_is_refused(import_deposits):
    with pytest.raises(ImportFileError, match="row 3, column amount: differs from row 2"):
        import_deposits(build_deposit_line(), build_deposit_line(amount="3100"))


def test_imported_deposit_with_another_amount_refuses_the_whole_file(database, import_deposits):
    import_deposits(build_deposit_line())

    with pytest.raises(ImportFileError, match=r"row 3, column amount: \$3,100.00 .* \$3,000.00"):
        import_deposits(build_deposit_line(program="Beca"), build_deposit_line(amount="3100"))

    assert [deposit.amount_cents for deposit in load_deposits(database)] == [300_000]


def test_uncollected_deposit_takes_new_dates(database, import_deposits):
    import_deposits(build_deposit_line(), build_deposit_line(period="2027-03"))

    import_deposits(build_deposit_line(available_at="2027-01-08"))

    assert [deposit.available_at.day for deposit in load_deposits(database)] == [8, 4]


def test_collected_deposit_is_left_unchanged(database, import_deposits):
    import_deposits(build_deposit_line())
    with database.begin_write() as transaction:
        transaction.execute(update(benefit_deposits).values(status=DepositStatus.COLLECTED))
    collected_deposits = load_deposits(database)

    import_deposits(build_deposit_line(available_at="2027-01-08"))

    assert load_deposits(database) == collected_deposits


@pytest.mark.parametrize(
    "period", ["ene-27", "Jan-27", "ene.-27", "01-feb", "01/01/2027", "1/13/27", "46388"]
)
def test_period_converted_to_a_date_is_refused(import_deposits, period):
    with pytest.raises(ImportFileError, match=r"column period: .* Excel converted"):
        import_deposits(build_deposit_line(period=period))


@pytest.mark.parametrize(
    "period", ["2027-01", "2027-B1", "2027-01/02", "Enero 2027", "ene-feb 2027", "2027", "202701"]
)
def test_period_in_text_form_is_kept(database, import_deposits, period):
    import_deposits(build_deposit_line(period=period))

    assert load_deposits(database)[0].period == period


def test_program_with_a_lost_letter_is_refused(import_deposits):
    with pytest.raises(ImportFileError, match=r"column program: .* lost to an encoding"):
        import_deposits(build_deposit_line(program="Pensi?n"))


def test_holder_sees_an_imported_deposit(holder, import_deposits):
    import_deposits(build_deposit_line(curp=holder.curp))

    [deposit] = holder.get("/deposits").json()["items"]

    assert (deposit["program"], deposit["amountCents"]) == ("Pensión", 300_000)
