"""The password rule and password hashing."""

import asyncio
import logging
from typing import Annotated

from passlib.context import CryptContext
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from waldtakt.schemas import NO_NUL_PATTERN

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 256

# passlib logs a traceback when it looks for a version attribute that bcrypt 4 removed.
logging.getLogger("passlib.handlers.bcrypt").setLevel(logging.ERROR)
# Plain bcrypt ignores everything after the 72nd byte.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def is_strong_password(password: str) -> bool:
    return (
        len(password) >= MIN_PASSWORD_LENGTH
        and any(character.isalpha() for character in password)
        and any(character.isdecimal() for character in password)
    )


def check_password_strength(password: str) -> str:
    if not is_strong_password(password):
        raise PydanticCustomError(
            "weak_password",
            "must have at least {min_length} characters, including a letter and a digit",
            {"min_length": MIN_PASSWORD_LENGTH},
        )
    return password


Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH, pattern=NO_NUL_PATTERN)]
NewPassword = Annotated[Password, AfterValidator(check_password_strength)]


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Without a hash, passlib spends the same time and returns False."""
    return await asyncio.to_thread(password_context.verify, password, password_hash)
