from io import BytesIO

import pytest
from PIL import Image

from lowtop.modules.articles.images import MAX_UPLOAD_BYTES, InvalidImageError, encode_image
from tests.modules.articles.support import build_image

# An orientation, and a horizontal resolution whose type is ASCII instead of RATIONAL.
DAMAGED_EXIF = b"Exif\0\0" + bytes.fromhex(
    "4d4d002a00000008 0002 011200030000000100060000 011a00020000000261000000 00000000"
)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_accepted_format_is_stored_as_webp(image_format):
    assert Image.open(BytesIO(encode_image(build_image(image_format)))).format == "WEBP"


def test_large_image_is_scaled_down():
    assert Image.open(BytesIO(encode_image(build_image(size=(3200, 100))))).size == (1600, 50)


def test_metadata_is_dropped():
    exif = Image.Exif()
    exif[0x013B] = "Photographer's name"

    assert b"Photographer" not in encode_image(build_image("JPEG", exif=exif))


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", "not a complete", id="svg"),
        pytest.param(build_image("GIF"), "not a complete", id="gif"),
        pytest.param(build_image(size=(300, 300))[:100], "not a complete", id="truncated"),
        pytest.param(build_image("JPEG", exif=DAMAGED_EXIF), "not a complete", id="exif"),
        pytest.param(b"", "not a complete", id="empty"),
        pytest.param(b"0" * (MAX_UPLOAD_BYTES + 1), "larger than 5 MB", id="oversized"),
        pytest.param(build_image(size=(6000, 5000), mode="1"), "million pixels", id="pixels"),
    ],
)
def test_unusable_file_is_refused(content, expected_message):
    with pytest.raises(InvalidImageError, match=expected_message):
        encode_image(content)
