import click
from flask.cli import with_appcontext

from wheeltap.auth.models import Employee
from wheeltap.auth.tokens import revoke_employee_tokens
from wheeltap.database import db


@click.command("revoke-tokens")
@click.argument("employee_id")
@with_appcontext
def revoke_tokens(employee_id: str) -> None:
    """Sign the employee EMPLOYEE_ID out on every phone."""
    if not revoke_employee_tokens(Employee.key == employee_id):
        raise click.ClickException(f"No employee has employeeId {employee_id!r}.")
    db.session.commit()
    click.echo(f"Revoked the tokens of employee {employee_id}.")
