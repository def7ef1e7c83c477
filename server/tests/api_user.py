import json
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from uuid import uuid4

from fastapi.testclient import TestClient

from tests.factories import build_configuration

PASSWORD = "correct horse battery"
# On a loaded machine, a request can exceed the HTTP clients' defaults of 5 and 10 seconds.
REQUEST_TIMEOUT_SECONDS = 120


@dataclass
class ApiUser:
    """Sends requests with one user's token."""

    client: TestClient
    id: str
    email: str
    token: str

    def request(self, method, path, body=None, headers=None):
        default_headers = {
            "Authorization": f"Bearer {self.token}",
            "Content-Type": "application/json",
        }
        # Unlike the client's encoder, json.dumps can send NaN and lone surrogates.
        content = None if body is None else json.dumps(body)
        return self.client.request(
            method, path, content=content, headers=default_headers | (headers or {})
        )

    def get(self, path, headers=None):
        return self.request("GET", path, headers=headers)

    def post(self, path, body=None):
        return self.request("POST", path, body)

    def delete(self, path):
        return self.request("DELETE", path)

    def put_new_project(self, configuration, project_id=None):
        path = f"/projects/{project_id or uuid4()}"
        return self.request("PUT", path, configuration, {"If-None-Match": "*"})

    def create_project(self, configuration=None):
        """Return the new project's path."""
        response = self.put_new_project(configuration or build_configuration())
        return f"/projects/{response.raise_for_status().json()['id']}"

    def update_project(self, project_path, **changes):
        current = self.get(project_path)
        headers = {"If-Match": current.headers["ETag"]}
        return self.request("PUT", project_path, current.json() | changes, headers)

    def create_invite(self, project_path, role="viewer"):
        """Return the new invite's path."""
        response = self.post(f"{project_path}/invites", {"role": role})
        return f"/invites/{response.raise_for_status().json()['code']}"


def get_error(response):
    return response.status_code, response.json().get("code")


def send_concurrently(send_request, request_count):
    """Return the sorted status codes of `request_count` simultaneous calls."""
    with ThreadPoolExecutor(request_count) as executor:
        futures = [executor.submit(send_request) for _ in range(request_count)]
    return sorted(future.result().status_code for future in futures)
