import pytest
from pydantic import ValidationError

from waldtakt.config import Settings


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "REDIS_URL", "JWT_SECRET", "STORAGE_DIRECTORY", "PUBLIC_URL"]
)
def test_required_setting_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings(_env_file=None)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", "hunter2" * 4),
        ("DATABASE_URL", "mysql://waldtakt:hunter2@localhost/waldtakt"),
        ("DATABASE_URL", "postgresql://waldtakt:hunter2@localhost"),
        ("REDIS_URL", "http://:hunter2@localhost"),
        ("PUBLIC_URL", "waldtakt.example.org"),
        ("TIME_ZONE", "Europe/Marburg"),
    ],
)
def test_invalid_setting_is_refused_without_showing_a_secret(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()) as error:
        Settings()

    assert "hunter2" not in str(error.value)


def test_cors_origins_are_separated_by_commas(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example.org, https://b.example.org")

    assert Settings().cors_origins == ["https://a.example.org", "https://b.example.org"]
