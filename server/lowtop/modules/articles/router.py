from typing import Annotated

import aiofiles
from fastapi import APIRouter, Path, Response

from lowtop.modules.articles import service
from lowtop.modules.articles.images import FILE_NAME_PATTERN, URL_PREFIX
from lowtop.modules.articles.schemas import ArticleDetail, ArticleSummary
from lowtop.modules.sizes.dependencies import Charts, RequestedSize
from lowtop.shared.countries import DEFAULT_COUNTRY, CountryCode
from lowtop.shared.dependencies import AppSettings, Now, ReadSession
from lowtop.shared.errors import NotFoundError
from lowtop.shared.schemas import NO_NUL_PATTERN, OffsetCursor, Page

router = APIRouter(tags=["articles"])


@router.get("/articles")
def list_articles(
    session: ReadSession, settings: AppSettings, now: Now, cursor: OffsetCursor = "0"
) -> Page[ArticleSummary]:
    """Published articles, newest first."""
    return service.list_published_articles(session, int(cursor), settings.public_url, now)


@router.get("/articles/{slug}")
def get_article(
    slug: Annotated[str, Path(max_length=100, pattern=NO_NUL_PATTERN)],
    session: ReadSession,
    settings: AppSettings,
    charts: Charts,
    size: RequestedSize,
    now: Now,
    country: CountryCode = DEFAULT_COUNTRY,
) -> ArticleDetail:
    """A published article as blocks. Its products carry their current best price."""
    article = service.get_published_article(session, slug, now)
    body = service.build_body(
        session,
        article.body,
        charts=charts,
        size=size,
        country=country,
        public_url=settings.public_url,
        now=now,
    )
    return ArticleDetail(**dict(service.build_summary(article, settings.public_url)), body=body)


@router.get(URL_PREFIX + "{file_name}", include_in_schema=False)
async def get_uploaded_image(
    file_name: Annotated[str, Path(pattern=f"^{FILE_NAME_PATTERN}$")], settings: AppSettings
) -> Response:
    try:
        async with aiofiles.open(settings.upload_directory / file_name, "rb") as file:
            content = await file.read()
    except FileNotFoundError:
        raise NotFoundError("image_not_found", f"No image is named {file_name}.") from None
    # The name is the content's hash.
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return Response(content, headers=headers, media_type="image/webp")
