"""Sign-in by SMS code, and access tokens."""
