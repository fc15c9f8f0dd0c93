import gc
import logging
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel

from chalkline import health
from chalkline.accounts.router import router as accounts_router
from chalkline.config import Settings, load_settings
from chalkline.database import open_database
from chalkline.errors import ERROR_RESPONSES, add_error_handlers
from chalkline.facts.router import router as facts_router
from chalkline.feed.lag import router as feed_lag_router
from chalkline.feed.on_demand import OnDemandBackfill
from chalkline.feed.service import poll_feed
from chalkline.feedback.models import FeedbackRow
from chalkline.feedback.router import router as feedback_router
from chalkline.imports.models import ImportRow
from chalkline.imports.router import router as imports_router
from chalkline.jobs.broker import TaskName
from chalkline.jobs.models import JobRow
from chalkline.jobs.queue import JobQueue
from chalkline.live.hub import LiveHub
from chalkline.live.limits import ConnectionLimiter
from chalkline.live.router import router as live_router
from chalkline.matches.changes import CHECK_INTERVAL_SECONDS, ChangeWatcher
from chalkline.matches.response_cache import ResponseCache, ResponseCacheMiddleware
from chalkline.matches.router import router as matches_router
from chalkline.rate_limits import RateLimiter
from chalkline.scheduling import Scheduler
from chalkline.schema_version import check_schema_version
from chalkline.support.router import router as support_router

BYTES_PER_MEGABYTE = 1024 * 1024
# A full collection pauses a worker with 2,000 sockets for about half a second. Python 3.11's threshold is 700.
GC_ALLOCATION_THRESHOLD = 10_000
JOB_TABLES: dict[TaskName, type[JobRow]] = {TaskName.DELIVER_FEEDBACK: FeedbackRow, TaskName.RUN_IMPORT: ImportRow}


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with AsyncExitStack() as stack:
        session_factory = await stack.enter_async_context(open_database(settings.database_url))
        await check_schema_version(session_factory)
        scheduler = Scheduler()
        stack.push_async_callback(scheduler.stop)

        watcher = ChangeWatcher(session_factory)
        await watcher.load_latest_revision()
        await scheduler.repeat_job(watcher.check_for_changes, CHECK_INTERVAL_SECONDS)

        job_queue = JobQueue(settings, session_factory, JOB_TABLES)
        await scheduler.repeat_job(job_queue.enqueue_due_jobs, settings.job_retry_seconds)

        synchronizer = None
        if settings.feed_url:
            synchronizer = await stack.enter_async_context(poll_feed(settings, session_factory, watcher))
        backfill = OnDemandBackfill(synchronizer)
        live_hub = LiveHub(session_factory, backfill, scheduler, settings.socket_heartbeat_seconds)
        watcher.add_listener(live_hub.notify_change)

        app.state.job_queue = job_queue
        app.state.rate_limiter = RateLimiter(settings)
        app.state.backfill = backfill
        app.state.live_hub = live_hub
        app.state.connection_limiter = ConnectionLimiter(
            settings.socket_max_connections, settings.socket_max_connections_per_address
        )
        app.state.session_factory = session_factory
        app.state.change_watcher = watcher
        app.state.response_cache = ResponseCache(
            session_factory, watcher, settings.response_cache_megabytes * BYTES_PER_MEGABYTE
        )
        yield


def create_app(settings: Settings) -> FastAPI:
    app = FastAPI(
        title="Chalkline",
        version="1.0.0",
        lifespan=run_services,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    app.state.settings = settings
    add_error_handlers(app)
    app.add_middleware(ResponseCacheMiddleware)
    # No route uses cookies, so another origin gains nothing that it could not request directly.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["GET", "HEAD", "POST"], expose_headers=["Retry-After"]
    )
    app.include_router(matches_router)
    app.include_router(live_router)
    app.include_router(facts_router)
    app.include_router(health.router)
    app.include_router(feedback_router)
    app.include_router(accounts_router)
    app.include_router(imports_router)
    app.include_router(feed_lag_router)
    app.include_router(support_router)
    return app


gc.set_threshold(GC_ALLOCATION_THRESHOLD)
logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
app = create_app(load_settings())
