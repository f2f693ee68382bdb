from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints

from lowtop.modules.preferences.schemas import Preferences
from lowtop.modules.users.models import Language
from lowtop.shared.schemas import ApiModel, LongText


def normalize_email(address: str) -> str:
    """Return the lower-case ASCII form, which every SMTP server accepts."""
    validated = validate_email(address, check_deliverability=False, allow_smtputf8=False)
    return (validated.ascii_email or validated.normalized).lower()


EmailAddress = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=254), AfterValidator(normalize_email)
]
# The alphabet of RFC 7636's code verifier, which includes that of the server's tokens.
Token = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._~-]{1,128}$")]
SignInMethod = Literal["email", "apple", "google"]


class SignInMethods(ApiModel):
    methods: list[SignInMethod]


class EmailLinkRequest(ApiModel):
    email: EmailAddress
    language: Language = Language.ENGLISH


class EmailLinkReceipt(ApiModel):
    expires_in_seconds: int


class Grant(ApiModel):
    model_config = ConfigDict(extra="forbid")


class EmailLinkGrant(Grant):
    token: Token
    expected_email: EmailAddress | None = None
    """When set, a link that was mailed to another address is refused and not consumed."""


class EmailCodeGrant(Grant):
    email: EmailAddress
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class ProviderGrant(Grant):
    authorization_code: Token
    code_verifier: Token


class RefreshGrant(Grant):
    refresh_token: Token


class Account(ApiModel):
    id: UUID
    email: str | None


class AccessToken(ApiModel):
    access_token: str
    expires_in_seconds: int


class IssuedSession(AccessToken):
    refresh_token: str
    account: Account


class MergeResult(ApiModel):
    dropped_saved_item_count: int
    """How many of the oldest saved items exceeded the limit."""
    dropped_alert_count: int
    """How many alerts exceeded the limit."""


class SignOutRequest(ApiModel):
    new_device_id: UUID
    """An unused device id, which receives a copy of the account's lists."""


ExportedRows = list[dict[str, Any]]


class DataExport(ApiModel):
    exported_at: datetime
    created_at: datetime
    email: str | None
    preferences: Preferences
    saved_items: ExportedRows
    alerts: ExportedRows
    notifications: ExportedRows
    for_you_cards: ExportedRows
    identities: ExportedRows
    sessions: ExportedRows
    push_registration_count: int
    is_email_opted_out: bool


class AuthorizationQuery(BaseModel):
    """The OAuth 2.0 authorization request of the app."""

    redirect_uri: LongText
    state: Token
    code_challenge: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{43}$")]
    code_challenge_method: Literal["S256"]


class ProviderCallback(BaseModel):
    state: LongText = ""
    code: LongText | None = None
    error: LongText | None = None
