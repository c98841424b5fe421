from fastapi.routing import iter_route_contexts

from waldtakt.main import create_api

# Such as "GET /orders/{order_id}/map", including the routes that the OpenAPI file omits.
ROUTES = sorted(
    f"{method} {route.path}"
    for route in iter_route_contexts(create_api().routes)
    for method in route.methods - {"HEAD"}
)
