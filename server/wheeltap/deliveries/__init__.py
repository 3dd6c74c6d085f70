"""The outbox that delivers accepted conclusions to accounting."""
