from uuid import UUID

from sqlalchemy.orm import Session

from pinrow.accounts.users import get_user
from pinrow.projects.access import lock_projects
from pinrow.projects.enums import Role
from pinrow.sharing.members import remove_member


def delete_account(session: Session, user_id: UUID) -> None:
    """Leave joined projects. Owned projects and all other data go by cascade."""
    user = get_user(session, user_id, lock=True)
    for access in lock_projects(session, user_id):
        if access.role != Role.OWNER:
            remove_member(session, access, user_id)
    session.delete(user)
