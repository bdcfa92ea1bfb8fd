"""Upstream AI providers."""
