import time
from threading import Thread

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from httpx import URL

from lowtop.modules.auth.tasks import revoke_apple_tokens
from tests.modules.auth.identity_server import (
    KEY_ID,
    REFRESH_TOKEN,
    IdentityServer,
    generate_signing_key,
)
from tests.modules.auth.support import EMAIL, dump_database, get_error

CLIENT_ID = "lowtop-client"
APPLE_KEY = ec.generate_private_key(ec.SECP256R1())
# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
APP_REQUEST = {
    "redirect_uri": "lowtop://auth/callback",
    "state": "app-state",
    "code_challenge": "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
    "code_challenge_method": "S256",
}
FAILURE = {"error": "server_error", "state": "app-state"}


@pytest.fixture(scope="module")
def server():
    with IdentityServer() as identity_server:
        Thread(target=identity_server.serve_forever, args=(0.01,), daemon=True).start()
        yield identity_server
        identity_server.shutdown()


@pytest.fixture
def setting_overrides(server):
    server.reset_state()
    apple_pem = APPLE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    return {
        "google_client_id": CLIENT_ID,
        "google_client_secret": "google-secret",
        "google_issuer": server.url,
        "google_authorization_url": f"{server.url}/auth/authorize",
        "google_token_url": f"{server.url}/auth/token",
        "google_keys_url": f"{server.url}/auth/keys",
        "apple_client_id": CLIENT_ID,
        "apple_team_id": "TEAM",
        "apple_key_id": "KEY",
        "apple_private_key": apple_pem.decode(),
        "apple_issuer": server.url,
    }


class Browser:
    """Follows the redirects of one provider's sign-in."""

    def __init__(self, client, server, provider):
        self.client, self.server, self.provider = client, server, provider
        client.follow_redirects = False

    def open_provider(self):
        response = self.client.get(f"/auth/{self.provider}/authorize", params=APP_REQUEST)
        return URL(response.headers["Location"]).params

    def send_callback(self, **fields):
        if self.provider == "apple":
            return self.client.post("/auth/apple/callback", data=fields)
        return self.client.get("/auth/google/callback", params=fields)

    def authorize_app(self, key=None, algorithm="RS256", **claims):
        """Return the query that the app receives. `claims` override those of a valid ID token."""
        request = self.open_provider()
        valid_claims = {
            "iss": self.server.url,
            "aud": CLIENT_ID,
            "sub": "subject-1",
            "iat": int(time.time()),
            "exp": int(time.time()) + 600,
            "nonce": request["nonce"],
            "email": EMAIL,
            "email_verified": True,
        }
        self.server.id_token = jwt.encode(
            valid_claims | claims, key or self.server.signing_key, algorithm, {"kid": KEY_ID}
        )
        response = self.send_callback(state=request["state"], code="provider-code")
        return dict(URL(response.headers["Location"]).params)

    def redeem_code(self, code, code_verifier=CODE_VERIFIER):
        grant = {"authorizationCode": code, "codeVerifier": code_verifier}
        return self.client.post("/auth/token", json=grant)

    def sign_in(self, **claims):
        return self.redeem_code(self.authorize_app(**claims)["code"]).json()


@pytest.fixture(params=["apple", "google"])
def browser(request, client, server):
    return Browser(client, server, request.param)


@pytest.fixture
def apple(client, server):
    return Browser(client, server, "apple")


def test_configured_providers_are_offered(client):
    assert client.get("/auth/methods").json() == {"methods": ["email", "apple", "google"]}


@pytest.mark.parametrize("setting_overrides", [{}])
def test_unconfigured_provider_is_refused(client):
    response = client.get("/auth/google/authorize", params=APP_REQUEST, follow_redirects=False)

    assert get_error(response) == (404, "sign_in_method_unavailable")


def test_valid_id_token_signs_in(browser):
    assert browser.sign_in()["account"]["email"] == EMAIL


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "another-client"},
        {"iss": "https://issuer.example"},
        {"nonce": "another-nonce"},
        {"nonce": None},
        {"iat": 1_000_000_000, "exp": 1_000_000_600},
    ],
    ids=["audience", "issuer", "nonce", "no-nonce", "expired"],
)
def test_wrong_claim_is_refused(browser, claims):
    assert browser.authorize_app(**claims) == FAILURE


