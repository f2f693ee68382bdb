from datetime import timedelta

import pytest

from lowtop.modules.articles.service import create_article


@pytest.fixture
def add_article(session, clock):
    def add(title, body="Text", age=timedelta(0)):
        article = create_article(session, title, clock())
        article.body = body
        article.published_at = None if age is None else clock() - age
        session.commit()
        return article.slug

    return add


def list_titles(client):
    return [article["title"] for article in client.get("/articles").json()["items"]]


def test_newest_article_is_first(client, add_article):
    add_article("Older", age=timedelta(days=1))
    add_article("Newer")

    assert list_titles(client) == ["Newer", "Older"]


@pytest.mark.parametrize("age", [None, timedelta(minutes=-1)], ids=["draft", "scheduled"])
def test_unpublished_article_is_hidden(client, add_article, age):
    slug = add_article("Secret", age=age)

    assert (list_titles(client), client.get(f"/articles/{slug}").status_code) == ([], 404)


def test_repeated_title_gets_a_numbered_slug(add_article):
    assert [add_article("¿Qué talla?"), add_article("Qué talla")] == ["que-talla", "que-talla-2"]


def test_card_has_the_best_price_in_the_requested_size(client, factory, add_article):
    product = factory.create_product(style_code="DD1391-100")
    factory.set_offer(product, factory.create_shop(), {"41": 8000, "42": 9500})
    slug = add_article("Dunks", "[[dd1391 100]]")

    [card] = client.get(f"/articles/{slug}", params={"size": "42"}).json()["body"]

    assert card["product"]["bestOffer"]["priceCents"] == 9500


def test_reference_follows_a_merge(client, factory, add_article):
    target = factory.create_product()
    duplicate = factory.create_product(merged_into_id=target.id)
    slug = add_article("Dunks", f"[[{duplicate.id}]]\n\n[[{target.style_code}]]")

    cards = client.get(f"/articles/{slug}").json()["body"]

    assert {card["product"]["id"] for card in cards} == {str(target.id)}


@pytest.mark.parametrize(
    ("file_name", "expected_status"), [(f"{'a' * 32}.webp", 404), ("settings.py", 422)]
)
def test_only_stored_images_are_served(client, file_name, expected_status):
    assert client.get(f"/uploads/{file_name}").status_code == expected_status
