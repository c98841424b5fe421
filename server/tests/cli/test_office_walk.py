"""Runs the commands of docs/office.md, as they are written there."""

import re
import shlex
from pathlib import Path
from uuid import uuid4

from tests.erp.files import read_exported_csv
from tests.factories import PASSWORD, build_headers

DOCS_DIRECTORY = Path(__file__).parents[3] / "docs"
BOOKINGS = [
    {"start": "2027-01-04T07:00:00+01:00", "end": "2027-01-04T16:10:00+01:00", "breakMin": 45},
    {"start": "2027-01-05T06:30:00+01:00", "end": "2027-01-05T12:07:00+01:00", "breakMin": 0},
]


def read_documented_steps():
    """Returns the commands before and after the step in which the worker books hours."""
    walk = (DOCS_DIRECTORY / "office.md").read_text("utf-8").split("\n## ")[1]
    return [
        re.findall(r"^ +waldtakt (.+)$", part, re.MULTILINE)
        for part in walk.split("Start `waldtakt serve`")
    ]


async def run_commands(run_cli, commands):
    for command in commands:
        result = await run_cli(*shlex.split(command), stdin=PASSWORD)
        assert (result.exit_code, result.stderr) == (0, ""), command


async def book_and_submit_week(client):
    credentials = {"email": "jonas.weiss@example.org", "password": PASSWORD}
    login = (await client.post("/auth/login", json=credentials)).json()
    client.headers.update(build_headers(login["accessToken"]))
    [order] = (await client.get("/orders")).json()["orders"]
    entries = [
        booking | {"id": str(uuid4()), "orderId": order["id"], "type": "work"}
        for booking in BOOKINGS
    ]
    for entry in entries:
        await client.post("/time-entries", json=entry)
    submission = {
        "mutationId": str(uuid4()),
        "week": "2027-W01",
        "entryIds": [entry["id"] for entry in entries],
    }
    return (await client.post("/time-entries/submit-week", json=submission)).json()


async def test_documented_walk_exports_the_booked_minutes(client, run_cli, tmp_path, monkeypatch):
    (tmp_path / "docs").symlink_to(DOCS_DIRECTORY)
    monkeypatch.chdir(tmp_path)
    setup_commands, payroll_commands = read_documented_steps()

    await run_commands(run_cli, setup_commands)
    booked = await book_and_submit_week(client)
    await run_commands(run_cli, payroll_commands)

    exported_minutes = [int(row["durationMin"]) for row in read_exported_csv(tmp_path / "time.csv")]
    assert exported_minutes == [entry["durationMin"] for entry in booked] == [505, 337]
    assert (tmp_path / "lodas.txt").read_text().endswith("1;01/01/2027;14,03;01;100;42;\n")
