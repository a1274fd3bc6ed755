"""Serves the pages' style sheet, logo and font."""

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles


def mount_assets(app: FastAPI) -> None:
    packages: list[str | tuple[str, str]] = [
        ("beltround.web", "static"),
        ("fontpkg_inter", "files"),
    ]
    app.mount("/static", StaticFiles(packages=packages))
