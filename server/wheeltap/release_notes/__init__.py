"""What each version of the app brings."""
