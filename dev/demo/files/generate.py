"""Writes the demo's map tiles, geodata, documents and photos into a directory."""

import argparse
import json
from pathlib import Path

import landscape
from documents import write_documents
from forest_map import draw_map, write_mbtiles
from photos import PHOTO_SUBJECTS, draw_photo


def write_geodata(output_path: Path) -> None:
    sites = {
        name: {
            "boundary": landscape.to_geojson(site),
            "meetingPoint": landscape.to_coordinates(site.meeting_point),
        }
        for name, site in landscape.SITES.items()
    }
    rescue_points = [
        {"number": number, "description": description, **landscape.to_coordinates(point)}
        for number, description, point in landscape.RESCUE_POINTS
    ]
    output_path.write_text(json.dumps({"sites": sites, "rescuePoints": rescue_points}))


def write_demo_files(output_directory: Path) -> None:
    write_geodata(output_directory / "geodata.json")
    forest_map = draw_map()
    write_mbtiles(forest_map, output_directory / "forest.mbtiles")
    write_documents(forest_map, output_directory)
    for name in PHOTO_SUBJECTS:
        draw_photo(name).save(output_directory / f"{name}.jpg", quality=82)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    write_demo_files(parser.parse_args().output_directory)
