from dev.seed.context import SeedContext


def seed_prices(context: SeedContext) -> None:
    pass
