"""Sends generated requests, valid and invalid, to every operation of the OpenAPI document."""

from uuid import uuid4

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error

from dev.databases import SERVER_DIRECTORY
from tests.api_user import REQUEST_TIMEOUT_SECONDS

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")

OPERATIONS = [schema[path][method] for path in schema for method in schema[path]]
SAVE_PROJECT_LABEL = "PUT /projects/{id}"


def build_case_strategy(operation):
    valid_cases = operation.as_strategy(generation_mode=GenerationMode.POSITIVE)
    # Negating the nested project schema takes minutes; test_limits.py has its invalid cases.
    if operation.label == SAVE_PROJECT_LABEL or not (operation.body or operation.query):
        return valid_cases
    return valid_cases | operation.as_strategy(generation_mode=GenerationMode.NEGATIVE)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_requests_cause_no_server_error(operation, api_url, owner, project_path):
    @hypothesis.seed(1)
    @hypothesis.settings(
        max_examples=10,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(build_case_strategy(operation))
    def check_case(case):
        headers = {"Authorization": f"Bearer {owner.token}"}
        # Generated ids and preconditions would stop each request at 404 or 428.
        if operation.label == SAVE_PROJECT_LABEL:
            case.headers.clear()
            headers["If-None-Match"] = "*"
            case.path_parameters["id"] = str(uuid4())
        elif "id" in case.path_parameters:
            case.path_parameters["id"] = project_path.removeprefix("/projects/")

        case.call_and_validate(
            base_url=api_url,
            headers=headers,
            checks=[not_a_server_error],
            allow_redirects=False,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    check_case()
