"""The Celery application: `celery -A waldtakt.celery_app worker` and `... beat`."""

from typing import Any

from celery import Celery
from celery.schedules import crontab

from waldtakt.config import get_settings

BROKER_TIMEOUT_SECONDS = 2


def build_celery_config() -> dict[str, Any]:
    settings = get_settings()
    return {
        "broker_url": settings.redis_url,
        "broker_transport_options": {
            "global_keyprefix": settings.redis_prefix,
            # A request that enqueues a task must fail quickly while Redis is down.
            "max_retries": 0,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        "task_publish_retry_policy": {"max_retries": 1},
        # A worker waits for Redis without limit.
        "broker_connection_max_retries": None,
        "broker_connection_retry_on_startup": True,
        "task_acks_late": True,
        "task_ignore_result": True,
        "timezone": settings.time_zone.key,
        # The default scheduler writes a state file, which a daily crontab does not need.
        "beat_scheduler": "celery.beat:Scheduler",
        "beat_schedule": {
            "cleanup": {
                "task": "waldtakt.cleanup.run_cleanup",
                "schedule": crontab(hour=3, minute=15),
            }
        },
    }


app = Celery("waldtakt", include=["waldtakt.accounts.mail_tasks", "waldtakt.cleanup"])
# Read on first use, so that importing a task needs no settings.
app.add_defaults(build_celery_config)
