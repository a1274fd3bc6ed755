from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from tests.support.api import assert_problem, run_in_parallel
from tests.support.records import encode_image, post_photo, upload_photo

JPEG = encode_image()
PNG = encode_image(image_format="PNG", mode="RGBA")
TEN_MEGABYTES = 10 * 1024 * 1024
INVALID_FILES = {
    "empty": b"",
    "html": b"<html></html>",
    "gif": encode_image(image_format="GIF"),
    "truncated JPEG header": JPEG[:100],
    "truncated JPEG": JPEG[:-200],
    "truncated small JPEG": encode_image((300, 200))[:-200],
    "truncated PNG": PNG[: len(PNG) // 2],
}


def get_thumbnail_size(reader, photo_id):
    return Image.open(BytesIO(reader.get(f"/photos/{photo_id}", size="thumbnail").content)).size


def test_stores_the_file_under_its_remote_key(technician, settings):
    remote_key = post_photo(technician, JPEG).json()["remoteKey"]
    assert (settings.media_directory / remote_key).read_bytes() == JPEG


@pytest.mark.parametrize(
    ("content", "media_type"), [(JPEG, "image/jpeg"), (PNG, "image/png")], ids=["JPEG", "PNG"]
)
def test_downloads_the_uploaded_bytes(technician, content, media_type):
    response = technician.get(f"/photos/{upload_photo(technician, content)}")
    assert (response.headers["content-type"], response.content) == (media_type, content)


def test_thumbnail_keeps_the_aspect_ratio(technician):
    assert get_thumbnail_size(technician, upload_photo(technician)) == (480, 360)


def test_thumbnail_is_upright(technician):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo_id = upload_photo(technician, encode_image(exif=exif))
    assert get_thumbnail_size(technician, photo_id) == (360, 480)


def test_duplicate_id_returns_200_and_keeps_the_first_file(technician):
    photo_id = upload_photo(technician, JPEG)
    assert post_photo(technician, b"damaged on resend", photo_id).status_code == 200
    assert technician.get(f"/photos/{photo_id}").content == JPEG


def test_parallel_uploads_of_one_id_all_succeed(technician):
    photo_id = str(uuid4())
    responses = run_in_parallel(*[lambda: post_photo(technician, JPEG, photo_id)] * 10)
    assert sorted(response.status_code for response in responses) == [200] * 9 + [201]


def test_another_user_cannot_replace_a_photo(technician, second_technician):
    photo_id = upload_photo(technician, JPEG)
    assert_problem(
        post_photo(second_technician, encode_image((9, 9)), photo_id), 409, "id_conflict"
    )
    assert technician.get(f"/photos/{photo_id}").content == JPEG


@pytest.mark.parametrize("content", INVALID_FILES.values(), ids=INVALID_FILES)
def test_invalid_file_stores_nothing_and_leaves_the_id_free(technician, settings, content):
    photo_id = str(uuid4())
    assert_problem(post_photo(technician, content, photo_id), 422, "invalid_photo")
    assert list(settings.media_directory.rglob(f"{photo_id}*")) == []
    assert post_photo(technician, JPEG, photo_id).status_code == 201


def test_accepts_exactly_10_mb(technician):
    assert post_photo(technician, JPEG.ljust(TEN_MEGABYTES, b"\0")).status_code == 201


@pytest.mark.parametrize("byte_count", [TEN_MEGABYTES + 1, 2 * TEN_MEGABYTES])
def test_rejects_more_than_10_mb(technician, byte_count):
    response = post_photo(technician, JPEG.ljust(byte_count, b"\0"))
    assert "10 MB" in assert_problem(response, 413, "photo_too_large")["detail"]


@pytest.mark.parametrize("size", [(8000, 5001), (14000, 14000)])
def test_rejects_more_than_40_megapixels(technician, size):
    content = BytesIO()
    Image.new("1", size).save(content, "PNG")
    response = post_photo(technician, content.getvalue())
    assert "40 megapixels" in assert_problem(response, 413, "photo_too_large")["detail"]


def test_rejects_an_id_that_is_not_a_uuid(technician):
    assert_problem(post_photo(technician, JPEG, "../photo"), 422, "invalid_input")


def test_rejects_a_body_without_a_file(technician):
    assert_problem(technician.post("/photos", {"id": str(uuid4())}), 422, "invalid_input")
