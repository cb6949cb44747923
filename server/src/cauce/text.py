"""Text comparison that ignores case, accents and spacing."""

import unicodedata


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents or white space."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKD", text).casefold()
        if not character.isspace() and unicodedata.category(character) not in ("Mn", "Cf")
    )
