from apiflask import APIBlueprint
from flask import Response, request

from wheeltap.auth.tokens import token_auth
from wheeltap.catalog.cars import get_car_json, get_car_page_json
from wheeltap.catalog.models import FaultCode, MirroredRecord, Station
from wheeltap.catalog.schemas import (
    CarPageSchema,
    CarQuerySchema,
    CarSchema,
    FaultCatalogSchema,
    StationListSchema,
)
from wheeltap.catalog.whole_catalogs import get_catalog_etag, get_catalog_json
from wheeltap.errors import ApiError
from wheeltap.json_objects import JsonObject
from wheeltap.openapi import ResponseDocs

blueprint = APIBlueprint("catalog", __name__)

# `@blueprint.output(CarSchema)` would register the component again, after CarPage has.
_CAR_RESPONSES: ResponseDocs = {
    "200": {"description": "The car", "content": {"application/json": {"schema": CarSchema}}},
    "404": "Accounting does not know the car",
    "422": "The number is not a valid car number",
    "503": "The car is not mirrored, and accounting cannot be asked",
}
_CATALOG_RESPONSES: ResponseDocs = {
    "304": {"description": "The ETag in If-None-Match is current"},
    "503": "The catalog has not been mirrored yet",
}


def _create_json_response(json_text: str) -> Response:
    return Response(json_text, mimetype="application/json")


def _create_catalog_response(model: type[MirroredRecord]) -> Response:
    etag = get_catalog_etag(model)
    if etag is None:
        # An empty list would replace the phone's cache.
        raise ApiError(503, "accounting_unavailable")
    if request.if_none_match.contains_weak(etag):
        response = Response(status=304)
    else:
        response = _create_json_response(get_catalog_json(model))
    response.set_etag(etag, weak=True)
    response.cache_control.private = True
    response.cache_control.no_cache = True
    return response


@blueprint.get("/cars/<number>")
@blueprint.auth_required(token_auth)
@blueprint.doc(responses=_CAR_RESPONSES)
def get_car(number: str) -> Response:
    """Get a car with its faults, equipment and earlier inspections."""
    return _create_json_response(get_car_json(number))


@blueprint.get("/cars")
@blueprint.auth_required(token_auth)
@blueprint.input(CarQuerySchema, location="query", arg_name="query")
@blueprint.output(CarPageSchema)
def list_cars(query: JsonObject) -> Response:
    """List the cars detached near a position or at the given stations."""
    return _create_json_response(get_car_page_json(query))


@blueprint.get("/stations")
@blueprint.auth_required(token_auth)
@blueprint.output(StationListSchema)
@blueprint.doc(responses=_CATALOG_RESPONSES)
def list_stations() -> Response:
    """List all stations and depots."""
    return _create_catalog_response(Station)


@blueprint.get("/fault-catalog")
@blueprint.auth_required(token_auth)
@blueprint.output(FaultCatalogSchema)
@blueprint.doc(responses=_CATALOG_RESPONSES)
def list_fault_codes() -> Response:
    """List all fault codes with their measurement templates."""
    return _create_catalog_response(FaultCode)
