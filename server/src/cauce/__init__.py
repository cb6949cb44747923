"""Cauce wallet server."""
