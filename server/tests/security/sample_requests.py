"""A request per route that succeeds for the scenario's lead or, under /erp, for the ERP key."""

import json
from dataclasses import dataclass, field
from uuid import uuid4

from tests.factories import PASSWORD, build_headers
from tests.field_factories import build_progress_body
from tests.images import build_image

NEW_PASSWORD = "Harvester2027"
WEEK = "2027-W02"
POSITION = {"lat": 50.8, "lng": 8.7}
ORDER_FIELDS = {
    "title": "Windwurf",
    "client": "Forstamt",
    "description": "Abteilung 12",
    "locationName": "Burgwald",
    "species": "Fichte",
    "plannedVolumeM3": 200,
    "plannedAreaHa": 2.5,
    "dueDate": "2027-03-31",
    "meetingPoint": POSITION,
}


@dataclass(frozen=True)
class SampleRequest:
    path_parameters: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: object = None
    form: dict | None = None
    files: dict | None = None


async def send_request(client, route, request, token):
    method, path = route.split()
    headers = build_headers(token) if token else {}
    content = None
    if request.body is not None:
        # The encoder of httpx refuses NaN and lone surrogates.
        content = json.dumps(request.body, default=str)
        headers["Content-Type"] = "application/json"
    return await client.request(
        method,
        path.format(**request.path_parameters),
        params=request.query,
        content=content,
        data=request.form,
        files=request.files,
        headers=headers,
    )


