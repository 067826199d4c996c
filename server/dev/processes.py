"""Run one process with fake integrations: `python -m dev.processes NAME`.

Settings come from the environment. Each function imports only what its process needs.
"""

import os
import re
import sys
import warnings
from contextlib import suppress
from urllib.parse import urlsplit

from dev.integrations import create_dev_runtime
from waylark.core.logging import configure_logging
from waylark.core.settings import Settings
from waylark.features.common.runtime import Runtime

DEFAULT_WORKER_CONCURRENCY = "2"


def run_api(runtime: Runtime) -> None:
    import uvicorn
    from fastapi.middleware.cors import CORSMiddleware

    from dev.routes import router
    from waylark.entrypoints.api import create_app

    app = create_app(runtime)
    app.include_router(router)
    # The browser preview is served from another port of this computer.
    public_host = re.escape(urlsplit(runtime.settings.public_url).hostname or "localhost")
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=rf"http://(localhost|127\.0\.0\.1|{public_host})(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    uvicorn.run(
        app,
        host=os.environ["API_HOST"],
        port=int(os.environ["API_PORT"]),
        log_config=None,
        access_log=False,
        timeout_graceful_shutdown=2,
    )


def run_smtp(runtime: Runtime) -> None:
    from waylark.entrypoints.smtp import run_smtp_server

    run_smtp_server(runtime)


def run_worker(runtime: Runtime) -> None:
    from waylark.entrypoints.worker import create_worker

    # CI containers run as root.
    warnings.filterwarnings("ignore", "You're running the worker with superuser privileges")
    concurrency = os.environ.get("WORKER_CONCURRENCY", DEFAULT_WORKER_CONCURRENCY)
    create_worker(runtime).start(
        [
            "--quiet",
            "worker",
            f"--concurrency={concurrency}",
            "--queues=default,price_watch",
            # These look for other workers at start-up, and a stack has only one.
            "--without-gossip",
            "--without-mingle",
        ]
    )


def run_beat(runtime: Runtime) -> None:
    from waylark.entrypoints.worker import create_worker

    schedule_path = runtime.settings.storage_directory / "beat-schedule"
    create_worker(runtime).start(["--quiet", "beat", f"--schedule={schedule_path}"])


def run_seed(runtime: Runtime) -> None:
    from dev.seed import seed_database

    seed_database(runtime)


RUNNERS = {
    "api": run_api,
    "smtp": run_smtp,
    "worker": run_worker,
    "beat": run_beat,
    "seed": run_seed,
}


def main() -> None:
    settings = Settings()
    configure_logging(settings.log_level)
    with suppress(KeyboardInterrupt):
        RUNNERS[sys.argv[1]](create_dev_runtime(settings))


if __name__ == "__main__":
    main()
