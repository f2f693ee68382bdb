import os
import subprocess
import sys

import pytest


@pytest.fixture
def run_command(context):
    def run_process(*arguments, **environment):
        defaults = {
            "DATABASE_URL": context.settings.database_url,
            "SECRET_KEY": context.settings.secret_key.get_secret_value(),
        }
        return subprocess.run(
            [sys.executable, "-m", "lowtop", *arguments],
            env=os.environ | defaults | environment,
            capture_output=True,
            text=True,
        )

    return run_process


def test_migrate_can_be_repeated(run_command):
    assert run_command("migrate").stdout == "The database is up to date.\n"


def test_worker_once_exits_when_nothing_is_due(run_command):
    assert run_command("worker", "--once").returncode == 0


def test_weak_secret_key_stops_the_server(run_command):
    result = run_command("serve", SECRET_KEY="secret")

    assert result.returncode == 1
    assert "SECRET_KEY" in result.stderr


def test_missing_file_gives_one_line(run_command, tmp_path):
    result = run_command("shops", "import", str(tmp_path / "shops.toml"))

    assert (result.returncode, result.stderr.count("\n")) == (1, 1)
