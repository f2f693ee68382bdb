import pytest
from hypothesis import given
from hypothesis import strategies as st

from lowtop.modules.catalog.identifiers import normalize_barcode
from lowtop.modules.catalog.models import UnmatchedBarcode

payloads = st.text("0123456789", min_size=11, max_size=12).filter(int)


def list_valid_codes(payload):
    return [payload + digit for digit in "0123456789" if normalize_barcode(payload + digit)]


@pytest.mark.parametrize("code", ["197597036953", "0197597036953"])
def test_upc_and_ean_forms_find_the_same_product_and_size(factory, client, code):
    product = factory.create_product(barcodes={"197597036953": "35.5"})

    match = client.get(f"/barcodes/{code}").json()

    assert (match["productId"], match["size"]) == (str(product.id), "35.5")


@pytest.mark.parametrize(
    "code", ["197597036954", "96385074", "00197597036953", "000000000000", "19759703695x"]
)
def test_invalid_code_is_refused(client, code):
    response = client.get(f"/barcodes/{code}")

    assert (response.status_code, response.json()["code"]) == (422, "barcode_invalid")


def test_unknown_code_has_the_title_of_an_unmatched_row(client, session):
    session.add(UnmatchedBarcode(code="00197597036953", title="Leather tote"))
    session.commit()

    response = client.get("/barcodes/197597036953")

    assert (response.status_code, response.json()["title"]) == (404, "Leather tote")


@given(payloads)
def test_each_payload_has_exactly_one_check_digit(payload):
    assert len(list_valid_codes(payload)) == 1


@given(payloads, st.integers(0, 10), st.integers(1, 9))
def test_one_wrong_digit_makes_a_code_invalid(payload, index, increment):
    code = list_valid_codes(payload)[0]
    wrong_digit = str((int(code[index]) + increment) % 10)

    assert normalize_barcode(code[:index] + wrong_digit + code[index + 1 :]) is None
