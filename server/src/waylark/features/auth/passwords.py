"""Password hashing. It takes tens of milliseconds, so call it outside a transaction."""

from threading import BoundedSemaphore

from passlib.context import CryptContext

# One of OWASP's Argon2id configurations: 46 MiB, one pass, one lane. glibc returns a block of this
# size to the system, whereas each thread would keep a block below 32 MiB.
_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=46 * 1024, argon2__rounds=1, argon2__parallelism=1
)
# Bounds the memory that a burst of sign-ins can take.
_hashing_semaphore = BoundedSemaphore(2)


def hash_password(password: str) -> str:
    with _hashing_semaphore:
        return _context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """A missing `password_hash` takes as long as a real one, so timing reveals no accounts."""
    with _hashing_semaphore:
        return _context.verify(password, password_hash)
