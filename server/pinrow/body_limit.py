from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 2 * 1024 * 1024
MAX_SNAPSHOT_BYTES = 8 * 1024 * 1024


class BodyLimitMiddleware:
    """Refuse an oversized body. Starlette's own limit answers in plain text, without a `code`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            declared_bytes = int(Headers(scope=scope).get("content-length", 0))
            check_body_size(scope["path"], declared_bytes)
            message = await receive()
            # A chunked body declares no length.
            received_bytes += len(message.get("body", b""))
            check_body_size(scope["path"], received_bytes)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)


def check_body_size(path: str, byte_count: int) -> None:
    max_bytes = MAX_SNAPSHOT_BYTES if path.endswith("/snapshot") else MAX_BODY_BYTES
    if byte_count > max_bytes:
        # FastAPI reports any other exception raised while it reads a body as a parse error.
        raise HTTPException(413, f"Request body exceeds {max_bytes} bytes")
