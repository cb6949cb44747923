"""Imports go down the list of layers and never up."""

import ast
from pathlib import Path

import pytest

import cauce

PACKAGE_DIRECTORY = Path(cauce.__file__).parent
# Every `router` module belongs to the first layer, whatever its package.
LAYERS = [
    {"api", "app", "cli", "gateways", "migrations", "worker"},
    {"deletion", "imports", "workflows"},
    {
        "benefits",
        "bills",
        "cards",
        "disputes",
        "gift_cards",
        "payments",
        "registration",
        "transfers",
        "withdrawals",
    },
    {"ledger"},
    {"auth", "notifications", "partners", "users"},
    {"idempotency", "outbox"},
    {"attempts", "clock", "columns", "config", "crypto", "curp", "database", "errors"}
    | {
        "audit",
        "batching",
        "folios",
        "logs",
        "paging",
        "schemas",
        "secret_key",
        "text",
        "__init__",
    },
]
LAYER_INDEXES = {name: index for index, names in enumerate(LAYERS) for name in names}
MODULES = {
    path.relative_to(PACKAGE_DIRECTORY).with_suffix("").parts: path
    for path in sorted(PACKAGE_DIRECTORY.rglob("*.py"))
}


def get_layer_index(module):
    return 0 if module[1:2] == ("router",) else LAYER_INDEXES[module[0]]


def list_imports(path):
    for node in ast.walk(ast.parse(path.read_text("utf-8"))):
        if isinstance(node, ast.Import):
            yield from (alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            yield from (f"{node.module}.{alias.name}" for alias in node.names)


@pytest.mark.parametrize("package", sorted({module[0] for module in MODULES}))
def test_package_imports_no_higher_layer(package):
    upward_imports = [
        f"{'.'.join(module)} imports {name}"
        for module, path in MODULES.items()
        if module[0] == package
        for name in list_imports(path)
        if name.startswith("cauce.")
        and get_layer_index(tuple(name.split(".")[1:])) < get_layer_index(module)
    ]

    assert upward_imports == []
