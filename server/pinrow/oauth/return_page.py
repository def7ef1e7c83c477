from html import escape
from importlib.resources import files
from string import Template
from urllib.parse import quote, urlencode

from fastapi.responses import HTMLResponse

from pinrow.settings import Settings
from pinrow.translations import Translation

PAGE_TEMPLATE = Template(files("pinrow.oauth").joinpath("return_page.html").read_text("utf-8"))
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
    "X-Frame-Options": "DENY",
}


def build_return_url(settings: Settings, query: dict[str, str]) -> str:
    """A request supplies only the query, so a callback cannot be used as an open redirect."""
    return f"{settings.app_oauth_return_url}?{urlencode(query, quote_via=quote)}"


def render_return_page(return_url: str, translation: Translation) -> HTMLResponse:
    page = PAGE_TEMPLATE.substitute(
        language=translation.language,
        title=escape(translation.return_title),
        button_label=escape(translation.return_button),
        return_url=escape(return_url),
    )
    return HTMLResponse(page, headers=PAGE_HEADERS)
