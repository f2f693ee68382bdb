from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from lowtop.modules.catalog.models import Product
from lowtop.modules.catalog.schemas import ProductSummary
from lowtop.modules.notifications.models import Notification, NotificationStatus
from lowtop.modules.notifications.quiet_hours import is_quiet_time
from lowtop.modules.notifications.schemas import NotificationResponse
from lowtop.modules.sizes.charts import SizeCharts
from lowtop.modules.users.models import User


def list_notifications(
    session: Session,
    user: User,
    charts: SizeCharts,
    now: datetime,
    offset: int = 0,
    limit: int | None = None,
) -> list[NotificationResponse]:
    """Return the user's fired alerts, newest first."""
    rows = session.execute(
        select(Notification, Product)
        .join(Product)
        .where(Notification.user_id == user.id)
        .order_by(Notification.fired_at.desc(), Notification.id)
        .offset(offset)
        .limit(limit)
    )
    is_quiet = user.quiet_hours and is_quiet_time(now)
    return [
        NotificationResponse(
            id=notification.id,
            alert_id=notification.alert_id,
            product_id=product.id,
            product=ProductSummary.model_validate(product),
            type=notification.type,
            size=notification.size_key,
            size_labels=(
                charts.describe_size(product.size_chart_id, notification.size_key)
                if notification.size_key
                else None
            ),
            shop_name=notification.shop_name,
            price_cents=notification.price_cents,
            old_price_cents=notification.old_price_cents,
            currency=notification.currency,
            is_converted=notification.currency != notification.shop_currency,
            fired_at=notification.fired_at,
            status=notification.status,
            sent_channel=notification.sent_channel,
            is_held=is_quiet and notification.status == NotificationStatus.PENDING,
        )
        for notification, product in rows
    ]
