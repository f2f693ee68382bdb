from collections import Counter
from random import Random
from uuid import UUID

from hypothesis import given
from hypothesis import strategies as st

from lowtop.modules.recommendations.models import Reason
from lowtop.modules.recommendations.selection import (
    Candidate,
    compute_brand_weights,
    select_candidates,
)

BRANDS = ["nike", "adidas", "puma"]
EQUAL_WEIGHTS = dict.fromkeys(BRANDS, 1.0)


def build_candidates(entries):
    """Each entry is (brand, model key, reason)."""
    return [
        Candidate(UUID(int=index), (brand, model_key), reason, 100_00, "EUR")
        for index, (brand, model_key, reason) in enumerate(entries)
    ]


candidate_lists = st.lists(
    st.tuples(st.sampled_from(BRANDS), st.sampled_from("abcd"), st.sampled_from(Reason)),
    max_size=40,
).map(build_candidates)


@given(candidate_lists, st.integers(0, 20))
def test_selection_is_as_long_as_the_candidates_allow(candidates, card_count):
    selected = select_candidates(candidates, EQUAL_WEIGHTS, None, card_count, Random(0))

    assert len(set(selected)) == len(selected) == min(card_count, len(candidates))


@given(candidate_lists)
def test_selection_does_not_depend_on_the_candidates_order(candidates):
    forward, backward = (
        select_candidates(ordered, EQUAL_WEIGHTS, None, 20, Random(0))
        for ordered in (candidates, candidates[::-1])
    )

    assert forward == backward


@given(st.lists(st.sampled_from(BRANDS), max_size=200))
def test_every_like_raises_the_brands_weight(liked_brands):
    before = compute_brand_weights(BRANDS, Counter(liked_brands))
    after = compute_brand_weights(BRANDS, Counter([*liked_brands, "puma"]))

    assert after["puma"] > before["puma"]


def test_every_model_appears_before_one_repeats():
    candidates = build_candidates(("nike", key, Reason.FOLLOWED_BRAND) for key in "aaaaaaaabc")

    selected = select_candidates(candidates, EQUAL_WEIGHTS, None, 3, Random(0))

    assert {candidate.model_id[1] for candidate in selected} == set("abc")
