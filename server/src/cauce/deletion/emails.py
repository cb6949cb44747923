from cauce.notifications.templates import EmailTemplate

DELETION_REQUESTED_EMAIL = EmailTemplate(
    subjects={
        "es": "Vamos a eliminar tu cuenta de Cauce",
        "en": "We will delete your Cauce account",
    },
    bodies={
        "es": (
            "Recibimos tu solicitud para eliminar tu cuenta de Cauce.\n\n"
            "Tu folio es: {folio}\n\n"
            "Si cambias de opinión o no fuiste tú, tienes {day_count} días para abrir Cauce, "
            "iniciar sesión y cancelar la solicitud.\n"
        ),
        "en": (
            "We received your request to delete your Cauce account.\n\n"
            "Your folio is: {folio}\n\n"
            "If you change your mind or it wasn't you, you have {day_count} days to open Cauce, "
            "sign in and cancel the request.\n"
        ),
    },
)
