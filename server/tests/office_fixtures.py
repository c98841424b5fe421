"""Fixtures that act as the office: through the ERP API or the CLI."""

import asyncio

import httpx
import pytest
from typer.testing import CliRunner

from tests.factories import build_headers
from waldtakt.cli import app as cli_app
from waldtakt.erp.keys import create_key
from waldtakt.transactions import begin_transaction


@pytest.fixture
async def erp(app):
    """An HTTP client for the routes under /erp, with a key named "Büro"."""
    async with begin_transaction() as session:
        headers = build_headers(await create_key(session, "Büro"))
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://test/erp", headers=headers
    ) as client:
        yield client


@pytest.fixture
def run_cli():
    """Runs `waldtakt`. An exception that would print a traceback fails the test."""

    async def run_command(*arguments, stdin=None):
        # A command starts its own event loop.
        return await asyncio.to_thread(
            CliRunner().invoke, cli_app, list(map(str, arguments)), stdin, catch_exceptions=False
        )

    return run_command
