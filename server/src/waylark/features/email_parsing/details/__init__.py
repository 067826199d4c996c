"""Stage 5: fields that are found the same way for every plan type."""
