"""Trains the text line detector and the text line reader on generated images."""
