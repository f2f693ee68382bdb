"""Checking, storing and finding the images that staff upload."""

import re
import struct
from hashlib import sha256
from io import BytesIO
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os
from fastapi.concurrency import run_in_threadpool
from PIL import Image, ImageOps

MAX_UPLOAD_BYTES = 5 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
MAX_STORED_SIDE = 1600
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")

URL_PREFIX = "/uploads/"
FILE_NAME_PATTERN = r"[0-9a-f]{32}\.webp"
IMAGE_PATH_PATTERN = re.compile(URL_PREFIX + FILE_NAME_PATTERN)
HTTP_URL = re.compile(r"https?://[^\s/]\S*", re.IGNORECASE)


class InvalidImageError(ValueError):
    """The message is shown to staff."""


def resolve_image_url(source: str, public_url: str) -> str | None:
    """Return the absolute URL of an upload's path or an http(s) URL, and None for anything else."""
    if IMAGE_PATH_PATTERN.fullmatch(source):
        return public_url + source
    return source if HTTP_URL.fullmatch(source) else None


def encode_image(content: bytes) -> bytes:
    """Decode `content` and write its pixels as WebP, so that no metadata or payload is kept."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise InvalidImageError(f"The image is larger than {MAX_UPLOAD_BYTES // 2**20} MB.")
    pixel_limit_error = InvalidImageError(
        f"The image has more than {MAX_PIXEL_COUNT // 10**6} million pixels."
    )
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise pixel_limit_error
            image = ImageOps.exif_transpose(source).convert("RGBA")
    except InvalidImageError:
        raise
    except Image.DecompressionBombError:
        raise pixel_limit_error from None
    except (OSError, SyntaxError, TypeError, ValueError, struct.error):
        # Pillow raises TypeError or struct.error for damaged Exif data.
        raise InvalidImageError("The file is not a complete JPEG, PNG or WebP image.") from None
    image.thumbnail((MAX_STORED_SIDE, MAX_STORED_SIDE))
    output = BytesIO()
    image.save(output, "WEBP", quality=85)
    return output.getvalue()


async def save_image(upload_directory: Path, content: bytes) -> str:
    """Store `content` under its hash and return its URL path, or raise InvalidImageError."""
    encoded = await run_in_threadpool(encode_image, content)
    file_name = f"{sha256(encoded).hexdigest()[:32]}.webp"
    temporary_path = upload_directory / f"{uuid4()}.tmp"
    await aiofiles.os.makedirs(upload_directory, exist_ok=True)
    async with aiofiles.open(temporary_path, "wb") as file:
        await file.write(encoded)
    await aiofiles.os.replace(temporary_path, upload_directory / file_name)
    return URL_PREFIX + file_name
