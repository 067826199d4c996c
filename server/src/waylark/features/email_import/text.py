def sanitize_text(text: str, max_length: int) -> str:
    """Truncate `text` and remove what PostgreSQL cannot store: NUL and lone surrogates."""
    return text[:max_length].encode(errors="replace").decode().replace("\x00", "")


def sanitize_line(text: str, max_length: int) -> str:
    return sanitize_text(" ".join(text.split()), max_length)
