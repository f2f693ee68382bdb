import pytest
from fastapi.testclient import TestClient

from lowtop.main import create_app
from lowtop.modules.auth.request_limits import ClientRateLimiter, RateLimitedError
from tests.modules.auth.support import EMAIL, get_error


def request_mail(client, email=EMAIL):
    return client.post("/auth/email-link", json={"email": email})


def send_unknown_token(client):
    return client.post("/auth/token", json={"token": "unknown"})


def create_client(app, address):
    return TestClient(app, client=(address, 50000))


def test_mails_to_one_address_are_limited(client):
    responses = [request_mail(client) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]
    assert responses[-1].headers["Retry-After"] == "900"


def test_mail_limit_ends_with_its_window(client, clock):
    for _ in range(6):
        request_mail(client)
    clock.advance(minutes=15)

    assert request_mail(client).status_code == 202


@pytest.mark.parametrize("setting_overrides", [{"sign_in_requests_per_hour": 1}])
class TestSignInLimit:
    def test_failed_attempts_count_across_processes(self, client, settings, clock):
        send_unknown_token(client)

        with TestClient(create_app(settings, clock)) as other_process:
            assert get_error(send_unknown_token(other_process)) == (429, "rate_limited")

    def test_another_client_address_is_not_limited(self, client, app):
        send_unknown_token(client)

        assert send_unknown_token(create_client(app, "192.0.2.1")).status_code == 400


@pytest.mark.parametrize("setting_overrides", [{"read_requests_per_minute": 1}])
class TestReadLimit:
    def test_refuses_a_read_over_the_limit(self, client):
        client.get("/health")

        assert get_error(client.get("/health")) == (429, "rate_limited")

    def test_does_not_limit_writes(self, client):
        client.get("/health")

        assert request_mail(client).status_code == 202

    @pytest.mark.parametrize(
        ("first_address", "second_address", "expected_status"),
        [
            ("192.0.2.1", "192.0.2.2", 200),
            ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
            ("2001:db8::1", "2001:db8:0:1::1", 200),
            ("2001:db8::1", "2001:db8::2", 429),
        ],
    )
    def test_counts_per_subscriber(self, app, first_address, second_address, expected_status):
        create_client(app, first_address).get("/auth/methods")

        response = create_client(app, second_address).get("/auth/methods")

        assert response.status_code == expected_status


def test_bucket_refills_at_its_rate():
    limiter = ClientRateLimiter(requests_per_minute=2)
    for timestamp_ms in (0, 0, 30_000):
        limiter.count_request("192.0.2.1", timestamp_ms)

    with pytest.raises(RateLimitedError):
        limiter.count_request("192.0.2.1", 30_000)


@pytest.mark.parametrize("setting_overrides", [{"write_requests_per_minute": 1}])
def test_writes_are_limited(client):
    request_mail(client)

    assert get_error(request_mail(client)) == (429, "rate_limited")


@pytest.mark.parametrize("setting_overrides", [{"read_requests_per_minute": 0}])
def test_zero_turns_a_limit_off(client):
    assert client.get("/health").status_code == 200


@pytest.mark.parametrize("content", [b" " * 70_000, [b" " * 70_000]], ids=["declared", "chunked"])
def test_oversized_body_is_refused(client, content):
    response = client.post("/auth/token", content=content)

    assert get_error(response) == (413, "request_entity_too_large")


@pytest.mark.parametrize(("size", "expected_status"), [(70_000, 404), (11 * 2**20, 413)])
def test_staff_console_has_the_upload_limit(client, size, expected_status):
    assert client.post("/admin/unknown", content=b" " * size).status_code == expected_status
