"""Accepting conclusions."""
