import subprocess
import sys

import pytest

from waldtakt.config import get_settings


@pytest.fixture
def set_setting(monkeypatch):
    def set_variable(name, value):
        monkeypatch.setenv(name, value)
        get_settings.cache_clear()

    yield set_variable
    monkeypatch.undo()
    get_settings.cache_clear()


def test_server_process_loads_no_import_library():
    code = "import sys, waldtakt.cli, waldtakt.main; print(*sys.modules)"

    modules = subprocess.check_output([sys.executable, "-c", code], text=True).split()

    assert {"pyogrio", "pyproj", "openpyxl"}.isdisjoint(modules)


async def test_invalid_setting_is_one_line(run_cli, set_setting):
    set_setting("JWT_SECRET", "short")

    result = await run_cli("serve")

    assert result.stderr == "Error: setting JWT_SECRET: must be at least 32 bytes long\n"


async def test_missing_database_is_one_line(run_cli, set_setting, database_url):
    set_setting("DATABASE_URL", f"{database_url}_missing")

    result = await run_cli("db", "upgrade")

    [line] = result.stderr.splitlines()
    assert line.startswith("Error: The database of DATABASE_URL failed")
