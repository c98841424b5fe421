"""Loads the cases that the app's domain tests also run."""

import json
from decimal import Decimal
from pathlib import Path

import pytest

RULE_CASES = json.loads(Path(__file__).with_suffix(".json").read_bytes(), parse_float=Decimal)


def parametrize_cases(key, predicate=lambda case: True):
    cases = [case for case in RULE_CASES[key] if predicate(case)]
    return pytest.mark.parametrize("case", cases, ids=[case["name"] for case in cases])
