from tests.modules.ingest.support import Feeds, build_row


def test_three_spellings_of_one_adidas_size_are_one_size(context, factory, client, tmp_path):
    feeds = Feeds(context, tmp_path)
    for label in ["42 2/3", "UK 8.5", "US 9"]:
        row = build_row(title="adidas Samba OG", brand="adidas", mpn="B75806", size=label)
        feeds.ingest(factory.create_shop(), row)

    product = client.get(f"/products/{feeds.get_product().id}", params={"country": "ES"}).json()

    (size,) = product["sizes"]
    assert (size["key"], len(size["ranking"]["offerIds"])) == ("42 2/3", 3)
