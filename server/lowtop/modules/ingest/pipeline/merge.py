"""Merges the staged feed into the catalogue. The caller holds the catalogue lock."""

from uuid import UUID

from lowtop.modules.ingest import limits
from lowtop.modules.ingest.models import RunStatus
from lowtop.modules.ingest.pipeline import offers
from lowtop.modules.ingest.pipeline.barcodes import merge_barcodes
from lowtop.modules.ingest.pipeline.context import RunContext
from lowtop.modules.ingest.pipeline.matching import match_listings
from lowtop.modules.ingest.pipeline.plans import use_bulk_plans
from lowtop.modules.ingest.pipeline.price_check import quarantine_implausible_prices
from lowtop.modules.ingest.pipeline.row_matching import match_rows
from lowtop.modules.ingest.pipeline.size_updates import find_size_updates
from lowtop.modules.ingest.schemas import FeedRowIssue, FeedRunReport
from lowtop.modules.shops.service import record_feed_success

MIN_GUARDED_ROW_COUNT = 100


def merge_staged_feed(context: RunContext, row_count: int, baseline_count: int) -> FeedRunReport:
    """Return the report. If its status is `refused`, the caller must roll back.

    `baseline_count` is the accepted count against which the feed must not shrink by over half.
    """
    shop = context.shop
    new_product_ids = match_listings(context, row_count)
    with use_bulk_plans(context, row_count):
        match_rows(context)
        rejected_count = context.execute(
            "SELECT count(*) FROM staged_issues WHERE is_rejected"
        ).scalar_one()
        report = FeedRunReport(
            status=RunStatus.SUCCEEDED,
            accepted_count=row_count - rejected_count,
            rejected_count=rejected_count,
        )
        if refusal := _find_refusal(report, baseline_count):
            report.status, report.message = RunStatus.REFUSED, refusal
            return _add_issues(context, report)

        merge_barcodes(context)
        find_size_updates(context, has_rejected_rows=rejected_count > 0)
        report.quarantined_count = quarantine_implausible_prices(context)
        batch = offers.create_batch(context, is_first_ingest=shop.last_success_at is None)
        report.changed_count = offers.apply_size_updates(context, batch)
        offers.update_offer_details(context)
    _delete_products_without_offers(context, new_product_ids)

    record_feed_success(shop, context.now)
    context.session.flush()
    if report.changed_count:
        offers.propagate_changes(context, batch)
    return _add_issues(context, report)


def _find_refusal(report: FeedRunReport, baseline_count: int) -> str | None:
    if report.accepted_count == 0:
        return "Every row was rejected." if report.rejected_count else "The feed is empty."
    if baseline_count >= MIN_GUARDED_ROW_COUNT and report.accepted_count * 2 < baseline_count:
        return (
            f"The feed shrank from {baseline_count:,} to {report.accepted_count:,} usable rows. "
            "If that is correct, ingest it with --force."
        )
    return None


def _delete_products_without_offers(context: RunContext, new_product_ids: list[UUID]) -> None:
    """Remove the products that this run created for rows that it then rejected."""
    if new_product_ids:
        context.execute(
            """
            DELETE FROM products
            WHERE id = ANY(:product_ids) AND shop_count = 0 AND merged_into_id IS NULL
                AND id NOT IN (SELECT merged_into_id FROM products WHERE merged_into_id IS NOT NULL)
            """,
            product_ids=new_product_ids,
        )


def _add_issues(context: RunContext, report: FeedRunReport) -> FeedRunReport:
    counts = context.execute(
        "SELECT code, count(*) AS issue_count FROM staged_issues GROUP BY 1 ORDER BY 1"
    )
    report.issue_counts = {row.code: row.issue_count for row in counts}
    if report.issue_counts:
        issues = context.execute(
            "SELECT * FROM staged_issues ORDER BY NOT is_rejected, row_number, code LIMIT :limit",
            limit=limits.MAX_REPORTED_ISSUE_COUNT,
        )
        report.issues = [FeedRowIssue.model_validate(issue) for issue in issues]
    return report
