from apiflask import APIBlueprint
from sqlalchemy import select

from wheeltap.database import db
from wheeltap.errors import ApiError
from wheeltap.gateways import get_gateways

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output({}, status_code=204)
def check_liveness() -> str:
    """Answer without any I/O."""
    return ""


@blueprint.get("/health/ready")
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[503])
def check_readiness() -> str:
    """Check PostgreSQL and Redis."""
    db.session.execute(select(1))
    if not get_gateways().task_queue.is_reachable():
        raise ApiError(503, "service_unavailable")
    return ""
