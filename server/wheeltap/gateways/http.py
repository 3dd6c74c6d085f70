from collections.abc import Container, Mapping

import requests

from wheeltap.gateways.errors import GatewayError
from wheeltap.json_objects import JsonObject

# Shorter than the app's 20 s, so that the phone gets our error and not its own timeout.
DEFAULT_TIMEOUT_SECONDS = 8.0


class HttpGateway:
    """The base of gateways to HTTP services that take a bearer token."""

    def __init__(
        self, base_url: str, token: str, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
    ) -> None:
        self._base_url = base_url
        self._token = token
        self._timeout_seconds = timeout_seconds

    def _send_request(
        self,
        method: str,
        path: str,
        *,
        query: Mapping[str, str | None] | None = None,
        body: JsonObject | None = None,
        headers: Mapping[str, str] | None = None,
        expected_error_statuses: Container[int] = (),
    ) -> requests.Response:
        """Raise GatewayError unless the status is 2xx or in `expected_error_statuses`."""
        try:
            response = requests.request(
                method,
                self._base_url + path,
                params=query,
                json=body,
                headers={"Authorization": f"Bearer {self._token}", **(headers or {})},
                timeout=self._timeout_seconds,
                allow_redirects=False,
            )
        except requests.RequestException as error:
            raise GatewayError(f"{method} {path or '/'} raised {type(error).__name__}") from None
        status = response.status_code
        if not 200 <= status < 300 and status not in expected_error_statuses:
            raise GatewayError(f"{method} {path or '/'} returned status {status}")
        return response
