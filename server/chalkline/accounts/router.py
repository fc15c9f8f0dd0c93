"""Operators' login, logout and password reset. There is no registration route."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from fastapi.security import OAuth2PasswordRequestForm
from fastapi_users.authentication.transport.bearer import BearerResponse
from fastapi_users.exceptions import InvalidPasswordException, InvalidResetPasswordToken, UserInactive, UserNotExists

from chalkline.accounts.authentication import (
    OperatorManagerDependency,
    TokenStrategy,
    backend,
    get_token_strategy,
    operators,
)
from chalkline.accounts.models import OperatorRow
from chalkline.accounts.schemas import ForgotPasswordRequest, ResetPasswordRequest
from chalkline.body_limit import SmallBodyRoute
from chalkline.config import SettingsDependency
from chalkline.errors import ApiError
from chalkline.jobs.broker import TaskName
from chalkline.jobs.queue import JobQueueDependency
from chalkline.rate_limits import RateLimiterDependency, get_client_key

RESET_MAIL_RATE_LIMIT = "3/hour"

router = APIRouter(prefix="/auth", tags=["accounts"], route_class=SmallBodyRoute)

TokenStrategyDependency = Annotated[TokenStrategy, Depends(get_token_strategy)]


async def limit_attempt_rate(request: Request, limiter: RateLimiterDependency, settings: SettingsDependency) -> None:
    await limiter.enforce_limit(settings.login_rate_limit, "auth-address", get_client_key(request))


async def require_reset_settings(settings: SettingsDependency) -> None:
    if not (settings.secret_key and settings.smtp_host):
        message = "Password reset needs the SECRET_KEY and SMTP_HOST settings."
        raise ApiError(HTTPStatus.FORBIDDEN, "password_reset_disabled", message)


RESET_DEPENDENCIES = [Depends(require_reset_settings), Depends(limit_attempt_rate)]


@router.post("/login", response_model=BearerResponse, dependencies=[Depends(limit_attempt_rate)])
async def log_in(
    credentials: Annotated[OAuth2PasswordRequestForm, Depends()],
    manager: OperatorManagerDependency,
    strategy: TokenStrategyDependency,
    limiter: RateLimiterDependency,
    settings: SettingsDependency,
) -> Response:
    """Returns a bearer token. `username` is the operator's email address."""
    # PostgreSQL refuses NUL in a query, and no address has a control character.
    is_valid_text = credentials.username.isprintable()
    if is_valid_text:
        await limiter.enforce_limit(settings.login_rate_limit, "auth-account", credentials.username.lower())
    operator = await manager.authenticate(credentials) if is_valid_text else None
    if operator is None or not operator.is_active:
        raise ApiError(HTTPStatus.BAD_REQUEST, "invalid_credentials", "The username or password is incorrect.")
    await manager.on_after_login(operator)
    return await backend.login(strategy, operator)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(
    login: Annotated[tuple[OperatorRow, str], Depends(operators.authenticator.current_user_token(active=True))],
    strategy: TokenStrategyDependency,
) -> Response:
    """Revokes the request's token."""
    operator, token = login
    return await backend.logout(strategy, operator, token)


@router.post(
    "/forgot-password", status_code=HTTPStatus.ACCEPTED, response_class=Response, dependencies=RESET_DEPENDENCIES
)
async def request_password_reset(
    body: ForgotPasswordRequest, job_queue: JobQueueDependency, limiter: RateLimiterDependency
) -> None:
    """Mails a reset token if the address is an operator's. The response is the same for any other address."""
    await limiter.enforce_limit(RESET_MAIL_RATE_LIMIT, "reset-mail", body.email.lower())
    if not await job_queue.send_task(TaskName.SEND_PASSWORD_RESET, body.email):
        raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "broker_unavailable", "The job broker is unavailable.")


@router.post("/reset-password", status_code=HTTPStatus.NO_CONTENT, dependencies=RESET_DEPENDENCIES)
async def reset_password(body: ResetPasswordRequest, manager: OperatorManagerDependency) -> None:
    """Sets the password and revokes the operator's bearer tokens."""
    try:
        await manager.reset_password(body.token, body.password)
    except (InvalidResetPasswordToken, UserNotExists, UserInactive) as error:
        raise ApiError(HTTPStatus.BAD_REQUEST, "invalid_token", "token is invalid, expired or already used.") from error
    except InvalidPasswordException as error:
        raise ApiError(HTTPStatus.BAD_REQUEST, "invalid_password", error.reason) from error
