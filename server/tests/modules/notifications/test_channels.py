import pytest


def test_unconfigured_channels_are_unavailable(client):
    response = client.get("/notifications/channels")
    assert response.json() == {"isPushAvailable": False, "isEmailAvailable": False}


@pytest.mark.parametrize("token", ["", "with space", "x" * 1025, "nul\x00"])
def test_malformed_push_token_is_refused(client, device_headers, token):
    response = client.put("/push-token", json={"token": token}, headers=device_headers)
    assert response.status_code == 422
