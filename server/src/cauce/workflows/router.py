from cauce.api.callers import Holder
from cauce.api.routing import create_router
from cauce.workflows import home, scans

router = create_router("workflows")


@router.get("/home")
async def get_home(holder: Holder) -> home.Home:
    return await holder.run_read(home.get_home)


@router.post("/scans")
async def resolve_scan(body: scans.ScanBody, holder: Holder) -> scans.Scan:
    return await holder.run_read(scans.resolve_scan, body.payload)
