import re
from uuid import uuid4

from lowtop.modules.admin.pages import articles, feeds, products, releases
from lowtop.modules.admin.security import COOKIE_NAME, SESSION_LIFETIME
from tests.modules.admin.support import STAFF_EMAIL, get_console_path


def list_staff_paths(method):
    routes = [
        route for page in (articles, feeds, products, releases) for route in page.router.routes
    ]
    return [
        re.sub(r"\{\w+\}", str(uuid4()), route.path) for route in routes if method in route.methods
    ]


def test_link_signs_in(visitor):
    visitor.submit("/sign-in/link", token=visitor.request_token())

    assert visitor.is_signed_in()


def test_code_signs_in(visitor):
    visitor.submit("/sign-in", email=STAFF_EMAIL.upper())
    code = re.search(r"(?<!\S)\d{6}(?!\S)", visitor.list_mails()[0].text_body)[0]

    visitor.submit("/sign-in/code", email=STAFF_EMAIL, code=code)

    assert visitor.is_signed_in()


def test_wrong_code_is_refused(visitor):
    response = visitor.submit("/sign-in/code", email=STAFF_EMAIL, code="123456")

    assert (response.status_code, visitor.is_signed_in()) == (422, False)


def test_opening_the_link_does_not_use_it(visitor):
    token = visitor.request_token()

    visitor.get("/sign-in/link", params={"token": token})

    assert not visitor.is_signed_in()
    assert get_console_path(visitor.submit("/sign-in/link", token=token)) == "/articles"


def test_link_works_once(visitor):
    token = visitor.request_token()
    visitor.submit("/sign-in/link", token=token)

    assert "already used" in visitor.submit("/sign-in/link", token=token).text


def test_link_of_the_app_does_not_open_the_console(visitor, client, device_headers):
    client.post("/auth/email-link", json={"email": STAFF_EMAIL}, headers=device_headers)
    token = re.search(r"\?token=(\S+)", visitor.list_mails()[0].text_body)[1]

    visitor.submit("/sign-in/link", token=token)

    assert not visitor.is_signed_in()


def test_other_address_gets_the_same_page_and_no_mail(visitor):
    other_page = visitor.submit("/sign-in", email="other@lowtop.example").text
    assert visitor.list_mails() == []

    staff_page = visitor.submit("/sign-in", email=STAFF_EMAIL).text

    assert other_page.replace("other@", "staff@") == staff_page


def test_sign_in_replaces_the_cookie(visitor, client):
    token = visitor.request_token()
    anonymous_cookie = client.cookies[COOKIE_NAME]

    visitor.submit("/sign-in/link", token=token)

    assert client.cookies[COOKIE_NAME] != anonymous_cookie


def test_cookie_is_hidden_from_scripts_and_other_sites(visitor):
    attributes = set(visitor.get("/sign-in").headers["set-cookie"].split("; "))

    assert attributes >= {"HttpOnly", "Secure", "SameSite=lax", "Path=/admin"}


def test_console_is_closed_without_staff_addresses(console, settings):
    settings.staff_emails = []

    assert {console.get(path).status_code for path in ("/sign-in", "/articles")} == {404}


def test_removed_address_loses_its_session(console, settings):
    settings.staff_emails = ["other@lowtop.example"]

    assert not console.is_signed_in()


def test_session_expires(console, clock):
    clock.now += SESSION_LIFETIME

    assert not console.is_signed_in()


def test_expired_session_submits_no_form(console, clock):
    clock.now += SESSION_LIFETIME

    assert get_console_path(console.submit("/releases/new")) == "/sign-in"


def test_sign_out_ends_the_session(console):
    console.submit("/sign-out")

    assert not console.is_signed_in()


def test_every_page_requires_sign_in(visitor):
    responses = [visitor.get(path) for path in list_staff_paths("GET")]
    responses += [visitor.submit(path) for path in list_staff_paths("POST")]

    assert set(map(get_console_path, responses)) == {"/sign-in"}


def test_every_form_requires_the_csrf_token(console):
    paths = [*list_staff_paths("POST"), "/sign-in", "/sign-in/link", "/sign-in/code", "/sign-out"]

    assert {console.submit(path, csrf_token="ñ").status_code for path in paths} == {403}


def test_csrf_token_of_another_browser_is_refused(visitor, client):
    csrf_token = visitor.get_csrf_token()
    client.cookies.clear()

    assert visitor.submit("/sign-in", csrf_token=csrf_token, email=STAFF_EMAIL).status_code == 403
