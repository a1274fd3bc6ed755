"""Imports every model module, so that `metadata` describes the whole schema."""

import beltround.accounts.models
import beltround.accounts.oauth.models
import beltround.accounts.password_links.models
import beltround.alerts.models
import beltround.events.models
import beltround.idlers.log_models
import beltround.idlers.models
import beltround.inspection_templates.models
import beltround.inspections.models
import beltround.photos.models
import beltround.sites.models  # noqa: F401
from beltround.core.database import Base

metadata = Base.metadata
