from tests.office_fixtures import erp, run_cli

__all__ = ["erp", "run_cli"]
