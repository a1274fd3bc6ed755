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


def put_user(admin, user, site_ids=None, **details):
    fields = {"name": user.name, "email": user.email, "phone": user.phone, "role": "technician"}
    body = {
        "details": fields | details if details else None,
        "siteIds": [admin.site.site_id] if site_ids is None else site_ids,
    }
    return admin.put(get_users_path(admin.site, user.id), body)


def post_password(client, link_url, password=NEW_PASSWORD, confirmation=None):
    form = {"password": password, "confirmation": confirmation or password}
    return client.post(link_url, data=form)


def find_link_url(text):
    return re.search(r"https://\S+/password/set\S+", text)[0]
