import click
from flask.cli import with_appcontext

from wheeltap.catalog.sync import sync_cars, sync_employees, sync_fault_codes, sync_stations
from wheeltap.gateways.errors import GatewayError


@click.command("sync")
@click.option("--allow-shrink", is_flag=True, help="Accept a listing that became much shorter.")
@with_appcontext
def sync_mirror(allow_shrink: bool) -> None:
    """Mirror employees, stations, fault codes and detached cars from accounting now."""
    failures = []
    for sync_listing in (sync_employees, sync_stations, sync_fault_codes, sync_cars):
        try:
            click.echo(sync_listing(allow_shrink=allow_shrink))
        except GatewayError as error:
            failures.append(f"{sync_listing.__name__}: {error}")
    if failures:
        raise click.ClickException("\n".join(failures))
