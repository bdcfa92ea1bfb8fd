r"""Expand the templates in entity/grammar.

A line `@name` starts a rule, or adds to it, and each following line is one alternative.
`@name = a | b` gives short alternatives on one line. In a template, `[a|b|]` is a choice, `{name}`
expands a rule or a built-in value, `{name:tag}` also tags the result, `{name!upper}` changes its
case, `<##-AA>` is a code with random digits and letters, and `\n` is a line break.
"""

import random
import re
import string
from collections import defaultdict
from collections.abc import Callable
from pathlib import Path

from entity.generator.tagged_text import TaggedText, create_text, join_texts

GRAMMAR_DIRECTORY = Path(__file__).parent.parent / "grammar"
CHOICE = re.compile(r"\[([^\[\]]*)\]")
ALTERNATIVE_SEPARATOR = re.compile(r" \| (?![^\[]*\])")
SLOT = re.compile(r"\{(\w+)(?::(\w+))?(?:!(\w+))?\}")
CODE = re.compile(r"<([^<>{}]+)>")
CODE_ALPHABETS = {"#": string.digits, "A": string.ascii_uppercase}
CODE_ALPHABETS["?"] = string.digits * 3 + string.ascii_uppercase
CASE_CONVERTERS: dict[str, Callable[[str], str]] = {
    "upper": str.upper,
    "lower": str.lower,
    "title": lambda text: re.sub(r"(?<![\w'])[a-z]", lambda match: match[0].upper(), text),
    "first": lambda text: text[:1].upper() + text[1:],
}


def fill_code(pattern: str) -> str:
    return "".join(random.choice(CODE_ALPHABETS.get(symbol, symbol)) for symbol in pattern)


def read_rules() -> dict[str, list[str]]:
    rules: dict[str, list[str]] = defaultdict(list)
    for path in sorted(GRAMMAR_DIRECTORY.glob("*.txt")):
        name = ""
        for line in path.read_text(encoding="utf-8").splitlines():
            line = line.replace(r"\n", "\n")
            if line.startswith("@"):
                name, _, alternatives = line[1:].partition(" = ")
                rules[name] += ALTERNATIVE_SEPARATOR.split(alternatives) if alternatives else []
            elif line:
                rules[name].append(line)
    return dict(rules)


class Grammar:
    def __init__(self, built_ins: dict[str, Callable[[], str]]) -> None:
        self.built_ins = built_ins
        self.rules = read_rules()

    def choose_template(self, rule: str) -> str:
        return random.choice(self.rules[rule])

    def expand_rule(self, rule: str) -> TaggedText:
        if rule in self.built_ins:
            value = self.built_ins[rule]()
            return self.expand_template(value) if SLOT.search(value) else create_text(value)
        return self.expand_template(self.choose_template(rule))

    def expand_template(self, template: str) -> TaggedText:
        while "[" in template:
            template, count = CHOICE.subn(
                lambda match: random.choice(match[1].split("|")), template
            )
            if count == 0:
                raise ValueError(f"Unbalanced bracket in template {template!r}")
        template = CODE.sub(lambda match: fill_code(match[1]), template)
        parts, position = [], 0
        for slot in SLOT.finditer(template):
            rule, tag, case = slot.groups()
            value = self.expand_rule(rule)
            if tag:
                value = create_text(value.text, tag)
            if case:
                value = value.change_case(CASE_CONVERTERS[case])
            parts += [create_text(template[position : slot.start()]), value]
            position = slot.end()
        return join_texts("", [*parts, create_text(template[position:])])
