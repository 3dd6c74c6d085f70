import re

from marshmallow import ValidationError

_CHECK_DIGIT_WEIGHTS = (2, 1, 2, 1, 2, 1, 2, 1)


def is_valid_car_number(text: str) -> bool:
    """Return whether `text` is 8 digits that end in their Luhn check digit."""
    if not re.fullmatch(r"[0-9]{8}", text):
        return False
    digits = map(int, text)
    products = (digit * weight for digit, weight in zip(digits, _CHECK_DIGIT_WEIGHTS, strict=True))
    return sum(product // 10 + product % 10 for product in products) % 10 == 0


def validate_car_number(text: str) -> None:
    if not is_valid_car_number(text):
        raise ValidationError("Must be 8 digits with a valid check digit.")
