from pydantic import EmailStr, Field

from chalkline.schemas import ApiModel


class ForgotPasswordRequest(ApiModel):
    email: EmailStr


class ResetPasswordRequest(ApiModel):
    token: str = Field(min_length=1, description="The token from the reset mail.")
    password: str = Field(min_length=1)