def test_wrong_signature_is_refused(browser):
    assert browser.authorize_app(key=generate_signing_key()) == FAILURE


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (APPLE_KEY, "ES256")])
def test_other_algorithm_is_refused(browser, key, algorithm):
    assert browser.authorize_app(key=key, algorithm=algorithm) == FAILURE


def test_provider_outage_returns_to_the_app(browser, server):
    server.post_status = 503

    assert browser.authorize_app() == FAILURE


def test_cancellation_returns_to_the_app(apple):
    state = apple.open_provider()["state"]

    response = apple.send_callback(state=state, error="user_cancelled_authorize")

    expected_url = "lowtop://auth/callback?error=access_denied&state=app-state"
    assert response.headers["Location"] == expected_url


def test_state_works_once(apple):
    state = apple.open_provider()["state"]
    apple.send_callback(state=state, error="user_cancelled_authorize")

    assert apple.send_callback(state=state, code="provider-code").status_code == 400


def test_unregistered_redirect_uri_is_refused(apple):
    query = APP_REQUEST | {"redirect_uri": "https://elsewhere.example"}

    response = apple.client.get("/auth/apple/authorize", params=query)

    assert get_error(response) == (400, "redirect_uri_not_allowed")


def test_code_needs_the_verifier_of_the_app_that_started_the_sign_in(apple):
    response = apple.redeem_code(apple.authorize_app()["code"], "another-verifier")

    assert get_error(response) == (400, "authorization_code_invalid")


def test_code_works_once(apple):
    code = apple.authorize_app()["code"]
    apple.redeem_code(code)

    assert get_error(apple.redeem_code(code)) == (400, "authorization_code_invalid")


def test_code_expires(apple, clock):
    code = apple.authorize_app()["code"]
    clock.advance(minutes=2)

    assert get_error(apple.redeem_code(code)) == (400, "authorization_code_invalid")


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_address_links_to_its_account(browser, phone, email_verified):
    phone.sign_in(EMAIL)

    assert browser.sign_in(email_verified=email_verified)["account"] == phone.tokens["account"]


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_address_links_to_nothing(browser, phone, email_verified):
    phone.sign_in(EMAIL)

    assert browser.sign_in(email_verified=email_verified)["account"]["email"] is None


def test_non_ascii_address_does_not_link_to_its_ascii_lower_case(browser, phone):
    phone.sign_in("kim@example.com")

    account = browser.sign_in(email="\N{KELVIN SIGN}im@example.com")["account"]

    assert account["id"] != phone.tokens["account"]["id"]


def test_internationalized_domain_links_to_its_account(browser, phone):
    phone.sign_in("alex@españa.com")

    assert browser.sign_in(email="alex@españa.com")["account"] == phone.tokens["account"]


def test_subject_keeps_its_account_when_its_address_changes(apple):
    account = apple.sign_in()["account"]

    assert apple.sign_in(email="new@example.com")["account"] == account


def test_equal_subjects_of_two_providers_are_two_identities(apple, client, server):
    apple_account = apple.sign_in()["account"]

    google_account = Browser(client, server, "google").sign_in(email="sam@example.com")["account"]

    assert google_account["id"] != apple_account["id"]


def test_apple_client_secret_is_signed_with_the_team_key(apple, server):
    apple.sign_in()

    claims = jwt.decode(
        server.forms_by_path["/auth/token"]["client_secret"],
        APPLE_KEY.public_key(),
        ["ES256"],
        audience=server.url,
        options={"verify_exp": False, "verify_iat": False},
    )
    assert (claims["iss"], claims["sub"]) == ("TEAM", CLIENT_ID)


def test_apple_refresh_token_is_stored_encrypted(apple, context):
    apple.sign_in()

    assert REFRESH_TOKEN not in dump_database(context)


def test_deletion_revokes_the_apple_token_after_an_outage(apple, phone, server, context, clock):
    phone.tokens = apple.sign_in()
    phone.send_request("DELETE", "/me")
    server.post_status = 503
    revoke_apple_tokens(context)
    server.reset_state()
    clock.advance(hours=1)

    revoke_apple_tokens(context)

    assert server.forms_by_path["/auth/revoke"]["token"] == REFRESH_TOKEN
