"""How a roller's life ended, as filters on effective replacements."""

from beltround.idlers.log_models import ReplacementModel, ReplacementReason

IS_DATED = ReplacementModel.service_days.is_not(None)
IS_PREVENTIVE = ReplacementModel.reason == ReplacementReason.PREVENTIVE
IS_EARLY_FAILURE = ReplacementModel.premature & ~IS_PREVENTIVE
