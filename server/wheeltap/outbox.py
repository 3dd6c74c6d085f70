"""The retry loop shared by the two outboxes, deliveries and mail."""

import logging
from collections.abc import Callable, Iterator
from datetime import datetime, timedelta
from typing import Self

from sqlalchemy import select
from sqlalchemy.orm import Mapped, mapped_column

from wheeltap.database import Model, db, get_current_time
from wheeltap.gateways.errors import GatewayError

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=10)
FAILING_RUN_TIME_LIMIT = timedelta(seconds=2)


class OutboxEntry(Model):
    __abstract__ = True

    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null once the entry needs no further attempt.
    next_attempt_at: Mapped[datetime | None] = mapped_column(default=get_current_time, index=True)
    last_error: Mapped[str | None]

    @classmethod
    def process_due(cls, send_entry: Callable[[Self], None]) -> Iterator[Self]:
        """Call `send_entry` on each due entry, and yield it once its success is committed.

        A failure after FAILING_RUN_TIME_LIMIT ends the run, so an unresponsive system costs one
        timeout a run, not one an entry. An earlier failure does not delay the other entries.
        """
        deadline = get_current_time() + FAILING_RUN_TIME_LIMIT
        while entry := cls._lock_next_due():
            try:
                send_entry(entry)
            # A defect in one entry must not keep it at the head of the queue.
            except Exception as error:
                entry._schedule_retry(error)
                db.session.commit()
                if get_current_time() >= deadline:
                    return
                continue
            entry.attempt_count += 1
            entry.next_attempt_at = None
            entry.last_error = None
            db.session.commit()
            yield entry

    @classmethod
    def _lock_next_due(cls) -> Self | None:
        """Lock one due entry until the transaction ends, which a worker's death also causes."""
        return db.session.scalar(
            select(cls)
            .where(cls.next_attempt_at <= get_current_time())
            .order_by(cls.attempt_count, cls.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )

    def _schedule_retry(self, error: Exception) -> None:
        delay = FIRST_RETRY_DELAY * 2 ** min(self.attempt_count, 10)
        self.attempt_count += 1
        self.next_attempt_at = get_current_time() + min(delay, MAX_RETRY_DELAY)
        self.last_error = str(error)
        logger.warning(
            "An outbox entry will be retried: %s",
            error,
            exc_info=not isinstance(error, GatewayError),
            extra={"outbox": self.__tablename__, "attempt_count": self.attempt_count},
        )
