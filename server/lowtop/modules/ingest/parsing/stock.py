"""Derives a stock status from a row's availability, in-stock flag and quantity."""

import re
from enum import Enum
from functools import lru_cache

from lowtop.modules.ingest.errors import IssueCode, RowRejectedError, quote_value
from lowtop.modules.ingest.parsing.text import build_text_key, clean_text
from lowtop.modules.offers.models import StockStatus

LOW_STOCK_MAX_QUANTITY = 3


class Availability(Enum):
    """A stock status and whether it is a pre-order, from the most to the least restrictive."""

    # A pre-order has no stock yet, so it outranks a zero quantity.
    PREORDER = (StockStatus.IN_STOCK, True)
    SOLD_OUT = (StockStatus.SOLD_OUT, False)
    LOW = (StockStatus.LOW, False)
    IN_STOCK = (StockStatus.IN_STOCK, False)

    def __init__(self, status: StockStatus, is_preorder: bool) -> None:
        self.status = status.value
        self.is_preorder = is_preorder


_WORDS_BY_STATUS = {
    Availability.IN_STOCK: "instock available availablefororder onlineonly true yes y "
    "si ja oui disponible disponibile enstock auflager verfugbar lieferbar opvoorraad "
    "left onlyleft",
    Availability.LOW: "limitedavailability limited limitedstock low lowstock lowinstock fewleft "
    "ultimasunidades",
    Availability.PREORDER: "preorder presale preventa vorbestellt precommande",
    Availability.SOLD_OUT: "outofstock soldout backorder onbackorder unavailable notavailable "
    "notinstock nostock discontinued instoreonly oos false no n nein non agotado sinstock "
    "nodisponible ausverkauft nichtauflager nichtlieferbar nichtverfugbar epuise rupturedestock "
    "nondisponible indisponible nondisponibile esaurito nietopvoorraad",
}
_STATUS_BY_WORD = {
    word: status for status, words in _WORDS_BY_STATUS.items() for word in words.split()
}
_QUANTITY = re.compile(r"(-?\d{1,9})(?:[.,]0*)?\+?")


@lru_cache(maxsize=4096)
def parse_availability(availability: str, in_stock: str = "", quantity: str = "") -> Availability:
    """Return the most restrictive status that the values state. A row that states none is on sale.

    Raises `RowRejectedError` if the row's only statement is not understood.
    """
    statuses = {_parse_status(availability), _parse_status(in_stock), _parse_quantity(quantity)}
    if statuses == {None} and (value := clean_text(availability) or clean_text(in_stock)):
        raise RowRejectedError(
            IssueCode.INVALID_AVAILABILITY,
            f"Availability {quote_value(value)} is unknown. Expected 'in stock', "
            "'limited availability', 'out of stock', 'preorder' or 'backorder'.",
        )
    return next((status for status in Availability if status in statuses), Availability.IN_STOCK)


def _parse_status(value: str) -> Availability | None:
    """Parse a word, a schema.org URL, or a number, of which 1 is the flag for in stock."""
    if match := _QUANTITY.fullmatch(value.strip()):
        return Availability.IN_STOCK if int(match[1]) == 1 else _parse_quantity(value)
    text = value[:100].rpartition("schema.org/")[2]
    status = _STATUS_BY_WORD.get(build_text_key(_QUANTITY.sub("", text)))
    # As in `3 in stock`.
    if status is Availability.IN_STOCK and (match := _QUANTITY.search(text)):
        return _parse_quantity(match[0].lstrip("-"))
    return status


def _parse_quantity(value: str) -> Availability | None:
    match = _QUANTITY.fullmatch(value.strip())
    if match is None:
        return None
    if int(match[1]) <= 0:
        return Availability.SOLD_OUT
    return Availability.LOW if int(match[1]) <= LOW_STOCK_MAX_QUANTITY else Availability.IN_STOCK
