"""Settings of the OpenAPI document that `flask spec` writes."""

from typing import Any

from apiflask import APIFlask
from apispec import APISpec

from wheeltap.realtime.schemas import LiveUpdateSchema

ResponseDocs = dict[int | str, Any]


def _get_component_name(schema: object) -> str:
    schema_class = schema if isinstance(schema, type) else type(schema)
    return schema_class.__name__.removesuffix("Schema")


def _add_socket_payload(spec: APISpec) -> APISpec:
    spec.components.schema("LiveUpdate", schema=LiveUpdateSchema)
    return spec


def init_openapi(app: APIFlask) -> None:
    app.openapi_version = "3.1.0"
    app.schema_name_resolver = _get_component_name
    app.config.update(AUTO_SERVERS=False, SPEC_PROCESSOR_PASS_OBJECT=True, LOCAL_SPEC_JSON_INDENT=2)
    app.spec_processor(_add_socket_payload)  # type: ignore[arg-type]
