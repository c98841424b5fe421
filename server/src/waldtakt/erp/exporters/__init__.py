"""Payroll and billing exports. Only the CLI loads this package."""
