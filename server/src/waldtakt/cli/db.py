import typer

from waldtakt.migrations import upgrade_database

app = typer.Typer(help="Manage the database schema.", no_args_is_help=True)


@app.command("upgrade")
def upgrade_schema() -> None:
    """Apply all pending migrations."""
    upgrade_database()
    typer.echo("The database schema is up to date.")
