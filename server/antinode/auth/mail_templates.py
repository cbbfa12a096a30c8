"""The sign-in mail in each language. The translations are model-written."""

from typing import NamedTuple

from antinode.auth.schemas import Language


class MailTemplate(NamedTuple):
    subject: str
    introduction: str
    validity: str
    unrequested_notice: str

    def render_body(self, code: str, lifetime_minutes: int) -> str:
        validity = self.validity.format(minutes=lifetime_minutes)
        return f"{self.introduction}\n\n{code}\n\n{validity}\n{self.unrequested_notice}\n"


SIGN_IN_TEMPLATES = {
    Language.ENGLISH: MailTemplate(
        "Your Antinode sign-in code",
        "Enter this code in Antinode to sign in:",
        "It works once, within {minutes} minutes.",
        "If you didn't ask for it, you can ignore this message.",
    ),
    Language.SPANISH: MailTemplate(
        "Tu código de acceso a Antinode",
        "Escribe este código en Antinode para iniciar sesión:",
        "Solo sirve una vez y caduca en {minutes} minutos.",
        "Si no lo pediste, puedes ignorar este mensaje.",
    ),
    Language.FRENCH: MailTemplate(
        "Votre code de connexion Antinode",
        "Saisissez ce code dans Antinode pour vous connecter :",
        "Il ne sert qu'une fois et expire dans {minutes} minutes.",
        "Si vous ne l'avez pas demandé, vous pouvez ignorer ce message.",
    ),
    Language.PORTUGUESE: MailTemplate(
        "Seu código de acesso ao Antinode",
        "Digite este código no Antinode para entrar:",
        "Ele só pode ser usado uma vez e expira em {minutes} minutos.",
        "Se você não pediu este código, pode ignorar esta mensagem.",
    ),
    Language.HAITIAN_CREOLE: MailTemplate(
        "Kòd ou pou konekte sou Antinode",
        "Antre kòd sa a nan Antinode pou w konekte:",
        "Li sèvi yon sèl fwa epi l ap ekspire nan {minutes} minit.",
        "Si se pa ou ki te mande l, ou ka inyore mesaj sa a.",
    ),
    Language.SWAHILI: MailTemplate(
        "Msimbo wako wa kuingia Antinode",
        "Weka msimbo huu katika Antinode ili uingie:",
        "Unatumika mara moja tu, ndani ya dakika {minutes}.",
        "Ikiwa hukuuomba, unaweza kupuuza ujumbe huu.",
    ),
}
