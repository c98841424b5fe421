"""Who may call which route and send which socket event. A new one needs a row here."""

from typing import NamedTuple

import pytest

from tests.factories import create_lead, create_tokens, create_user
from tests.field_factories import build_message_body
from tests.security.routes import ROUTES
from tests.security.sample_requests import build_sample_request, send_request
from tests.security.scenario import CREW_ONLY_TEXT
from waldtakt.realtime import announce_change, get_socket_server
from waldtakt.transactions import begin_transaction


class Callers(NamedTuple):
    crew_lead: object
    unassigned_worker: object
    other_teams_lead: object
    inactive: object
    anonymous: object
    erp_key: object


OK = "ok"
FORBIDDEN, INACTIVE, NOT_FOUND, UNAUTHORIZED = "forbidden", "inactive", "not_found", "unauthorized"
NOT_SIGNED_IN = (INACTIVE, UNAUTHORIZED, UNAUTHORIZED)

# The credential of a public route, if it has one, is in its body or path.
PUBLIC = Callers(OK, OK, OK, OK, OK, OK)
USERS = Callers(OK, OK, OK, *NOT_SIGNED_IN)
TEAM = Callers(OK, OK, NOT_FOUND, *NOT_SIGNED_IN)
CREW = AUTHOR = Callers(OK, NOT_FOUND, NOT_FOUND, *NOT_SIGNED_IN)
LEADS = Callers(OK, FORBIDDEN, OK, *NOT_SIGNED_IN)
TEAM_LEAD = Callers(OK, FORBIDDEN, NOT_FOUND, *NOT_SIGNED_IN)
OFFICE = Callers(*[UNAUTHORIZED] * 5, erp_key=OK)

OUTCOMES_BY_ROUTE = {
    "GET /health": PUBLIC,
    "GET /openapi.json": PUBLIC,
    "POST /auth/login": PUBLIC,
    "POST /auth/refresh": PUBLIC,
    "POST /auth/logout": PUBLIC,
    "POST /auth/reset": PUBLIC,
    "GET /auth/reset/{token}": PUBLIC,
    "POST /auth/reset/{token}": PUBLIC,
    "POST /auth/password": USERS,
    "GET /me": USERS,
    "PATCH /me": USERS,
    "GET /colleagues": USERS,
    "GET /machines": USERS,
    "GET /sync/versions": USERS,
    "GET /orders": USERS,
    "POST /orders": LEADS,
    "PATCH /orders/{order_id}": CREW,
    "GET /orders/{order_id}/progress": CREW,
    "GET /orders/{order_id}/documents": CREW,
    "GET /orders/{order_id}/map": CREW,
    "POST /progress": CREW,
    "POST /progress/{entry_id}/void": AUTHOR,
    "POST /media": USERS,
    "GET /media/{media_id}": CREW,
    "GET /documents/{document_id}": CREW,
    "GET /tiles/{z}/{x}/{y}": USERS,
    "GET /conversations": USERS,
    "POST /conversations": TEAM,
    "GET /conversations/{conversation_id}/messages": CREW,
    "GET /time-entries": USERS,
    "GET /time-entries/running": USERS,
    "GET /time-entries/returned": USERS,
    "POST /time-entries": CREW,
    "POST /time-entries/submit-week": USERS,
    "PATCH /time-entries/{entry_id}": AUTHOR,
    "DELETE /time-entries/{entry_id}": AUTHOR,
    "POST /time-entries/{entry_id}/stop": AUTHOR,
    "POST /time-entries/{entry_id}/split": AUTHOR,
    "GET /team/time": LEADS,
    "GET /team/time/submitted-weeks": LEADS,
    "POST /team/time/approve": TEAM_LEAD,
    "POST /team/time/return": TEAM_LEAD,
    "PUT /erp/teams": OFFICE,
    "PUT /erp/users": OFFICE,
    "PUT /erp/machines": OFFICE,
    "PUT /erp/rescue-points": OFFICE,
    "PUT /erp/orders": OFFICE,
    "GET /erp/orders": OFFICE,
    "GET /erp/progress": OFFICE,
    "GET /erp/media/{media_id}": OFFICE,
    "POST /erp/orders/{order_id}/documents": OFFICE,
    "DELETE /erp/documents/{document_id}": OFFICE,
    "GET /erp/time-entries": OFFICE,
    "POST /erp/time-entries/approve": OFFICE,
    "POST /erp/time-entries/return": OFFICE,
    "POST /erp/time-entries/stop": OFFICE,
    "POST /erp/time-entries/submit": OFFICE,
}
OUTCOMES_BY_EVENT = {"message:send": CREW, "message:read": CREW}


