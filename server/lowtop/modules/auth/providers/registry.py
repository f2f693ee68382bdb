from lowtop.modules.auth.models import Provider
from lowtop.modules.auth.providers.apple import create_apple_provider
from lowtop.modules.auth.providers.base import IdentityProvider
from lowtop.modules.auth.providers.google import create_google_provider
from lowtop.shared.errors import NotFoundError
from lowtop.shared.settings import Settings


def list_providers(settings: Settings) -> list[IdentityProvider]:
    """Return the providers that `settings` configures."""
    providers = (create_apple_provider(settings), create_google_provider(settings))
    return [provider for provider in providers if provider]


def get_provider(settings: Settings, name: Provider) -> IdentityProvider:
    for provider in list_providers(settings):
        if provider.name == name:
            return provider
    raise NotFoundError("sign_in_method_unavailable", f"Provider {name} is not configured.")
