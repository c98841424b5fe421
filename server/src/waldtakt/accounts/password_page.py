"""The page behind a reset or invitation link: a form that posts to itself, without scripts."""

from typing import Annotated

from fastapi import APIRouter, Form, Header
from fastapi.responses import HTMLResponse

from waldtakt.accounts.models import Language, User
from waldtakt.accounts.password_schemas import PasswordForm
from waldtakt.accounts.password_service import set_password
from waldtakt.accounts.password_tokens import find_token_user
from waldtakt.accounts.passwords import MAX_PASSWORD_LENGTH, is_strong_password, verify_password
from waldtakt.accounts.rendering import render_template
from waldtakt.accounts.texts import PASSWORD_PAGE
from waldtakt.transactions import RequestSession

router = APIRouter(include_in_schema=False)

PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
    # The URL contains the token.
    "Referrer-Policy": "no-referrer",
}

AcceptLanguage = Annotated[str, Header()]


def render_page(
    template_name: str, language: Language, status_code: int, **context: object
) -> HTMLResponse:
    html = render_template(
        template_name, language=language, text=PASSWORD_PAGE[language], **context
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)


def render_form(user: User, **field_errors: str) -> HTMLResponse:
    return render_page(
        "password_form.html",
        user.language,
        422 if field_errors else 200,
        email=user.email,
        max_password_length=MAX_PASSWORD_LENGTH,
        **field_errors,
    )


def render_expired_link(accept_language: str) -> HTMLResponse:
    """An invalid token names no user, so the browser's first language applies."""
    language = Language.DE if accept_language.lower().startswith("de") else Language.EN
    return render_page("link_expired.html", language, 404)


@router.get("/auth/reset/{token}")
async def show_password_form(
    session: RequestSession, token: str, accept_language: AcceptLanguage = "de"
) -> HTMLResponse:
    user = await find_token_user(session, token)
    return render_form(user) if user else render_expired_link(accept_language)


@router.post("/auth/reset/{token}")
async def submit_password_form(
    session: RequestSession,
    token: str,
    form: Annotated[PasswordForm, Form()],
    accept_language: AcceptLanguage = "de",
) -> HTMLResponse:
    user = await find_token_user(session, token)
    if user is None:
        return render_expired_link(accept_language)
    text = PASSWORD_PAGE[user.language]
    if not is_strong_password(form.new_password):
        return render_form(user, password_error=text.rule)
    if form.new_password != form.repeated_password:
        return render_form(user, repeat_error=text.mismatch)
    if await verify_password(form.new_password, user.password_hash):
        return render_form(user, password_error=text.unchanged)
    await set_password(session, user, form.new_password)
    return render_page("password_saved.html", user.language, 200)
