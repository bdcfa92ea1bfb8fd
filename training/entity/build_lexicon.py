"""Turn the word lists into the lexicon's entries and into the matcher's list of common words."""

import json
import math
import textwrap
from collections import Counter, defaultdict
from collections.abc import Iterable
from itertools import chain
from pathlib import Path

from entity import word_lists
from entity.network import BYTE_RANGE, FIELD_RANGE, VECTOR_CODE_COUNT

# An entry has one byte for each pair of these 4-bit fields, the Brown clusters of the word in lower
# and in title case, and its vector codes. 0 always means "not listed".
FIELD_PAIRS = [
    ("lowerFrequency", "titleFrequency"),
    ("titleRatio", "upperRatio"),
    ("givenName", "surname"),
    ("wordLists", "wordClass"),
]
UNSEEN_LOG_PROBABILITY = -20.0
MIN_LOG_PROBABILITY = -18.6
FOREIGN_NAME_FLAG = 8
PERSON_CATEGORY = 18
# WordNet's noun categories, merged into person, group, location, time, possession, communication,
# body or state, living thing or food, and artifact or substance.
NOUN_CLASSES = {18: 1, 14: 2, 15: 3, 17: 3, 28: 4, 21: 5, 23: 5, 10: 6, 8: 7, 26: 7}
NOUN_CLASSES |= {5: 8, 13: 8, 20: 8, 6: 9, 27: 9}
OTHER_CLASSES = {"noun": 10, "verb": 11, "adj": 12, "adv": 13}
FAMOUS_PERSON_CLASS = 14
OTHER_INSTANCE_CLASS = 15
CAPITALIZED_COMMON_WORDS = """
    january february march april may june july august september october november december monday
    tuesday wednesday thursday friday saturday sunday jan feb mar apr jun jul aug sep sept oct nov
    dec mon tue wed thu fri sat sun american english french german spanish irish christian
    medicare medicaid roth subtotal payee payor lessee lessor grantor grantee mortgagee
    policyholder
"""


def clamp_code(value: float, maximum: int = 15) -> int:
    return max(1, min(maximum, round(value)))


def get_case_probabilities(probabilities: dict[str, float], word: str) -> list[float]:
    spellings = (word, word.capitalize(), word.upper())
    return [probabilities.get(spelling, UNSEEN_LOG_PROBABILITY) for spelling in spellings]


def encode_frequencies(lower: float, title: float, upper: float) -> dict[str, int]:
    return {
        "lowerFrequency": clamp_code(lower - UNSEEN_LOG_PROBABILITY + 1),
        "titleFrequency": clamp_code((title - UNSEEN_LOG_PROBABILITY) * 1.2 + 1),
        "titleRatio": clamp_code((title - lower) * 1.5 + 9),
        "upperRatio": clamp_code(upper - max(lower, title) + 8),
    }


def classify_words() -> dict[str, int]:
    """Return the class of each word's most frequent WordNet sense."""
    best: dict[str, tuple[int, int]] = {}
    for part_of_speech, default_class in OTHER_CLASSES.items():
        synsets = {synset.offset: synset for synset in word_lists.read_synsets(part_of_speech)}
        for line in word_lists.read_wordnet_lines(f"index.{part_of_speech}"):
            fields = line.split()
            word, sense_count = fields[0], int(fields[2])
            synset, attested_count = synsets[fields[-sense_count]], int(fields[-sense_count - 1])
            word_class = NOUN_CLASSES.get(synset.category, default_class)
            if synset.is_instance:
                is_person = synset.category == PERSON_CATEGORY
                word_class = FAMOUS_PERSON_CLASS if is_person else OTHER_INSTANCE_CLASS
            if word not in best or attested_count > best[word][0]:
                best[word] = (attested_count, word_class)
    classes = {word: word_class for word, (_, word_class) in best.items()}
    lemmas = word_lists.read_lookup_table("lemma_lookup")
    return {form: classes[lemma] for form, lemma in lemmas.items() if lemma in classes} | classes


