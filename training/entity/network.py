"""The tagger: a character-aware two-layer BiLSTM that also reads the cells above and below."""

from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

# The column layout of src/engine/detection/tagger/features.ts.
FIELD_BYTE_COUNT = 4
CLUSTER_CODE_COUNT = 2
VECTOR_CODE_COUNT = 6
CHARACTER_COUNT = 14
FORM_COLUMNS = [1, 1, FIELD_BYTE_COUNT, CLUSTER_CODE_COUNT, VECTOR_CODE_COUNT, CHARACTER_COUNT]
FORM_FEATURE_COUNT = sum(FORM_COLUMNS)
TOKEN_FEATURE_COUNT = 8
NEIGHBOR_COUNT = 3
GAP_RANGE = 6
FIELD_RANGE = 16
BYTE_RANGE = 256
# The letter case, the fields and the clusters.
CODE_COUNT = 1 + 2 * FIELD_BYTE_COUNT + CLUSTER_CODE_COUNT

SLOT_COUNT = 131_071
WORD_SIZE = 32
VECTOR_SIZE = 100
CODE_SIZE = 64
CHARACTER_SIZE = 16
FILTER_COUNT = 48
FORM_SIZE = 128
HIDDEN_SIZE = 96
NEIGHBOR_SIZE = 24
WORD_DROPOUT = 0.12
DROPOUT = 0.15
# Class 0 is an ordinary word and class 1 a public entity. The private tags follow.
PUBLIC_CLASS_COUNT = 2


def sum_embeddings(table: Tensor, codes: Tensor) -> Tensor:
    """`table` has `BYTE_RANGE` rows for each column of `codes`."""
    return functional.embedding(codes + torch.arange(0, len(table), BYTE_RANGE), table).sum(1)


