"""Rewrites side-by-side sections, such as Pick-up and Drop-off, to follow each other."""

from itertools import takewhile

from waylark.features.email_parsing.text.grid import Cell, TextGrid
from waylark.features.email_parsing.text.labels import is_label
from waylark.features.email_parsing.text.spans import list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

SECTION_PAIRS = (
    (Concept.CHECK_IN, Concept.CHECK_OUT),
    (Concept.PICKUP, Concept.DROPOFF),
    (Concept.OUTBOUND, Concept.INBOUND),
    (Concept.OLD_ITINERARY, Concept.NEW_ITINERARY),
    (Concept.NEW_ITINERARY, Concept.OLD_ITINERARY),
)
MAX_SECTION_ROWS = 12
MAX_HEADING_LENGTH = 40


def serialize_columns(grid: TextGrid) -> str:
    """Return the text of `grid` with each two-section table read column by column."""
    lines: list[str] = []
    row_index = 0
    while row_index < len(grid.rows):
        row = grid.rows[row_index]
        body = _list_section_rows(grid, row_index)
        if body:
            for column in (-2, -1):
                lines.append(_join_cells(grid, [row[column]]))
                # A third column, on the left, has a label that applies to both sections.
                lines += [_join_cells(grid, [*cells[:-2], cells[column]]) for cells in body]
        else:
            lines.append(grid.text[row[0][0].start : row[-1][-1].end])
        row_index += len(body) + 1
    return "\n".join(lines)


def _list_section_rows(grid: TextGrid, row_index: int) -> list[list[Cell]]:
    row = grid.rows[row_index]
    if len(row) not in (2, 3) or row_index + 1 == len(grid.rows):
        return []
    left, right = (_read_heading_concepts(grid, cell) for cell in row[-2:])
    if not any(first in left and second in right for first, second in SECTION_PAIRS):
        return []
    column_count = len(grid.rows[row_index + 1])
    if column_count not in (2, 3):
        return []

    def belongs_to_table(cells: list[Cell]) -> bool:
        is_total = Concept.TOTAL in _read_heading_concepts(grid, cells[0])
        return len(cells) == column_count and not is_total

    following = grid.rows[row_index + 1 : row_index + 1 + MAX_SECTION_ROWS]
    if column_count == 2:
        # A label on the left starts an unrelated table of label and value pairs.
        following = list(takewhile(lambda cells: not _is_field_row(grid, cells), following))
    return list(takewhile(belongs_to_table, following))


def _is_field_row(grid: TextGrid, cells: list[Cell]) -> bool:
    return is_label(grid, cells[0][-1]) and not is_label(grid, cells[-1][-1])


def _read_heading_concepts(grid: TextGrid, cell: Cell) -> set[Concept]:
    heading = cell[0]
    if len(cell) > 1 or len(heading.text) > MAX_HEADING_LENGTH:
        return set()
    terms = list_between(grid.terms, heading.start, heading.end)
    return {concept for term in terms for concept in term.concepts}


def _join_cells(grid: TextGrid, cells: list[Cell]) -> str:
    return "\t".join(grid.text[cell[0].start : cell[-1].end] for cell in cells)
