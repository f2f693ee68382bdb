from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from lowtop.modules.admin import article_editor
from lowtop.modules.admin.article_editor import Action, ArticleContent, ArticleSubmission
from lowtop.modules.admin.forms import Form, SubmittedImageForm
from lowtop.modules.admin.rendering import PAGE_SIZE, Notice, Offset, redirect_to, render_page
from lowtop.modules.articles import service
from lowtop.modules.articles.models import Article
from lowtop.modules.sizes.schemas import SizePreference
from lowtop.modules.sizes.service import load_size_charts
from lowtop.shared.countries import DEFAULT_COUNTRY
from lowtop.shared.dependencies import DbSession, Now
from lowtop.shared.errors import ApiError, NotFoundError

router = APIRouter()

NOTICES = {
    Action.SAVE: Notice.SAVED,
    Action.PUBLISH: Notice.PUBLISHED,
    Action.SCHEDULE: Notice.SCHEDULED,
    Action.UNPUBLISH: Notice.UNPUBLISHED,
}
CONFLICT_MESSAGE = (
    "Someone else saved this article while you were editing. Open it in another tab to compare, "
    "or save again to replace their version."
)


@router.get("/")
def redirect_to_articles() -> Response:
    return redirect_to("/articles")


@router.get("/articles")
def show_articles(request: Request, session: DbSession, offset: Offset = 0) -> Response:
    statement = select(Article).order_by(
        Article.published_at.desc().nulls_first(), Article.updated_at.desc(), Article.slug
    )
    articles = session.scalars(statement.offset(offset).limit(PAGE_SIZE + 1)).all()
    return render_page(request, "articles.html", articles=articles, offset=offset)


@router.get("/articles/new")
def show_new_article(request: Request, session: DbSession, now: Now) -> Response:
    return _render_editor(request, session, Form(), None, now)


@router.post("/articles/new")
def submit_new_article(
    request: Request, form: SubmittedImageForm, session: DbSession, now: Now
) -> Response:
    return _submit_editor(request, session, form, None, now)


@router.get("/articles/{article_id}")
def show_article(article_id: UUID, request: Request, session: DbSession, now: Now) -> Response:
    article = _lock_article(session, article_id)
    return _render_editor(request, session, article_editor.build_form(article, now), article, now)


@router.post("/articles/{article_id}")
def submit_article(
    article_id: UUID, request: Request, form: SubmittedImageForm, session: DbSession, now: Now
) -> Response:
    return _submit_editor(request, session, form, _lock_article(session, article_id), now)


@router.post("/articles/{article_id}/delete")
def delete_draft(article_id: UUID, session: DbSession) -> Response:
    article = _lock_article(session, article_id)
    if article.published_at is not None:
        raise ApiError(HTTPStatus.CONFLICT, "article_published", "Unpublish the article first.")
    session.delete(article)
    return redirect_to("/articles", Notice.DELETED)


def _lock_article(session: Session, article_id: UUID) -> Article:
    article = session.get(Article, article_id, with_for_update=True)
    if article is None:
        raise NotFoundError("article_not_found", "This article does not exist.")
    return article


def _submit_editor(
    request: Request, session: Session, form: Form, article: Article | None, now: datetime
) -> Response:
    article_editor.apply_uploads(form)
    submission = form.validate(ArticleSubmission)
    if submission:
        form.errors |= article_editor.find_errors(session, submission, article, now)
    if submission is None or form.errors or submission.action == Action.PREVIEW:
        return _render_editor(request, session, form, article, now)
    if article and article.revision != submission.revision:
        form.errors["revision"] = CONFLICT_MESSAGE
        form.values["revision"] = str(article.revision)
        return _render_editor(request, session, form, article, now)

    article = article or service.create_article(session, submission.title, now)
    for name in ArticleContent.model_fields:
        setattr(article, name, getattr(submission, name))
    article.published_at = article_editor.get_publication_time(submission, article, now)
    article.updated_at = now
    article.revision += 1
    return redirect_to(f"/articles/{article.id}", NOTICES[submission.action])


def _render_editor(
    request: Request, session: Session, form: Form, article: Article | None, now: datetime
) -> Response:
    content = Form(form.values).validate(ArticleContent) or ArticleContent()
    blocks = service.build_body(
        session,
        content.body,
        charts=load_size_charts(session),
        size=SizePreference(),
        country=DEFAULT_COUNTRY,
        # Uploads load from the console's own origin.
        public_url="",
        now=now,
    )
    return render_page(
        request,
        "article.html",
        status_code=form.status_code,
        form=form,
        article=article,
        content=content,
        blocks=blocks,
    )
