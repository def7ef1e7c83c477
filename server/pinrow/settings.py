from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = "postgresql://localhost/pinrow"
    database_pool_size: int = 10
    public_url: str = "http://localhost:8000"
    app_oauth_return_url: str = "pinrow://oauth"
    notion_client_id: str | None = None
    notion_client_secret: SecretStr | None = None
    notion_api_url: str = "https://api.notion.com/v1"
    max_attempts_per_address: int = 100
    max_attempts_per_email: int = 10
