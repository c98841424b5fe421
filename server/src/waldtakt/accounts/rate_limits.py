"""Rate limits of the routes that take a password or send a mail.

No limit counts by e-mail address alone: anyone who knows the address could then use it up and
lock its owner out.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from ipaddress import ip_network
from uuid import UUID

from fastapi import Request

from waldtakt.errors import ApiError, ErrorCode
from waldtakt.rate_limiter import RateLimit, add_to_shared_window, enforce_shared_limit

SIGN_IN_PER_ACCOUNT = RateLimit("sign-in-per-account", max_count=10, window_seconds=15 * 60)
SIGN_IN_PER_NETWORK = RateLimit("sign-in-per-network", max_count=100, window_seconds=15 * 60)
RESET_PER_ACCOUNT = RateLimit("reset-per-account", max_count=5, window_seconds=60 * 60)
RESET_PER_NETWORK = RateLimit("reset-per-network", max_count=30, window_seconds=60 * 60)
PASSWORD_CHANGE = RateLimit("password-change", max_count=10, window_seconds=15 * 60)


def get_client_network(request: Request) -> str:
    """Return the IPv4 address, or the /64 network that one IPv6 subscriber controls."""
    host = request.client.host.removeprefix("::ffff:") if request.client else ""
    try:
        return str(ip_network(f"{host}/64", strict=False))
    except ValueError:
        return host


@asynccontextmanager
async def limit_sign_in(request: Request, email: str) -> AsyncIterator[None]:
    """Limit wrong guesses. Counting first and subtracting afterwards also bounds parallel ones."""
    network = get_client_network(request)
    # The narrower limit comes first, so that one person's retries do not block their network.
    counters = [(SIGN_IN_PER_ACCOUNT, f"{network} {email}"), (SIGN_IN_PER_NETWORK, network)]
    for limit, subject in counters:
        await enforce_shared_limit(limit, subject)
    is_wrong_guess = False
    try:
        yield
    except ApiError as error:
        is_wrong_guess = error.code == ErrorCode.SIGN_IN_FAILED
        raise
    finally:
        if not is_wrong_guess:
            for limit, subject in counters:
                await add_to_shared_window(limit, subject, -1)


async def limit_reset_request(request: Request, email: str) -> None:
    network = get_client_network(request)
    await enforce_shared_limit(RESET_PER_ACCOUNT, f"{network} {email}")
    await enforce_shared_limit(RESET_PER_NETWORK, network)


async def limit_password_change(session_id: UUID) -> None:
    """Count per session, so that the finder of a lost phone cannot block the owner's change."""
    await enforce_shared_limit(PASSWORD_CHANGE, str(session_id))
