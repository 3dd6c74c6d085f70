class GatewayError(Exception):
    """An outside system gave no valid reply. The message holds no request or response body."""
