from datetime import datetime
from enum import StrEnum
from uuid import UUID

from flask import current_app
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wheeltap.database import Model, get_current_time


class MediaKind(StrEnum):
    PHOTO = "photo"
    VOICE = "voice"


class MediaFile(Model):
    __tablename__ = "media_files"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    author_id: Mapped[str] = mapped_column(ForeignKey("employees.key"))
    # Not a foreign key: media arrive before their conclusion.
    inspection_id: Mapped[UUID] = mapped_column(index=True)
    finding_id: Mapped[UUID | None]
    kind: Mapped[MediaKind]
    sha256: Mapped[str]
    relative_path: Mapped[str]
    download_name: Mapped[str]
    uploaded_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def url(self) -> str:
        return f"{current_app.config['PUBLIC_URL']}/media/{self.id}"
