"""Content for the template builder's routes."""


def build_question(question_id="belt", labels=("Good", "Torn"), **fields):
    choices = [
        {"id": f"c{index}", "label": label, "outcome": "critical" if index else "ok"}
        for index, label in enumerate(labels)
    ]
    question = {"id": question_id, "text": "How is the belt?", "section": None, "choices": choices}
    return question | {"required": True, "allowPhoto": True} | fields


def build_content(*questions, name="Belt check"):
    return {"name": name, "questions": list(questions or [build_question()])}


def build_edit(content=None, edit_count=0):
    return {"content": content or build_content(), "editCount": edit_count}
