import base64
from io import BytesIO

from PIL import Image, ImageOps

from pinrow.errors import ApiError, ErrorCode

MAX_INPUT_SIDE_PIXELS = 4096
MAX_STORED_SIDE_PIXELS = 1280
JPEG_QUALITY = 85


def reencode_jpeg(encoded_jpeg: str) -> bytes:
    """Decode a Base64 JPEG, and return it upright, downsampled and without metadata."""
    output = BytesIO()
    try:
        with Image.open(BytesIO(base64.b64decode(encoded_jpeg)), formats=["JPEG"]) as image:
            if max(image.size) > MAX_INPUT_SIDE_PIXELS:
                raise ValueError(f"image size {image.size} is too large")
            image.thumbnail((MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS))
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except (OSError, ValueError, Image.DecompressionBombError) as error:
        message = f"base64 must encode a JPEG of at most {MAX_INPUT_SIDE_PIXELS} pixels per side"
        raise ApiError(ErrorCode.INVALID_IMAGE, message) from error
    # Pillow would copy the comment from `info`.
    upright_image.info.clear()
    upright_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