def build_account_requests(scenario):
    refresh_token = {"refreshToken": scenario.lead_tokens.refresh_token}
    link = {"token": scenario.password_link.rpartition("/")[2]}
    return {
        "POST /auth/login": SampleRequest(
            body={"email": scenario.lead.email, "password": PASSWORD}
        ),
        "POST /auth/refresh": SampleRequest(body=refresh_token),
        "POST /auth/logout": SampleRequest(body=refresh_token),
        "POST /auth/reset": SampleRequest(body={"email": scenario.lead.email}),
        "GET /auth/reset/{token}": SampleRequest(link),
        "POST /auth/reset/{token}": SampleRequest(
            link, form={"newPassword": NEW_PASSWORD, "repeatedPassword": NEW_PASSWORD}
        ),
        "POST /auth/password": SampleRequest(
            body={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
        ),
        "PATCH /me": SampleRequest(
            body={"mutationId": uuid4(), "emergencyContact": "Eva", "language": "en"}
        ),
    }


def build_order_requests(scenario):
    order = {"order_id": scenario.order.id}
    fields = ORDER_FIELDS | {"assigneeIds": [scenario.worker.id]}
    return {
        "GET /orders": SampleRequest(query={"since": "1:1:"}),
        "POST /orders": SampleRequest(body=fields | {"id": uuid4()}),
        "PATCH /orders/{order_id}": SampleRequest(
            order, body=fields | {"rev": "1", "mutationId": uuid4(), "status": "paused"}
        ),
        "GET /orders/{order_id}/progress": SampleRequest(order),
        "GET /orders/{order_id}/documents": SampleRequest(order),
        "GET /orders/{order_id}/map": SampleRequest(order),
        "POST /progress": SampleRequest(
            body=build_progress_body(
                scenario.order,
                volumeM3=12.5,
                areaHa=0.5,
                photoUrls=[scenario.photo_url],
                location=POSITION | {"accuracyM": 5},
            )
        ),
        "POST /progress/{entry_id}/void": SampleRequest(
            {"entry_id": scenario.progress.id}, body={"reason": "Tippfehler"}
        ),
        "POST /media": SampleRequest(
            form={"id": str(uuid4())}, files={"file": ("photo.jpg", build_image())}
        ),
        "GET /media/{media_id}": SampleRequest({"media_id": scenario.progress.photo_ids[0]}),
        "GET /documents/{document_id}": SampleRequest({"document_id": scenario.document.id}),
        "GET /tiles/{z}/{x}/{y}": SampleRequest({"z": 0, "x": 0, "y": 0}),
        "POST /conversations": SampleRequest(body={"userId": scenario.worker.id}),
        "GET /conversations/{conversation_id}/messages": SampleRequest(
            {"conversation_id": scenario.order.id},
            query={"afterSequenceNumber": 0, "beforeSequenceNumber": 9, "limit": 9},
        ),
    }


def build_time_requests(scenario):
    draft = {"entry_id": scenario.draft_entry.id}
    mutation = {"mutationId": uuid4()}
    machine = {"orderId": scenario.order.id, "machineId": scenario.machine.id}
    interval = {"start": "2027-01-12T07:00:00Z", "end": "2027-01-12T11:00:00Z", "breakMin": 30}
    fields = machine | interval | {"type": "machine"}
    split = {
        "machineEntryId": uuid4(),
        "trailingEntryId": uuid4(),
        "start": "2027-01-11T08:00:00Z",
        "end": "2027-01-11T09:00:00Z",
    }
    approval = SampleRequest(body={"entryIds": [scenario.submitted_entry.id]})
    return_request = SampleRequest(body=approval.body | {"comment": "Pause fehlt"})
    inactive_user = {"personnelNumber": scenario.inactive_lead.personnel_number}
    return {
        "GET /time-entries": SampleRequest(query={"week": WEEK}),
        "POST /time-entries": SampleRequest(body=fields | {"id": uuid4()}),
        "PATCH /time-entries/{entry_id}": SampleRequest(draft, body=mutation | fields),
        "DELETE /time-entries/{entry_id}": SampleRequest(draft),
        "POST /time-entries/{entry_id}/stop": SampleRequest(
            {"entry_id": scenario.timer.id}, body=mutation | interval
        ),
        "POST /time-entries/{entry_id}/split": SampleRequest(
            draft, body=mutation | machine | split
        ),
        "POST /time-entries/submit-week": SampleRequest(
            body=mutation | {"week": WEEK, "entryIds": [scenario.draft_entry.id]}
        ),
        "GET /team/time": SampleRequest(query={"week": WEEK}),
        "GET /team/time/submitted-weeks": SampleRequest(),
        "POST /team/time/approve": approval,
        "POST /team/time/return": return_request,
        "GET /erp/time-entries": SampleRequest(
            query={"startDate": "2027-01-01", "endDate": "2027-01-31", "status": "submitted"}
        ),
        "POST /erp/time-entries/approve": approval,
        "POST /erp/time-entries/return": return_request,
        "POST /erp/time-entries/stop": SampleRequest(
            body=inactive_user | {"end": interval["end"], "breakMin": 30}
        ),
        "POST /erp/time-entries/submit": SampleRequest(body=inactive_user),
    }


def build_erp_requests(scenario):
    user = {
        "personnelNumber": "P-1",
        "email": "neu@example.org",
        "displayName": "Neu",
        "role": "worker",
        "teamName": "Rotte Nord",
        "phone": "0170 1234567",
        "dailyTargetMin": 480,
        "password": NEW_PASSWORD,
    }
    order = ORDER_FIELDS | {
        "number": scenario.order.number,
        "assigneePersonnelNumbers": [scenario.worker.personnel_number],
        "boundary": {"type": "Polygon", "coordinates": [[[8, 50], [9, 50], [9, 51], [8, 50]]]},
    }
    page = SampleRequest(query={"since": "1:1:", "limit": 9})
    return {
        "PUT /erp/teams": SampleRequest(body=[{"name": "Rotte Nord"}]),
        "PUT /erp/users": SampleRequest(body=[user]),
        "PUT /erp/machines": SampleRequest(body=[{"name": "Ponsse", "kind": "Forwarder"}]),
        "PUT /erp/orders": SampleRequest(body=[order]),
        "PUT /erp/rescue-points": SampleRequest(
            body=[POSITION | {"number": "MR-1", "description": "Schranke"}]
        ),
        "GET /erp/orders": page,
        "GET /erp/progress": page,
        "GET /erp/media/{media_id}": SampleRequest({"media_id": scenario.progress.photo_ids[0]}),
        "POST /erp/orders/{order_id}/documents": SampleRequest(
            {"order_id": scenario.order.id}, files={"file": ("Karte.pdf", b"%PDF-1.7")}
        ),
        "DELETE /erp/documents/{document_id}": SampleRequest({"document_id": scenario.document.id}),
    }


def build_sample_request(scenario, route):
    """A route without an entry takes no input."""
    requests = (
        build_account_requests(scenario)
        | build_order_requests(scenario)
        | build_time_requests(scenario)
        | build_erp_requests(scenario)
    )
    return requests.get(route, SampleRequest())


def get_permitted_token(scenario, route):
    return scenario.erp_key if " /erp/" in route else scenario.lead_tokens.access_token
