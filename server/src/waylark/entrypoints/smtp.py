from aiosmtpd.controller import Controller

from waylark.features.common.runtime import Runtime


def create_smtp_server(runtime: Runtime) -> Controller:
    return Controller(
        object(), hostname=runtime.settings.smtp_host, port=runtime.settings.smtp_port
    )


def run_smtp_server(runtime: Runtime) -> None:
    """Serve until SIGINT or SIGTERM."""
    import signal

    signals = {signal.SIGINT, signal.SIGTERM}
    signal.pthread_sigmask(signal.SIG_BLOCK, signals)
    server = create_smtp_server(runtime)
    server.start()
    signal.sigwait(signals)
    server.stop()
