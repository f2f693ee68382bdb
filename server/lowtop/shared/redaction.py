"""Removes personal data from the free text of a log event."""

import re

from structlog.typing import EventDict, WrappedLogger

# Messages of libraries, such as PostgreSQL's "Key (email)=(...)", quote the values that failed.
FREE_TEXT_FIELDS = ("exception", "error", "reason")
SENSITIVE_PATTERN = re.compile(
    "|".join(
        (
            r"(?<=DETAIL:  ).*",
            r"\w[\w.%+'-]{0,63}@[\w-]+\.[\w.-]+",  # e-mail address
            r"eyJ[\w-]+\.[\w-]+\.[\w-]*",  # JWT
            r"[0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}",  # device id
            r"(?<=token=)[^\s&'\"]+",
            r"\b(?=[\w-]{0,42}[0-9A-Z])[\w-]{43,}",  # random token or hash
        )
    )
)


def redact_personal_data(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    for field in FREE_TEXT_FIELDS:
        if isinstance(text := event.get(field), str):
            event[field] = SENSITIVE_PATTERN.sub("[redacted]", text)
    return event
