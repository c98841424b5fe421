"""The office link: ERP API, file importers and exporters."""
