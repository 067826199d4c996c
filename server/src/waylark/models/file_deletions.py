from sqlmodel import Field, SQLModel


class FileDeletion(SQLModel, table=True):
    """A file of a deleted account, recorded with the deletion so that a crash cannot orphan it."""

    __tablename__ = "file_deletions"

    # Relative to the storage directory.
    path: str = Field(primary_key=True)
