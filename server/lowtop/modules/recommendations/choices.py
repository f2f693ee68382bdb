"""The preferences that limit a stack."""

from dataclasses import dataclass
from hashlib import sha256

from lowtop.modules.catalog.models import Category
from lowtop.modules.sizes.schemas import SizePreference
from lowtop.modules.users.models import Interest, User


@dataclass(frozen=True)
class Choices:
    category: Category
    interest: Interest | None
    # Lower-case and sorted.
    brands: tuple[str, ...]
    size: SizePreference
    country: str


def get_choices(user: User) -> Choices | None:
    """Return None until the user has chosen a category and brands."""
    if user.category is None or not user.brands:
        return None
    brands = tuple(sorted({brand.lower() for brand in user.brands}))
    return Choices(user.category, user.interest, brands, user.size_preference, user.country)


def hash_choices(choices: Choices) -> str:
    return sha256(repr(choices).encode()).hexdigest()
