"""Writes the words and names that the app prefers where the pixels allow several readings."""

import argparse
import json
import re
from pathlib import Path

from recognition.alphabet import REPOSITORY_ROOT
from recognition.texts import LABELS

SCOWL_DIRECTORY = Path("/usr/share/dict/scowl")
SCOWL_LISTS = ["english-words.10", "english-words.20", "american-words.10", "american-words.20"]
# Both files are sorted by frequency. With them, a common name never loses to a similar word.
NAME_COUNTS = {"given-names.csv": 2000, "surnames.csv": 4000}
OUTPUT_PATH = REPOSITORY_ROOT / "src/engine/recognition/knownWords.json"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data-directory", type=Path, required=True)
    lexicon_directory = parser.parse_args().data_directory / "lexicons"

    words = re.findall(r"\w+", " ".join(LABELS))
    for name in SCOWL_LISTS:
        words += (SCOWL_DIRECTORY / name).read_text(encoding="utf-8").split()
    for name, count in NAME_COUNTS.items():
        rows = (lexicon_directory / name).read_text(encoding="utf-8").splitlines()
        words += [row.partition(",")[0] for row in rows[1 : count + 1]]
    known_words = {word.lower() for word in words if re.fullmatch("[A-Za-z]{2,}", word)}
    OUTPUT_PATH.write_text(json.dumps({"words": " ".join(sorted(known_words))}, indent=2) + "\n")


if __name__ == "__main__":
    main()
