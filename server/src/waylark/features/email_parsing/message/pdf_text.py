"""Extracts the text of a PDF in reading order."""

from contextlib import closing
from dataclasses import dataclass
from itertools import islice

import pypdfium2

from waylark.features.email_parsing.limits import MAX_PDF_PAGES

# Each text run is read with a scan of the whole page, so a page's cost is quadratic in its runs.
MAX_RUNS_PER_PAGE = 1500
# A horizontal gap of this many line heights separates two columns.
COLUMN_GAP_RATIO = 1.2
WORD_GAP_RATIO = 0.25


@dataclass(frozen=True)
class _TextRun:
    left: float
    bottom: float
    right: float
    top: float
    text: str


def extract_pdf_text(content: bytes) -> str:
    """Return the text of the first MAX_PDF_PAGES pages, or "" for a damaged or encrypted file."""
    try:
        with closing(pypdfium2.PdfDocument(content)) as pdf:
            return "\n".join(_read_page(page) for page in islice(pdf, MAX_PDF_PAGES))
    except pypdfium2.PdfiumError:
        return ""


def _read_page(page: pypdfium2.PdfPage) -> str:
    # Generators draw the labels and the values of a form in separate passes, so the content
    # order is not the reading order.
    text_page = page.get_textpage()
    boxes = map(text_page.get_rect, range(min(text_page.count_rects(), MAX_RUNS_PER_PAGE)))
    runs = [
        _TextRun(left, bottom, right, top, text_page.get_text_bounded(left, bottom, right, top))
        for left, bottom, right, top in boxes
    ]
    rows: list[list[_TextRun]] = []
    for run in sorted(runs, key=lambda run: -run.top):
        if rows and (run.top + run.bottom) / 2 >= rows[-1][0].bottom:
            rows[-1].append(run)
        else:
            rows.append([run])
    return "\n".join(map(_join_row, rows))


def _join_row(row: list[_TextRun]) -> str:
    height = max(run.top - run.bottom for run in row)
    fragments: list[str] = []
    previous_right = 0.0
    for run in sorted(row, key=lambda run: run.left):
        gap = run.left - previous_right
        if gap > height * WORD_GAP_RATIO:
            fragments.append("\t" if gap > height * COLUMN_GAP_RATIO else " ")
        fragments.append(run.text.replace("\r\n", " "))
        previous_right = run.right
    return "".join(fragments)
