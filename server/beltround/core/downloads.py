"""Responses that a browser saves as a file."""

from fastapi import Response


def build_download_response(content: bytes, file_name: str, media_type: str) -> Response:
    """`file_name` must be ASCII, without quotes."""
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return Response(content, headers=headers, media_type=media_type)
