"""Idler terms as users read them."""

from beltround.idlers.log_models import FaultType
from beltround.idlers.models import RollerSlot

_FAULT_PHRASES = {
    FaultType.SEIZED: "seized",
    FaultType.NOISY: "noisy",
    FaultType.SHELL_WORN: "shell worn",
    FaultType.BEARING_FAILURE: "bearing failure",
    FaultType.MISALIGNED: "misaligned",
    FaultType.OTHER: "fault",
}


def format_slot(slot: RollerSlot) -> str:
    """Return, for example, "Inner left"."""
    return slot.replace("_", " ").capitalize()


def format_chainage(chainage: float) -> str:
    """Return, for example, "1,118.4 m"."""
    return f"{chainage:,.1f} m"


def format_fault_title(slot: RollerSlot, fault_type: FaultType) -> str:
    """Return, for example, "Centre roller seized"."""
    subject = "Roller" if slot is RollerSlot.SINGLE else f"{format_slot(slot)} roller"
    return f"{subject} {_FAULT_PHRASES[fault_type]}"
