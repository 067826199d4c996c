from uuid import UUID, uuid4

TRIP_DEFAULTS = {"name": "Lisbon", "startDate": "2027-05-13", "endDate": "2027-05-20"}
PLAN_DEFAULTS = {
    "type": "activity",
    "title": "Ride tram 28",
    "date": "2027-05-14",
    "timezone": "Europe/Lisbon",
}
FLIGHT_FIELDS = {
    "type": "flight",
    "title": "Boston to Chicago",
    "carrierCode": "DL",
    "flightNumber": "2354",
    "depAirport": "BOS",
    "arrAirport": "ORD",
    "date": "2027-05-13",
    "startTime": "10:00",
    "timezone": "America/New_York",
    "endDate": "2027-05-13",
    "endTime": "11:50",
    "endTimezone": "America/Chicago",
}
HOTEL_FIELDS = {
    "type": "hotel",
    "title": "Casa do Miradouro",
    "propertyName": "Casa do Miradouro",
    "date": "2027-05-14",
    "startTime": "15:00",
    "endDate": "2027-05-18",
    "endTime": "11:00",
}


class Traveler:
    """One signed-in device, which uses the API as the app does. Fields are camelCase."""

    def __init__(self, client, clock, token, account):
        self.client = client
        self.clock = clock
        self.token = token
        self.account = account
        self.id = UUID(account["id"])
        self.email = account["email"]

    def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return self.client.request(method, path, headers=headers, **options)

    def send_mutation(self, collection, operation, record_id, fields, **envelope):
        now = self.clock.get_current_time().isoformat()
        change = {
            "collection": collection,
            "operation": operation,
            "recordId": str(record_id),
            "fields": fields,
        }
        mutation = {"id": str(uuid4()), "editedAt": now, "sentAt": now, "change": change}
        return self.send_request("POST", "/sync/mutations", json=mutation | envelope)

    def create_record(self, collection, fields):
        record_id = str(uuid4())
        response = self.send_mutation(collection, "create", record_id, fields)
        assert response.status_code == 204, response.text
        return record_id

    def update_record(self, collection, record_id, **fields):
        response = self.send_mutation(collection, "update", record_id, fields)
        assert response.status_code == 204, response.text

    def delete_record(self, collection, record_id):
        deleted_at = self.clock.get_current_time().isoformat()
        self.update_record(collection, record_id, deletedAt=deleted_at)

    def create_trip(self, **fields):
        return self.create_record("trips", TRIP_DEFAULTS | fields)

    def create_plan(self, trip_id, **fields):
        return self.create_record("plans", PLAN_DEFAULTS | {"tripId": trip_id} | fields)

    def create_flight(self, trip_id, **fields):
        return self.create_plan(trip_id, **FLIGHT_FIELDS | fields)

    def create_hotel(self, trip_id, **fields):
        return self.create_plan(trip_id, **HOTEL_FIELDS | fields)

    def send_upload(
        self, attachment_id, plan_id, content=b"%PDF-1.7", file_name="ticket.pdf", **fields
    ):
        return self.send_request(
            "PUT",
            f"/attachments/{attachment_id}",
            data={"planId": plan_id, "kind": "ticket"} | fields,
            files={"file": (file_name, content, "application/pdf")},
        )

    def upload_attachment(self, plan_id, **options):
        attachment_id = str(uuid4())
        response = self.send_upload(attachment_id, plan_id, **options)
        assert response.status_code == 204, response.text
        return attachment_id

    def register_device(self):
        """Return the push id under which the fake sender records this device's messages."""
        push_id = f"device-{uuid4().hex}"
        response = self.send_request("PUT", "/push/registration", json={"pushId": push_id})
        assert response.status_code == 204, response.text
        return push_id

    def send_pull(self, since=None):
        """Pull everything, or only what changed after `since`, an earlier full pull."""
        since = since or {"trips": [], "userVersion": 0}
        versions = {
            "tripVersions": {trip["id"]: trip["version"] for trip in since["trips"]},
            "userVersion": since["userVersion"],
        }
        return self.send_request("POST", "/sync/pull", json=versions)

    def pull_changes(self, since=None):
        response = self.send_pull(since)
        assert response.status_code == 200, response.text
        return response.json()

    def list_records(self, collection):
        return self.pull_changes()[collection]

    def get_record(self, collection, record_id):
        return next(item for item in self.list_records(collection) if item["id"] == record_id)
