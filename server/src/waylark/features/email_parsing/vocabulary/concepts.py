"""What a word or phrase means. Each member is a key in the tables under `languages/`."""

from enum import StrEnum, auto


class Concept(StrEnum):
    # Hides a shorter term: "ticket type" is not a ticket, and "total refund" is not a total.
    IGNORED = auto()
    # Tells the language apart; has no other meaning.
    FUNCTION_WORD = auto()
    # Often a button or a menu item, so it neither labels the line below nor marks an offer.
    BUTTON = auto()

    # Labels of dates, times and places
    DEPARTURE = auto()
    ARRIVAL = auto()
    ORIGIN = auto()
    DESTINATION = auto()
    CHECK_IN = auto()
    CHECK_OUT = auto()
    PICKUP = auto()
    DROPOFF = auto()
    EVENT_START = auto()
    EVENT_END = auto()
    BOOKED_AT = auto()
    OTHER_DATE = auto()
    OTHER_TIME = auto()
    DOORS = auto()
    NIGHTS = auto()

    # Section headings
    OUTBOUND = auto()
    INBOUND = auto()
    OLD_ITINERARY = auto()
    NEW_ITINERARY = auto()

    # Labels of codes and prices, the most specific first
    CONFIRMATION_CODE = auto()
    ORDER_CODE = auto()
    GENERIC_CODE = auto()
    TICKET_NUMBER = auto()
    GRAND_TOTAL = auto()
    TOTAL = auto()
    PRICE = auto()
    CHANGE_FEE = auto()

    # Evidence of a plan type
    # Common in other mail, so not enough on its own: "room", "driver", "show".
    WEAK_EVIDENCE = auto()
    FLIGHT = auto()
    AIR_TRAVEL = auto()
    LODGING = auto()
    CAR_RENTAL = auto()
    TRAIN = auto()
    RAIL_TRAVEL = auto()
    DINING = auto()
    EVENT = auto()

    # Evidence of what the message is for
    BOOKING = auto()
    RESERVATION = auto()
    NOT_A_BOOKING = auto()
    # Marks an advertisement inside a real confirmation.
    OFFER = auto()
    CANCELLED = auto()
    CANCELLATION_TITLE = auto()
    CHANGED = auto()
    CHANGE_TITLE = auto()
    CONDITION = auto()

    # Labels and values of details
    OPERATED_BY = auto()
    SEAT = auto()
    COACH = auto()
    CABIN = auto()
    TRAVELERS = auto()
    TRAVELER_COUNT = auto()
    NAME_LABEL = auto()
    NAME_PREFIX = auto()
    NAME_SUFFIX = auto()
    PROPERTY_KIND = auto()
    ROOM_LABEL = auto()
    ROOM_KIND = auto()
    RATE_LABEL = auto()
    CAR_LABEL = auto()
    CAR_CLASS = auto()
    SIMILAR_MODEL = auto()
    STATION = auto()
    ADDRESS = auto()
    PHONE = auto()
    FREE_CANCELLATION = auto()
    NON_REFUNDABLE = auto()
    REFUNDABLE = auto()
    DAYS_BEFORE = auto()
    HOURS_BEFORE = auto()

    # Names of companies, from `brands.toml`
    SELLER_BRAND = auto()
    HOTEL_BRAND = auto()
    CAR_BRAND = auto()
    RAIL_BRAND = auto()
    DINING_BRAND = auto()
    EVENT_BRAND = auto()


BRAND_CONCEPTS = frozenset(concept for concept in Concept if concept.endswith("_brand"))
