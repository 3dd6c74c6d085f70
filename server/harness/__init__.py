"""Sample records, stand-ins and process control, shared by tests/ and bench/."""
