"""The one error shape of the API. Clients branch on `code` and choose their own wording."""

from enum import StrEnum, auto

from pinrow.billing.schemas import PremiumFeature
from pinrow.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_RESET_CODE = auto()
    INVALID_RECEIPT = auto()
    INVALID_TICKET = auto()
    PROVIDER_GRANT_REFUSED = auto()
    UNAUTHENTICATED = auto()
    INVALID_CREDENTIALS = auto()
    PREMIUM_REQUIRED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    PROJECT_NOT_FOUND = auto()
    MEMBER_NOT_FOUND = auto()
    INVITE_NOT_FOUND = auto()
    SNAPSHOT_NOT_FOUND = auto()
    IMAGE_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    EMAIL_TAKEN = auto()
    RECEIPT_IN_USE = auto()
    PROJECT_NOT_SHARED = auto()
    SOURCE_MISMATCH = auto()
    INVITE_EXPIRED = auto()
    INVITE_REVOKED = auto()
    REVISION_MISMATCH = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    INVALID_IMAGE = auto()
    LIMIT_EXCEEDED = auto()
    PRECONDITION_REQUIRED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    PROVIDER_UNAVAILABLE = auto()
    PROVIDER_NOT_CONFIGURED = auto()
    SERVICE_UNAVAILABLE = auto()


STATUS_BY_CODE = {
    ErrorCode.INVALID_RESET_CODE: 400,
    ErrorCode.INVALID_RECEIPT: 400,
    ErrorCode.INVALID_TICKET: 400,
    ErrorCode.PROVIDER_GRANT_REFUSED: 400,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.PREMIUM_REQUIRED: 402,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.PROJECT_NOT_FOUND: 404,
    ErrorCode.MEMBER_NOT_FOUND: 404,
    ErrorCode.INVITE_NOT_FOUND: 404,
    ErrorCode.SNAPSHOT_NOT_FOUND: 404,
    ErrorCode.IMAGE_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.RECEIPT_IN_USE: 409,
    ErrorCode.PROJECT_NOT_SHARED: 409,
    ErrorCode.SOURCE_MISMATCH: 409,
    ErrorCode.INVITE_EXPIRED: 410,
    ErrorCode.INVITE_REVOKED: 410,
    ErrorCode.REVISION_MISMATCH: 412,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.INVALID_IMAGE: 422,
    ErrorCode.LIMIT_EXCEEDED: 422,
    ErrorCode.PRECONDITION_REQUIRED: 428,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.PROVIDER_UNAVAILABLE: 502,
    ErrorCode.PROVIDER_NOT_CONFIGURED: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ErrorResponse(ApiModel):
    """`feature` is present only with the code `premium_required`."""

    code: ErrorCode
    message: str
    feature: PremiumFeature | None = None


class ApiError(Exception):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code, message=message)
        self.headers: dict[str, str] = {}


class UnauthenticatedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, "Bearer token is missing, unknown or expired")
        self.headers["WWW-Authenticate"] = "Bearer"


class PremiumRequiredError(ApiError):
    def __init__(self, feature: PremiumFeature) -> None:
        super().__init__(ErrorCode.PREMIUM_REQUIRED, f"Request exceeds the plan limit on {feature}")
        self.body.feature = feature


class RateLimitedError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, f"Retry after {retry_after_seconds} seconds")
        self.headers["Retry-After"] = str(retry_after_seconds)
