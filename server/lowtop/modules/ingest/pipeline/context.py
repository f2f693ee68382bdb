"""What the steps of one feed run share."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, cast

from psycopg import Connection, sql
from sqlalchemy import CursorResult, text
from sqlalchemy.orm import Session

from lowtop.modules.shops.models import Shop


@dataclass(frozen=True)
class RunContext:
    session: Session
    shop: Shop
    now: datetime

    def execute(self, statement: str, **parameters: object) -> CursorResult[Any]:
        """Execute SQL in which `:shop_id` and `:now` are bound, besides `parameters`."""
        parameters = {"shop_id": self.shop.id, "now": self.now, **parameters}
        return self.session.connection().execute(text(statement), parameters)

    def copy_rows(self, table: str, columns: Sequence[str], rows: Iterable[Sequence[Any]]) -> None:
        connection = cast(Connection[Any], self.session.connection().connection.driver_connection)
        statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
            sql.Identifier(table), sql.SQL(", ").join(map(sql.Identifier, columns))
        )
        with connection.cursor() as cursor, cursor.copy(statement) as copy:
            for row in rows:
                copy.write_row(row)
