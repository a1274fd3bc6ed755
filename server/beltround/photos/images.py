"""Validates uploaded images and makes their thumbnails."""

from contextlib import nullcontext
from dataclasses import dataclass
from io import BytesIO
from threading import Lock
from typing import BinaryIO

from PIL import Image, ImageOps

from beltround.core.body_limit import MEGABYTE
from beltround.core.errors import ApiError, ErrorCode

MAX_PHOTO_BYTES = 10 * MEGABYTE
MAX_PIXEL_COUNT = 40_000_000
THUMBNAIL_SIZE = (480, 480)
PIXEL_LIMIT_DETAIL = "This photo is too large. The limit is 40 megapixels."
# A phone's photo has at most 2.6 million. Decoding takes up to 8 bytes a pixel.
MAX_CONCURRENTLY_DECODED_PIXEL_COUNT = 4_000_000

_large_image_lock = Lock()


@dataclass(frozen=True)
class DecodedPhoto:
    content: bytes
    suffix: str
    thumbnail: bytes


def decode_photo(file: BinaryIO) -> DecodedPhoto:
    content = file.read(MAX_PHOTO_BYTES + 1)
    if len(content) > MAX_PHOTO_BYTES:
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE)
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise ApiError(ErrorCode.PHOTO_TOO_LARGE, PIXEL_LIMIT_DETAIL)
            suffix = ".png" if image.format == "PNG" else ".jpg"
            return DecodedPhoto(content, suffix, encode_reduced_jpeg(image, THUMBNAIL_SIZE))
    except Image.DecompressionBombError:
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, PIXEL_LIMIT_DETAIL) from None
    except (OSError, SyntaxError, ValueError):
        # Pillow's decoders report damaged files with all three.
        raise ApiError(ErrorCode.INVALID_PHOTO) from None


def encode_reduced_jpeg(image: Image.Image, max_size: tuple[int, int]) -> bytes:
    """Decodes all of the pixel data, which is what detects a truncated file."""
    is_large = image.width * image.height > MAX_CONCURRENTLY_DECODED_PIXEL_COUNT
    with _large_image_lock if is_large else nullcontext():
        image.thumbnail(max_size)
    output = BytesIO()
    ImageOps.exif_transpose(image).convert("RGB").save(output, "JPEG", quality=80)
    return output.getvalue()
