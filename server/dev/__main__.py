"""Run the server with fake integrations until Ctrl-C, SIGTERM or the exit of one process."""

import argparse
import json
import os
import signal
import sys
import time
from types import FrameType

from dev.stack import (
    LOOPBACK_HOST,
    POLL_INTERVAL_SECONDS,
    PROCESS_NAMES,
    delete_dev_data,
    run_dev_stack,
    run_temporary_stack,
)
from dev.stack_settings import StackError

STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    mode = parser.add_mutually_exclusive_group()
    mode.add_argument("--temporary", action="store_true", help="use free ports and empty data")
    mode.add_argument("--reset", action="store_true", help="delete the data and seed it again")
    parser.add_argument("--only", nargs="+", choices=PROCESS_NAMES, default=PROCESS_NAMES)
    parser.add_argument("--host", default=LOOPBACK_HOST, help="this computer's LAN address")
    parser.add_argument("--parent-pid", type=int, help="stop when this parent process exits")
    return parser.parse_args()


def handle_stop_signal(_signal_number: int, _frame: FrameType | None) -> None:
    # Ctrl-C reaches this process twice, from the terminal and from the parent. The second signal
    # must not interrupt the cleanup.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, lambda *_arguments: None)
    sys.exit(0)


def run_stack(arguments: argparse.Namespace) -> None:
    if arguments.reset:
        delete_dev_data()
    with (
        run_temporary_stack(arguments.only)
        if arguments.temporary
        else run_dev_stack(arguments.only, arguments.host)
    ) as stack:
        addresses = {"apiUrl": stack.api_url, "smtpPort": stack.smtp_port}
        print(json.dumps({**addresses, "environment": stack.environment}), flush=True)
        while arguments.parent_pid in (None, os.getppid()):
            stack.check_processes()
            time.sleep(POLL_INTERVAL_SECONDS)


def main() -> None:
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, handle_stop_signal)
    try:
        run_stack(parse_arguments())
    except StackError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
