from pydantic import Field

from pinrow.schemas import ApiModel


class ImageUpload(ApiModel):
    base64: str = Field(description="A JPEG file in Base64, without a data URI prefix")
