"""Reads JSON-LD and microdata from HTML into the same nested dictionaries."""

import json
from contextlib import suppress
from typing import Any

from selectolax.lexbor import LexborHTMLParser, LexborNode

from waylark.features.email_parsing.limits import MAX_STRUCTURED_BYTES

JsonObject = dict[str, Any]
VALUE_ATTRIBUTES = ("content", "datetime", "href")
MAX_VALUE_LENGTH = 300
MAX_ELEMENTS = 3000
MAX_ANCESTORS = 40


def read_markup_items(tree: LexborHTMLParser) -> list[JsonObject]:
    """Return every item in `tree`, nested ones too, in document order."""
    items: list[JsonObject] = []
    for script in tree.css('script[type="application/ld+json"]'):
        with suppress(ValueError, RecursionError):
            _collect_objects(json.loads(script.text()[:MAX_STRUCTURED_BYTES], strict=False), items)
    return items + _read_microdata(tree)


def _collect_objects(value: object, items: list[JsonObject]) -> None:
    if isinstance(value, dict):
        items.append(value)
        value = list(value.values())
    if isinstance(value, list):
        for child in value:
            _collect_objects(child, items)


def _read_microdata(tree: LexborHTMLParser) -> list[JsonObject]:
    items_by_node: dict[int, JsonObject] = {}
    for node in tree.css("[itemscope], [itemtype], [itemprop]")[:MAX_ELEMENTS]:
        attributes = node.attributes
        if node.mem_id in items_by_node:
            continue
        value: object
        if "itemscope" in attributes or "itemtype" in attributes:
            value = items_by_node[node.mem_id] = {"@type": attributes.get("itemtype")}
        else:
            name = next((name for name in VALUE_ATTRIBUTES if name in attributes), None)
            value = attributes[name] if name else node.text(deep=False)[:MAX_VALUE_LENGTH]
        parent = _find_parent_item(node, items_by_node)
        if parent is not None and (property_name := attributes.get("itemprop")):
            parent.setdefault(property_name, value)
    return list(items_by_node.values())


def _find_parent_item(node: LexborNode, items_by_node: dict[int, JsonObject]) -> JsonObject | None:
    ancestor = node.parent
    for _ in range(MAX_ANCESTORS):
        if ancestor is None:
            break
        if ancestor.mem_id in items_by_node:
            return items_by_node[ancestor.mem_id]
        ancestor = ancestor.parent
    return None
