"""A limit on total time. HTTP clients limit each read, which a slow response never exceeds."""

from collections.abc import Iterator
from contextlib import contextmanager

import gevent


@contextmanager
def enforce_deadline(seconds: float) -> Iterator[None]:
    """Raise TimeoutError after `seconds`. Only I/O that gevent has patched is interrupted."""
    # gevent.Timeout is a BaseException, so no library's `except Exception` can swallow it.
    timeout = gevent.Timeout(seconds)
    try:
        with timeout:
            yield
    except gevent.Timeout as raised_timeout:
        if raised_timeout is not timeout:
            raise
        raise TimeoutError(f"The deadline of {seconds} s passed.") from None
