"""The import commands.

Each loads its readers when it runs, so that `serve` stays free of GDAL, PROJ and openpyxl.
"""

import gc
from collections import Counter
from pathlib import Path
from typing import Annotated, Any

import typer
from rich.console import Console
from rich.progress import Progress
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.documents.service import store_document
from waldtakt.erp.importers.documents import find_document_files
from waldtakt.erp.importers.mbtiles import open_tile_set
from waldtakt.erp.upserts import UpsertResult
from waldtakt.maps.service import replace_rescue_points, replace_tile_set
from waldtakt.transactions import run_transaction

# At the default of 700, a large import spends 40 % of its time rescanning rows that are all in use.
ALLOCATIONS_PER_GARBAGE_COLLECTION = 200_000

InputFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]
DryRun = Annotated[bool, typer.Option("--dry-run", help="Check and count, but write nothing.")]
Epsg = Annotated[int | None, typer.Option(help="Coordinate system of the file, such as 25832.")]
Layer = Annotated[str | None, typer.Option(help="Layer to read, if the file has several.")]
FieldName = Annotated[str | None, typer.Option(help="Column or attribute name.")]

app = typer.Typer(help="Import office files, all or nothing.", no_args_is_help=True)


def create_progress_bar() -> Progress:
    console = Console(stderr=True)
    return Progress(console=console, transient=True, disable=not console.is_terminal)


def print_summary(summary: str, *, dry_run: bool = False) -> None:
    typer.echo(f"{summary} (dry run, nothing was written)" if dry_run else summary)


def format_counts(created: int, updated: int, unchanged: int) -> str:
    return f"{created} created, {updated} updated, {unchanged} unchanged"


def format_result(result: UpsertResult[Any]) -> str:
    unchanged_count = len(result.models) - len(result.changed)
    return format_counts(len(result.created), len(result.updated), unchanged_count)


def run_table_import(table_name: str, file: Path, *, dry_run: bool) -> None:
    from waldtakt.erp.importers.table_reader import read_table
    from waldtakt.erp.importers.tables import TABLE_FORMATS, import_table

    gc.set_threshold(ALLOCATIONS_PER_GARBAGE_COLLECTION)
    table_format = TABLE_FORMATS[table_name]
    with create_progress_bar() as progress:
        progress.add_task("Reading", total=None)
        table = read_table(file, table_format.columns)
    for notice in table.notices:
        typer.echo(notice, err=True)
    with create_progress_bar() as progress:
        progress.add_task(f"Importing {len(table.rows):,} rows", total=None)
        result = run_transaction(
            lambda session: import_table(session, table, table_format), dry_run=dry_run
        )
    print_summary(f"{table_name.capitalize()}: {format_result(result)}", dry_run=dry_run)


@app.command("users")
def import_users(file: InputFile, dry_run: DryRun = False) -> None:
    """Create and update users and their teams from CSV or XLSX."""
    run_table_import("users", file, dry_run=dry_run)


@app.command("machines")
def import_machines(file: InputFile, dry_run: DryRun = False) -> None:
    """Create and update machines from CSV or XLSX."""
    run_table_import("machines", file, dry_run=dry_run)


@app.command("orders")
def import_orders(file: InputFile, dry_run: DryRun = False) -> None:
    """Create and update orders from CSV or XLSX."""
    run_table_import("orders", file, dry_run=dry_run)


@app.command("boundaries")
def import_boundaries(
    file: InputFile,
    key_field: Annotated[str, typer.Option(help="Attribute that holds the order number.")],
    epsg: Epsg = None,
    layer: Layer = None,
    dry_run: DryRun = False,
) -> None:
    """Set order boundaries from Shapefile (also zipped), GeoPackage, GeoJSON or KML."""
    from waldtakt.erp.importers import boundaries
    from waldtakt.erp.importers.geodata_reader import read_features

    with create_progress_bar() as progress:
        progress.add_task("Importing", total=None)
        features = read_features(file, [key_field], epsg=epsg, layer_name=layer)
        result, unmatched_keys = run_transaction(
            lambda session: boundaries.import_boundaries(session, file, features), dry_run=dry_run
        )
    for key in unmatched_keys:
        typer.echo(f"Skipped, because no order has this number: {key}", err=True)
    unchanged_count = len(result.models) - len(result.updated)
    print_summary(
        f"Boundaries: {len(result.updated)} updated, {unchanged_count} unchanged, "
        f"{len(unmatched_keys)} unmatched",
        dry_run=dry_run,
    )


@app.command("rescue-points")
def import_rescue_points(
    file: InputFile,
    number_field: FieldName = None,
    description_field: FieldName = None,
    lat_field: FieldName = None,
    lng_field: FieldName = None,
    epsg: Epsg = None,
    layer: Layer = None,
    dry_run: DryRun = False,
) -> None:
    """Replace all rescue points from geodata, GPX, CSV or XLSX."""
    from waldtakt.erp.importers.rescue_points import RescuePointOptions, read_rescue_points

    options = RescuePointOptions(number_field, description_field, lat_field, lng_field, epsg, layer)
    with create_progress_bar() as progress:
        progress.add_task("Importing", total=None)
        points = read_rescue_points(file, options)
        run_transaction(lambda session: replace_rescue_points(session, points), dry_run=dry_run)
    if not any(point.description for point in points):
        typer.echo("No point has a description; name its field with --description-field.", err=True)
    print_summary(f"Rescue points: {len(points)} imported", dry_run=dry_run)


@app.command("documents")
def import_documents(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
) -> None:
    """Add or replace documents from one subdirectory per order number."""

    async def store_documents(session: AsyncSession) -> Counter[str]:
        files = await find_document_files(session, directory)
        outcomes: Counter[str] = Counter()
        with create_progress_bar() as progress:
            for each in progress.track(files, description="Importing"):
                with each.path.open("rb") as content:
                    stored = await store_document(session, each.order_id, each.path.name, content)
                outcomes[stored.outcome] += 1
        return outcomes

    counts = run_transaction(store_documents)
    summary = format_counts(counts["created"], counts["updated"], counts["unchanged"])
    print_summary(f"Documents: {summary}")


@app.command("tiles")
def import_tiles(
    file: InputFile,
    attribution: Annotated[str | None, typer.Option(help="Replaces the file's own.")] = None,
) -> None:
    """Replace all detailed map tiles from a raster MBTiles file."""
    with open_tile_set(file) as tile_set, create_progress_bar() as progress:
        tiles = progress.track(tile_set.tiles, tile_set.tile_count, description="Importing")
        tile_count = run_transaction(
            lambda session: replace_tile_set(
                session, tile_set.tile_format, attribution or tile_set.attribution, tiles
            )
        )
    print_summary(f"Tiles: {tile_count} imported")
