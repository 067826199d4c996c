"""Renders HTML as text that keeps the table structure.

Rows end with a newline, cells are separated by a tab, and the lines within one cell by a
vertical tab. Without this, two columns flatten to "date date time time".
"""

import re

from selectolax.lexbor import LexborDocumentOptions, LexborHTMLParser, LexborNode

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
HIDDEN_STYLE_PATTERN = re.compile("display:none|line-through")
BLOCK_STYLE_PATTERN = re.compile("display:(?:inline-)?block")
DATA_URL_PATTERN = re.compile(r";base64,[\w+/=\r\n]+")
FORMATTING_TAG_PATTERN = re.compile(
    r"(</?)(?:(?P<struck>s|strike)|a|b|big|code|em|font|i|nobr|small|strong|tt|u)(?=[\s/>])",
    re.IGNORECASE,
)
# Marks the edge of an inline element. CSS may put a margin there, so `Boston` and `18:30` in
# adjacent elements are separate values, although an edge may also fall inside a word.
INLINE_BOUNDARY = "\x01"
# It starts with the marker and then looks behind, so that `re` can skip to each marker.
VALUE_BOUNDARY_PATTERN = re.compile(
    r"\x01(?:(?:(?<=[a-z]{2}.)|(?<=\d:\d\d.)|(?<=\b20\d\d.))\x01{0,8}(?=[A-Z0-9])"
    r"|(?<=\w.)\x01{0,8}(?=\d\d?:\d\d))"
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
    if len(markup) > MAX_HTML_TOKEN_LENGTH:
        enforce_size_limit(max(map(len, markup.split(">"))), MAX_HTML_TOKEN_LENGTH)
    # HTML5 reopens every unclosed formatting element in each new block, which takes quadratic
    # memory. `span` and `del` mean the same here and are not reopened.
    markup = FORMATTING_TAG_PATTERN.sub(
        lambda tag: tag[1] + ("del" if tag["struck"] else "span"), markup
    )
    return LexborHTMLParser(markup, options=LexborDocumentOptions.WO_EVENTS)


def render_html(tree: LexborHTMLParser) -> str:
    text = "\n".join(_Renderer(tree).render_lines(tree.body, depth=0) if tree.body else [])
    return VALUE_BOUNDARY_PATTERN.sub(" ", text).replace(INLINE_BOUNDARY, "")


class _Renderer:
    def __init__(self, tree: LexborHTMLParser) -> None:
        # Selectors find the few styles that matter faster than reading that of each element.
        styles = {
            node.mem_id: (node.attrs["style"] or "").lower().replace(" ", "")
            for node in tree.css('[style*="display" i], [style*="line-through" i]')
        }
        self._hidden_ids = {
            key for key, style in styles.items() if HIDDEN_STYLE_PATTERN.search(style)
        }
        self._block_ids = {
            key for key, style in styles.items() if BLOCK_STYLE_PATTERN.search(style)
        }

    def render_lines(self, node: LexborNode, depth: int) -> list[str]:
        fragments: list[str] = []
        self._render_children(node, fragments, depth)
        lines = "".join(fragments).split("\n")
        return [content for line in lines if (content := line.strip(BLANK_CHARACTERS))]

    def _render_children(self, node: LexborNode, fragments: list[str], depth: int) -> None:
        for child in node.iter(include_text=True):
            if child.is_text_node:
                fragments.append(_collapse_whitespace(child.text_content or ""))
            elif self._is_visible(child):
                self._render_element(child, fragments, depth)

    def _render_element(self, element: LexborNode, fragments: list[str], depth: int) -> None:
        tag = element.tag
        if tag == "pre" or depth >= MAX_DEPTH:
            fragments.append(f"\n{_read_preformatted_text(element)}\n")
        elif tag == "tr":
            fragments.append(f"\n{self._render_row(element, depth)}\n")
        elif tag == "img":
            fragments.append(" ")
        elif tag != "wbr":
            is_block = tag in BLOCK_TAGS or element.mem_id in self._block_ids
            separator = "\n" if is_block else INLINE_BOUNDARY
            fragments.append(separator)
            self._render_children(element, fragments, depth + 1)
            fragments.append(separator)

    def _render_row(self, row: LexborNode, depth: int) -> str:
        cells = [
            lines
            for cell in row.iter()
            if self._is_visible(cell) and (lines := self.render_lines(cell, depth + 1))
        ]
        if len(cells) > 1 and all(map(_is_table_value, cells)):
            return "\t".join(map("\v".join, cells))
        return "\n".join(map("\n".join, cells))

    def _is_visible(self, element: LexborNode) -> bool:
        return element.tag not in IGNORED_TAGS and element.mem_id not in self._hidden_ids


def _is_table_value(lines: list[str]) -> bool:
    return len(lines) == 1 or (len(lines) <= MAX_LINES_PER_CELL and "\t" not in "".join(lines))


def _collapse_whitespace(text: str) -> str:
    """Replace each run of whitespace with one space, also at the ends of `text`."""
    if text.isspace():
        return " "
    return " " * text[:1].isspace() + " ".join(text.split()) + " " * text[-1:].isspace()


def _read_preformatted_text(node: LexborNode) -> str:
    return "".join(
        "\n" if descendant.tag == "br" else descendant.text_content or ""
        for descendant in node.traverse(include_text=True)
    )
