import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from typing import Any, NamedTuple

TOKEN_BODY = {
    "access_token": "notion-access-token",
    "token_type": "bearer",
    "refresh_token": "notion-refresh-token",
    "workspace_name": "Home",
    "owner": {"type": "user", "user": {"person": {"email": "owner@example.com"}}},
}


class ReceivedRequest(NamedTuple):
    path: str
    authorization: str
    body: dict[str, str]


class FakeNotionHandler(BaseHTTPRequestHandler):
    server: "FakeNotion"

    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(ReceivedRequest(self.path, self.headers["Authorization"], body))
        if self.server.status is not None:
            self.send_response_only(self.server.status)
            self.end_headers()
            self.wfile.write(json.dumps(self.server.body).encode())


class FakeNotion(HTTPServer):
    """Answers each request with `status` and `body`. A null status closes the connection."""

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), FakeNotionHandler)
        self.api_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.reset_state()

    def reset_state(self) -> None:
        self.requests: list[ReceivedRequest] = []
        self.status: int | None = 200
        self.body: Any = TOKEN_BODY
