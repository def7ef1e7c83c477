import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from anyio import Semaphore
from fastapi import FastAPI
from httpx2 import AsyncClient
from pydantic.alias_generators import to_camel
from sqlalchemy.orm import sessionmaker
from starlette.types import Lifespan

from pinrow import health
from pinrow.access_log import redact_secrets
from pinrow.accounts import routes as account_routes
from pinrow.billing import routes as billing_routes
from pinrow.billing.receipts import ReceiptVerifier
from pinrow.body_limit import BodyLimitMiddleware
from pinrow.cache_control import NoStoreMiddleware
from pinrow.context import AppContext
from pinrow.database import create_database_engine
from pinrow.error_handlers import register_error_handlers
from pinrow.errors import ErrorResponse
from pinrow.images import routes as image_routes
from pinrow.mail import Mailer
from pinrow.oauth import routes as oauth_routes
from pinrow.projects import routes as project_routes
from pinrow.settings import Settings
from pinrow.sharing import routes as sharing_routes
from pinrow.snapshots import routes as snapshot_routes

# Shorter than the app's 15-second timeout, so that the app receives the error.
PROVIDER_TIMEOUT_SECONDS = 10


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Declare the routes. Without `lifespan`, the result serves only to export the schema."""
    api = FastAPI(
        title="Pinrow",
        version=version("pinrow"),
        lifespan=lifespan,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(NoStoreMiddleware)
    register_error_handlers(api)
    api.include_router(health.router)
    api.include_router(project_routes.router)
    api.include_router(account_routes.router)
    api.include_router(billing_routes.router)
    api.include_router(sharing_routes.router)
    api.include_router(snapshot_routes.router)
    api.include_router(image_routes.router)
    api.include_router(oauth_routes.router)
    return api


def create_app(settings: Settings, mailer: Mailer, verify_receipt: ReceiptVerifier) -> FastAPI:
    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[dict[str, AppContext]]:
        engine = create_database_engine(settings.database_url, settings.database_pool_size)
        async with AsyncClient(timeout=PROVIDER_TIMEOUT_SECONDS) as http_client:
            context = AppContext(
                settings=settings,
                mailer=mailer,
                verify_receipt=verify_receipt,
                http_client=http_client,
                session_factory=sessionmaker(engine, expire_on_commit=False),
                transaction_semaphore=Semaphore(settings.database_pool_size),
            )
            yield {"context": context}
        engine.dispose()

    logging.getLogger("uvicorn.access").addFilter(redact_secrets)
    return create_api(lifespan)
