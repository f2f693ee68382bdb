from uuid import uuid4

import pytest
from sqlalchemy import func, select

from lowtop.modules.recommendations.history import list_reactions
from lowtop.modules.recommendations.models import RecommendationCard, RecommendationStack
from lowtop.modules.recommendations.service import move_to_user
from lowtop.modules.recommendations.tasks import delete_expired_stacks
from lowtop.modules.users.models import User


@pytest.fixture
def card(phone, catalog):
    catalog.add_product()
    return phone.list_cards()[0]


@pytest.mark.parametrize("reaction", ["like", "pass", "opened"])
def test_reaction_is_stored(phone, card, reaction):
    phone.set_reaction(card, reaction)

    assert phone.list_cards()[0]["reaction"] == reaction


def test_none_undoes_a_reaction(phone, card):
    phone.set_reaction(card, "pass")

    phone.set_reaction(card, "none")

    assert phone.list_cards() == [card]


def test_reaction_to_yesterdays_card_is_accepted(phone, card, clock):
    clock.advance(days=1)

    assert phone.set_reaction(card, "like").status_code == 200


def test_another_users_card_is_not_found(create_phone, card):
    assert create_phone().set_reaction(card, "like").status_code == 404


def test_unknown_card_is_not_found(phone):
    assert phone.set_reaction({"id": uuid4()}, "like").json()["code"] == "card_not_found"


def test_unknown_reaction_is_rejected(phone, card):
    assert phone.set_reaction(card, "love").status_code == 422


def test_move_keeps_the_targets_stack_on_a_shared_date(create_phone, catalog, clock, session):
    source, target = create_phone(country="ES"), create_phone(interest="releases")
    for phones in ([source], [source, target]):
        clock.advance(days=1)
        catalog.add_product()
        for phone in phones:
            phone.set_reaction(phone.list_cards()[0], "like" if phone is source else "pass")
    source_id, target_id = session.scalars(select(User.id).order_by(User.interest))

    move_to_user(session, source_id, target_id)

    assert [row.reaction for row in list_reactions(session, target_id)] == ["like", "pass"]


@pytest.mark.parametrize(("day_count", "expected_count"), [(61, 1), (62, 0)])
@pytest.mark.usefixtures("card")
def test_stacks_expire_after_the_retention(context, clock, session, day_count, expected_count):
    clock.advance(days=day_count)

    delete_expired_stacks(context)

    for model in (RecommendationStack, RecommendationCard):
        assert session.scalar(select(func.count(model.id))) == expected_count
