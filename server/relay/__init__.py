"""Inkover's relay: forwards approved text to the AI and keeps none of it."""
