from wheeltap.inspections.models import Inspection
from wheeltap.json_objects import JsonObject
from wheeltap.media.service import find_inspection_media


def build_accounting_payload(inspection: Inspection) -> JsonObject:
    """Return the conclusion with its receipt, its inspector, and each file's URL and SHA-256."""
    links = {
        str(media_file.id): {"url": media_file.url, "sha256": media_file.sha256}
        for media_file in find_inspection_media(inspection.id, inspection.author_id)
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
