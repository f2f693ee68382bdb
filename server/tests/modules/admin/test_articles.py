import re

import pytest

from tests.modules.admin.support import get_console_path
from tests.modules.articles.support import build_image


def submit_article(console, action, path="/articles/new", files=None, **fields):
    """An article at another `path` than the default is at its first revision."""
    defaults = {"title": "Sizes", "body": "Text", "revision": "1"}
    return console.submit(path, files, action=action, **defaults | fields)


def list_published(client):
    return client.get("/articles").json()["items"]


def test_published_article_reaches_the_api(console, client):
    submit_article(console, "publish", body="## Thirds")

    assert client.get("/articles/sizes").json()["body"][0]["type"] == "heading"


def test_form_opened_late_in_a_session_can_be_submitted(console, client, clock):
    while console.is_signed_in():
        clock.advance(hours=1)

    submit_article(console, "publish")

    assert len(list_published(client)) == 1


def test_draft_is_listed_in_the_console_only(console, client):
    submit_article(console, "save")

    assert ("Sizes" in console.get("/articles").text, list_published(client)) == (True, [])


def test_preview_saves_nothing(console):
    response = submit_article(console, "preview", body="## Thirds")

    assert re.search(r"<h3>.*Thirds", response.text)
    assert "No articles yet" in console.get("/articles").text


def test_preview_shows_html_as_text(console):
    html = "</textarea><script>alert(1)</script>"

    assert html not in submit_article(console, "preview", title=html, body=html).text


def test_scheduled_article_appears_at_its_madrid_time(console, client, clock):
    submit_article(console, "schedule", publish_at="2027-03-10T14:00")
    assert list_published(client) == []

    clock.advance(hours=1)

    assert len(list_published(client)) == 1


def test_edit_keeps_the_slug_and_the_publication_time(console, client, clock):
    path = get_console_path(submit_article(console, "publish"))
    [original] = list_published(client)
    clock.advance(hours=1)

    submit_article(console, "save", path, title="Shoe sizes")

    assert list_published(client) == [original | {"title": "Shoe sizes"}]


def test_unpublished_article_leaves_the_api(console, client):
    path = get_console_path(submit_article(console, "publish"))

    submit_article(console, "unpublish", path)

    assert list_published(client) == []


def test_stale_form_does_not_overwrite_a_newer_text(console, client):
    path = get_console_path(submit_article(console, "publish"))
    submit_article(console, "save", path, title="First edit")

    response = submit_article(console, "save", path, title="Second edit")

    assert "Someone else saved" in response.text
    assert list_published(client)[0]["title"] == "First edit"


@pytest.mark.parametrize(("action", "expected_status"), [("save", 200), ("publish", 409)])
def test_only_a_draft_can_be_deleted(console, action, expected_status):
    path = get_console_path(submit_article(console, action))

    assert console.submit(f"{path}/delete").status_code == expected_status


@pytest.mark.parametrize(
    ("action", "fields", "expected_message"),
    [
        ("save", {"title": " "}, "Give the article a title"),
        ("save", {"title": "a" * 121}, "at most 120 characters"),
        ("save", {"body": "a\0"}, "character that cannot be used"),
        ("publish", {"body": ""}, "Write the article"),
        ("publish", {"body": "[[XX0000-000]]"}, "No product has the style code XX0000-000"),
        ("schedule", {}, "in the future"),
        ("schedule", {"publish_at": "2027-03-10T12:59"}, "in the future"),
        ("schedule", {"publish_at": "9999-12-31T23:59"}, "in the future"),
    ],
)
def test_invalid_form_is_shown_again_with_its_error(console, action, fields, expected_message):
    response = submit_article(console, action, summary="Typed summary", **fields)

    assert response.status_code == 422
    assert expected_message in response.text
    assert "Typed summary" in response.text


def test_uploaded_cover_is_served(console, client):
    submit_article(console, "publish", files={"cover": ("cover.png", build_image())})

    response = client.get(list_published(client)[0]["coverUrl"])

    assert response.headers["content-type"] == "image/webp"


def test_uploaded_image_is_added_to_the_text(console, client):
    submit_article(console, "publish", files={"image": ("figure.png", build_image())})

    blocks = client.get("/articles/sizes").json()["body"]

    assert [block["type"] for block in blocks] == ["paragraph", "image"]


def test_file_that_is_no_image_is_refused(console, client):
    files = {"cover": ("cover.png", b"<html>", "image/png")}

    response = submit_article(console, "publish", files=files)

    assert "not a complete JPEG, PNG or WebP" in response.text
    assert list_published(client) == []
