"""Calls of the radar, transfer and notification routes."""

import math

from tests.support.clients import PIN, generate_key, get_result

ORIGIN_LAT, ORIGIN_LNG = 20.736, -103.412
METERS_PER_DEGREE = 111_195


def get_recipient_token(holder):
    return get_result(holder.get("/me/receive-code"))["recipientToken"]


def send_to_token(sender, token, amount_cents, pin=PIN, key=None):
    body = {"recipientToken": token, "amountCents": amount_cents, "pin": pin}
    return sender.post("/transfers", body, key or generate_key())


def send_transfer(sender, recipient, amount_cents, **options):
    return send_to_token(sender, get_recipient_token(recipient), amount_cents, **options)


def set_visibility(holder, is_visible):
    return get_result(holder.request("PATCH", "/me", json={"radarVisible": is_visible}))


def publish_position(holder, north_meters=0, east_meters=0):
    lat = ORIGIN_LAT + north_meters / METERS_PER_DEGREE
    lng = ORIGIN_LNG + east_meters / METERS_PER_DEGREE / math.cos(math.radians(ORIGIN_LAT))
    return holder.request("PUT", "/radar/presence", json={"lat": lat, "lng": lng})


def list_nearby(holder):
    return get_result(holder.get("/radar/nearby"))["items"]


def list_notifications(holder, **parameters):
    return get_result(holder.get("/notifications", **parameters))["items"]


def register_device(holder, push_token="phone-1", platform="android"):
    body = {"pushToken": push_token, "platform": platform}
    return holder.request("PUT", "/me/device", json=body)
