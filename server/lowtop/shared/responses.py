from hashlib import sha1
from http import HTTPStatus

from fastapi import Request, Response
from pydantic_core import to_json


def build_etag_response(request: Request, body: object) -> Response:
    """Return `body` as JSON, or 304 when the client already has it."""
    content = to_json(body, by_alias=True)
    # Weak, because the gzip middleware changes the bytes.
    etag = f'W/"{sha1(content, usedforsecurity=False).hexdigest()}"'
    headers = {"ETag": etag, "Cache-Control": "no-cache"}
    if etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(content, headers=headers, media_type="application/json")
