import pytest

from harness.records import STATION_CODE, build_car, build_station, create_car_number
from tests.helpers import get_error

# Seen from 55°N 37°E: 99 km north, 101 km north, 96 km east, and 126 km north-east.
POSITIONS = {
    "north": (55.89, 37),
    "too-far-north": (55.91, 37),
    "east": (55, 38.5),
    "north-east": (55.8, 38.4),
    "past-antimeridian": (65, -179.9),
}


@pytest.fixture
def cars_at_stations(company, run_command):
    company.listings["stations"] = [
        build_station(code=code, lat=lat, lon=lon) for code, (lat, lon) in POSITIONS.items()
    ]
    company.listings["detached-cars"] = [
        build_car(number=create_car_number(index), stationCode=code)
        for index, code in enumerate(POSITIONS)
    ]
    run_command("sync")


@pytest.mark.parametrize(
    ("query", "expected_codes"),
    [
        ("lat=55&lon=37&radiusKm=100", ["north", "east"]),
        ("lat=65&lon=179.9&radiusKm=100", ["past-antimeridian"]),
        ("lat=90&lon=0&radiusKm=100", []),
        ("stationCodes=north,north-east", ["north", "north-east"]),
        ("stationCodes=", []),
        (f"stationCodes={STATION_CODE}", []),
        (
            "lat=55&lon=37&radiusKm=100&stationCodes=east,north-east",
            ["north", "east", "north-east"],
        ),
    ],
)
def test_the_list_holds_the_detached_cars_that_match(
    client, cars_at_stations, query, expected_codes
):
    items = client.get(f"/cars?{query}").json()["items"]

    assert [car["stationCode"] for car in items] == expected_codes


@pytest.mark.parametrize(("car_count", "expected_page_count"), [(100, 1), (101, 2)])
def test_the_pages_hold_every_car_once(
    client, company, run_command, car_count, expected_page_count
):
    numbers = [create_car_number(index) for index in range(car_count)]
    company.listings["detached-cars"] = [build_car(number=number) for number in numbers]
    run_command("sync")

    pages = []
    while not pages or pages[-1]["nextCursor"]:
        cursor = pages[-1]["nextCursor"] if pages else None
        query = {"stationCodes": STATION_CODE, "cursor": cursor}
        pages.append(client.get("/cars", params=query).json())

    assert len(pages) == expected_page_count
    assert [car["number"] for page in pages for car in page["items"]] == numbers


@pytest.mark.parametrize(
    "query",
    [
        "",
        "lat=55&lon=37",
        "lat=91&lon=37&radiusKm=1",
        "lat=nan&lon=37&radiusKm=1",
        "stationCodes=" + ",".join(["1"] * 51),
    ],
)
def test_an_incomplete_or_invalid_filter_is_refused(client, query):
    assert get_error(client.get(f"/cars?{query}")) == (422, "invalid_request")