def build_fields(data_directory: Path) -> dict[str, dict[str, int]]:
    entries: dict[str, dict[str, int]] = defaultdict(lambda: defaultdict(int))

    def set_flag(words: Iterable[str], field: str, flag: int) -> None:
        for word in words:
            entries[word.lower()][field] |= flag

    probabilities = word_lists.read_lookup_table("lexeme_prob")
    for word in sorted({word.lower() for word in probabilities if word.isalpha()}):
        case_probabilities = get_case_probabilities(probabilities, word)
        if max(case_probabilities) > MIN_LOG_PROBABILITY:
            entries[word].update(encode_frequencies(*case_probabilities))
    for name, count in word_lists.read_name_table(data_directory, "given-names.csv").items():
        entries[name.lower()]["givenName"] = clamp_code(math.log10(count) * 1.2, 7)
    for name, rank in word_lists.read_name_table(data_directory, "surnames.csv").items():
        entries[name.lower()]["surname"] = clamp_code(11 - math.log10(rank) * 2, 7)
    for prefix, field in (("first", "givenName"), ("last", "surname")):
        set_flag(chain(*word_lists.read_locale_names(prefix).values()), field, FOREIGN_NAME_FLAG)
    dictionary = word_lists.read_dictionary()
    set_flag((word for word in dictionary if word.islower()), "wordLists", 1)
    set_flag((word for word in dictionary if word.istitle()), "wordLists", 2)
    set_flag(word_lists.read_drug_names(), "wordLists", 4)
    set_flag((name for name, _ in word_lists.read_cities()), "wordLists", 8)
    for word, word_class in classify_words().items():
        entries[word.lower()]["wordClass"] = word_class
    return {word: fields for word, fields in entries.items() if word.isalpha()}


def select_common_words(entries: dict[str, dict[str, int]]) -> list[str]:
    """Return the frequent words, and the less frequent ones that are also names."""
    words = set(CAPITALIZED_COMMON_WORDS.split())
    for word, fields in entries.items():
        is_name = fields["givenName"] > 1 or fields["surname"] > 0
        is_frequent = fields["lowerFrequency"] >= (6 if is_name else 8)
        is_mostly_lower_case = fields["titleRatio"] <= (9 if fields["lowerFrequency"] > 8 else 8)
        if word.isascii() and fields["wordLists"] & 1 and is_frequent and is_mostly_lower_case:
            words.add(word)
    return sorted(words)


def encode_clusters(clusters: dict[str, int]) -> dict[str, int]:
    """Number the largest of the `clusters` from 1, by lower-case word. The others get 0."""
    largest = Counter(filter(None, clusters.values())).most_common(BYTE_RANGE - 1)
    codes = {cluster: code for code, (cluster, _) in enumerate(largest, start=1)}
    return {word.lower(): codes.get(cluster, 0) for word, cluster in clusters.items()}


def write_lexicon_sources(
    data_directory: Path, vector_codes: dict[str, list[int]], entries_path: Path, words_path: Path
) -> None:
    fields_by_word = build_fields(data_directory)
    clusters = word_lists.read_lookup_table("lexeme_cluster")
    cluster_codes = [
        encode_clusters({word: cluster for word, cluster in clusters.items() if has_case(word)})
        for has_case in (str.islower, str.istitle)
    ]

    def encode_entry(word: str) -> list[int]:
        fields = fields_by_word.get(word, {})
        return [
            *(fields.get(low, 0) + fields.get(high, 0) * FIELD_RANGE for low, high in FIELD_PAIRS),
            *(codes.get(word, 0) for codes in cluster_codes),
            *vector_codes.get(word, [0] * VECTOR_CODE_COUNT),
        ]

    entries = [(word, encode_entry(word)) for word in sorted({*fields_by_word, *vector_codes})]
    entries_path.write_text(json.dumps(entries), encoding="utf-8")
    lines = textwrap.wrap(" ".join(select_common_words(fields_by_word)), 94)
    words_path.write_text(json.dumps(lines, indent=2) + "\n", encoding="utf-8")
