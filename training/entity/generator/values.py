"""The grammar's built-in values, drawn from the word and name lists."""

import random
import re
from collections.abc import Callable
from itertools import accumulate, chain
from pathlib import Path

from faker.providers.address.en_US import Provider as AddressProvider
from faker.providers.job.en_US import Provider as JobProvider

from entity import word_lists
from entity.build_lexicon import PERSON_CATEGORY, UNSEEN_LOG_PROBABILITY

Sampler = Callable[[], str]
# WordNet's categories for acts, artifacts, cognition, communication, groups, possession,
# processes and time: the stuff of headings and line items.
TERM_CATEGORIES = {4, 6, 9, 10, 14, 21, 22, 28}
MEDICAL_CATEGORIES = {8, 26}
PRODUCT_CATEGORIES = {6, 13}
MONEY_CATEGORIES = {21}
FOOD_CATEGORIES = {13}
NATURE_CATEGORIES = {5, 13, 17, 20}
EPONYM_PATTERN = r"[A-Z][\w'-]+ (?:disease|syndrome|sign|reflex|palsy|cyst|sarcoma|fracture)"
BREED_PATTERN = r".+ (?:terrier|spaniel|retriever|hound|setter|sheepdog|poodle|schnauzer|pony)"
PRONOUN = re.compile(r"\b(?:him|me|us|them|his|[Hh]e|[Ss]he|her$)\b")


def sample_uniformly(values: list[str]) -> Sampler:
    return lambda: random.choice(values)


def sample_by_weight(weights: dict[str, float]) -> Sampler:
    values, totals = list(weights), list(accumulate(weights.values()))
    return lambda: random.choices(values, cum_weights=totals)[0]


def mix_samplers(*weighted_samplers: tuple[float, Sampler]) -> Sampler:
    weights, samplers = zip(*weighted_samplers, strict=True)
    return lambda: str(random.choices(samplers, weights)[0]())


def sample_locale_names(attribute_prefix: str) -> Sampler:
    """Give each locale a weight that grows slowly with its number of names."""
    locales = word_lists.read_locale_names(attribute_prefix).values()
    return sample_by_weight(
        {name.title(): len(names) ** -0.7 for names in locales for name in names}
    )


def splice_words(sample: Sampler) -> Sampler:
    """Invent words that no list holds."""

    def splice() -> str:
        first, second = sample().split()[0], sample().split()[-1]
        return (first[: random.randint(2, 5)] + second[-random.randint(3, 6) :]).capitalize()

    return splice


def create_name_samplers(data_directory: Path, common_words: set[str]) -> dict[str, Sampler]:
    birth_counts = word_lists.read_name_table(data_directory, "given-names.csv")
    ranks = word_lists.read_name_table(data_directory, "surnames.csv")
    given = sample_by_weight({name: count**0.55 for name, count in birth_counts.items()})
    surname = sample_by_weight({name: (rank + 20) ** -0.8 for name, rank in ranks.items()})
    word_given = [
        n for n, count in birth_counts.items() if count > 3000 and n.lower() in common_words
    ]
    word_surnames = [n for n, rank in ranks.items() if rank < 9000 and n.lower() in common_words]
    foreign_given, foreign_surname = sample_locale_names("first"), sample_locale_names("last")
    return {
        "given_word": mix_samplers(
            (66, given),
            (22, foreign_given),
            (7, splice_words(foreign_given)),
            (5, sample_uniformly(word_given)),
        ),
        "surname_word": mix_samplers(
            (52, surname),
            (25, foreign_surname),
            (16, splice_words(foreign_surname)),
            (7, sample_uniformly(word_surnames)),
        ),
        "common_given": sample_by_weight({name: birth_counts[name] ** 0.4 for name in word_given}),
        "common_surname": sample_by_weight({name: ranks[name] ** -0.6 for name in word_surnames}),
        "plain_given": given,
        "plain_surname": surname,
    }


def read_example_sentences() -> list[str]:
    """Return WordNet's usage examples that have no capital, and so no name, after their start."""
    synsets = chain.from_iterable(map(word_lists.read_synsets, ["noun", "verb", "adj"]))
    pattern = re.compile(r'"((?:The |He |She |They |This |We )?[a-z][a-z ,-]{15,90})"')
    return [sentence for synset in synsets for sentence in pattern.findall(synset.gloss)]


