"""Disposable databases on either engine."""

import shutil
import uuid

from sqlalchemy import create_engine, make_url

from cauce.migrations.runner import migrate_database
from cauce.migrations.tables import metadata
from cauce.secret_key import secret_key_fingerprints
from tests.support.server import build_settings


class SqliteStorage:
    def __init__(self, directory):
        self._directory = directory
        self._template_url = self.create_empty_url()
        migrate_database(build_settings(self._template_url))

    def create_empty_url(self):
        return f"sqlite:///{self._directory / uuid.uuid4().hex}.db"

    def create_migrated_url(self):
        url = self.create_empty_url()
        shutil.copy(make_url(self._template_url).database, make_url(url).database)
        return url

    def close(self):
        shutil.rmtree(self._directory)


class PostgresqlStorage:
    """Works in schemas of its own, so it touches no other data at that address."""

    def __init__(self, url):
        self._url = make_url(url)
        self._engine = create_engine(url, isolation_level="AUTOCOMMIT")
        self._schema_names = []
        self._migrated_url = self.create_empty_url()
        migrate_database(build_settings(self._migrated_url))

    def create_empty_url(self):
        name = f"cauce_test_{uuid.uuid4().hex}"
        self._execute(f"CREATE SCHEMA {name}")
        self._schema_names.append(name)
        url = self._url.update_query_dict(
            {"options": f"-csearch_path={name}", "application_name": name}
        )
        return url.render_as_string(hide_password=False)

    def create_migrated_url(self):
        """Empty the one migrated schema, which is much faster than migrating another."""
        statements = (
            f"DELETE FROM {self._schema_names[0]}.{table.name}"
            for table in reversed(metadata.sorted_tables)
            if table is not secret_key_fingerprints
        )
        self._execute("; ".join(statements))
        return self._migrated_url

    def close(self):
        # One at a time, since a transaction can lock only so many tables.
        for name in self._schema_names:
            self._execute(f"DROP SCHEMA {name} CASCADE")
        self._engine.dispose()

    def _execute(self, sql):
        with self._engine.connect() as connection:
            connection.exec_driver_sql(sql)
