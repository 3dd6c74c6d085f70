from uuid import UUID

import click
from flask.cli import AppGroup

from wheeltap.deliveries.models import DeliveryState
from wheeltap.deliveries.service import find_undelivered, retry_delivery

group = AppGroup("deliveries", help="Inspect and retry deliveries to accounting.")


@group.command("list")
def list_deliveries() -> None:
    """Print the pending and refused deliveries as tab-separated columns, oldest first."""
    click.echo("inspection_id\tserver_ref\tcar_number\tstate\tattempt_count\treason")
    for delivery in find_undelivered():
        reason = delivery.refusal_text or delivery.last_error or ""
        columns = (
            delivery.inspection_id,
            delivery.inspection.server_ref,
            delivery.inspection.car_number,
            delivery.state,
            delivery.attempt_count,
            " ".join(reason.split()),
        )
        click.echo("\t".join(map(str, columns)))


@group.command("retry")
@click.argument("inspection_id", type=click.UUID, required=False)
def retry_deliveries(inspection_id: UUID | None) -> None:
    """Retry INSPECTION_ID now, even if it was refused. Without it, retry all pending ones."""
    if inspection_id is None:
        pending = [item for item in find_undelivered() if item.state == DeliveryState.PENDING]
        retried_count = sum(retry_delivery(delivery.inspection_id) for delivery in pending)
    elif retry_delivery(inspection_id):
        retried_count = 1
    else:
        raise click.ClickException(f"Inspection {inspection_id} is unknown or already delivered.")
    click.echo(f"Deliveries due now: {retried_count}.")
