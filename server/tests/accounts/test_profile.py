import pytest

from tests.library import get_cursor, pull_changes

BUSINESS_DETAILS = {
    "businessName": "Reyes Kitchens",
    "businessPhone": "+44 117 496 0000",
    "businessEmail": "office@example.com",
}


async def test_display_name_is_trimmed_and_stored(owner_client):
    await owner_client.patch("/me", json={"displayName": "  Sam Reyes "})

    assert (await owner_client.get("/me")).json()["displayName"] == "Sam Reyes"


async def test_display_name_length_counts_code_points(owner_client):
    response = await owner_client.patch("/me", json={"displayName": "👍" * 80})

    assert response.status_code == 200


async def test_new_display_name_reaches_crew(owner_client, crew_client, photo):
    cursor = await get_cursor(crew_client)

    await owner_client.patch("/me", json={"displayName": "Olivia Reyes"})

    [pulled_photo] = (await pull_changes(crew_client, cursor))["photos"]
    assert pulled_photo["uploaderName"] == "Olivia Reyes"


async def test_absent_fields_are_unchanged(owner_client):
    await owner_client.patch("/me", json=BUSINESS_DETAILS)

    response = await owner_client.patch("/me", json={"displayName": "Sam"})

    assert response.json().items() >= BUSINESS_DETAILS.items()


@pytest.mark.parametrize("field_name", BUSINESS_DETAILS)
async def test_blank_string_clears_business_field(owner_client, field_name):
    await owner_client.patch("/me", json=BUSINESS_DETAILS)

    response = await owner_client.patch("/me", json={field_name: " "})

    assert response.json()[field_name] == ""


async def test_email_cannot_be_changed(owner_client):
    response = await owner_client.patch("/me", json={"email": "lee@example.com"})

    assert response.json()["email"] == owner_client.user.email


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("displayName", "  "),
        ("displayName", "a" * 81),
        ("displayName", "Sam\x00"),
        ("businessName", "a" * 81),
        ("businessPhone", "1" * 41),
        ("businessEmail", "office"),
    ],
)
async def test_invalid_value_returns_422_naming_field(owner_client, field_name, value):
    response = await owner_client.patch("/me", json={field_name: value})

    assert response.status_code == 422
    assert response.json()["detail"].startswith(f"body.{field_name}")
