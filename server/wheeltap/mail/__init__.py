"""The outbox of mail to dispatch and operations."""
