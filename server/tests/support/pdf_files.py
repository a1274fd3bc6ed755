import json
import sys

import pypdfium2
import zxingcpp

SCAN_DPI = 200


def open_pdf(response):
    assert response.status_code == 200, response.text
    assert response.headers["content-type"] == "application/pdf"
    return pypdfium2.PdfDocument(response.content)


def read_text(document):
    return "\n".join(page.get_textpage().get_text_range() for page in document).replace("\r", "")


def render_page(page):
    return page.render(scale=SCAN_DPI / 72).to_pil()


def scan_barcodes(image):
    """Return the QR codes in reading order."""
    barcodes = zxingcpp.read_barcodes(image, formats=zxingcpp.BarcodeFormat.QRCode)
    corners = ((barcode.position.top_left, barcode) for barcode in barcodes)
    half_inch = SCAN_DPI // 2
    ordered = sorted(corners, key=lambda pair: pair[0].y * half_inch + pair[0].x)
    return [barcode for _corner, barcode in ordered]


def scan_links(document):
    return [barcode.text for page in document for barcode in scan_barcodes(render_page(page))]


def list_image_sizes(document):
    image_type = pypdfium2.raw.FPDF_PAGEOBJ_IMAGE
    return [image.get_px_size() for page in document for image in page.get_objects([image_type])]


if __name__ == "__main__":
    # The end-to-end tests pipe a downloaded file through this.
    print(json.dumps(scan_links(pypdfium2.PdfDocument(sys.stdin.buffer.read()))))
