"""Imports of the CSV and XLSX files that institutions supply."""
