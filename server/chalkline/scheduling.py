"""Repeated and background tasks that end with the application's lifespan."""

import asyncio
import logging
from collections.abc import Callable, Coroutine
from typing import Any, TypeVar

from fastapi_utils.tasks import repeat_every

logger = logging.getLogger(__name__)

STOP_GRACE_SECONDS = 0.5

Result = TypeVar("Result")


class Scheduler:
    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[Any]] = set()
        self._repetitions: set[asyncio.Task[Any]] = set()
        self._is_stopped = False

    def start_task(self, coroutine: Coroutine[Any, Any, Result]) -> asyncio.Task[Result]:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)
        return task

    async def repeat_job(self, job: Callable[[], Coroutine[Any, Any, object]], interval_seconds: float) -> None:
        """Start `job` now and every `interval_seconds`, unless it is still running. An exception is logged."""
        current_run: asyncio.Task[None] | None = None

        async def run_job() -> None:
            try:
                await job()
            except Exception:
                logger.exception("Repeated job %s failed", job.__qualname__)

        # repeat_every sleeps after its function returns, so awaiting the job there would lengthen the interval.
        @repeat_every(seconds=interval_seconds)
        async def start_run() -> None:
            nonlocal current_run
            if self._is_stopped:
                raise asyncio.CancelledError
            # repeat_every does not return its task, so the task registers itself for stop().
            if task := asyncio.current_task():
                self._repetitions.add(task)
            if current_run is None or current_run.done():
                current_run = self.start_task(run_job())

        await start_run()

    async def stop(self) -> None:
        """Let running tasks finish briefly first, because cancelling a query leaves its connection unusable."""
        self._is_stopped = True
        for repetition in self._repetitions:
            repetition.cancel()
        if self._tasks:
            await asyncio.wait(self._tasks, timeout=STOP_GRACE_SECONDS)
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._repetitions, *self._tasks, return_exceptions=True)
