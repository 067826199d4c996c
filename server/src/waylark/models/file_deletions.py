from sqlmodel import Field, SQLModel


class FileDeletion(SQLModel, table=True):
    """The file of a deleted attachment row, which a task has yet to remove from disk."""

    __tablename__ = "file_deletions"

    # Relative to the storage directory.
    path: str = Field(primary_key=True)
