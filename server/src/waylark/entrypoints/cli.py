"""The `waylark` command. Each subcommand imports only what its process needs."""

import json
from pathlib import Path
from typing import Annotated

import typer

cli = typer.Typer(help="Run and administer the Waylark server.", pretty_exceptions_enable=False)


@cli.command("api")
def run_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve HTTP, Socket.IO and MCP."""
    import uvicorn

    uvicorn.run(
        "waylark.entrypoints.api:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        timeout_graceful_shutdown=20,
    )


@cli.command("smtp")
def run_smtp() -> None:
    """Receive forwarded email."""
    from waylark.entrypoints.runtime import create_production_runtime
    from waylark.entrypoints.smtp import run_smtp_server

    run_smtp_server(create_production_runtime())


@cli.command("worker")
def run_worker(concurrency: int = 4, queues: str = "default,price_watch") -> None:
    """Run background tasks."""
    from waylark.entrypoints.runtime import create_production_runtime
    from waylark.entrypoints.worker import create_worker

    celery = create_worker(create_production_runtime())
    celery.start(["--quiet", "worker", f"--concurrency={concurrency}", f"--queues={queues}"])


@cli.command("beat")
def run_beat() -> None:
    """Trigger the periodic scans. Run one instance."""
    from waylark.entrypoints.runtime import create_production_runtime
    from waylark.entrypoints.worker import create_worker

    runtime = create_production_runtime()
    runtime.settings.storage_directory.mkdir(parents=True, exist_ok=True)
    schedule_path = runtime.settings.storage_directory / "beat-schedule"
    create_worker(runtime).start(["--quiet", "beat", f"--schedule={schedule_path}"])


@cli.command("migrate")
def run_migrations() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    from waylark.core.database import create_database_engine
    from waylark.core.migrations import migrate_database
    from waylark.core.settings import DatabaseSettings

    migrate_database(create_database_engine(DatabaseSettings()))


@cli.command("parse-email")
def parse_emails(paths: Annotated[list[Path], typer.Argument(metavar="FILE...")]) -> None:
    """Print the plans in each email as one line of JSON. Needs no database."""
    from waylark.features.email_parsing.command import print_parsed_emails

    print_parsed_emails(paths)


@cli.command("openapi")
def print_openapi() -> None:
    """Print the API's OpenAPI description."""
    from waylark.entrypoints.api import create_api

    print(json.dumps(create_api().openapi(), indent=2))


def main() -> None:
    cli()
