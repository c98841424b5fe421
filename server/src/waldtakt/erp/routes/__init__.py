"""The ERP API. Every route requires an ERP key."""

from fastapi import APIRouter, Depends

from waldtakt.erp.routes import master_data, orders, time_entries
from waldtakt.erp.routes.authentication import get_key

router = APIRouter(prefix="/erp", tags=["erp"], dependencies=[Depends(get_key)])
router.include_router(master_data.router)
router.include_router(orders.router)
router.include_router(time_entries.router)
