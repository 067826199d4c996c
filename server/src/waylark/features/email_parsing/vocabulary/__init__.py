"""The words and names that the parser recognizes, as data."""
