"""Renders Jinja templates. Those named `*.html` escape every value."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
}

_environment = Environment(
    loader=PackageLoader("beltround.web"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(name: str, /, **context: object) -> str:
    return _environment.get_template(name).render(context)


def render_page(name: str, /, *, status: int = 200, **context: object) -> HTMLResponse:
    return HTMLResponse(render_template(name, **context), status, PAGE_HEADERS)
