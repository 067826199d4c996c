from dev.seed.context import SeedContext


def seed_imports(context: SeedContext) -> None:
    pass
