"""Responses that a browser saves as a file."""

from fastapi import Response


def build_download_headers(file_name: str) -> dict[str, str]:
    """`file_name` must be ASCII, without quotes."""
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}


def build_download_response(content: bytes, file_name: str, media_type: str) -> Response:
    return Response(content, headers=build_download_headers(file_name), media_type=media_type)
