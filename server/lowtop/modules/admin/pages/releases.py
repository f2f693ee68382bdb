from fastapi import APIRouter, Request, Response

from lowtop.modules.admin.corrections import InvalidStyleCodeError, NewRelease, create_release
from lowtop.modules.admin.forms import Form, SubmittedImageForm, apply_product_image
from lowtop.modules.admin.rendering import PAGE_SIZE, Notice, Offset, redirect_to, render_page
from lowtop.modules.releases.service import select_upcoming_products
from lowtop.shared.clock import get_madrid_date
from lowtop.shared.dependencies import AppSettings, DbSession, Now

router = APIRouter()


@router.get("/releases")
def show_releases(request: Request, session: DbSession, now: Now, offset: Offset = 0) -> Response:
    statement = select_upcoming_products(now).offset(offset).limit(PAGE_SIZE + 1)
    products = session.scalars(statement).all()
    return render_page(request, "releases.html", products=products, offset=offset)


@router.get("/releases/new")
def show_new_release(request: Request) -> Response:
    return render_page(request, "release.html", form=Form())


@router.post("/releases/new")
def submit_new_release(
    request: Request, form: SubmittedImageForm, session: DbSession, settings: AppSettings, now: Now
) -> Response:
    apply_product_image(form, settings.public_url)
    release = form.validate(NewRelease)
    if release and release.release_date < get_madrid_date(now):
        form.errors["release_date"] = "Choose today or a later date."
    if release and not form.errors:
        try:
            create_release(session, release, now)
            return redirect_to("/releases", Notice.RELEASE_CREATED)
        except InvalidStyleCodeError as error:
            form.errors["style_code"] = str(error)
    return render_page(request, "release.html", status_code=form.status_code, form=form)