class TaggerNetwork(nn.Module):
    """`word_hashes` is the vocabulary, from the most frequent word to the least."""

    slot_words: Tensor
    word_hashes: Tensor
    codebooks: Tensor

    def __init__(self, word_hashes: list[int], codebooks: Tensor, tag_count: int) -> None:
        super().__init__()
        slot_words = [0] * SLOT_COUNT
        for index, word_hash in reversed(list(enumerate(word_hashes, start=1))):
            slot_words[word_hash % SLOT_COUNT] = index
        self.register_buffer("slot_words", torch.tensor(slot_words, dtype=torch.int32))
        self.register_buffer("word_hashes", torch.tensor([-1, *word_hashes], dtype=torch.int32))
        self.register_buffer("codebooks", codebooks)
        self.words = nn.Embedding(len(word_hashes) + 1, WORD_SIZE)
        self.codes = nn.Embedding(CODE_COUNT * BYTE_RANGE, CODE_SIZE)
        self.characters = nn.Embedding(128, CHARACTER_SIZE)
        self.gaps = nn.Embedding(GAP_RANGE, FORM_SIZE)
        for embedding in (self.words, self.codes, self.gaps):
            nn.init.normal_(embedding.weight, std=0.2)
        self.convolution = nn.Conv1d(CHARACTER_SIZE, FILTER_COUNT, 3, padding=1)
        part_size = WORD_SIZE + CODE_SIZE + VECTOR_SIZE + FILTER_COUNT
        self.form_projection = nn.Linear(part_size, FORM_SIZE)
        self.form_norm = nn.LayerNorm(FORM_SIZE)
        self.first_lstm = nn.LSTM(FORM_SIZE, HIDDEN_SIZE, bidirectional=True, batch_first=True)
        self.neighbor_projection = nn.Linear(2 * HIDDEN_SIZE, NEIGHBOR_SIZE)
        context_size = 2 * HIDDEN_SIZE + NEIGHBOR_COUNT * NEIGHBOR_SIZE
        self.second_lstm = nn.LSTM(context_size, HIDDEN_SIZE, bidirectional=True, batch_first=True)
        self.output = nn.Linear(2 * HIDDEN_SIZE, PUBLIC_CLASS_COUNT + tag_count + 1)

    def encode_forms(self, forms: Tensor) -> Tensor:
        _, letter_case, fields, clusters, vector_codes, characters = forms.split(FORM_COLUMNS, 1)
        hashes = forms[:, 0]
        word_indexes = self.slot_words[hashes % SLOT_COUNT].long()
        is_known = self.word_hashes[word_indexes].long() == hashes
        if self.training:
            is_known &= torch.rand(len(forms)) > WORD_DROPOUT
        codes = torch.cat([letter_case, fields % FIELD_RANGE, fields // FIELD_RANGE, clusters], 1)
        filters = self.convolution(self.characters(characters).transpose(1, 2)).amax(2)
        parts = [
            self.words(word_indexes * is_known.long()),
            sum_embeddings(self.codes.weight, codes),
            sum_embeddings(self.codebooks.flatten(0, 1), vector_codes),
            functional.dropout(filters, DROPOUT, self.training),
        ]
        return self.form_norm(self.form_projection(torch.cat(parts, 1)).relu())

    def average_neighbors(self, states: Tensor, tokens: Tensor) -> Tensor:
        """Return the mean state of each neighboring cell, as a difference of prefix sums."""
        sums = functional.pad(self.neighbor_projection(states).cumsum(1), (0, 0, 1, 0))
        starts, ends = tokens[:, :, 2::2].flatten(1), tokens[:, :, 3::2].flatten(1)

        def gather_sums(indexes: Tensor) -> Tensor:
            return sums.gather(1, indexes.unsqueeze(2).expand(-1, -1, NEIGHBOR_SIZE))

        lengths = (ends - starts).float().clamp(min=1).unsqueeze(2)
        means = (gather_sums(ends) - gather_sums(starts)) / lengths
        return means.reshape(tokens.size(0), -1, NEIGHBOR_COUNT * NEIGHBOR_SIZE)

    def drop_channels(self, states: Tensor) -> Tensor:
        if not self.training:
            return states
        return states * functional.dropout(torch.ones(len(states), 1, states.size(2)), DROPOUT)

    def forward(self, forms: Tensor, tokens: Tensor) -> tuple[Tensor, Tensor]:
        """Return each token's class logits, and the logit that a value starts at it."""
        vectors = functional.embedding(tokens[:, :, 0], self.encode_forms(forms))
        first, _ = self.first_lstm(self.drop_channels(vectors + self.gaps(tokens[:, :, 1])))
        context = torch.cat([self.drop_channels(first), self.average_neighbors(first, tokens)], 2)
        second, _ = self.second_lstm(context)
        logits = self.output(self.drop_channels(first + second))
        return logits[:, :, :-1], logits[:, :, -1]


class ExportedTagger(nn.Module):
    """Adds the arithmetic that the app would otherwise do in JavaScript."""

    def __init__(self, network: TaggerNetwork) -> None:
        super().__init__()
        self.network = network

    def forward(self, forms: Tensor, tokens: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        class_logits, start_logits = self.network(forms.long(), tokens.long())
        private = class_logits[0].softmax(1)[:, PUBLIC_CLASS_COUNT:]
        return private.sum(1), private.argmax(1).int(), start_logits[0].sigmoid()


def export_network(network: TaggerNetwork, model_path: Path) -> None:
    forms = torch.zeros(3, FORM_FEATURE_COUNT, dtype=torch.int32)
    tokens = torch.zeros(1, 5, TOKEN_FEATURE_COUNT, dtype=torch.int32)
    output_names = ["privacy", "tag", "start"]
    model_path.parent.mkdir(parents=True, exist_ok=True)
    torch.onnx.export(
        ExportedTagger(network).eval(),
        (forms, tokens),
        str(model_path),
        input_names=["forms", "tokens"],
        output_names=output_names,
        dynamic_axes={"forms": {0: "form_count"}, "tokens": {1: "token_count"}}
        | {name: {0: "token_count"} for name in output_names},
        opset_version=17,
        dynamo=False,
    )
