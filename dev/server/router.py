"""The routes behind the simulator's panels and Playwright's fixtures."""

from dataclasses import dataclass
from ipaddress import ip_address
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Depends, Request

from cauce.database import Database
from cauce.errors import DomainError, ErrorCode
from cauce.registration.verification import issue_institution_code
from cauce.workflows import freeze
from dev.server import institution, schemas
from dev.server.clock import AdjustableClock
from dev.server.holders import create_sample_holder
from dev.server.neighbors import NeighborTransfer, send_from_neighbor


@dataclass(frozen=True)
class SimulatorState:
    database: Database
    clock: AdjustableClock
    samples: schemas.Samples
    mailbox_path: Path


async def require_loopback_caller(request: Request) -> None:
    """These routes reveal logins and create money, so the rest of the network sees none."""
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise DomainError(ErrorCode.NOT_FOUND, "Not Found")


async def get_state(request: Request) -> SimulatorState:
    state: SimulatorState = request.app.state.simulator
    return state


State = Annotated[SimulatorState, Depends(get_state)]

router = APIRouter(prefix="/simulator", dependencies=[Depends(require_loopback_caller)])


@router.get("/samples")
async def get_samples(state: State) -> schemas.Samples:
    return state.samples


@router.get("/clock")
async def get_clock(state: State) -> schemas.ClockState:
    return schemas.ClockState(now=state.clock.now())


@router.post("/clock/advance", status_code=204)
async def advance_clock(body: schemas.ClockAdvance, state: State) -> None:
    state.clock.advance_time(body.seconds)


@router.get("/mailbox")
def list_messages(state: State) -> schemas.Mailbox:
    """Return what the SMTP sink has stored, newest first."""
    # The text after the last newline is empty, or a message that is still being written.
    *lines, _ = state.mailbox_path.read_bytes().split(b"\n")
    return schemas.Mailbox(
        items=[schemas.Message.model_validate_json(line) for line in reversed(lines)]
    )


@router.post("/roster-entries", status_code=204)
def create_roster_entry(body: schemas.NewRosterEntry, state: State) -> None:
    institution.import_roster_entry(state.database, body)


@router.post("/deposits", status_code=204)
def create_deposit(body: schemas.NewDeposit, state: State) -> None:
    institution.import_deposits(state.database, state.clock.get_today(), [body])


@router.post("/holders", status_code=204)
def create_holder(body: schemas.NewHolder, state: State) -> None:
    create_sample_holder(state.database, state.clock.get_today(), body)


@router.post("/holders/{curp}/freeze", status_code=204)
async def freeze_account(curp: str, state: State) -> None:
    await state.database.run_write_transaction(freeze.freeze_account, curp)


@router.post("/holders/{curp}/unfreeze", status_code=204)
async def unfreeze_account(curp: str, state: State) -> None:
    await state.database.run_write_transaction(freeze.unfreeze_account, curp)


@router.post("/neighbor-transfers", status_code=204)
async def create_neighbor_transfer(body: NeighborTransfer, state: State) -> None:
    await state.database.run_write_transaction(send_from_neighbor, body)


@router.post("/verification-codes")
async def issue_verification_code(
    body: schemas.VerificationCodeRequest, state: State
) -> schemas.VerificationCode:
    code = await state.database.run_write_transaction(issue_institution_code, body.curp)
    return schemas.VerificationCode(verification_code=code)
