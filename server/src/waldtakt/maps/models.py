from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Identity, Index, SmallInteger, text
from sqlalchemy.orm import Mapped, mapped_column

from waldtakt.database import Base


class TileSet(Base):
    """Describes all rows of `tiles`. The table has at most one row."""

    __tablename__ = "tile_sets"

    # New with each import, so that the app downloads its tiles again.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    format: Mapped[str]
    attribution: Mapped[str | None]
    min_zoom: Mapped[int]
    max_zoom: Mapped[int]


class Tile(Base):
    """A raster tile in the XYZ scheme: y counts from the north."""

    __tablename__ = "tiles"

    z: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    x: Mapped[int] = mapped_column(primary_key=True)
    y: Mapped[int] = mapped_column(primary_key=True)
    content: Mapped[bytes]


class RescuePoint(Base):
    __tablename__ = "rescue_points"
    __table_args__ = (
        Index(
            "ix_rescue_points_position",
            text("point(mercator_x, mercator_y)"),
            postgresql_using="gist",
        ),
    )

    # Grows with each import, so the greatest id is the version of the set.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    number: Mapped[str]
    description: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    # Mercator has one scale in all directions, unlike degrees, so a plane index finds the nearest.
    mercator_x: Mapped[float]
    mercator_y: Mapped[float]
