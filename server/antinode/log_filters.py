import logging

# Uvicorn's HTTP and WebSocket access lines start with this, and pass the client address first.
ACCESS_LINE_PREFIX = '%s - "'


def redact_client_address(record: logging.LogRecord) -> bool:
    if str(record.msg).startswith(ACCESS_LINE_PREFIX) and isinstance(record.args, tuple):
        record.args = ("client", *record.args[1:])
    return True


def install_log_filters() -> None:
    """Keep IP addresses out of the logs, where they would identify anonymous usage events."""
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(redact_client_address)
