"""The server's only text that users see: the password reset mail and the OAuth return page."""

from typing import Annotated, NamedTuple

from fastapi import Depends, Request


class Translation(NamedTuple):
    language: str
    reset_subject: str
    reset_body: str
    return_title: str
    return_button: str


ENGLISH = Translation(
    language="en",
    reset_subject="Reset your Pinrow password",
    reset_body=(
        "Enter this code in Pinrow to choose a new password:\n\n{code}\n\n"
        "It works for {minutes} minutes. If you didn't ask for it, you can ignore this email."
    ),
    return_title="Finish in the app",
    return_button="Open Pinrow",
)
SPANISH = Translation(
    language="es",
    reset_subject="Restablece tu contraseña de Pinrow",
    reset_body=(
        "Escribe este código en Pinrow para elegir una contraseña nueva:\n\n{code}\n\n"
        "Es válido durante {minutes} minutos. Si no lo has pedido, ignora este correo."
    ),
    return_title="Termina en la app",
    return_button="Abrir Pinrow",
)
FRENCH = Translation(
    language="fr",
    reset_subject="Réinitialisez votre mot de passe Pinrow",
    reset_body=(
        "Saisissez ce code dans Pinrow pour choisir un nouveau mot de passe :\n\n{code}\n\n"
        "Il est valable {minutes} minutes. Si vous ne l'avez pas demandé, ignorez cet e-mail."
    ),
    return_title="Terminez dans l'application",
    return_button="Ouvrir Pinrow",
)
ITALIAN = Translation(
    language="it",
    reset_subject="Reimposta la password di Pinrow",
    reset_body=(
        "Inserisci questo codice in Pinrow per scegliere una nuova password:\n\n{code}\n\n"
        "È valido per {minutes} minuti. Se non l'hai richiesto, ignora questa email."
    ),
    return_title="Completa nell'app",
    return_button="Apri Pinrow",
)
TRANSLATIONS = {"en": ENGLISH, "es": SPANISH, "fr": FRENCH, "it": ITALIAN}


async def get_translation(request: Request) -> Translation:
    first_language = request.headers.get("accept-language", "")[:2].lower()
    return TRANSLATIONS.get(first_language, ENGLISH)


RequestTranslation = Annotated[Translation, Depends(get_translation)]
