from apiflask import APIBlueprint

from wheeltap.auth.tokens import get_current_claims, token_auth
from wheeltap.deliveries.service import find_user_deliveries
from wheeltap.inspections.schemas import (
    AcceptedConclusionSchema,
    ConclusionHeadersSchema,
    ConclusionSchema,
    DeliveryListSchema,
    DeliveryQuerySchema,
)
from wheeltap.inspections.service import accept_conclusion
from wheeltap.json_objects import JsonObject

blueprint = APIBlueprint("inspections", __name__)


@blueprint.post("/inspections")
@blueprint.auth_required(token_auth)
@blueprint.input(ConclusionHeadersSchema, location="headers", arg_name="headers")
@blueprint.input(ConclusionSchema, arg_name="body", validation=False)
@blueprint.output(AcceptedConclusionSchema)
@blueprint.doc(responses=[400, 409, 413])
def create_inspection(headers: JsonObject, body: JsonObject) -> JsonObject:
    """Accept a conclusion. A repeat returns the same reference."""
    user_id = get_current_claims().user_id
    # Without a JSON body, `body` is marshmallow's falsy `missing`.
    return {"server_ref": accept_conclusion(headers["idempotency_key"], body or {}, user_id)}


@blueprint.get("/inspections")
@blueprint.auth_required(token_auth)
@blueprint.input(DeliveryQuerySchema, location="query", arg_name="query")
@blueprint.output(DeliveryListSchema)
def list_deliveries(query: JsonObject) -> JsonObject:
    """List the delivery states of the user's inspections. Other ids are left out."""
    return {"items": find_user_deliveries(query["ids"], get_current_claims().user_id)}
