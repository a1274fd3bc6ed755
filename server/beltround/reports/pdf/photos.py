"""Prepares a report's photos as files, which ReportLab embeds without keeping their pixels."""

from pathlib import Path
from uuid import UUID

from PIL import Image

from beltround.photos.images import encode_reduced_jpeg
from beltround.photos.schemas import PhotoSize
from beltround.reports.schemas import InspectionReport

PRINT_SIZE = (1000, 1000)
# A report with more photos uses their stored thumbnails, which bounds its time and memory.
MAX_PRINT_SIZE_PHOTO_COUNT = 60


def prepare_photos(report: InspectionReport, output_directory: Path) -> dict[UUID, Path]:
    """Return an upright JPEG for each photo whose file still exists."""
    uses_thumbnails = len(report.photo_paths) > MAX_PRINT_SIZE_PHOTO_COUNT
    size = PhotoSize.THUMBNAIL if uses_thumbnails else PhotoSize.FULL
    paths = {key: paths[size] for key, paths in report.photo_paths.items() if paths[size].is_file()}
    if uses_thumbnails:
        return paths
    return {key: _write_copy(path, output_directory / f"{key}.jpg") for key, path in paths.items()}


def _write_copy(source_path: Path, output_path: Path) -> Path:
    with Image.open(source_path) as image:
        output_path.write_bytes(encode_reduced_jpeg(image, PRINT_SIZE))
    return output_path
