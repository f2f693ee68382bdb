"""Every documented operation, with one hostile value at a time in an otherwise valid request."""

import json
from urllib.parse import quote

import pytest

from lowtop.main import create_routes

DOCUMENT = create_routes().openapi()
OPERATIONS = [
    pytest.param(method, path, operation, id=f"{method} {path}")
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
]
BAD_TEXTS = ["a\x00b", "9" * 400, "x" * 20_000, "-1", "1e999", "NaN", "²", "'\\%&|:*", " "]
BAD_JSON_VALUES = [*BAD_TEXTS, "\ud800", 10**30, -1, None, [], ["a\x00", "b", "c"], {"a": 1}]
BAD_BODIES = [b"", b"{", b"null", b"\xff\xfe", b"[" * 5000]


def resolve_schema(schema):
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_valid_value(name, schema, product_id):
    schema = resolve_schema(schema)
    if "enum" in schema:
        return schema["enum"][0]
    values_by_format = {"uuid": product_id, "email": "shopper@example.com", "date": "2027-03-10"}
    values_by_type = {"boolean": True, "integer": 1, "array": []}
    values_by_name = {"code": "197597036953", "country": "ES"}
    return (
        values_by_format.get(schema.get("format"))
        or values_by_name.get(name)
        or values_by_type.get(schema.get("type"), "42")
    )


def list_bad_requests(operation, product_id):
    """Yield (parameters by location, body bytes)."""
    parameters = {"path": {}, "query": {}}
    declared = [item for item in operation.get("parameters", []) if item["in"] in parameters]
    for item in declared:
        if item.get("required"):
            value = build_valid_value(item["name"], item["schema"], product_id)
            parameters[item["in"]][item["name"]] = value
    content = operation.get("requestBody", {}).get("content", {}).get("application/json")
    schema = resolve_schema(content["schema"]) if content else {}
    properties = schema.get("properties", {})
    body = {
        name: build_valid_value(name, properties[name], product_id)
        for name in schema.get("required", [])
    }

    for item in declared:
        for text in BAD_TEXTS:
            changed = parameters[item["in"]] | {item["name"]: text}
            yield parameters | {item["in"]: changed}, json.dumps(body).encode()
    for name in properties:
        for value in BAD_JSON_VALUES:
            yield parameters, json.dumps(body | {name: value}).encode()
    for raw_body in BAD_BODIES:
        yield parameters, raw_body


@pytest.mark.parametrize(("method", "path", "operation"), OPERATIONS)
def test_bad_input_is_never_a_server_error(client, factory, method, path, operation):
    product = factory.create_product()
    factory.set_offer(product, factory.create_shop(), {"42": 10000})
    headers = factory.create_device_headers() | {"Content-Type": "application/json"}

    failures = []
    for parameters, body in list_bad_requests(operation, str(product.id)):
        segments = {name: quote(str(value), safe="") for name, value in parameters["path"].items()}
        response = client.request(
            method,
            path.format(**segments),
            params=parameters["query"],
            content=body,
            headers=headers,
            follow_redirects=False,
        )
        if response.is_server_error:
            failures.append(f"{response.status_code} {parameters} {body}"[:300])

    assert failures == []


@pytest.mark.parametrize("name", ["query", "country", "size", "clothingSize", "cursor", "category"])
@pytest.mark.parametrize("text", ["a\x00b", "9" * 400, "x" * 20_000], ids=["nul", "huge", "long"])
def test_unusable_search_parameter_is_refused(client, name, text):
    assert client.get("/products", params={name: text}).status_code == 422
