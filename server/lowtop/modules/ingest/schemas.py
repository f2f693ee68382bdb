from lowtop.modules.ingest.errors import IssueCode
from lowtop.modules.ingest.models import RunStatus
from lowtop.shared.schemas import ApiModel


class FeedRowIssue(ApiModel):
    row_number: int
    # False for a warning about a row that was accepted.
    is_rejected: bool
    code: IssueCode
    message: str


class FeedRunReport(ApiModel):
    status: RunStatus
    message: str | None = None
    accepted_count: int = 0
    rejected_count: int = 0
    quarantined_count: int = 0
    # Offer sizes that are new, or whose price or status changed.
    changed_count: int = 0
    issue_counts: dict[str, int] = {}  # noqa: RUF012
    issues: list[FeedRowIssue] = []  # noqa: RUF012

    @property
    def is_successful(self) -> bool:
        return self.status in (RunStatus.SUCCEEDED, RunStatus.NOT_MODIFIED)
