"""Development entry point of the API: sample data, an adjustable clock and simulator routes."""