def create_sentence_samplers() -> dict[str, Sampler]:
    """Turn WordNet's examples into contexts for names, far more varied than the templates."""
    sentences = read_example_sentences()

    def sample_remainders(prefix: str) -> Sampler:
        matches = (re.fullmatch(f"(?:{prefix}) (.+)", sentence) for sentence in sentences)
        return sample_uniformly([match[1] for match in matches if match])

    def sample_with_slot(slot: str) -> Sampler:
        def replace_pronoun(match: re.Match[str]) -> str:
            return f"{slot}'s" if match[0] == "his" else slot

        templates = (PRONOUN.sub(replace_pronoun, sentence, count=1) for sentence in sentences)
        return sample_uniformly([template for template in templates if slot in template])

    return {
        "example_sentence": sample_uniformly(sentences),
        "example_without_article": sample_remainders("[Tt]he|an?"),
        "predicate": sample_remainders("[Hh]e|[Ss]he"),
        "person_example": sample_with_slot("{person}"),
        "pet_example": sample_with_slot("{pet}"),
    }


def read_famous_names() -> list[str]:
    """Return the full names and surnames of WordNet's people."""
    people = (noun for noun in word_lists.read_synsets("noun") if noun.category == PERSON_CATEGORY)
    names = (name for person in people if person.is_instance for name in person.lemmas[:2])
    return [name for name in names if name.istitle()]


def elongate_words(sample: Sampler) -> Sampler:
    def elongate() -> str:
        word = sample()
        index = random.randrange(1, len(word))
        return word[:index] + word[index] * random.randint(2, 7) + word[index:]

    return elongate


def create_built_ins(data_directory: Path, common_words: set[str]) -> dict[str, Sampler]:
    nouns = [synset for synset in word_lists.read_synsets("noun") if not synset.is_instance]
    probabilities = word_lists.read_lookup_table("lexeme_prob")
    cities = word_lists.read_cities()
    drug = sample_uniformly(word_lists.read_drug_names())

    def sample_by_frequency(phrases: list[str]) -> Sampler:
        def get_weight(phrase: str) -> float:
            words = phrase.lower().split()
            return float(1.5 ** min(probabilities.get(w, UNSEEN_LOG_PROBABILITY) for w in words))

        return sample_by_weight({phrase: get_weight(phrase) for phrase in phrases})

    def list_lemmas(categories: set[int], pattern: str = "[a-z -]{3,28}") -> list[str]:
        lemmas = (lemma for noun in nouns if noun.category in categories for lemma in noun.lemmas)
        return [lemma for lemma in lemmas if re.fullmatch(pattern, lemma)]

    def sample_part_of_speech(part_of_speech: str) -> Sampler:
        lemmas = (synset.lemmas[0] for synset in word_lists.read_synsets(part_of_speech))
        return sample_by_frequency([lemma for lemma in lemmas if re.fullmatch("[a-z]{3,}", lemma)])

    definitions = [re.split("[;(]", noun.gloss)[0].strip() for noun in nouns]
    dictionary = [word for word in word_lists.read_dictionary() if word.islower() and len(word) > 3]
    sample_word = sample_by_frequency(dictionary)
    samplers = create_name_samplers(data_directory, common_words) | create_sentence_samplers()
    return samplers | {
        "word": sample_word,
        "elongated_word": elongate_words(sample_word),
        "abbreviation": lambda: re.sub(r"\B[aeiou]", "", sample_word())[:5],
        "verb": sample_part_of_speech("verb"),
        "adjective": sample_part_of_speech("adj"),
        "food": sample_by_frequency(list_lemmas(FOOD_CATEGORIES)),
        "famous_name": sample_uniformly(read_famous_names()),
        "term": sample_by_frequency(list_lemmas(TERM_CATEGORIES)),
        "money_term": sample_by_frequency(list_lemmas(MONEY_CATEGORIES)),
        "medical_term": sample_uniformly(list_lemmas(MEDICAL_CATEGORIES)),
        "listed_eponym": sample_uniformly(list_lemmas(MEDICAL_CATEGORIES, EPONYM_PATTERN)),
        "product": sample_by_frequency(list_lemmas(PRODUCT_CATEGORIES)),
        "nature_word": sample_by_frequency(list_lemmas(NATURE_CATEGORIES, "[a-z]{3,10}")),
        "listed_breed": sample_uniformly(list_lemmas(NATURE_CATEGORIES, BREED_PATTERN)),
        "person_noun": sample_by_frequency(list_lemmas({PERSON_CATEGORY})),
        "definition": sample_uniformly([d for d in definitions if d.islower() and len(d) < 90]),
        "listed_drug": drug,
        "invented_brand": splice_words(drug),
        "listed_job": sample_uniformly([job for job in JobProvider.jobs if "," not in job]),
        "us_city": sample_uniformly([name for name, country in cities if country == "US"]),
        "world_city": sample_uniformly([name for name, _ in cities if name.isascii()]),
        "state_name": sample_uniformly(list(AddressProvider.states)),
        "state_code": sample_uniformly(list(AddressProvider.known_usps_abbr)),
        "postal_suffix": sample_uniformly(list(AddressProvider.street_suffixes)),
        "city_suffix": sample_uniformly(list(AddressProvider.city_suffixes)),
    }
