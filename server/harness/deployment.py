"""The production processes, with a database and a Redis of their own."""

import os
import signal
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager
from pathlib import Path

from harness.company import Company
from harness.environment import build_environment, create_database
from harness.loopback import HOST, find_free_port, is_port_open, wait_until

SERVER_DIRECTORY = Path(__file__).parent.parent


class Process:
    """A command that can be killed and started again. Its output goes to `log_path`."""

    def __init__(
        self,
        command: list[str],
        environment: Mapping[str, str],
        log_path: Path,
        port: int | None = None,
    ) -> None:
        self._command = command
        self._environment = environment
        self._port = port
        self._process: subprocess.Popen[bytes] | None = None
        self.log_path = log_path

    @property
    def pid(self) -> int:
        assert self._process, "The process is not running"
        return self._process.pid

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self._command,
                cwd=SERVER_DIRECTORY,
                env=self._environment,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        if port := self._port:
            wait_until(lambda: is_port_open(port))

    def kill(self) -> None:
        """Send SIGKILL to the process and its children."""
        if self._process is None:
            return
        os.killpg(self._process.pid, signal.SIGKILL)
        self._process.wait()
        self._process = None
        if port := self._port:
            wait_until(lambda: not is_port_open(port))


class Deployment:
    def __init__(
        self, company: Company, database_url: str, directory: Path, variables: Mapping[str, str]
    ) -> None:
        redis_port, api_port = find_free_port(), find_free_port()
        self.company = company
        self.database_url = database_url
        self.directory = directory
        self.api_url = f"http://{HOST}:{api_port}"
        self.environment = {
            "PATH": os.environ["PATH"],
            **build_environment(company, database_url, redis_port, directory / "media"),
            **variables,
        }
        redis = ["redis-server", "--bind", HOST, "--port", str(redis_port), "--save", ""]
        celery = [sys.executable, "-m", "celery", "-A", "wheeltap.worker"]
        self.redis = self._create_process("redis", [*redis, "--dir", str(directory)], redis_port)
        self.api = self.create_gunicorn("api", "wheeltap:create_app()", api_port)
        self.worker = self._create_process("worker", [*celery, "worker", "--concurrency", "2"])
        self.beat = self._create_process("beat", [*celery, "beat", "-s", str(directory / "beat")])

    def _create_process(self, name: str, command: list[str], port: int | None = None) -> Process:
        return Process(command, self.environment, self.directory / f"{name}.log", port)

    def create_gunicorn(self, name: str, app_path: str, port: int) -> Process:
        options = ["-k", "gevent", "-w", "2", "-b", f"{HOST}:{port}", "--no-control-socket"]
        command = [sys.executable, "-m", "gunicorn", *options, app_path]
        return self._create_process(name, command, port)

    def run_flask(self, *arguments: str) -> None:
        with (self.directory / "flask.log").open("ab") as log_file:
            subprocess.run(
                [sys.executable, "-m", "flask", "--app", "wheeltap", *arguments],
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
                check=True,
            )


@contextmanager
def run_deployment(company: Company, directory: Path, **variables: str) -> Iterator[Deployment]:
    """Migrate and fill a new database, then run Redis, the API, the worker and the scheduler."""
    # The processes have sessions of their own, so SIGTERM must unwind this one as Ctrl-C does.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with create_database() as database_url, ExitStack() as stack:
        deployment = Deployment(company, database_url, directory, variables)
        processes = (deployment.redis, deployment.api, deployment.worker, deployment.beat)
        deployment.run_flask("db", "upgrade")
        for process in processes:
            stack.callback(process.kill)
            process.start()
        deployment.run_flask("sync")
        yield deployment
