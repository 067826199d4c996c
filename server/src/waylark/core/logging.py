import logging

import structlog


def configure_logging(log_level: str) -> None:
    """Write the logs of this package and of its libraries to stderr, one JSON object a line."""
    shared_processors: list[structlog.typing.Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            *shared_processors,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(default=str),
            foreign_pre_chain=shared_processors,
        )
    )
    logging.basicConfig(level=log_level, handlers=[handler], force=True)
    # At INFO these log SMTP envelopes and request paths, which hold addresses and tokens.
    for logger_name in ("mail.log", "uvicorn.access"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
