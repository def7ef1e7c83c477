import logging

import httpx2
import pytest

from tests.api_user import REQUEST_TIMEOUT_SECONDS


@pytest.mark.parametrize(
    ("path", "expected_path"),
    [
        ("/oauth/airtable/callback?code=secret", "/oauth/airtable/callback?[redacted]"),
        ("/invites/secret/join", "/invites/[redacted]/join"),
    ],
)
def test_access_log_omits_codes(api_url, caplog, path, expected_path):
    with caplog.at_level(logging.INFO, "uvicorn.access"):
        httpx2.get(api_url + path, trust_env=False, timeout=REQUEST_TIMEOUT_SECONDS)

    [message] = caplog.messages
    assert f"GET {expected_path} HTTP" in message
