import gzip
from datetime import date
from decimal import Decimal

import pytest

from lowtop.modules.shops.models import ExchangeRate
from lowtop.modules.shops.rates import save_rates
from lowtop.modules.shops.rates_file import ReferenceRate, read_reference_rates
from lowtop.shared.errors import InputFileError

DAILY_CSV = b"Date, USD, GBP, \n09 March 2027, 1.0850, 0.85310, \n"
XML = b"""<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01"
    xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
  <Cube><Cube time='2027-03-09'>
    <Cube currency='USD' rate='1.0850'/><Cube currency='GBP' rate='0.85310'/>
  </Cube></Cube>
</gesmes:Envelope>"""


@pytest.fixture
def read_rates(tmp_path):
    def write_and_read(content):
        path = tmp_path / "rates"
        path.write_bytes(content)
        return read_reference_rates(path)

    return write_and_read


@pytest.mark.parametrize(
    "content",
    [
        DAILY_CSV,
        XML,
        gzip.compress(DAILY_CSV),
        b"Date,USD,CYP,GBP,\n2027-03-08,1.2,N/A,0.9,\n2027-03-09,1.085,N/A,0.8531,\n",
        b"\xef\xbb\xbfRates;;\r\n\r\n DATE ;usd;gbp;Note\r\n09.03.2027;1,085;0,8531;ok\r\n;;\r\n",
    ],
    ids=["daily", "xml", "gzip", "historical", "spreadsheet"],
)
def test_each_form_gives_the_latest_rates(read_rates, content):
    assert read_rates(content) == {
        "USD": ReferenceRate(Decimal("1.085"), date(2027, 3, 9)),
        "GBP": ReferenceRate(Decimal("0.8531"), date(2027, 3, 9)),
    }


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"Date,USD\n09/03/2027,1.085\n", "line 2: date '09/03/2027' is ambiguous"),
        (b"Date,USD\n2027-03-09,0\n", "line 2: rate '0'"),
        (b"Date,USD\n2027-03-09,1,085\n", "line 2: more cells"),
        (b"Date,Dollar\n2027-03-09,1.085\n", "no exchange rates"),
        (b"Date,EUR\n2027-03-09,1\n", "no exchange rates"),
        (b"Date,USD\n", "no exchange rates"),
        (b"USD,GBP\n1,2\n", "no header row"),
        (DAILY_CSV.decode().encode("utf-16"), "save it as UTF-8"),
        (XML[:-9], "not valid XML"),
    ],
)
def test_unusable_file_names_the_cause(read_rates, content, expected_message):
    with pytest.raises(InputFileError, match=expected_message):
        read_rates(content)


def test_older_file_does_not_replace_a_newer_rate(factory, session, clock):
    factory.set_rates(GBP=0.8)

    save_rates(session, {"GBP": ReferenceRate(Decimal("0.5"), date(2027, 1, 1))}, clock())

    assert session.get(ExchangeRate, ("EUR", "GBP")).rate == Decimal("0.8")


def test_rates_dated_in_the_future_are_refused(session, clock):
    with pytest.raises(InputFileError, match="in the future"):
        save_rates(session, {"GBP": ReferenceRate(Decimal("0.5"), date(2072, 1, 1))}, clock())
