from io import BytesIO
from random import Random
from uuid import uuid4

import pypdfium2

from dev.seed.context import SeedContext
from waylark.features.attachments.service import NewAttachment, create_attachment
from waylark.models.attachments import AttachmentKind

DOCUMENTS = (
    ("Boston to Lisbon", AttachmentKind.BOARDING_PASS, "Boarding pass"),
    ("Boston to Lisbon", AttachmentKind.OTHER, "E-ticket receipt"),
    ("Pena Palace", AttachmentKind.TICKET, "Palace tickets"),
)


def seed_documents(context: SeedContext) -> None:
    for plan_title, kind, name in DOCUMENTS:
        plan = context.plans[plan_title]
        content = draw_ticket(
            [name, plan.title, f"{plan.date:%A, %B %d}", context.pro_user.display_name]
        )
        attachment = NewAttachment(
            id=uuid4(),
            plan_id=plan.id,
            kind=kind,
            file_name=f"{name}.pdf",
            mime_type="application/pdf",
            content=BytesIO(content),
        )
        with context.runtime.begin_transaction() as transaction:
            create_attachment(transaction, context.pro_user.id, attachment)


def draw_ticket(lines: list[str]) -> bytes:
    """Return a one-page PDF with `lines` above a decorative barcode."""
    text = " ".join(f"({line}) Tj T*" for line in lines)
    random = Random(lines[0])
    bars = " ".join(f"{x} 60 {random.randint(1, 4)} 120 re f" for x in range(40, 320, 6))
    drawing = f"BT /F1 20 Tf 40 TL 40 380 Td {text} ET {bars}"
    source = f"""%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 360 440]/Contents 4 0 R
/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica-Bold>>>>>>>> endobj
4 0 obj <</Length {len(drawing)}>> stream
{drawing}
endstream endobj
trailer <</Root 1 0 R>>"""
    # Saving through PDFium adds the cross-reference table.
    output = BytesIO()
    pypdfium2.PdfDocument(source.encode()).save(output)
    return output.getvalue()
