import zxingcpp

# Level Q still reads with about a quarter of the code under dirt.
ERROR_CORRECTION_LEVEL = "Q"


def encode_qr_code(text: str) -> zxingcpp.Barcode:
    return zxingcpp.create_barcode(
        text, zxingcpp.BarcodeFormat.QRCode, ec_level=ERROR_CORRECTION_LEVEL
    )
