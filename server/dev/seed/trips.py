from dev.seed.context import SeedContext


def seed_trips(context: SeedContext) -> None:
    pass
