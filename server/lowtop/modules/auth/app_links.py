"""The files that let iOS and Android open the sign-in link in the app instead of a browser."""

from fastapi import APIRouter

from lowtop.modules.auth.email_links import APP_LINK_PATH
from lowtop.shared.dependencies import AppSettings
from lowtop.shared.errors import NotFoundError

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_app_site_association(settings: AppSettings) -> dict[str, object]:
    if not settings.ios_app_ids:
        raise NotFoundError("not_found", "IOS_APP_IDS is not set.")
    details = [{"appIDs": settings.ios_app_ids, "components": [{"/": APP_LINK_PATH}]}]
    return {"applinks": {"details": details}}


@router.get("/assetlinks.json")
async def get_android_asset_links(settings: AppSettings) -> list[dict[str, object]]:
    if not settings.android_package:
        raise NotFoundError("not_found", "ANDROID_PACKAGE is not set.")
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
