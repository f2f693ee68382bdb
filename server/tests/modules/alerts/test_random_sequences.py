"""Random price and stock changes at two shops, compared with a plain model of the rules."""

import random
from dataclasses import dataclass, field
from datetime import timedelta

import pytest

from lowtop.modules.alerts.delivery import deliver_notifications

PERCENTAGES = {"any": 0, "pct5": 5, "pct10": 10, "pct20": 20, "low90": 0}
PRICES = [7000, 7600, 8000, 8550, 9000, 9001, 9500, 10000, 11000]
STEP_COUNT = 25


@dataclass
class PriceAlertModel:
    threshold: str
    baseline: int = 10000
    expected_prices: list[int] = field(default_factory=list)

    def observe_improvement(self, price, past_low):
        percentage = 0 if self.expected_prices else PERCENTAGES[self.threshold]
        is_met = price < self.baseline and price * 100 <= self.baseline * (100 - percentage)
        if is_met and (self.threshold != "low90" or price <= past_low):
            self.expected_prices.append(price)
            self.baseline = price


@pytest.mark.parametrize("seed", range(8))
def test_notifications_match_the_rules(seed, create_phone, factory, shop, ingest, context, clock):
    generator = random.Random(seed)
    shops = [shop, factory.create_shop("norte")]
    ingest({"42": (10000, "sold_out")}, shops[1])
    # Null is sold out. The first shop wins a tie by name.
    prices, past_low = [10000, None], 10000
    models = {create_phone(): PriceAlertModel(threshold) for threshold in PERCENTAGES}
    restock_phone, expected_restocks = create_phone(), []
    for phone, model in models.items():
        phone.update_preferences(quietHours=False)
        phone.create_alert(threshold=model.threshold)
    restock_phone.update_preferences(quietHours=False)
    restock_phone.create_alert(type="restock")

    for _ in range(STEP_COUNT):
        clock.advance(minutes=generator.choice([1, 100, 360]))
        index, price = generator.randrange(2), generator.choice(PRICES)
        is_available = generator.random() < 0.7
        ingest({"42": (price, "in_stock" if is_available else "sold_out")}, shops[index])
        deliver_notifications(context)

        previous_price, prices[index] = prices[index], price if is_available else None
        if not is_available:
            continue
        is_best = prices.index(min(filter(None, prices))) == index
        if is_best and (previous_price is None or price < previous_price):
            for model in models.values():
                model.observe_improvement(price, past_low)
        past_low = min(past_low, price)
        if previous_price is None and (
            not expected_restocks or clock.now - expected_restocks[-1][0] >= timedelta(hours=6)
        ):
            expected_restocks.append((clock.now, price))

    for phone, model in models.items():
        assert phone.list_notified_prices() == model.expected_prices, model.threshold
    assert restock_phone.list_notified_prices() == [price for _, price in expected_restocks]
