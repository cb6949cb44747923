from cauce.api.callers import Holder
from cauce.api.routing import create_router
from cauce.partners import service
from cauce.partners.schemas import ChainList

router = create_router("partners")


@router.get("/chains")
async def list_chains(holder: Holder) -> ChainList:
    return await holder.run_read(lambda transaction, _user_id: service.list_chains(transaction))
