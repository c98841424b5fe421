"""The `waldtakt` command."""

import typer

from waldtakt.cli import db, erp_keys, exports, imports, serve, time_entries, users
from waldtakt.cli.errors import report_errors

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(db.app, name="db")
app.command("serve")(serve.run_server)
app.add_typer(erp_keys.app, name="erp-keys")
app.add_typer(users.app, name="users")
app.add_typer(imports.app, name="import")
app.add_typer(time_entries.app, name="time-entries")
app.add_typer(exports.app, name="export")


@app.callback()
def install_error_reporting(context: typer.Context) -> None:
    """The Waldtakt server, and the office's imports and exports."""
    context.with_resource(report_errors())
