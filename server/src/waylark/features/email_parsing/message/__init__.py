"""Stage 1: from a MIME message to normalized text, markup and attachments."""
