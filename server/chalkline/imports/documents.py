"""Parses uploaded bytes as JSON or XML, with errors that name the form field."""

import json
from typing import Any
from xml.etree import ElementTree

from chalkline.imports.errors import InvalidImportError


class _DoctypeRejectingTreeBuilder(ElementTree.TreeBuilder):
    """Stops the parser at a DOCTYPE, the only place where XML can declare an entity."""

    def doctype(self, name: str, pubid: str | None, system: str | None) -> None:
        raise ElementTree.ParseError("DOCTYPE declarations are not allowed")


def parse_xml(content: bytes, field_name: str) -> ElementTree.Element:
    parser = ElementTree.XMLParser(target=_DoctypeRejectingTreeBuilder())
    try:
        return ElementTree.fromstring(content, parser)
    except (ElementTree.ParseError, LookupError, ValueError) as error:
        raise InvalidImportError(f"{field_name} is not complete, valid XML: {error}") from error


def parse_json(content: bytes, field_name: str) -> Any:
    try:
        return json.loads(content)
    except (ValueError, RecursionError) as error:
        raise InvalidImportError(f"{field_name} is not complete, valid JSON: {error}") from error
