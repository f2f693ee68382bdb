from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text


def test_health_is_ok_and_has_a_request_id(client):
    response = client.get("/health")

    assert response.json() == {"status": "ok"}
    assert response.headers["X-Request-Id"]


def test_unknown_path_has_the_error_format(client):
    assert client.get("/missing").json() == {"code": "not_found", "message": "Not Found"}


def test_validation_error_names_the_field(client):
    body = client.get("/products", params={"country": "XX"}).json()

    assert [error["field"] for error in body["errors"]] == ["query.country"]


def test_dropped_connection_gives_503_and_then_recovers(client, session):
    client.get("/health")
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            " AND usename = current_user"
        )
    )

    assert [client.get("/health").status_code for _ in range(2)] == [503, 200]


def test_more_requests_than_threads_and_connections_all_succeed(client, device_headers):
    def get_status_code(_index):
        return client.get("/preferences", headers=device_headers).status_code

    with ThreadPoolExecutor(100) as executor:
        assert set(executor.map(get_status_code, range(100))) == {200}
