"""Waldtakt server: the API of the field app and the link to the office ERP."""
