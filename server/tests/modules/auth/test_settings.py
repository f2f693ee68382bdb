import pytest
from pydantic import ValidationError

from lowtop.shared.settings import Settings

REQUIRED = {"database_url": "postgresql://127.0.0.1/lowtop", "secret_key": "0123456789abcdef" * 2}


@pytest.mark.parametrize("secret_key", ["change-me", "a" * 64])
def test_weak_secret_key_is_refused(secret_key):
    with pytest.raises(ValidationError, match="random characters"):
        Settings(**REQUIRED | {"secret_key": secret_key})


def test_incomplete_provider_is_refused():
    with pytest.raises(ValidationError, match="missing: GOOGLE_CLIENT_SECRET"):
        Settings(**REQUIRED, google_client_id="client")


@pytest.mark.parametrize(
    "smtp_url", ["mail.example.com:587", "https://example.com", "smtp://", "smtp://host:port"]
)
def test_malformed_smtp_url_is_refused(smtp_url):
    with pytest.raises(ValidationError, match="smtp_url"):
        Settings(**REQUIRED, smtp_url=smtp_url)


def test_smtp_url_error_omits_the_password():
    # An unescaped "/" ends the authority, so the start of the password parses as the port.
    with pytest.raises(ValidationError) as error:
        Settings(**REQUIRED, smtp_url="smtp://user:hunter/2@example.com")

    assert "hunter" not in str(error.value)


def test_malformed_apple_key_is_refused():
    with pytest.raises(ValidationError, match="PEM"):
        Settings(**REQUIRED, apple_private_key="AuthKey.p8")


@pytest.mark.parametrize("setting_overrides", [{"ios_app_ids": "TEAM.app.lowtop"}])
def test_ios_association_names_the_sign_in_link(client):
    body = client.get("/.well-known/apple-app-site-association").json()

    assert body["applinks"]["details"] == [
        {"appIDs": ["TEAM.app.lowtop"], "components": [{"/": "/auth/email-link"}]}
    ]


@pytest.mark.parametrize(
    "setting_overrides",
    [{"android_package": "app.lowtop", "android_certificate_fingerprints": "AA:01, BB:02"}],
)
def test_android_association_lists_the_certificates(client):
    (statement,) = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"]["sha256_cert_fingerprints"] == ["AA:01", "BB:02"]


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
def test_unconfigured_association_is_absent(client, name):
    assert client.get(f"/.well-known/{name}").status_code == 404
