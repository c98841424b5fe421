from uuid import uuid4

from tests.factories import sign_in


def build_order_body(**fields):
    return {
        "id": str(uuid4()),
        "title": "Käferholz Abt. 12",
        "client": "Forstamt Burgwald",
        "description": "",
        "dueDate": "2027-03-31",
        "assigneeIds": [],
    } | fields


async def post_order(client, user, /, **fields):
    body = build_order_body(**fields)
    return await client.post("/orders", json=body, headers=await sign_in(user))


async def patch_order(client, user, order, /, **fields):
    body = {"rev": str(order.rev), "mutationId": str(uuid4())} | fields
    return await client.patch(f"/orders/{order.id}", json=body, headers=await sign_in(user))


async def get_delta(client, user, since=None):
    parameters = {"since": since} if since else {}
    return (await client.get("/orders", params=parameters, headers=await sign_in(user))).json()
