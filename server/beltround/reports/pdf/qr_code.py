"""Draws QR codes as vector shapes, which stay sharp on any printer."""

import re

from reportlab.lib.colors import black
from reportlab.pdfgen.canvas import Canvas

from beltround.reports.qr_codes import encode_qr_code

_DARK_RUN = re.compile(b"\x00+")


def draw_qr_code(canvas: Canvas, text: str, left: float, bottom: float, size: float) -> None:
    """`size` includes the blank margin that scanners need."""
    image = encode_qr_code(text).to_image(scale=1, add_quiet_zones=True)
    # The stubs omit that `Image` implements the buffer protocol.
    pixels, width = bytes(image), image.shape[1]  # type: ignore[call-overload]
    # The margin ends each row's last run, so no run continues into the next row.
    rectangles = (
        f"{run.start() % width} {run.start() // width} {len(run[0])} 1 re"
        for run in _DARK_RUN.finditer(pixels)
    )
    canvas.saveState()
    canvas.transform(size / width, 0, 0, -size / width, left, bottom + size)
    canvas.setFillColor(black)
    # PDF operators: ReportLab's path objects format each number, which is many times slower.
    canvas.addLiteral(" ".join(rectangles) + " f")
    canvas.restoreState()
