"""Attachment content on disk. A file is named by its attachment's id, never by user input."""

import os
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from waylark.core.settings import Settings

CHUNK_BYTES = 512 * 1024

flush_to_disk = aiofiles.os.wrap(os.fsync)


def get_content_path(settings: Settings, attachment_id: UUID) -> Path:
    return settings.storage_directory / "attachments" / attachment_id.hex[:2] / attachment_id.hex


async def write_content(settings: Settings, attachment_id: UUID, content: BinaryIO) -> None:
    """Write durably and atomically, so that a crash never leaves a partial file in place."""
    content_path = get_content_path(settings, attachment_id)
    temporary_path = content_path.with_suffix(f".{uuid4().hex}.partial")
    await aiofiles.os.makedirs(content_path.parent, exist_ok=True)
    async with aiofiles.open(temporary_path, "wb") as file:
        content.seek(0)
        while chunk := content.read(CHUNK_BYTES):
            await file.write(chunk)
        await file.flush()
        await flush_to_disk(file.fileno())
    await aiofiles.os.replace(temporary_path, content_path)
