"""Readers of office files. Only the CLI loads this package."""
