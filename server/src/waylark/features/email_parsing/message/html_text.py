"""Renders HTML as text that keeps the table structure.

Rows end with a newline, cells are separated by a tab, and the lines within one cell by a
vertical tab. Without this, two columns flatten to "date date time time".
"""

import re

from selectolax.lexbor import LexborHTMLParser, LexborNode

from waylark.features.email_parsing.limits import (
    MAX_HTML_LENGTH,
    MAX_HTML_TAGS,
    MAX_HTML_TOKEN_LENGTH,
    enforce_size_limit,
)

BLOCK_TAGS = frozenset(
    {"address", "article", "blockquote", "br", "caption", "center", "dd", "div", "dl", "dt"}
    | {"footer", "h1", "h2", "h3", "h4", "h5", "h6", "header", "hr", "li", "ol", "p", "section"}
    | {"table", "td", "th", "ul"}
)
# Struck-out text is a superseded time or price.
IGNORED_TAGS = frozenset({"head", "script", "style", "title", "template", "svg", "del", "-comment"})
BLOCK_STYLE_PATTERN = re.compile("display:(?:inline-)?block")
DATA_URL_PATTERN = re.compile(r";base64,[\w+/=\r\n]+")
FORMATTING_TAG_PATTERN = re.compile(
    r"(</?)(?:(?P<struck>s|strike)|a|b|big|code|em|font|i|nobr|small|strong|tt|u)(?=[\s/>])",
    re.IGNORECASE,
)
WHITESPACE_PATTERN = re.compile(r"\s+")
# Marks the edge of an inline element. CSS may put a margin there, so `Boston` and `18:30` in
# adjacent elements are separate values, although an edge may also fall inside a word.
INLINE_BOUNDARY = "\x01"
VALUE_BOUNDARY_PATTERN = re.compile(
    r"(?:(?<=[a-z]{2})|(?<=\d:\d\d)|(?<=\b20\d\d))\x01{1,9}(?=[A-Z0-9])|(?<=\w)\x01{1,9}(?=\d\d?:\d\d)"
)
BLANK_CHARACTERS = f" \t\v\u200b\u200c\ufeff{INLINE_BOUNDARY}"
# A cell with more lines than this is a page column, not a table value.
MAX_LINES_PER_CELL = 6
# Deeper elements are flattened, which bounds the recursion.
MAX_DEPTH = 200


def parse_html(html: str) -> LexborHTMLParser:
    """Raise LimitExceededError when `html` would take too long to parse."""
    markup = DATA_URL_PATTERN.sub("", html)
    enforce_size_limit(len(markup), MAX_HTML_LENGTH)
    enforce_size_limit(markup.count("<"), MAX_HTML_TAGS)
    enforce_size_limit(max(map(len, markup.split(">"))), MAX_HTML_TOKEN_LENGTH)
    # HTML5 reopens every unclosed formatting element in each new block, which takes quadratic
    # memory. `span` and `del` mean the same here and are not reopened.
    markup = FORMATTING_TAG_PATTERN.sub(
        lambda tag: tag[1] + ("del" if tag["struck"] else "span"), markup
    )
    return LexborHTMLParser(markup)


def render_html(tree: LexborHTMLParser) -> str:
    fragments: list[str] = []
    if tree.body is not None:
        _render_children(tree.body, fragments, depth=0)
    text = "\n".join(_split_lines(fragments))
    return VALUE_BOUNDARY_PATTERN.sub(" ", text).replace(INLINE_BOUNDARY, "")


def _render_children(node: LexborNode, fragments: list[str], depth: int) -> None:
    for child in node.iter(include_text=True):
        if child.tag == "-text":
            fragments.append(WHITESPACE_PATTERN.sub(" ", child.text_content or ""))
        elif _is_visible(child):
            _render_element(child, fragments, depth)


def _render_element(element: LexborNode, fragments: list[str], depth: int) -> None:
    tag = element.tag
    if tag == "pre" or depth >= MAX_DEPTH:
        fragments.append(f"\n{_read_preformatted_text(element)}\n")
    elif tag == "tr":
        fragments.append(f"\n{_render_row(element, depth)}\n")
    elif tag == "img":
        fragments.append(" ")
    elif tag != "wbr":
        is_block = tag in BLOCK_TAGS or BLOCK_STYLE_PATTERN.search(_read_style(element))
        separator = "\n" if is_block else INLINE_BOUNDARY
        fragments.append(separator)
        _render_children(element, fragments, depth + 1)
        fragments.append(separator)


def _read_style(element: LexborNode) -> str:
    return (element.attributes.get("style") or "").lower().replace(" ", "")


def _is_visible(element: LexborNode) -> bool:
    if element.tag in IGNORED_TAGS:
        return False
    style = _read_style(element)
    return "display:none" not in style and "line-through" not in style


def _read_preformatted_text(node: LexborNode) -> str:
    return "".join(
        "\n" if descendant.tag == "br" else descendant.text_content or ""
        for descendant in node.traverse(include_text=True)
    )


def _render_row(row: LexborNode, depth: int) -> str:
    cells: list[list[str]] = []
    for cell in filter(_is_visible, row.iter()):
        fragments: list[str] = []
        _render_children(cell, fragments, depth + 1)
        if lines := _split_lines(fragments):
            cells.append(lines)
    is_data_row = len(cells) > 1 and all(
        len(lines) == 1 or (len(lines) <= MAX_LINES_PER_CELL and "\t" not in "".join(lines))
        for lines in cells
    )
    if is_data_row:
        return "\t".join("\v".join(lines) for lines in cells)
    return "\n".join(line for lines in cells for line in lines)


def _split_lines(fragments: list[str]) -> list[str]:
    lines = (line.strip(BLANK_CHARACTERS) for line in "".join(fragments).split("\n"))
    return list(filter(None, lines))
