"""What users read in the sign-in mail and on the sign-in pages."""

from dataclasses import dataclass

from lowtop.modules.users.models import Language


@dataclass(frozen=True)
class SignInTexts:
    app_title: str
    staff_title: str
    mail_intro: str
    mail_action: str
    code_label: str
    mail_footnote: str
    landing_heading: str
    landing_intro: str
    landing_footnote: str
    open_app: str
    expired_heading: str
    expired_intro: str


TEXTS = {
    Language.ENGLISH: SignInTexts(
        app_title="Sign in to Lowtop",
        staff_title="Sign in to the Lowtop staff console",
        mail_intro="This link works once, for {minutes} minutes.",
        mail_action="Sign in",
        code_label="Reading this on another device? Type this code instead:",
        mail_footnote="If you didn’t ask to sign in, ignore this e-mail. Never share the code.",
        landing_heading="One more tap",
        landing_intro="Open Lowtop on this phone to finish signing in.",
        landing_footnote="Is Lowtop on another device? Type the code from the e-mail there.",
        open_app="Open app",
        expired_heading="This sign-in has expired",
        expired_intro="Go back to Lowtop and start again.",
    ),
    Language.SPANISH: SignInTexts(
        app_title="Inicia sesión en Lowtop",
        staff_title="Inicia sesión en la consola de Lowtop",
        mail_intro="Este enlace sirve una vez, durante {minutes} minutos.",
        mail_action="Iniciar sesión",
        code_label="¿Lo lees en otro dispositivo? Escribe este código:",
        mail_footnote="Si no lo has pedido tú, ignora este correo. No compartas el código.",
        landing_heading="Un toque más",
        landing_intro="Abre Lowtop en este móvil para terminar de iniciar sesión.",
        landing_footnote="¿Tienes Lowtop en otro dispositivo? Escribe allí el código del correo.",
        open_app="Abrir la app",
        expired_heading="Este inicio de sesión ha caducado",
        expired_intro="Vuelve a Lowtop y empieza de nuevo.",
    ),
}
