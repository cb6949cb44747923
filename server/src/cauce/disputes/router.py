from typing import Annotated

from fastapi import Query

from cauce.api.callers import Holder
from cauce.api.routing import create_router
from cauce.disputes import service
from cauce.disputes.schemas import Case, CaseBody, CaseFilter, CasePage
from cauce.schemas import ResourceId

router = create_router("disputes")


@router.post("/cases")
async def open_case(body: CaseBody, holder: Holder) -> Case:
    return await holder.run_write(service.open_case, body)


@router.get("/cases")
async def list_cases(filters: Annotated[CaseFilter, Query()], holder: Holder) -> CasePage:
    return await holder.run_read(service.list_cases, filters)


@router.get("/cases/{case_id}")
async def get_case(case_id: ResourceId, holder: Holder) -> Case:
    return await holder.run_read(service.get_case, case_id)
