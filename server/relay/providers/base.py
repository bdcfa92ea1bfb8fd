"""The interface of an AI provider. No error message may quote the request or the response."""

from typing import Protocol


class ProviderUnavailableError(Exception):
    """The provider failed for a reason that does not depend on the question."""


class ProviderTimeoutError(ProviderUnavailableError):
    """The provider did not answer before the deadline."""


class ContextTooLongError(Exception):
    """The text does not fit the model's context window."""


class AnswerRefusedError(Exception):
    """The model or its content filter declined to answer."""


class AnswerTruncatedError(Exception):
    """The model stopped before the end of its answer."""


class Provider(Protocol):
    def answer_question(self, text: str, question: str) -> str:
        """Return a complete Markdown answer, or raise one of this module's errors."""
        ...
