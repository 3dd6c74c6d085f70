"""Photos and voice notes on the server's disk."""
