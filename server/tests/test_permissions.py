from uuid import uuid4

import pytest

from pinrow.app import create_api
from tests.factories import build_configuration, build_image_upload, build_snapshot

ROLES = ("anonymous", "non_member", "viewer", "editor", "owner")
PUBLIC_ROUTES = {
    "GET /health": 200,
    "POST /auth/users": 422,
    "POST /auth/session": 422,
    "POST /auth/password-resets": 422,
    "POST /auth/password-resets/confirmation": 422,
    "GET /oauth/airtable/callback": 200,
    "GET /oauth/notion/callback": 302,
}
# One status for each of ROLES.
EXPECTED_STATUSES = {
    **{route: (status,) * len(ROLES) for route, status in PUBLIC_ROUTES.items()},
    "DELETE /auth/session": (401, 204, 204, 204, 204),
    "GET /me": (401, 200, 200, 200, 200),
    "PATCH /me": (401, 200, 200, 200, 200),
    "DELETE /me": (401, 204, 204, 204, 204),
    "POST /me/purchases": (401, 400, 400, 400, 400),
    "GET /projects": (401, 200, 200, 200, 200),
    "GET /projects/{id}": (401, 404, 200, 200, 200),
    "PUT /projects/{id}": (401, 404, 403, 200, 200),
    "DELETE /projects/{id}": (401, 404, 403, 403, 204),
    "POST /projects/{id}/invites": (401, 404, 403, 403, 201),
    "GET /projects/{id}/invites": (401, 404, 403, 403, 200),
    "GET /invites/{code}": (401, 200, 200, 200, 200),
    "DELETE /invites/{code}": (401, 404, 403, 403, 204),
    "POST /invites/{code}/join": (401, 200, 200, 200, 200),
    "GET /projects/{id}/members": (401, 404, 200, 200, 200),
    "PATCH /projects/{id}/members/{userId}": (401, 404, 403, 403, 200),
    "DELETE /projects/{id}/members/{userId}": (401, 404, 403, 403, 204),
    "POST /projects/{id}/snapshot": (401, 404, 403, 403, 204),
    "GET /projects/{id}/snapshot": (401, 404, 200, 200, 200),
    "PUT /projects/{id}/images/{imageId}": (401, 404, 403, 204, 204),
    "GET /projects/{id}/images/{imageId}": (401, 404, 200, 200, 200),
    "POST /oauth/notion/authorizations": (401, 201, 201, 201, 201),
    "POST /oauth/notion/token": (401, 400, 400, 400, 400),
    "POST /oauth/notion/refresh": (401, 200, 200, 200, 200),
    "POST /oauth/notion/revoke": (401, 204, 204, 204, 204),
}
BODY_BY_ROUTE = {
    "PATCH /me": {"displayName": "Renamed"},
    "POST /me/purchases": {"receipt": "unknown"},
    "PUT /projects/{id}": build_configuration(),
    "POST /projects/{id}/invites": {"role": "viewer"},
    "PATCH /projects/{id}/members/{userId}": {"role": "editor"},
    "POST /projects/{id}/snapshot": build_snapshot(),
    "PUT /projects/{id}/images/{imageId}": build_image_upload(),
    "POST /oauth/notion/authorizations": {"codeChallenge": "x" * 43},
    "POST /oauth/notion/token": {"ticket": "unknown", "codeVerifier": "x" * 43},
    "POST /oauth/notion/refresh": {"refreshToken": "token"},
    "POST /oauth/notion/revoke": {"accessToken": "token"},
}


@pytest.fixture
def path_parameters(owner, project_path, create_member):
    image_id = uuid4()
    code = owner.create_invite(project_path).removeprefix("/invites/")
    owner.post(f"{project_path}/snapshot", build_snapshot())
    owner.request("PUT", f"{project_path}/images/{image_id}", build_image_upload())
    return {
        "id": project_path.removeprefix("/projects/"),
        "code": code,
        "userId": create_member("viewer").id,
        "imageId": image_id,
    }


def test_every_route_has_expected_statuses():
    paths = create_api().openapi()["paths"]

    routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert routes == set(EXPECTED_STATUSES)


@pytest.mark.parametrize("route", EXPECTED_STATUSES)
def test_route_status_by_role(request, route, project_path, client, user, viewer, editor, owner):
    path_parameters = request.getfixturevalue("path_parameters") if "{" in route else {}
    method, path = route.format(**path_parameters).split()
    body = BODY_BY_ROUTE.get(route)

    # The owner is last, because their request may delete the resource.
    statuses = [client.request(method, path, json=body).status_code]
    for caller in (user, viewer, editor, owner):
        headers = {"If-Match": owner.get(project_path).headers["ETag"]} if method == "PUT" else {}
        statuses.append(caller.request(method, path, body, headers).status_code)

    assert tuple(statuses) == EXPECTED_STATUSES[route]
