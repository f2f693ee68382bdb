import re
from pathlib import Path

import pytest

import lowtop

MODULES_DIRECTORY = Path(lowtop.__file__).parent / "modules"
MODULE_ORDER = [
    "sizes",
    "shops",
    "catalog",
    "offers",
    "users",
    "notifications",
    "deals",
    "saved_items",
    "alerts",
    "preferences",
    "live",
    "recommendations",
    "releases",
    "articles",
    "auth",
    "ingest",
    "admin",
]


@pytest.mark.parametrize(
    "module", sorted(p.parent.name for p in MODULES_DIRECTORY.glob("*/__init__.py"))
)
def test_module_imports_only_earlier_modules(module):
    source = "".join(path.read_text() for path in (MODULES_DIRECTORY / module).rglob("*.py"))

    imported_modules = set(re.findall(r"from lowtop\.modules\.(\w+)", source))

    assert imported_modules <= set(MODULE_ORDER[: MODULE_ORDER.index(module) + 1])
