"""The Jinja templates of mails and of the password page."""

from jinja2 import Environment, PackageLoader, select_autoescape

environment = Environment(loader=PackageLoader("waldtakt.accounts"), autoescape=select_autoescape())


def render_template(name: str, **context: object) -> str:
    return environment.get_template(name).render(context)
