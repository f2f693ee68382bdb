from sqlalchemy import select

from lowtop.modules.alerts.accounts import merge_alerts
from lowtop.modules.users.models import User


def test_merged_alert_takes_the_channel_of_the_account(phone, create_phone, context, clock):
    phone.set_email()
    phone.update_preferences(channel="email")
    create_phone().create_alert()
    with context.session_factory.begin() as session:
        account, device_user = session.scalars(select(User).order_by(User.email.nulls_last()))
        merge_alerts(session, device_user, account, clock.now)
    assert phone.get_alert()["channel"] == "email"
