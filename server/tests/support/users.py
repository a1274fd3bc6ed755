"""Invitations and password links."""

import re
from uuid import uuid4

from tests.support.api import read_json

NEW_PASSWORD = "correct belt tension"


def get_users_path(site, user_id=None):
    return f"/sites/{site.site_id}/users" + (f"/{user_id}" if user_id else "")


def post_invitation(admin, **fields):
    body = {"name": "New Technician", "email": f"{uuid4().hex}@example.com", "role": "technician"}
    return admin.post(get_users_path(admin.site), body | fields)


def invite_user(admin, **fields):
    return read_json(post_invitation(admin, **fields), 201)


def post_password(client, link_url, password=NEW_PASSWORD, confirmation=None):
    form = {"password": password, "confirmation": confirmation or password}
    return client.post(link_url, data=form)


def find_link_url(text):
    return re.search(r"https://\S+/password/set\S+", text)[0]
