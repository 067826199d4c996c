from dev.seed.context import SeedContext


def seed_sharing(context: SeedContext) -> None:
    pass
