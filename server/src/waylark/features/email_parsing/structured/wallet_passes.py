"""Rewrites an Apple Wallet pass as labelled text, so that the layouts can read it."""

import json
import re
import zlib
from io import BytesIO
from zipfile import BadZipFile, ZipFile

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from waylark.features.email_parsing.limits import MAX_STRUCTURED_BYTES

HEADINGS_BY_TRANSIT_TYPE = {
    "PKTransitTypeAir": "Flight boarding pass",
    "PKTransitTypeTrain": "Your ticket: train, rail",
    None: "Your ticket: event",
}
ISO_SUFFIX_PATTERN = re.compile(r"T(\d\d:\d\d)[\d:.]{0,10}(?:Z|[+-][\d:]{4,5})?$")
# In the IATA boarding pass barcode, the booking code follows the 20-character passenger name.
BARCODE_PATTERN = re.compile(r"M\d.{20}[E ]([A-Z0-9]{5,7}) {0,2}[A-Z]{6}")


class _PassModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, coerce_numbers_to_str=True)


class _PassField(_PassModel):
    key: str = ""
    label: str | None = None
    value: str = ""


class _PassFields(_PassModel):
    transit_type: str | None = None
    header_fields: list[_PassField] = []
    primary_fields: list[_PassField] = []
    secondary_fields: list[_PassField] = []
    auxiliary_fields: list[_PassField] = []
    back_fields: list[_PassField] = []


class _Barcode(_PassModel):
    message: str = ""


class _Pass(_PassModel):
    organization_name: str = ""
    relevant_date: str = ""
    boarding_pass: _PassFields | None = None
    event_ticket: _PassFields | None = None
    barcode: _Barcode | None = None
    barcodes: list[_Barcode] = []


def render_wallet_pass(content: bytes) -> str:
    """Return the fields of a boarding pass or event ticket as text, or "" for any other file."""
    try:
        with ZipFile(BytesIO(content)) as archive, archive.open("pass.json") as file:
            wallet_pass = _Pass.model_validate(json.loads(file.read(MAX_STRUCTURED_BYTES)))
    except (BadZipFile, KeyError, ValueError, RuntimeError, EOFError, zlib.error):
        return ""
    fields = wallet_pass.boarding_pass or wallet_pass.event_ticket
    if fields is None or fields.transit_type not in HEADINGS_BY_TRANSIT_TYPE:
        return ""
    front_fields = (
        fields.header_fields
        + fields.primary_fields
        + fields.secondary_fields
        + fields.auxiliary_fields
    )
    lines = [HEADINGS_BY_TRANSIT_TYPE[fields.transit_type], wallet_pass.organization_name]
    if wallet_pass.relevant_date:
        # For a flight this is the boarding time, so only its date is of use.
        date_text = (
            wallet_pass.relevant_date[:10] if fields.transit_type else wallet_pass.relevant_date
        )
        lines.append("Date: " + ISO_SUFFIX_PATTERN.sub(r" \1", date_text))
    lines += map(_render_field, front_fields + fields.back_fields)
    for barcode in filter(None, [wallet_pass.barcode, *wallet_pass.barcodes]):
        if match := BARCODE_PATTERN.match(barcode.message):
            lines.append(f"Booking code: {match[1]}")
    return "\n".join(lines)


def _render_field(field: _PassField) -> str:
    value = ISO_SUFFIX_PATTERN.sub(r" \1", field.value)
    return f"{field.label or field.key}: {value}"
