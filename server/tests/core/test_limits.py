"""Input at a limit is accepted. Input past it is refused before it is read or decoded in full."""

import json
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from beltround.core.body_limit import MEGABYTE
from tests.support.api import assert_problem, read_json
from tests.support.records import build_inspection, encode_image, post_photo
from tests.support.registers import build_workbook, post_register, save_workbook
from tests.support.templates import build_content, build_edit, build_question

MULTIPART_PREFIX = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
UPLOAD_LIMITS = {
    "/inspections": 1 * MEGABYTE,
    "/photos": 10 * MEGABYTE,
    "/sites/{site_id}/register-imports": 50 * MEGABYTE,
}


def stream_large_body(admin, path, headers):
    """Offer 100 MB to the application; return the status and the number of bytes that it read."""
    received_bytes, messages = 0, []

    async def receive():
        nonlocal received_bytes
        chunk = (b"" if received_bytes else MULTIPART_PREFIX).ljust(MEGABYTE // 4)
        received_bytes += len(chunk)
        return {"type": "http.request", "body": chunk, "more_body": received_bytes < 100 * MEGABYTE}

    async def send(message):
        messages.append(message)

    headers = admin.headers | headers | {"Content-Type": "multipart/form-data; boundary=b"}
    scope = {
        "type": "http",
        "method": "POST",
        "path": path.format(site_id=admin.site.site_id),
        "query_string": b"",
        "client": None,
        "headers": [(name.lower().encode(), value.encode()) for name, value in headers.items()],
    }
    # The test client would join the chunks into one message.
    admin.client.portal.call(admin.client.app, scope, receive, send)
    return messages[0]["status"], received_bytes


@pytest.mark.parametrize("path", UPLOAD_LIMITS)
def test_declared_length_past_the_limit_is_refused_unread(admin, path):
    assert stream_large_body(admin, path, {"Content-Length": str(100 * MEGABYTE)}) == (413, 0)


@pytest.mark.parametrize("path", UPLOAD_LIMITS)
def test_chunked_body_is_read_only_up_to_the_limit(admin, path):
    status, received_bytes = stream_large_body(admin, path, {})
    assert status == 413
    assert received_bytes < UPLOAD_LIMITS[path] + 2 * MEGABYTE


def test_accepts_a_body_of_exactly_1_mb(technician, site):
    content = json.dumps(build_inspection(site)).ljust(MEGABYTE)
    assert technician.post_content("/inspections", content).status_code == 201


def test_accepts_exactly_40_megapixels(technician):
    assert post_photo(technician, encode_image((8000, 5000), mode="L")).status_code == 201


def test_refuses_too_many_pixels_from_the_header_alone(technician):
    header = encode_image((8000, 5001), mode="L")[:1000]
    assert_problem(post_photo(technician, header), 413, "photo_too_large")


def test_refuses_a_workbook_of_more_than_500_000_rows(admin):
    source, output = ZipFile(BytesIO(save_workbook(build_workbook()))), BytesIO()
    rows = b"<row><c><v>1</v></c></row>" * 501_000 + b"</sheetData>"
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name in source.namelist():
            archive.writestr(name, source.read(name).replace(b"</sheetData>", rows))
    problem = assert_problem(post_register(admin, output.getvalue()), 413, "register_too_large")
    assert "500,000 rows" in problem["detail"]


def test_largest_template_can_be_published_and_answered(admin, technician, site):
    questions = [build_question(f"q{index}", "abcdefghijkl") for index in range(200)]
    edit = build_edit(build_content(*questions))
    assert admin.post(f"/templates/{site.template_id}/versions", edit).is_success
    answers = [
        {"questionId": question["id"], "choiceId": "c0", "comment": "東" * 1000}
        for question in questions
    ]
    body = json.dumps(build_inspection(site, answers, templateVersion=2), ensure_ascii=False)
    assert len(read_json(technician.post_content("/inspections", body), 201)["answers"]) == 200
