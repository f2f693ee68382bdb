"""Decides which product a listing describes. A doubtful match gives a duplicate, never a merge."""

from dataclasses import dataclass, field, replace
from uuid import UUID, uuid4

from lowtop.modules.ingest.parsing.colours import are_colours_contradictory, are_colours_nested
from lowtop.modules.ingest.parsing.text import build_text_key, split_words


@dataclass(frozen=True)
class Description:
    brand_key: str
    model: str
    colourway: str
    # Results of `normalize_style_code`.
    codes: frozenset[str]
    is_verified: bool


@dataclass(eq=False)
class Candidate:
    """A product, as the decisions made so far leave it."""

    id: UUID
    description: Description
    merged_into: "Candidate | None" = None

    def resolve_merges(self) -> "Candidate":
        return self.merged_into.resolve_merges() if self.merged_into else self


@dataclass(frozen=True)
class Evidence:
    description: Description
    # The products that own the listing's barcodes.
    barcode_products: list[Candidate]
    # The product that the listing matched in an earlier run.
    linked_product: Candidate | None
    # One size has several barcodes, so the listing may cover several colourways.
    has_repeated_size: bool
    has_price: bool


@dataclass
class ProductMatcher:
    """Matches listings in turn, and records the catalogue changes that follow."""

    # Keyed by brand key and code.
    products_by_code: dict[tuple[str, str], Candidate]
    new_products: list[Candidate] = field(default_factory=list)
    new_codes: list[tuple[str, Candidate]] = field(default_factory=list)
    merged_products: list[Candidate] = field(default_factory=list)

    def match_listing(self, evidence: Evidence) -> Candidate | None:
        """Return the listing's product, or None if only its rows' own barcodes can tell."""
        description, code_products = self._find_by_code(evidence.description)
        owners = _resolve_all(evidence.barcode_products)
        barcode_products = [item for item in owners if _can_be_same(description, item.description)]
        linked_products = _resolve_all([evidence.linked_product] if evidence.linked_product else [])

        if not code_products:
            if evidence.has_repeated_size and not description.codes:
                return None
            # A verified code overrules the codes that a shop made up, such as one per size.
            is_distinct = _is_verified if description.is_verified else _has_code
            if not linked_products and sum(map(is_distinct, barcode_products)) > 1:
                return None
        candidates = list(dict.fromkeys([*code_products, *linked_products, *barcode_products]))
        if candidates:
            product = max(candidates, key=lambda item: (_is_verified(item), _has_code(item)))
        elif evidence.has_price:
            product = Candidate(uuid4(), description)
            self.new_products.append(product)
        else:
            return None

        self._add_codes(product, description)
        for other in candidates:
            is_duplicate = (
                not _has_code(other)
                or other in code_products
                or (description.codes and _can_be_same(product.description, other.description))
            )
            if other is not product and is_duplicate:
                other.merged_into = product
                self.merged_products.append(other)
        return product

    def _find_by_code(self, description: Description) -> tuple[Description, list[Candidate]]:
        """Also return `description`, without its codes if they turn out to name no colourway."""
        keys = [(description.brand_key, code) for code in sorted(description.codes)]
        products = _resolve_all([item for key in keys if (item := self.products_by_code.get(key))])
        if not description.is_verified and any(
            not product.description.is_verified
            and not _are_names_compatible(description, product.description)
            for product in products
        ):
            return replace(description, codes=frozenset()), []
        return description, products

    def _add_codes(self, product: Candidate, description: Description) -> None:
        for code in sorted(description.codes):
            if (description.brand_key, code) not in self.products_by_code:
                self.products_by_code[description.brand_key, code] = product
                self.new_codes.append((code, product))
        product.description = replace(
            product.description,
            codes=product.description.codes | description.codes,
            is_verified=product.description.is_verified or description.is_verified,
        )


def _can_be_same(first: Description, second: Description) -> bool:
    """Whether two descriptions that share a barcode can be of one product."""
    if first.brand_key not in second.brand_key and second.brand_key not in first.brand_key:
        return False
    if not first.codes or not second.codes or first.codes & second.codes:
        return True
    if first.is_verified and second.is_verified:
        # A reissue gets a new style code and keeps its name.
        return bool(first.colourway) and _build_name_key(first) == _build_name_key(second)
    if first.is_verified or second.is_verified:
        return True
    return not are_colours_contradictory(first.colourway, second.colourway)


def _are_names_compatible(first: Description, second: Description) -> bool:
    """Whether the names support a match by an unverified code, which can be a model's or an id."""
    has_common_word = not set(split_words(first.model)).isdisjoint(split_words(second.model))
    return has_common_word and are_colours_nested(first.colourway, second.colourway)


def _build_name_key(description: Description) -> str:
    return build_text_key(f"{description.model} {description.colourway}")


def _has_code(product: Candidate) -> bool:
    return bool(product.description.codes)


def _is_verified(product: Candidate) -> bool:
    return product.description.is_verified


def _resolve_all(products: list[Candidate]) -> list[Candidate]:
    return list(dict.fromkeys(product.resolve_merges() for product in products))
