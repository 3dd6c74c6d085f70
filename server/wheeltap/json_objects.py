import hashlib
import json
from typing import Any

JsonObject = dict[str, Any]


def compute_digest(value: JsonObject) -> str:
    """Return a SHA-256 of `value` that does not depend on the order of its keys."""
    return hashlib.sha256(json.dumps(value, sort_keys=True).encode()).hexdigest()
