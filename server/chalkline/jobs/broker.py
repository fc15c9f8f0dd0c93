"""The Celery configuration that the web process and the worker share."""

from enum import StrEnum, auto

from celery import Celery
from sqlalchemy import make_url

from chalkline.config import Settings

REDIS_TIMEOUT_SECONDS = 2


class TaskName(StrEnum):
    DELIVER_FEEDBACK = auto()
    RUN_IMPORT = auto()
    SEND_PASSWORD_RESET = auto()


def get_broker_url(settings: Settings) -> str:
    """Return BROKER_URL, or else a SQLite file beside the database."""
    if settings.broker_url:
        return settings.broker_url
    url = make_url(settings.database_url)
    database_path = url.database if url.get_backend_name() == "sqlite" else "chalkline.db"
    return f"sqla+sqlite:///{database_path}-broker"


def create_celery_app(settings: Settings) -> Celery:
    app = Celery("chalkline", broker=get_broker_url(settings), set_as_current=False)
    app.conf.update(
        task_default_queue=settings.broker_namespace,
        task_ignore_result=True,
        task_publish_retry=False,
        broker_connection_max_retries=None,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    if settings.redis_url:
        app.conf.broker_transport_options = {"socket_connect_timeout": REDIS_TIMEOUT_SECONDS}
    return app
