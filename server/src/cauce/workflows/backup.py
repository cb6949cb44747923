import os
import tempfile
from pathlib import Path

from cauce.database import Database
from cauce.errors import CauceError


def create_backup(database: Database, path: Path) -> None:
    """Copy one snapshot of a SQLite database to `path`, which appears only when complete."""
    if database.engine.dialect.name != "sqlite":
        raise CauceError("backup copies a SQLite database; use pg_dump for PostgreSQL")
    if path.exists():
        raise CauceError(f"{path} already exists; a backup replaces no file")
    with tempfile.TemporaryDirectory(prefix=".backup-", dir=path.parent) as directory:
        partial_path = Path(directory, "cauce.db")
        partial_path.touch(mode=0o600)
        with database.engine.connect() as connection:
            connection.exec_driver_sql("VACUUM INTO ?", (str(partial_path),))
        with partial_path.open("r+b") as file:
            os.fsync(file.fileno())
        partial_path.rename(path)
