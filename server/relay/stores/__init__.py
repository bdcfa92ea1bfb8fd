"""Clients of the app stores that sell the subscriptions."""
