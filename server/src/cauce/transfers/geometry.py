"""Plane geometry, which errs by millimetres at the radar's range."""

import math

from cauce.transfers.schemas import Position

METERS_PER_DEGREE = 111_195
# 222 m of latitude: more than the radar's range, so a search spans at most three rows.
GRID_STEP_DEGREES = 0.002


def get_grid_index(degrees: float) -> int:
    return math.floor(degrees / GRID_STEP_DEGREES)


def get_grid_cell(lat: float, lng: float) -> tuple[int, int]:
    return get_grid_index(lat), get_grid_index(lng)


def get_meters_per_longitude_degree(lat: float) -> float:
    return METERS_PER_DEGREE * math.cos(math.radians(lat))


def measure_offset(origin: Position, lat: float, lng: float) -> tuple[float, float]:
    """Return the distance in metres and the bearing in degrees clockwise from north."""
    north_meters = (lat - origin.lat) * METERS_PER_DEGREE
    east_meters = (lng - origin.lng) * get_meters_per_longitude_degree(origin.lat)
    bearing_degrees = math.degrees(math.atan2(east_meters, north_meters))
    return math.hypot(east_meters, north_meters), bearing_degrees
