class WaylarkError(Exception):
    """An expected failure. Clients choose their wording by `code`, which is stable."""

    status_code = 400
    code = "bad_request"

    def __init__(self, message: str, *, code: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        if code is not None:
            self.code = code


class AuthenticationError(WaylarkError):
    """The request's bearer token was refused. The app responds by returning to sign-in."""

    status_code = 401
    code = "session_refused"


class PermissionDeniedError(WaylarkError):
    status_code = 403
    code = "permission_denied"


class NotFoundError(WaylarkError):
    """The resource does not exist, or the user may not know that it exists."""

    status_code = 404
    code = "not_found"


class ConflictError(WaylarkError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(WaylarkError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(WaylarkError):
    status_code = 422
    code = "invalid_input"


class InvalidFieldError(InvalidInputError):
    """One field is invalid. `field_name` is its camelCase name in the API."""

    def __init__(self, field_name: str, message: str, *, code: str) -> None:
        super().__init__(f"{field_name}: {message}", code=code)
        self.field_name = field_name


class RateLimitError(WaylarkError):
    status_code = 429
    code = "rate_limited"


class CapabilityUnavailableError(WaylarkError):
    """The deployment has no integration configured for the request."""

    status_code = 409
    code = "capability_unavailable"
