"""Requests with plain defaults, all in the week 2027-W02."""

from uuid import uuid4

from tests.assertions import get_ids
from tests.factories import parse_local_time

WEEK = "2027-W02"


def get_instant(time, date="2027-01-11"):
    return parse_local_time(f"{date} {time}")


def format_instant(time, date="2027-01-11"):
    return get_instant(time, date).isoformat()


def build_mutation(**fields):
    return {"mutationId": str(uuid4())} | fields


def post_entry(client, order, **fields):
    defaults = {
        "id": str(uuid4()),
        "orderId": str(order.id),
        "type": "work",
        "start": format_instant("08:00"),
        "end": format_instant("12:00"),
        "breakMin": 0,
    }
    return client.post("/time-entries", json=defaults | fields)


def patch_entry(client, entry, **fields):
    return client.patch(f"/time-entries/{entry.id}", json=build_mutation(**fields))


def post_stop(client, timer, **fields):
    body = build_mutation(end=format_instant("12:00"), breakMin=0) | fields
    return client.post(f"/time-entries/{timer.id}/stop", json=body)


def post_submission(client, entries, **fields):
    body = build_mutation(week=WEEK, entryIds=get_ids(entries)) | fields
    return client.post("/time-entries/submit-week", json=body)


async def get_week(client, week=WEEK):
    return (await client.get("/time-entries", params={"week": week})).json()
