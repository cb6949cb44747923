"""The text of each e-mail. None has a link, so holders can distrust any message that does."""

from collections.abc import Mapping
from dataclasses import dataclass

from cauce.notifications.email import OutgoingEmail
from cauce.schemas import Language


@dataclass(frozen=True)
class EmailTemplate:
    subjects: Mapping[Language, str]
    bodies: Mapping[Language, str]

    def render_email(self, recipient: str, language: Language, **values: object) -> OutgoingEmail:
        body = self.bodies[language].format(**values)
        return OutgoingEmail(recipient=recipient, subject=self.subjects[language], body=body)


VERIFICATION_CODE_EMAIL = EmailTemplate(
    subjects={"es": "Tu código de Cauce", "en": "Your Cauce code"},
    bodies={
        "es": (
            "Tu código es: {code}\n\n"
            "Escríbelo en la app de Cauce. Sirve por {minutes} minutos.\n\n"
            "No lo compartas: nadie de Cauce ni de tu programa te lo va a pedir.\n"
            "Si tú no lo pediste, ignora este correo.\n"
        ),
        "en": (
            "Your code is: {code}\n\n"
            "Type it into the Cauce app. It works for {minutes} minutes.\n\n"
            "Don't share it: nobody from Cauce or your program will ask you for it.\n"
            "If you didn't ask for it, ignore this e-mail.\n"
        ),
    },
)

USERNAME_EMAIL = EmailTemplate(
    subjects={"es": "Tu usuario de Cauce", "en": "Your Cauce username"},
    bodies={
        "es": (
            "Hola, {given_name}:\n\n"
            "Tu cuenta de Cauce está lista.\n\n"
            "Tu usuario es: {username}\n\n"
            "Entra a la app con este usuario y la contraseña que creaste.\n"
            "Nunca te vamos a pedir tu contraseña ni tu NIP por correo, mensaje o llamada.\n"
        ),
        "en": (
            "Hello, {given_name}:\n\n"
            "Your Cauce account is ready.\n\n"
            "Your username is: {username}\n\n"
            "Sign in to the app with this username and the password you created.\n"
            "We will never ask for your password or PIN by e-mail, message or phone.\n"
        ),
    },
)

_SECURITY_ADVICE: Mapping[Language, str] = {
    "es": (
        "Si fuiste tú, no tienes que hacer nada.\n"
        "Si no fuiste tú, abre Cauce en cualquier teléfono, toca «Iniciar sesión» y luego "
        "«Perdí o me robaron mi teléfono».\n"
    ),
    "en": (
        "If it was you, there is nothing to do.\n"
        'If it wasn\'t, open Cauce on any phone, tap "Sign in" and then '
        '"My phone was lost or stolen".\n'
    ),
}


def _build_security_email(
    subjects: Mapping[Language, str], events: Mapping[Language, str]
) -> EmailTemplate:
    bodies = {
        language: f"{events[language]}\n\n{_SECURITY_ADVICE[language]}" for language in events
    }
    return EmailTemplate(subjects, bodies)


NEW_PHONE_EMAIL = _build_security_email(
    {"es": "Entraron a tu cuenta de Cauce", "en": "A sign-in to your Cauce account"},
    {
        "es": "Alguien entró a tu cuenta de Cauce desde un teléfono nuevo.",
        "en": "Someone signed in to your Cauce account from a new phone.",
    },
)

PASSWORD_CHANGED_EMAIL = _build_security_email(
    {"es": "Tu contraseña de Cauce cambió", "en": "Your Cauce password changed"},
    {
        "es": "Tu contraseña de Cauce cambió, y cerramos tu sesión en los demás teléfonos.",
        "en": "Your Cauce password changed, and we signed out your other phones.",
    },
)

PIN_CHANGED_EMAIL = _build_security_email(
    {"es": "Tu NIP de Cauce cambió", "en": "Your Cauce PIN changed"},
    {"es": "Tu cuenta de Cauce tiene un NIP nuevo.", "en": "Your Cauce account has a new PIN."},
)

EMAIL_CHANGED_EMAIL = _build_security_email(
    {"es": "Tu correo en Cauce cambió", "en": "Your Cauce e-mail changed"},
    {
        "es": "Tu cuenta de Cauce tiene otro correo. Ya no enviaremos códigos a este.",
        "en": "Your Cauce account has another e-mail. We will send no more codes to this address.",
    },
)

ACCOUNT_RECOVERED_EMAIL = _build_security_email(
    {"es": "Tu cuenta de Cauce se recuperó", "en": "Your Cauce account was recovered"},
    {
        "es": (
            "Tu cuenta de Cauce se recuperó con un código y tiene una contraseña "
            "nueva. Cerramos la sesión en todos los teléfonos y cancelamos tus códigos de retiro "
            "y de pago."
        ),
        "en": (
            "Your Cauce account was recovered with a code and has a new password. "
            "We signed out every phone and cancelled your withdrawal and payment codes."
        ),
    },
)

ACCOUNT_FROZEN_EMAIL = EmailTemplate(
    subjects={"es": "Detuvimos tu cuenta de Cauce", "en": "We paused your Cauce account"},
    bodies={
        "es": (
            "Detuvimos tu cuenta de Cauce por seguridad. Tu dinero no puede salir, y tus apoyos "
            "siguen llegando.\n\n"
            "Para reactivarla, llama al teléfono que aparece en «Ayuda y contacto» de la app.\n"
        ),
        "en": (
            "We paused your Cauce account for your safety. No money can leave it, and your "
            "benefits keep arriving.\n\n"
            'To reactivate it, call the number under "Help and contact" in the app.\n'
        ),
    },
)

ACCOUNT_UNFROZEN_EMAIL = EmailTemplate(
    subjects={"es": "Reactivamos tu cuenta de Cauce", "en": "We reactivated your Cauce account"},
    bodies={
        "es": "Reactivamos tu cuenta de Cauce. Ya puedes usar tu dinero.\n",
        "en": "We reactivated your Cauce account. You can use your money again.\n",
    },
)
