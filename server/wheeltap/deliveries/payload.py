from sqlalchemy import select

from wheeltap.database import db
from wheeltap.inspections.models import Inspection
from wheeltap.json_objects import JsonObject
from wheeltap.media.models import MediaFile


def build_accounting_payload(inspection: Inspection) -> JsonObject:
    """Return the conclusion with its receipt, its inspector, and each file's URL and SHA-256."""
    media_files = db.session.scalars(select(MediaFile).filter_by(inspection_id=inspection.id))
    links = {
        str(media_file.id): {"url": media_file.url, "sha256": media_file.sha256}
        for media_file in media_files
    }

    def add_links(items: list[JsonObject]) -> list[JsonObject]:
        return [item | links[item["mediaId"]] for item in items]

    conclusion = inspection.conclusion
    return conclusion | {
        "serverRef": inspection.server_ref,
        "receivedAt": inspection.received_at.isoformat(),
        "inspector": {
            "employeeId": inspection.author.key,
            "displayName": inspection.author.display_name,
        },
        "photos": add_links(conclusion["photos"]),
        "findings": [
            finding
            | {
                "photos": add_links(finding["photos"]),
                "voiceNotes": add_links(finding["voiceNotes"]),
            }
            for finding in conclusion["findings"]
        ],
    }
