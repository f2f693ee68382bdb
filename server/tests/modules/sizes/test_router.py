import pytest


def get_charts_by_id(client, **parameters):
    items = client.get("/size-charts", params=parameters).json()["items"]
    return {chart["id"]: chart for chart in items}


def convert_size(client, **parameters):
    defaults = {"sourceChartId": "nike:men", "targetChartId": "puma:men", "sizeKey": "42"}
    return client.get("/size-charts/conversion", params=defaults | parameters)


def test_chart_lists_each_size_in_every_system(client):
    rows = get_charts_by_id(client)["adidas:men"]["rows"]

    row = next(row for row in rows if row["key"] == "42 2/3")

    assert (row["sizeUS"], row["sizeUK"], row["cm"]) == ("9", "8.5", "27")


def test_charts_mark_the_requested_sizes(client):
    charts = get_charts_by_id(client, sizeSystem="US", size="9", clothingSize="Large")

    assert charts["adidas:men"]["preferredKeys"] == ["42 2/3"]
    assert charts["clothing:men"]["preferredKeys"] == ["L"]


@pytest.mark.parametrize(
    ("name", "value"),
    [("size", "9"), ("size", "4\x002"), ("size", "4" * 30), ("clothingSize", "huge")],
)
def test_invalid_requested_size_names_its_parameter(client, name, value):
    response = client.get("/size-charts", params={name: value})

    assert response.status_code == 422
    assert response.json()["errors"][0]["field"] == f"query.{name}"


@pytest.mark.parametrize(("system", "expected_key"), [("EU", "42"), ("US", "41"), ("UK", "41")])
def test_conversion_keeps_the_number_of_the_given_system(client, system, expected_key):
    matches = convert_size(client, system=system).json()["matches"]

    assert [size["key"] for size in matches] == [expected_key]


def test_conversion_also_matches_by_length(client):
    (match,) = convert_size(client).json()["lengthMatches"]

    assert (match["key"], match["cm"]) == ("41", "26.5")


def test_conversion_has_no_match_beyond_the_target_chart(client):
    assert convert_size(client, sizeKey="35.5", targetChartId="on:men").json()["matches"] == []


@pytest.mark.parametrize("parameters", [{"targetChartId": "clothing:men"}, {"sizeKey": "37"}])
def test_conversion_of_an_unknown_chart_or_size_is_not_found(client, parameters):
    assert convert_size(client, **parameters).status_code == 404
