"""The staff console: a separate application, because its errors are pages and not JSON."""

from http import HTTPStatus

from fastapi import Depends, FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.staticfiles import StaticFiles
from starlette.exceptions import HTTPException

from lowtop.modules.admin.pages import articles, feeds, products, releases, sign_in
from lowtop.modules.admin.rendering import redirect_to, render_page
from lowtop.modules.admin.security import (
    CONSOLE_PATH,
    SignInRequiredError,
    require_open_console,
    require_staff,
    verify_csrf_token,
)
from lowtop.shared.errors import ApiError


def mount_console(api: FastAPI) -> None:
    console = FastAPI(
        openapi_url=None, dependencies=[Depends(require_open_console), Depends(verify_csrf_token)]
    )
    console.state.context = api.state.context
    console.include_router(sign_in.router)
    for router in (articles.router, releases.router, products.router, feeds.router):
        console.include_router(router, dependencies=[Depends(require_staff)])
    console.mount("/static", StaticFiles(packages=[("lowtop.modules.admin", "static")]))
    _add_error_pages(console)
    api.mount(CONSOLE_PATH, console)


def _render_error(request: Request, status_code: int, message: str) -> Response:
    title = HTTPStatus(status_code).phrase.capitalize()
    return render_page(request, "error.html", status_code=status_code, title=title, message=message)


def _add_error_pages(console: FastAPI) -> None:
    @console.exception_handler(SignInRequiredError)
    async def redirect_to_sign_in(_request: Request, _error: SignInRequiredError) -> Response:
        return redirect_to("/sign-in")

    @console.exception_handler(ApiError)
    async def render_api_error(request: Request, error: ApiError) -> Response:
        response = _render_error(request, error.status_code, error.message)
        response.headers.update(error.headers or {})
        return response

    @console.exception_handler(RequestValidationError)
    async def render_invalid_url(request: Request, _error: RequestValidationError) -> Response:
        return _render_error(request, HTTPStatus.BAD_REQUEST, "This address is not valid.")

    @console.exception_handler(HTTPException)
    async def render_http_error(request: Request, error: HTTPException) -> Response:
        is_missing = error.status_code == HTTPStatus.NOT_FOUND
        message = "There is no page at this address." if is_missing else error.detail
        return _render_error(request, error.status_code, message)
