"""Stage 4: entities grouped into plans by their position in the text."""
