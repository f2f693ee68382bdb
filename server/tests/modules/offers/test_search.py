import pytest

from lowtop.modules.offers.search import PAGE_SIZE


@pytest.fixture
def search(client):
    def list_models(query, **parameters):
        response = client.get("/products", params={"query": query, **parameters})
        assert response.status_code == 200, response.text
        return [item["model"] for item in response.json()["items"]]

    return list_models


@pytest.fixture
def catalogue(factory):
    factory.create_product(
        model="Air Force 1 '07", style_code="CW2288-111", barcodes={"197597036953": "42"}
    )
    factory.create_product(brand="Jordan", model="Air Jordan 4 Retro", colourway="Bred")
    factory.create_product(brand="New Balance", model="550", colourway="Sea Salt")
    factory.create_product(brand="Stüssy", model="Men's Tee", colourway="Café", category="clothing")


@pytest.mark.usefixtures("catalogue")
@pytest.mark.parametrize(
    ("query", "expected_model"),
    [
        ("cw2288 111", "Air Force 1 '07"),
        ("CW2288_111", "Air Force 1 '07"),
        ("cw2288111", "Air Force 1 '07"),
        ("cw22", "Air Force 1 '07"),
        ("nike cw2288-111", "Air Force 1 '07"),
        ("0197597036953", "Air Force 1 '07"),
        ("1 97597 03695 3", "Air Force 1 '07"),
        ("FORCE air", "Air Force 1 '07"),
        ("ai fo", "Air Force 1 '07"),
        ("airforce", "Air Force 1 '07"),
        ("af1", "Air Force 1 '07"),
        ("aj4", "Air Jordan 4 Retro"),
        ("nb 550", "550"),
        ("nb550", "550"),
        ("jrodan", "Air Jordan 4 Retro"),
        ("jordn 4", "Air Jordan 4 Retro"),
        ("new balannce", "550"),
        ("new balence", "550"),
        ("stussy cafe", "Men's Tee"),
        ("STÜSSY", "Men's Tee"),
        ("men’s tee", "Men's Tee"),
        ("air force one", "Air Force 1 '07"),
        ("airforce1", "Air Force 1 '07"),
        ("newbalance550", "550"),
        ("jor dan 4", "Air Jordan 4 Retro"),
        ("jordan 👟", "Air Jordan 4 Retro"),
        ("new balance shoes", "550"),
        ("Zapatillas Nike Air Force 1 '07 Hombre", "Air Force 1 '07"),
        ("New Balance 550 Premium Leather Sea Salt", "550"),
        ("New Balance 550 Retro 'Sea Salt' Men's Shoes", "550"),
        ("Basket AF Triple Blanc (CW2288-111), pointure 42", "Air Force 1 '07"),
        ("http://127.0.0.1/t/white-shoes/cw2288-111?size=42", "Air Force 1 '07"),
    ],
)
def test_query_finds_exactly_its_product(search, query, expected_model):
    assert search(query) == [expected_model]


@pytest.mark.usefixtures("catalogue")
@pytest.mark.parametrize(
    "query",
    [
        "zzzzzz",
        "cw2289-111",
        "nike 550",
        "nike mercurial",
        "New Balance 574 Sea Salt Leather",
        "a sentence that only mentions nike",
        "ナイキ",
        "👟",
        "!&|:*'()\\",
        "%",
    ],
)
def test_query_without_a_match_finds_nothing(search, query):
    assert search(query) == []


def test_exact_style_code_ranks_before_more_popular_matches(factory, search):
    factory.create_product(model="Popular", style_code="B75806-1", shop_count=30)
    factory.create_product(model="Exact", style_code="B75806")

    assert search("b75806") == ["Exact", "Popular"]


def test_whole_words_rank_before_prefixes(factory, search):
    factory.create_product(model="Jordan 11", shop_count=30)
    factory.create_product(model="Jordan 1")

    assert search("jordan 1") == ["Jordan 1", "Jordan 11"]


def test_named_gender_ranks_first(factory, search):
    factory.create_product(model="Dunk High", shop_count=30)
    factory.create_product(model="Dunk Low", gender="women")

    assert search("women's dunk") == ["Dunk Low", "Dunk High"]


def test_title_with_an_exact_match_lists_no_looser_one(factory, search):
    factory.create_product(model="Dunk High", colourway="White Black", shop_count=30)
    factory.create_product(model="Dunk Low", colourway="White Black")

    assert search("nike dunk low white black") == ["Dunk Low"]


def test_empty_query_lists_products_by_shop_count(factory, search):
    factory.create_product(model="Rare", shop_count=1)
    factory.create_product(model="Popular", shop_count=30)

    assert search("") == ["Popular", "Rare"]


@pytest.mark.usefixtures("catalogue")
def test_category_filters_the_results(search):
    assert search("", category="clothing") == ["Men's Tee"]


def test_my_size_only_omits_products_without_the_size(factory, search):
    shop = factory.create_shop()
    factory.set_offer(factory.create_product(model="Fits"), shop, {"42": 9000})
    factory.set_offer(factory.create_product(model="Gone"), shop, {"42": (1, "sold_out"), "43": 1})

    assert search("nike", size="42", mySizeOnly="true") == ["Fits"]


def test_merged_duplicate_is_not_listed(factory, search):
    target = factory.create_product(model="Target")
    factory.create_product(model="Duplicate", merged_into_id=target.id)

    assert search("nike") == ["Target"]


def test_result_is_priced_in_the_size_of_each_brand(factory, client):
    product = factory.create_product(brand="adidas", size_chart_id="adidas:men")
    factory.set_offer(product, factory.create_shop(), {"42": 8000, "42 2/3": 9500})
    factory.set_offer(product, factory.create_shop(), {"42 2/3": 9900})

    response = client.get("/products", params={"sizeSystem": "US", "size": "9"})

    best_offer = response.json()["items"][0]["bestOffer"]
    assert (best_offer["priceCents"], best_offer["shopCount"]) == (9500, 2)


def test_pages_list_every_match_once(factory, client):
    for index in range(PAGE_SIZE + 5):
        factory.create_product(model="Dunk" if index % 2 else "Dunkirk")

    first_page = client.get("/products", params={"query": "dunk"}).json()
    parameters = {"query": "dunk", "cursor": first_page["nextCursor"]}
    last_page = client.get("/products", params=parameters).json()

    ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert len(ids) == len(set(ids)) == PAGE_SIZE + 5
    assert last_page["nextCursor"] is None
