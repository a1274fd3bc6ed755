"""PDF documents: inspection reports and QR label sheets."""
