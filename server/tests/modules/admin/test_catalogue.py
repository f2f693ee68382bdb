from datetime import date

import pytest

from tests.modules.articles.support import build_image
from tests.modules.ingest.support import build_row


def submit_release(console, **fields):
    defaults = {
        "brand": "NIKE",
        "model": "Air Force 1 Low",
        "style_code": "cw2288 111",
        "category": "sneakers",
        "gender": "men",
        "release_date": "2027-04-01",
    }
    return console.submit("/releases/new", **defaults | fields)


def submit_correction(console, product, files=None, **fields):
    defaults = {"model": product.model, "colourway": product.colourway}
    return console.submit(f"/products/{product.id}", files, **defaults | fields)


@pytest.fixture
def product(feeds, shop):
    feeds.ingest(shop, build_row())
    return feeds.get_product()


def test_new_release_is_in_the_calendar(console, client):
    submit_release(console)

    [release] = client.get("/releases").json()["items"]

    assert (release["product"]["brand"], release["releaseDate"]) == ("Nike", "2027-04-01")


def test_later_feed_row_joins_the_release(console, client, feeds, shop):
    submit_release(console)

    feeds.ingest(shop, build_row())

    [release] = client.get("/releases").json()["items"]
    assert [shop["slug"] for shop in release["shops"]] == ["kerbside"]


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"brand": ""}, "Fill in this field"),
        ({"release_date": "2027-03-09"}, "today or a later date"),
        ({"style_code": "?"}, "does not look like a style code"),
        ({"image_url": "ftp://shop.example/a.png"}, "starts with https://"),
    ],
)
def test_invalid_release_is_refused(console, fields, expected_message):
    response = submit_release(console, **fields)

    assert (response.status_code, expected_message in response.text) == (422, True)


def test_release_with_a_known_style_code_is_refused(console, product):
    assert "has this code" in submit_release(console).text


def test_product_is_found_by_style_code(console, product):
    assert str(product.id) in console.get("/products", params={"query": "cw2288 111"}).text


def test_ingest_does_not_overwrite_a_correction(console, feeds, shop, product):
    image_url = "https://lowtop.example/a.png"
    submit_correction(console, product, model="AF1", image_url=image_url, release_date="2027-04-01")

    row = build_row(
        title="Nike Air Force One - White",
        image_link="https://shop.example/b.png",
        availability="preorder",
        availability_date="2027-05-01",
    )
    feeds.ingest(shop, row)

    stored = feeds.get_product()
    assert (stored.model, stored.image_url) == ("AF1", image_url)
    assert stored.release_date == date(2027, 4, 1)


def test_unchanged_field_is_not_marked_as_corrected(console, feeds, product):
    submit_correction(console, product, colourway="Triple White")

    assert feeds.get_product().corrected_fields == ["colourway"]


def test_removed_correction_restores_the_feed_value(console, feeds, product):
    submit_correction(console, product, model="AF1")

    console.submit(f"/products/{product.id}/corrections/model/delete")

    assert feeds.get_product().model == product.model


def test_uploaded_product_image_has_an_absolute_url(console, feeds, product):
    submit_correction(console, product, {"image": ("shoe.png", build_image())})

    assert feeds.get_product().image_url.startswith("https://lowtop.example/uploads/")


def test_merge_page_offers_the_other_products_of_the_model(console, factory):
    source, target = factory.create_product(), factory.create_product()

    page = console.get(f"/products/{source.id}/merge").text

    assert (f"merge/{target.id}" in page, f"merge/{source.id}" in page) == (True, False)


def test_merged_duplicate_opens_as_its_target(console, client, factory):
    source, target = factory.create_product(), factory.create_product()

    console.submit(f"/products/{source.id}/merge/{target.id}")

    assert client.get(f"/products/{source.id}").json()["id"] == str(target.id)


def test_product_cannot_be_merged_into_itself(console, product):
    assert console.submit(f"/products/{product.id}/merge/{product.id}").status_code == 409
