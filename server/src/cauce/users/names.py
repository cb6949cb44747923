"""Finds the given name in a roster's full name, whose case and word order vary."""

import re

from cauce.text import fold_text

# Words that the CURP's rules skip.
PARTICLES = frozenset(["da", "de", "del", "di", "la", "las", "los", "mac", "mc", "van", "von", "y"])


def _get_name_letters(word: str) -> str:
    """Return the initial and the first inner consonant, as a CURP encodes a name."""
    letters = fold_text(word.lower().replace("ñ", "x")).upper()
    consonant = re.search(r"[B-DF-HJ-NP-TV-Z]", letters[1:])
    return (letters[:1] or "X") + (consonant.group() if consonant else "X")


def _count_matches(word: str, expected_letters: str) -> int:
    return sum(map(str.__eq__, _get_name_letters(word), expected_letters))


def extract_given_name(full_name: str, curp: str) -> str:
    """Return the given name that `curp` encodes, in title case.

    Each way to split the words into given names and surnames is scored against the CURP's
    letters. A tie goes to the usual order, given names first.
    """
    all_words = full_name.replace(",", " ").split()
    words = [word for word in all_words if word.lower() not in PARTICLES] or [full_name]
    if len(words) == 1:
        return words[0].title()
    splits = [
        (words[:-2], words[-2], words[-1]),
        (words[:-1], words[-1], ""),
        (words[2:], words[0], words[1]),
        (words[1:], words[0], ""),
    ]
    scores: dict[str, int] = {}
    for given_names, first_surname, second_surname in splits:
        surname_score = _count_matches(first_surname, curp[0] + curp[13])
        surname_score += _count_matches(second_surname, curp[2] + curp[14])
        for word in given_names:
            score = surname_score + _count_matches(word, curp[3] + curp[15])
            score += _get_name_letters(word)[0] == curp[3]
            scores[word] = max(score, scores.get(word, 0))
    return max(scores, key=scores.__getitem__).title()
