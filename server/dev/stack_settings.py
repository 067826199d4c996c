from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class StackError(Exception):
    """A stack cannot run. The message is one line that says what to do."""


class StackSettings(BaseSettings):
    """The variables of .env.example. The environment overrides the .env file."""

    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY.parent / ".env", env_ignore_empty=True, extra="ignore"
    )

    # Used only to create and drop databases: a stack never writes to the one named here.
    database_url: str = "postgresql://postgres:postgres@localhost:5432/postgres"
    redis_url: str = "redis://localhost:6379/0"
    api_port: int = 8000
    smtp_port: int = 2525
