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
    subjects={"es": "Tu código de verificación de Cauce", "en": "Your Cauce verification code"},
    bodies={
        "es": (
            "Tu código de verificación es: {code}\n\n"
            "Escríbelo en la app de Cauce. Vence en {minutes} minutos.\n\n"
            "No lo compartas: nadie de Cauce ni de tu programa te lo va a pedir.\n"
            "Si tú no lo pediste, ignora este correo.\n"
        ),
        "en": (
            "Your verification code is: {code}\n\n"
            "Type it into the Cauce app. It expires in {minutes} minutes.\n\n"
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
