"""One record of every kind, so that each route has something real to act on."""

from types import SimpleNamespace

from tests.factories import (
    create_lead,
    create_machine,
    create_order,
    create_time_entry,
    create_tokens,
    create_user,
    parse_local_time,
)
from tests.field_factories import (
    create_document,
    create_message,
    create_password_link,
    create_photo,
    create_progress,
    create_tile_set,
)
from waldtakt.erp.keys import create_key
from waldtakt.orders.models import OrderStatus
from waldtakt.timesheets.models import TimeEntryStatus
from waldtakt.transactions import begin_transaction

# Part of every text that only the order's crew may read.
CREW_ONLY_TEXT = "vertraulich"


async def create_erp_key():
    async with begin_transaction() as session:
        return await create_key(session, "Büro")


async def create_scenario():
    """A lead, a worker and a deactivated lead share a team and an order."""
    lead = await create_lead()
    worker = await create_user(team_id=lead.team_id)
    inactive_lead = await create_lead(team_id=lead.team_id, active=False)
    order = await create_order(
        lead, worker, inactive_lead, title=CREW_ONLY_TEXT, status=OrderStatus.IN_PROGRESS
    )
    photo_url = await create_photo(lead)
    timer_fields = {"start": parse_local_time("2027-01-12 08:00"), "end": None}
    await create_time_entry(inactive_lead, order, **timer_fields)
    await create_message(lead, order.id, text=CREW_ONLY_TEXT)
    await create_tile_set([(0, 0, 0)])
    return SimpleNamespace(
        lead=lead,
        worker=worker,
        inactive_lead=inactive_lead,
        order=order,
        photo_url=photo_url,
        machine=await create_machine(),
        document=await create_document(order),
        progress=await create_progress(lead, order, note=CREW_ONLY_TEXT, photoUrls=[photo_url]),
        draft_entry=await create_time_entry(lead, order),
        timer=await create_time_entry(lead, order, **timer_fields),
        submitted_entry=await create_time_entry(worker, order, status=TimeEntryStatus.SUBMITTED),
        password_link=await create_password_link(lead),
        lead_tokens=await create_tokens(lead),
        erp_key=await create_erp_key(),
    )
