"""Build the lexicon, then train the entity model and the specialists, from one seed."""

import argparse
import json
import random
import time
from dataclasses import dataclass
from pathlib import Path

import torch
from torch import Tensor
from torch.nn import functional

from entity import corpora, dataset
from entity.build_lexicon import write_lexicon_sources
from entity.dataset import PROJECT_DIRECTORY, Examples
from entity.generator.documents import DOMAINS, DocumentWriter
from entity.generator.grammar import Grammar
from entity.generator.values import create_built_ins
from entity.network import PUBLIC_CLASS_COUNT, TaggerNetwork, export_network
from entity.word_vectors import quantize_word_vectors

SEED = 20_270_108
DETECTION_DIRECTORY = PROJECT_DIRECTORY / "src/engine/detection"
COMMON_WORDS_PATH = DETECTION_DIRECTORY / "text/commonWords.json"
LEXICON_PATH = PROJECT_DIRECTORY / "assets/models/lexicon.bin"
WARMUP_SHARE = 0.02


@dataclass(frozen=True)
class Recipe:
    """Each epoch has new generated documents and newly varied corpus passages."""

    model_path: str
    domains: list[str]
    document_count: int
    corpus_share: float
    epoch_count: int
    learning_rate: float


def create_specialist_recipe(domain: str) -> Recipe:
    return Recipe(f"server/specialists/{domain}.onnx", [domain] * 20 + DOMAINS, 7000, 0.1, 5, 3e-3)


RECIPES = {
    "entity": Recipe("assets/models/entity.onnx", DOMAINS, 9500, 1.0, 15, 4e-3),
    "insurance": create_specialist_recipe("insurance"),
    "veterinary": create_specialist_recipe("veterinary"),
}


def build_lexicon(data_directory: Path, work_directory: Path, checkpoint_directory: Path) -> None:
    vectors = quantize_word_vectors(work_directory)
    torch.save(vectors.codebooks, checkpoint_directory / "codebooks.pt")
    entries_path = work_directory / "lexicon.json"
    write_lexicon_sources(data_directory, vectors.codes_by_word, entries_path, COMMON_WORDS_PATH)
    dataset.run_script("packLexicon.ts", entries_path, LEXICON_PATH)


def compute_loss(network: TaggerNetwork, batch: Examples) -> Tensor:
    class_logits, start_logits = network(batch.forms, batch.tokens)
    allowed_logits = class_logits.masked_fill(~batch.allowed, -1e4)
    class_loss = class_logits.logsumexp(2) - allowed_logits.logsumexp(2)
    is_private = ~batch.allowed[:, :, :PUBLIC_CLASS_COUNT].any(2)
    start_loss = functional.binary_cross_entropy_with_logits(
        start_logits, batch.is_start, weight=is_private.float()
    )
    return class_loss.mean() + 0.5 * start_loss


def create_network(
    name: str, tag_count: int, examples: Examples, checkpoint_directory: Path
) -> TaggerNetwork:
    """A specialist starts from the trained entity model."""
    codebooks = torch.load(checkpoint_directory / "codebooks.pt")
    if name == "entity":
        return TaggerNetwork(dataset.select_vocabulary(examples), codebooks, tag_count)
    state = torch.load(checkpoint_directory / "entity.pt")
    network = TaggerNetwork(state["word_hashes"][1:].tolist(), codebooks, tag_count)
    network.load_state_dict(state | network.output.state_dict(prefix="output."))
    return network


def train_model(name: str, arguments: argparse.Namespace) -> None:
    recipe, work_directory = RECIPES[name], arguments.work_directory
    tags = list(json.loads((DETECTION_DIRECTORY / "tagger/tags.json").read_bytes())[name])
    common_words = set(" ".join(json.loads(COMMON_WORDS_PATH.read_bytes())).split())
    grammar = Grammar(create_built_ins(arguments.data_directory, common_words))
    passages = corpora.read_passages(arguments.data_directory)

    def create_examples() -> Examples:
        domains = random.choices(recipe.domains, k=recipe.document_count)
        texts = [DocumentWriter(grammar, domain).write_document() for domain in domains]
        texts += corpora.sample_passages(grammar, passages, recipe.corpus_share)
        random.shuffle(texts)
        return dataset.encode_texts(texts, tags, LEXICON_PATH, work_directory)

    examples = create_examples()
    network = create_network(name, len(tags), examples, arguments.checkpoint_directory)
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=0.05, fused=True)
    epoch_count = arguments.epochs or recipe.epoch_count
    for epoch in range(epoch_count):
        examples = create_examples() if epoch > 0 else examples
        batch_count, total_loss = dataset.count_batches(examples), 0.0
        for index, batch in enumerate(dataset.iterate_batches(examples)):
            progress = (epoch + (index + 0.5) / batch_count) / epoch_count
            schedule = min(progress / WARMUP_SHARE, 1 - progress)
            optimizer.param_groups[0]["lr"] = recipe.learning_rate * schedule
            loss = compute_loss(network, batch)
            optimizer.zero_grad()
            loss.backward()
            torch.nn.utils.clip_grad_norm_(network.parameters(), 1.0)
            optimizer.step()
            total_loss += loss.item()
        print(
            f"{name} epoch {epoch + 1}: {len(examples.tokens)} tokens, "
            f"loss {total_loss / batch_count:.4f}, {time.process_time():.0f} CPU seconds",
            flush=True,
        )
        torch.save(network.state_dict(), arguments.checkpoint_directory / f"{name}.pt")
    export_network(network, arguments.output_directory / recipe.model_path)


def main() -> None:
    steps = ["lexicon", *RECIPES]
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path, help="holds lexicons/ and text/train/")
    parser.add_argument("work_directory", type=Path, help="receives downloads and features")
    parser.add_argument("--checkpoint-directory", type=Path, help="default: work_directory")
    parser.add_argument("--output-directory", type=Path, default=PROJECT_DIRECTORY)
    parser.add_argument("--steps", nargs="+", choices=steps, default=steps)
    parser.add_argument("--epochs", type=int, help="replaces each recipe's epoch count")
    parser.add_argument("--threads", type=int, default=1)
    arguments = parser.parse_args()
    arguments.work_directory.mkdir(parents=True, exist_ok=True)
    arguments.checkpoint_directory = arguments.checkpoint_directory or arguments.work_directory
    torch.set_num_threads(arguments.threads)
    torch.set_flush_denormal(True)
    for step in arguments.steps:
        random.seed(SEED)
        torch.manual_seed(SEED)
        if step == "lexicon":
            build_lexicon(
                arguments.data_directory, arguments.work_directory, arguments.checkpoint_directory
            )
        else:
            train_model(step, arguments)


if __name__ == "__main__":
    main()
