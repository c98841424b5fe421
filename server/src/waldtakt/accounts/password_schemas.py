from waldtakt.accounts.passwords import NewPassword, Password
from waldtakt.accounts.schemas import LoginEmail
from waldtakt.schemas import Schema


class PasswordChange(Schema):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(Schema):
    email: LoginEmail


class PasswordForm(Schema):
    """The page checks the password rule itself, to show the failure beside the field."""

    new_password: Password = ""
    repeated_password: Password = ""
