"""How a conveyor is named in messages and documents."""


def describe_conveyor(code: str, name: str) -> str:
    """An imported conveyor is named by its code until it is renamed."""
    return code if name == code else f"{code} · {name}"
