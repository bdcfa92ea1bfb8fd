"""Compose documents from blocks: fields, grids, tables, columns and prose."""

import random
from collections.abc import Callable, Sequence
from itertools import zip_longest

from entity.generator.grammar import CASE_CONVERTERS, Grammar
from entity.generator.noise import distort_text, has_chance, wrap_text
from entity.generator.tagged_text import TaggedText, create_text, join_texts

DOMAINS = ["financial", "tax", "legal", "health", "insurance", "veterinary", "general"]
EMPTY = create_text("")


def align_rows(rows: list[list[TaggedText]]) -> TaggedText:
    """Lay out a table whose cells may hold several lines."""
    lines = [
        line
        for row in rows
        for line in zip_longest(*(cell.split_lines() for cell in row), fillvalue=EMPTY)
    ]
    widths = [max(map(len, column)) + 4 for column in zip_longest(*lines, fillvalue=EMPTY)]
    padded_lines = (
        join_texts(
            "",
            (cell + " " * (width - len(cell)) for cell, width in zip(line, widths, strict=False)),
        )
        for line in lines
    )
    table = join_texts("\n", padded_lines)
    if has_chance(0.1):
        merge_rate = random.choice([0.2, 1.0])
        return table.substitute(" {2,}", lambda gap: " " if has_chance(merge_rate) else gap)
    return table


class DocumentWriter:
    """Writes one document of `domain` in one randomly chosen style."""

    def __init__(self, grammar: Grammar, domain: str) -> None:
        self.grammar = grammar
        self.domain = domain
        self.label_case = CASE_CONVERTERS[
            random.choice(["first", "first", "title", "title", "upper"])
        ]
        self.has_upper_case_values = has_chance(0.15)

    def choose_rule(self, suffix: str) -> str:
        return f"{self.domain if has_chance(0.68) else 'general'}_{suffix}"

    def choose_field(self) -> tuple[TaggedText, str]:
        """Return a label and the template of its value."""
        label, value = self.grammar.choose_template(self.choose_rule("field")).split(" => ")
        return self.grammar.expand_template(label).change_case(self.label_case), value

    def choose_field_row(self, count: int) -> list[tuple[TaggedText, str]]:
        """Return unrelated fields, or fields that forms print side by side."""
        if has_chance(0.6):
            return [self.choose_field() for _ in range(count)]
        row = self.grammar.choose_template(self.choose_rule("row")).split(" ;; ")
        return [
            (self.grammar.expand_template(label).change_case(self.label_case), value)
            for label, value in (field.split(" => ") for field in row)
        ]

    def write_value(self, template: str, blank_rate: float = 0.0) -> TaggedText:
        value = self.grammar.expand_template("{blank}" if has_chance(blank_rate) else template)
        return value.change_case(str.upper) if self.has_upper_case_values else value

    def write_inline_fields(self) -> TaggedText:
        separator = random.choice([": ", ": ", ": ", ":\t", ":\t", "\t", "\t", " ", " - "])
        fields = self.choose_field_row(random.randint(2, 6))
        column_count = random.choice([1, 1, 2, 2, 3])
        rows: list[list[TaggedText]] = [[] for _ in fields]
        for index, (label, template) in enumerate(fields):
            cells = [label + separator.rstrip("\t"), self.write_value(template, 0.06)]
            rows[index // column_count] += cells if "\t" in separator else [cells[0] + cells[1]]
        return align_rows(rows)

    def write_grid(self) -> TaggedText:
        rows: list[list[TaggedText]] = []
        column_count, blank_rate = random.randint(1, 4), random.choice([0, 0, 0.2, 0.7])
        keeps_value_with_label = has_chance(0.3)
        for _ in range(random.randint(1, 3)):
            fields = self.choose_field_row(column_count)
            labels = [label for label, _ in fields]
            values = [self.write_value(template, blank_rate) for _, template in fields]
            if keeps_value_with_label:
                pairs = [list(pair) for pair in zip(labels, values, strict=True)]
                rows += pairs if has_chance(0.5) else [[cell] for pair in pairs for cell in pair]
            else:
                rows += [labels, values]
        return align_rows(rows)

    def write_table(self) -> TaggedText:
        fields = self.choose_field_row(random.randint(2, 5))
        rows = [
            [self.write_value(value) for _, value in fields] for _ in range(random.randint(1, 4))
        ]
        return align_rows([[label for label, _ in fields], *rows])

    def write_items(self) -> TaggedText:
        row = self.grammar.choose_template("item_row").replace("ITEM", self.choose_rule("item"))
        templates = row.split(" ;; ")
        return align_rows(
            [list(map(self.write_value, templates)) for _ in range(random.randint(2, 5))]
        )

    def write_columns(self) -> TaggedText:
        count = random.choice([1, 1, 2, 2, 3])
        return align_rows(
            [[self.write_value(f"{{{self.choose_rule('block')}}}") for _ in range(count)]]
        )

    def write_heading(self) -> TaggedText:
        return self.grammar.expand_rule(self.choose_rule("heading")).change_case(self.label_case)

    def write_prose(self, widths: Sequence[int] = (45, 70, 90, 110, 130, 999)) -> TaggedText:
        rules = [self.choose_rule("sentence") for _ in range(random.randint(1, 3))]
        sentences = [self.grammar.expand_template(f"{{{rule}!first}}") for rule in rules]
        return wrap_text(join_texts(" ", sentences), random.choice(widths))

    def write_form_box(self) -> TaggedText:
        label, template = self.choose_field()
        return (
            wrap_text(label, random.choice([20, 40, 70])) + "\n" + self.write_value(template, 0.3)
        )

    def write_dense_form(self) -> TaggedText:
        """Write columns whose lines do not align, so that a value's lines are read apart."""
        columns = []
        for _ in range(random.randint(2, 3)):
            parts = [self.write_form_box() for _ in range(random.randint(1, 3))]
            if has_chance(0.3):
                parts = [wrap_text(self.write_heading(), 16), self.write_prose([24, 36])]
            lines = join_texts("\n", parts).split_lines()[:8]
            columns.append(join_texts("\n", (line + "\n " * has_chance(0.35) for line in lines)))
        return align_rows([columns])

    def write_document(self) -> TaggedText:
        weights: dict[Callable[[], TaggedText], int] = {
            self.write_inline_fields: 13,
            self.write_grid: 9,
            self.write_dense_form: 5,
            self.write_table: 6,
            self.write_items: 6,
            self.write_columns: 12,
            self.write_heading: 17,
            self.write_prose: 42,
        }
        writers = random.choices(list(weights), list(weights.values()), k=random.randint(1, 6))
        text = join_texts(random.choice(["\n", "\n\n", "\n\n"]), (write() for write in writers))
        return distort_text(text, ocr_probability=0.3)