@pytest.fixture
async def tokens(scenario):
    users = (
        await create_user(team_id=scenario.lead.team_id),
        await create_lead(),
        scenario.inactive_lead,
    )
    access_tokens = [(await create_tokens(user)).access_token for user in users]
    return Callers(scenario.lead_tokens.access_token, *access_tokens, None, scenario.erp_key)


def build_payload(scenario, event):
    return {
        "message:send": build_message_body(scenario.order.id),
        "message:read": {"conversationId": str(scenario.order.id), "sequenceNumber": 1},
    }[event]


async def get_event_outcome(socket, event, payload):
    if not socket.client.connected:
        return (await socket.receive_event("connect_error"))["data"]["code"]
    acknowledgement = await socket.send_event(event, payload)
    return acknowledgement["error"]["code"] if "error" in acknowledgement else OK


def test_every_route_has_a_row():
    assert sorted(OUTCOMES_BY_ROUTE) == ROUTES


def test_every_socket_event_has_a_row():
    events = {event for handlers in get_socket_server().handlers.values() for event in handlers}

    assert events - {"connect", "disconnect"} == OUTCOMES_BY_EVENT.keys()


@pytest.mark.parametrize("route", OUTCOMES_BY_ROUTE)
async def test_route_answers_each_caller_as_its_row_says(
    client, scenario, tokens, disable_commits, route
):
    disable_commits()

    responses = [
        await send_request(client, route, build_sample_request(scenario, route), token)
        for token in tokens
    ]

    outcomes = [OK if response.is_success else response.json()["code"] for response in responses]
    assert Callers(*outcomes) == OUTCOMES_BY_ROUTE[route]


@pytest.mark.parametrize("caller", ["unassigned_worker", "other_teams_lead"])
async def test_no_route_shows_the_crews_texts_to_an_outsider(
    client, scenario, tokens, disable_commits, caller
):
    disable_commits()

    responses = {
        route: await send_request(
            client, route, build_sample_request(scenario, route), getattr(tokens, caller)
        )
        for route in ROUTES
    }

    assert [route for route in ROUTES if CREW_ONLY_TEXT in responses[route].text] == []


@pytest.mark.parametrize("event", OUTCOMES_BY_EVENT)
async def test_event_answers_each_caller_as_its_row_says(connect_socket, scenario, tokens, event):
    outcomes = [
        await get_event_outcome(await connect_socket(token), event, build_payload(scenario, event))
        for token in tokens
    ]

    assert Callers(*outcomes) == OUTCOMES_BY_EVENT[event]


@pytest.mark.parametrize("caller", ["unassigned_worker", "other_teams_lead"])
async def test_outsider_receives_no_event_of_the_crew(
    client, connect_socket, scenario, tokens, caller
):
    outsider = await connect_socket(getattr(tokens, caller))
    crew_lead = await connect_socket(tokens.crew_lead)

    for event in OUTCOMES_BY_EVENT:
        await crew_lead.send_event(event, build_payload(scenario, event))
    for route in ("POST /progress", "POST /time-entries", "POST /team/time/approve"):
        await send_request(client, route, build_sample_request(scenario, route), tokens.crew_lead)
    # Events arrive in order, so this broadcast marks the end.
    async with begin_transaction() as session:
        announce_change(session, "machines", None)

    assert await outsider.receive_event("sync:changed") == {"resource": "machines"}
    assert [name for name, queue in outsider.queues.items() if not queue.empty()] == []
