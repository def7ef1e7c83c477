import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from pinrow.errors import STATUS_BY_CODE, ApiError, ErrorCode

MAX_MESSAGE_LENGTH = 500
CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}

logger = logging.getLogger(__name__)


def convert_exception(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            # The input is left out of the message, since it may be a password or a token.
            first_error = exception.errors()[0]
            location = ".".join(map(str, first_error["loc"]))
            message = f"{location}: {first_error['msg']}"
            return ApiError(ErrorCode.VALIDATION_FAILED, message[:MAX_MESSAGE_LENGTH])
        case HTTPException():
            code = CODE_BY_FRAMEWORK_STATUS.get(exception.status_code, ErrorCode.VALIDATION_FAILED)
            error = ApiError(code, exception.detail)
            error.headers.update(exception.headers or {})
            return error
        case OperationalError():
            logger.warning("Database operation failed: %s", exception.orig)
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Database is unavailable")
        case _:
            return ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error")


async def handle_exception(request: Request, exception: Exception) -> JSONResponse:
    error = convert_exception(exception)
    content = error.body.model_dump(exclude_none=True)
    return JSONResponse(content, STATUS_BY_CODE[error.body.code], error.headers)


def register_error_handlers(app: FastAPI) -> None:
    # Starlette logs what reaches the handler for Exception, so expected errors are listed too.
    for exception_class in (
        ApiError,
        RequestValidationError,
        HTTPException,
        OperationalError,
        Exception,
    ):
        app.add_exception_handler(exception_class, handle_exception)
