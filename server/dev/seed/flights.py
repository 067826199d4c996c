from dev.seed.context import SeedContext


def seed_flights(context: SeedContext) -> None:
    pass
