from beltround.accounts.models import Role
from beltround.core.schemas import Id, Schema
from beltround.sites.schemas import Site


class CurrentUser(Schema):
    id: Id
    name: str
    role: Role
    email: str
    phone: str | None
    """Each site stores its own. This is the one of the oldest site that has any."""
    site_ids: list[Id]
    sites: list[Site]
