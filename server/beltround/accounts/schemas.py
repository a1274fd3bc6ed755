from beltround.accounts.models import Role
from beltround.core.schemas import Id, Schema
from beltround.sites.schemas import Site


class CurrentUser(Schema):
    id: Id
    name: str
    role: Role
    email: str
    phone: str | None
    site_ids: list[Id]
    sites: list[Site]
