"""Problems in input files, located by file, row or feature, and column."""

from collections.abc import Iterable
from pathlib import Path

from pydantic_core import ErrorDetails


class InputFileError(Exception):
    """An input file was refused. `problems` has one line per cause."""

    def __init__(self, problems: Iterable[str]) -> None:
        self.problems = list(problems)
        super().__init__("\n".join(self.problems))


def describe_problem(path: Path, cause: str, *location: str) -> str:
    return f"{', '.join([path.name, *location])}: {cause}"


def build_file_error(path: Path, cause: str, *location: str) -> InputFileError:
    return InputFileError([describe_problem(path, cause, *location)])


def get_failure_cause(failure: ErrorDetails) -> str:
    if failure["type"] == "missing":
        return "a value is required"
    return failure["msg"].removeprefix("Value error, ")
