def test_brands_of_a_category_are_listed_by_product_count(factory, client):
    for brand in ("Puma", "Nike", "Nike"):
        factory.create_product(brand=brand)
    factory.create_product(brand="Stüssy", category="clothing")

    items = client.get("/brands", params={"category": "sneakers"}).json()["items"]

    assert items == [{"name": "Nike", "productCount": 2}, {"name": "Puma", "productCount": 1}]
