from collections.abc import Sequence


class InvalidSizeError(ValueError):
    """The label is not a size."""


class AmbiguousSizeError(ValueError):
    """The label can mean several sizes, whose keys are `candidates`."""

    def __init__(self, label: str, candidates: Sequence[str]) -> None:
        super().__init__(f"Size {label!r} is ambiguous: it can be {' or '.join(candidates)}")
        self.candidates = list(candidates)
