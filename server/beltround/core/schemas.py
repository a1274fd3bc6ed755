"""The base class of API schemas, and the field types that they share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_INTEGER = 2**31 - 1
MAX_BIGINT = 2**63 - 1
MAX_COMMENT_LENGTH = 1000
# Wider than any phone clock can be set, and safe to convert to any timezone.
MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )


def _validate_storable_text(text: str) -> str:
    if "\x00" in text:
        raise ValueError("Text cannot contain a null character")
    return text


def _normalize_timestamp(timestamp: datetime) -> datetime:
    if not MIN_TIMESTAMP <= timestamp < MAX_TIMESTAMP:
        raise ValueError("The year must be between 1900 and 9998")
    return timestamp.astimezone(UTC)


# An integer key in Python and PostgreSQL, a string in JSON.
Id = Annotated[
    int,
    Field(ge=1, le=MAX_BIGINT),
    PlainSerializer(str, return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": "^[0-9]+$"}),
]

# PostgreSQL cannot store NUL. Put a length constraint before this validator on every text input:
# with one, Pydantic also rejects lone surrogates.
STORABLE_TEXT = AfterValidator(_validate_storable_text)

Comment = Annotated[str, Field(max_length=MAX_COMMENT_LENGTH), STORABLE_TEXT]
Note = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_COMMENT_LENGTH),
    STORABLE_TEXT,
]
Timestamp = Annotated[AwareDatetime, AfterValidator(_normalize_timestamp)]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
