from beltround.core.schemas import Schema
from beltround.inspection_templates.schemas import Template
from beltround.sites.schemas import Conveyor


class SiteBundle(Schema):
    revision: int
    conveyors: list[Conveyor]
    templates: list[Template]
