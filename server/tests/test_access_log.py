import httpx2

from dev.processes import ApiProcess


def test_access_log_omits_codes(settings, capfd):
    with ApiProcess(settings.database_url, log_level="info") as api:
        httpx2.get(f"{api.url}/oauth/airtable/callback?code=secret", trust_env=False)
        httpx2.post(f"{api.url}/invites/secret/join", trust_env=False)

    log = capfd.readouterr().out
    assert "GET /oauth/airtable/callback?[redacted]" in log
    assert "POST /invites/[redacted]/join" in log
    assert "secret" not in log
