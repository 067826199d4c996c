"""Stage 2: text as rows, cells and labels."""
