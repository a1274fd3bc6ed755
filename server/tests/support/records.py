"""Builds and sends records for the "Daily walk" template: q1 and q2 required, q3 optional."""

from io import BytesIO
from uuid import uuid4

from PIL import Image


def build_answer(question_id, outcome, **fields):
    choice_id = f"{question_id}-{outcome}" if outcome else None
    answer = {"questionId": question_id, "choiceId": choice_id, "comment": None, "photoIds": []}
    return answer | {"stationId": None} | fields


def build_answers(first_outcome="ok", second_outcome="ok", **first_answer_fields):
    first_answer = build_answer("q1", first_outcome, **first_answer_fields)
    return [first_answer, build_answer("q2", second_outcome)]


def build_inspection(site, answers=None, **fields):
    return {
        "id": str(uuid4()),
        "templateId": str(site.template_id),
        "templateVersion": 1,
        "conveyorId": str(site.conveyor_id),
        "startedAt": "2026-01-08T00:00:00Z",
        "submittedAt": "2026-01-08T00:30:00Z",
        "lat": -22.69412,
        "lng": 117.79305,
        "answers": build_answers() if answers is None else answers,
    } | fields


def post_inspection(author, answers=None, **fields):
    return author.post("/inspections", build_inspection(author.site, answers, **fields))


def submit_inspection(author, answers=None, **fields):
    response = post_inspection(author, answers, **fields)
    assert response.status_code == 201, response.text
    return response.json()


def create_event(author, priority="corrective", **answer_fields):
    submit_inspection(author, build_answers(priority, **answer_fields))
    return author.list_items("/me/events", limit=1)[0]


def encode_image(size=(1600, 1200), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.linear_gradient("L").resize(size).convert(mode).save(output, image_format, **options)
    return output.getvalue()


def post_photo(author, content=None, photo_id=None):
    return author.client.post(
        "/photos",
        data={"id": photo_id or str(uuid4())},
        files={"file": ("photo.jpg", encode_image() if content is None else content, "image/jpeg")},
        headers=author.headers,
    )


def upload_photo(author, content=None):
    response = post_photo(author, content)
    assert response.status_code == 201, response.text
    return response.json()["id"]
