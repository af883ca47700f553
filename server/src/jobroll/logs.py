"""One JSON object a line on standard output, from Jobroll and from its libraries."""

import logging
import sys

import structlog
from structlog.typing import Processor

UVICORN_LIFECYCLE_MODULES = {"config", "multiprocess", "server"}
SHARED_PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    structlog.processors.format_exc_info,
]


def is_lifecycle_or_warning(record: logging.LogRecord) -> bool:
    is_lifecycle = record.levelno == logging.INFO and record.module in UVICORN_LIFECYCLE_MODULES
    return is_lifecycle or record.levelno >= logging.WARNING


def configure_logging(log_level: str) -> None:
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*SHARED_PROCESSORS, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(log_level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    library_handler = logging.StreamHandler(sys.stdout)
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=SHARED_PROCESSORS)
    )
    # Below WARNING, libraries log URLs and WebSocket frames, which hold link ids and tokens.
    logging.basicConfig(level=logging.WARNING, handlers=[library_handler], force=True)
    # The exception is uvicorn's report of its listening address, workers and shutdown.
    uvicorn_logger = logging.getLogger("uvicorn.error")
    uvicorn_logger.setLevel(log_level)
    uvicorn_logger.addFilter(is_lifecycle_or_warning)
