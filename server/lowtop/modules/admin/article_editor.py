"""The article form's rules: what it accepts, and what each of its buttons does."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import BaseModel, Field, NaiveDatetime, StringConstraints
from sqlalchemy.orm import Session

from lowtop.modules.admin.forms import Form, ImageSource, Name
from lowtop.modules.articles.markdown import list_product_references
from lowtop.modules.articles.models import Article
from lowtop.modules.articles.service import resolve_references
from lowtop.shared.clock import MADRID
from lowtop.shared.schemas import NO_NUL_PATTERN

MAX_SCHEDULE_YEAR = 2100


class Action(StrEnum):
    PREVIEW = "preview"
    SAVE = "save"
    PUBLISH = "publish"
    SCHEDULE = "schedule"
    UNPUBLISH = "unpublish"


class ArticleContent(BaseModel):
    title: Name = ""
    summary: Annotated[str, StringConstraints(max_length=240, pattern=NO_NUL_PATTERN)] = ""
    body: Annotated[str, StringConstraints(max_length=30_000, pattern=NO_NUL_PATTERN)] = ""
    cover_url: ImageSource | None = None


class ArticleSubmission(ArticleContent):
    action: Action
    revision: Annotated[int, Field(ge=0)] = 0
    # Europe/Madrid wall-clock time.
    publish_at: NaiveDatetime | None = None


def build_form(article: Article, now: datetime) -> Form:
    values = {name: getattr(article, name) or "" for name in ArticleContent.model_fields}
    values["revision"] = str(article.revision)
    if article.published_at and article.published_at > now:
        values["publish_at"] = f"{article.published_at.astimezone(MADRID):%Y-%m-%dT%H:%M}"
    return Form(values)


def apply_uploads(form: Form) -> None:
    if form.values.pop("remove_cover", None):
        form.values["cover_url"] = ""
    if cover_path := form.uploads.get("cover"):
        form.values["cover_url"] = cover_path
    if image_path := form.uploads.get("image"):
        form.values["body"] = f"{form.values.get('body', '')}\n\n![]({image_path})".strip()


def get_publication_time(
    submission: ArticleSubmission, article: Article | None, now: datetime
) -> datetime | None:
    current_time = article.published_at if article else None
    match submission.action:
        case Action.PUBLISH:
            return min(current_time or now, now)
        case Action.SCHEDULE:
            return submission.publish_at and submission.publish_at.replace(tzinfo=MADRID)
        case Action.UNPUBLISH:
            return None
        case _:
            return current_time


def find_errors(
    session: Session, submission: ArticleSubmission, article: Article | None, now: datetime
) -> dict[str, str]:
    """A draft needs only a title. What readers will see needs a text whose products all exist."""
    errors = {}
    published_at = get_publication_time(submission, article, now)
    is_preview = submission.action == Action.PREVIEW
    if not submission.title and not is_preview:
        errors["title"] = "Give the article a title."
    if submission.action == Action.SCHEDULE and not (
        published_at and published_at.year <= MAX_SCHEDULE_YEAR and published_at > now
    ):
        errors["publish_at"] = "Choose a date and time in the future."
    if published_at and not submission.body:
        errors["body"] = "Write the article before publishing it."
    if published_at or is_preview:
        references = list_product_references(submission.body)
        known_references = resolve_references(session, references)
        if unknown := [text for text in references if text not in known_references]:
            errors["body"] = f"No product has the style code {', '.join(unknown[:5])}."
    return errors
