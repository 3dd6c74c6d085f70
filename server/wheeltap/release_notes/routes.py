import json
from pathlib import Path

from apiflask import APIBlueprint
from marshmallow import fields

from wheeltap.auth.tokens import token_auth
from wheeltap.errors import ApiError
from wheeltap.json_objects import JsonObject
from wheeltap.messages import get_request_language
from wheeltap.schemas import Identifier, Schema

blueprint = APIBlueprint("release_notes", __name__)

_NOTES_BY_VERSION = json.loads(Path(__file__).with_name("notes.json").read_bytes())


class ReleaseNoteQuerySchema(Schema):
    version = Identifier()


class ReleaseNoteSchema(Schema):
    version = fields.String(required=True)
    items = fields.List(fields.String(), required=True)


@blueprint.get("/release-notes")
@blueprint.auth_required(token_auth)
@blueprint.input(ReleaseNoteQuerySchema, location="query", arg_name="query")
@blueprint.output(ReleaseNoteSchema)
@blueprint.doc(responses=[404])
def get_release_note(query: JsonObject) -> JsonObject:
    """Get the changes of one app version, in the request's language."""
    notes = _NOTES_BY_VERSION.get(query["version"])
    if notes is None:
        raise ApiError(404, "release_notes_not_found")
    return {"version": query["version"], "items": notes[get_request_language()]}
