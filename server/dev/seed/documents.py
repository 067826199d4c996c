from dev.seed.context import SeedContext


def seed_documents(context: SeedContext) -> None:
    pass
