from waylark.models.base import UserRecord
from waylark.models.flights import FlightEvent, FlightStatus
from waylark.models.inbound_emails import InboundEmail
from waylark.models.invites import InviteOffer
from waylark.models.notices import Notice
from waylark.models.price_watch import PriceAlert, PriceWatch
from waylark.models.sync import Collection
from waylark.models.travel_credits import TravelCredit

USER_COLLECTION_TABLES: dict[Collection, type[UserRecord]] = {
    Collection.NOTICES: Notice,
    Collection.INBOUND_EMAILS: InboundEmail,
    Collection.INVITES: InviteOffer,
    Collection.PRICE_WATCHES: PriceWatch,
    Collection.PRICE_ALERTS: PriceAlert,
    Collection.TRAVEL_CREDITS: TravelCredit,
    Collection.FLIGHT_STATUSES: FlightStatus,
    Collection.FLIGHT_EVENTS: FlightEvent,
}
