"""Trains and exports the models of the scanner and of the graphics detector."""
