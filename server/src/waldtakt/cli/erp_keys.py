import typer
from pydantic import TypeAdapter

from waldtakt.erp import keys
from waldtakt.schemas import Name
from waldtakt.transactions import run_transaction

app = typer.Typer(help="Manage the keys of the ERP API.", no_args_is_help=True)


@app.command("create")
def create_key(name: str) -> None:
    """Create a key and print it. It cannot be shown again."""
    valid_name = TypeAdapter(Name).validate_python(name)
    typer.echo(run_transaction(lambda session: keys.create_key(session, valid_name)))


@app.command("list")
def list_keys() -> None:
    """Print the name and creation date of each key."""
    for key in run_transaction(keys.list_keys):
        typer.echo(f"{key.name}\t{key.created_at:%Y-%m-%d}")


@app.command("revoke")
def revoke_key(name: str) -> None:
    """Revoke a key with immediate effect."""
    run_transaction(lambda session: keys.revoke_key(session, name))
    typer.echo(f"Revoked the key {name}.")
