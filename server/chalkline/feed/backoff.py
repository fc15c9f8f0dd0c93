import time
from dataclasses import dataclass

MAX_EXPONENT = 16


@dataclass
class Backoff:
    """Doubles the wait after each consecutive failure, from `initial_seconds` up to `max_seconds`."""

    initial_seconds: float
    max_seconds: float
    failure_count: int = 0
    retry_at: float = 0

    def is_waiting(self) -> bool:
        return time.monotonic() < self.retry_at

    def record_failure(self) -> None:
        wait_seconds = self.initial_seconds * 2 ** min(self.failure_count, MAX_EXPONENT)
        self.retry_at = time.monotonic() + min(wait_seconds, self.max_seconds)
        self.failure_count += 1

    def reset(self) -> None:
        self.failure_count = 0
        self.retry_at = 0
