"""A stand-in for the AI. Its answer repeats placeholders, so that restoration can be seen."""

import re
from collections import Counter

PLACEHOLDER_PATTERN = re.compile(r"\[[A-Z][A-Z_]*_\d+\]")
MAX_TABLE_ROWS = 8
ACRONYMS = {"DEA", "EIN", "ID", "NPI", "SSN", "VIN"}
FOOTNOTE = "*This is a sample answer from the development relay. No AI read your text.*"


class EchoProvider:
    def answer_question(self, text: str, question: str) -> str:
        mention_counts = Counter(PLACEHOLDER_PATTERN.findall(f"{question}\n{text}"))
        if not mention_counts:
            return f"## Summary\n\nThis text has no covered details.\n\n{FOOTNOTE}"

        names = [placeholder for placeholder in mention_counts if placeholder.startswith("[NAME_")]
        subject = " and ".join(f"**{name}**" for name in names[:2]) or "no named person"
        rows = [
            f"| {_describe_placeholder(placeholder)} | {placeholder} | {count} |"
            for placeholder, count in list(mention_counts.items())[:MAX_TABLE_ROWS]
        ]
        table = "\n".join(["| Detail | Value | Times |", "| --- | --- | --- |", *rows])
        introduction = f"This document concerns {subject}. These are its key details:"
        return "\n\n".join(["## Summary", introduction, table, FOOTNOTE])


def _describe_placeholder(placeholder: str) -> str:
    """Turn [POLICY_1] into "Policy", and [SSN_2] into "SSN"."""
    words = placeholder.strip("[]").split("_")[:-1]
    return " ".join(word if word in ACRONYMS else word.capitalize() for word in words)
