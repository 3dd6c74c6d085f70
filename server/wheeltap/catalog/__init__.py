"""The mirror of accounting's stations, fault codes and cars."""
