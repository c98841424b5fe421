"""What users read in mails and on the password page, per language."""

from typing import NamedTuple


class MailText(NamedTuple):
    subject: str
    greeting: str
    introduction: str
    button: str
    closing: str


class PageText(NamedTuple):
    title: str
    email: str
    new_password: str
    repeat_password: str
    rule: str
    mismatch: str
    unchanged: str
    save: str
    saved_title: str
    saved_hint: str
    expired_title: str
    expired_hint: str


RESET_MAIL = {
    "de": MailText(
        subject="Waldtakt: Passwort zurücksetzen",
        greeting="Hallo",
        introduction="über diesen Link legst du ein neues Passwort für Waldtakt fest. "
        "Er gilt eine Stunde und funktioniert nur einmal.",
        button="Neues Passwort festlegen",
        closing="Du hast das nicht angefordert? Dann musst du nichts tun. "
        "Dein Passwort bleibt, wie es ist.",
    ),
    "en": MailText(
        subject="Waldtakt: reset your password",
        greeting="Hello",
        introduction="Use this link to set a new password for Waldtakt. "
        "It is valid for one hour and works only once.",
        button="Set a new password",
        closing="Didn't ask for this? Then there is nothing to do. Your password stays as it is.",
    ),
}

INVITATION_MAIL = {
    "de": MailText(
        subject="Willkommen bei Waldtakt",
        greeting="Hallo",
        introduction="dein Büro hat für dich ein Konto in Waldtakt angelegt, der App für "
        "Aufträge, Zeiten und Chats. Über diesen Link legst du dein Passwort fest. "
        "Er gilt sieben Tage und funktioniert nur einmal.",
        button="Passwort festlegen",
        closing="Danach meldest du dich in der App mit dieser E-Mail-Adresse "
        "und deinem Passwort an.",
    ),
    "en": MailText(
        subject="Welcome to Waldtakt",
        greeting="Hello",
        introduction="Your office has created an account for you in Waldtakt, the app for "
        "orders, hours and crew chat. Use this link to set your password. "
        "It is valid for seven days and works only once.",
        button="Set your password",
        closing="Then sign in to the app with this e-mail address and your password.",
    ),
}

PASSWORD_PAGE = {
    "de": PageText(
        title="Passwort festlegen",
        email="E-Mail",
        new_password="Neues Passwort",
        repeat_password="Neues Passwort wiederholen",
        rule="Mindestens 10 Zeichen, darunter ein Buchstabe und eine Ziffer.",
        mismatch="Die beiden Passwörter stimmen nicht überein.",
        unchanged="Das neue Passwort muss sich vom bisherigen unterscheiden.",
        save="Passwort speichern",
        saved_title="Passwort gespeichert",
        saved_hint="Öffne die Waldtakt-App und melde dich mit dem neuen Passwort an.",
        expired_title="Dieser Link gilt nicht mehr",
        expired_hint="Hast du gerade ein Passwort gespeichert, kannst du dich damit anmelden. "
        "Sonst bekommst du in der App über „Passwort vergessen“ einen neuen Link.",
    ),
    "en": PageText(
        title="Set your password",
        email="E-mail",
        new_password="New password",
        repeat_password="Repeat new password",
        rule="At least 10 characters, including a letter and a digit.",
        mismatch="The two passwords do not match.",
        unchanged="The new password must differ from the current one.",
        save="Save password",
        saved_title="Password saved",
        saved_hint="Open the Waldtakt app and sign in with your new password.",
        expired_title="This link is no longer valid",
        expired_hint="If you have just saved a password, you can sign in with it. "
        "Otherwise tap “Forgot password” in the app to get a new link.",
    ),
}
