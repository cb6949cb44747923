"""pyproject.toml and the lock files against the source's imports."""

import ast
import re
import sys
import tomllib
from importlib.metadata import packages_distributions
from pathlib import Path

import pytest

SERVER_DIRECTORY = Path(__file__).parents[1]
PROJECT = tomllib.loads((SERVER_DIRECTORY / "pyproject.toml").read_text("utf-8"))["project"]
LOADED_BY_LIBRARIES = {"httptools", "psycopg", "tzdata", "uvloop"}


def parse_names(requirements):
    return {re.match(r"[\w-]+", text)[0].lower().replace("_", "-") for text in requirements}


def list_imported_modules():
    for path in (SERVER_DIRECTORY / "src").rglob("*.py"):
        for node in ast.walk(ast.parse(path.read_bytes())):
            if isinstance(node, ast.Import):
                yield from (alias.name for alias in node.names)
            elif isinstance(node, ast.ImportFrom):
                yield node.module


def test_dependencies_are_exactly_the_imported_distributions():
    packages = {module.partition(".")[0] for module in list_imported_modules()}
    distributions = packages_distributions()

    imported_names = parse_names(
        distributions[package][0] for package in packages - sys.stdlib_module_names - {"cauce"}
    )

    assert parse_names(PROJECT["dependencies"]) == imported_names | LOADED_BY_LIBRARIES


@pytest.mark.parametrize(
    ("file_name", "extra_requirements"),
    [("requirements.txt", []), ("requirements-dev.txt", PROJECT["optional-dependencies"]["dev"])],
)
def test_lock_file_pins_every_dependency(file_name, extra_requirements):
    lines = (SERVER_DIRECTORY / file_name).read_text("utf-8").splitlines()

    pinned_names = parse_names(line for line in lines if re.match(r"[\w-]+==", line))

    assert parse_names(PROJECT["dependencies"] + extra_requirements) <= pinned_names
