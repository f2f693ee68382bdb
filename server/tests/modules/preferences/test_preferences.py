import pytest


@pytest.fixture
def patch_preferences(client, device_headers):
    return lambda **changes: client.patch("/preferences", json=changes, headers=device_headers)


def test_patch_changes_only_the_given_fields(patch_preferences):
    patch_preferences(country="uk")
    preferences = patch_preferences(quietHours=False).json()
    assert (preferences["country"], preferences["quietHours"]) == ("GB", False)


def test_sizes_are_stored_in_their_canonical_spelling(patch_preferences):
    preferences = patch_preferences(size="42,5", clothingSize="2xl").json()
    assert (preferences["size"], preferences["clothingSize"]) == ("42.5", "XXL")


def test_system_that_does_not_fit_the_stored_size_is_refused(patch_preferences):
    patch_preferences(size="42")
    assert patch_preferences(sizeSystem="US").json()["errors"][0]["field"] == "body.size"


@pytest.mark.parametrize(
    "changes",
    [
        {"size": "huge"},
        {"clothingSize": "42"},
        {"brands": ["Nike", "Nike", "Puma"]},
        {"country": "ZZ"},
        {"timeZone": "Mars/Olympus"},
        {"quietHours": None},
        {"email": "ana@example.com"},
    ],
)
def test_invalid_preferences_are_refused(patch_preferences, changes):
    assert patch_preferences(**changes).status_code == 422
