"""The development entry and its stand-ins. Nothing under relay/ imports this package."""
