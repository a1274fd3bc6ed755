import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from fastapi.testclient import TestClient

from beltround.accounts.oauth.clients import APP_CLIENT_ID
from beltround.accounts.oauth.models import TokenFamilyModel
from beltround.accounts.tokens import encode_access_token
from beltround.app import create_app
from tests.support.environment import PUBLIC_URL


class UserClient:
    """Calls the API as one user of an isolated site."""

    def __init__(self, client, site, user, token):
        self.client = client
        self.site = site
        self.user = user
        self.token = token
        self.headers = {"Authorization": f"Bearer {token}"}

    def get(self, path, **params):
        return self.client.get(path, params=params, headers=self.headers)

    def post(self, path, body=None):
        # json.dumps, unlike the HTTP client, can send NaN and lone surrogates.
        return self.post_content(path, json.dumps(body))

    def put(self, path, body):
        return self.client.put(path, json=body, headers=self.headers)

    def delete(self, path):
        return self.client.delete(path, headers=self.headers)

    def post_content(self, path, content):
        headers = self.headers | {"Content-Type": "application/json"}
        return self.client.post(path, content=content, headers=headers)

    def list_items(self, path, **params):
        response = self.get(path, **params)
        assert response.status_code == 200, response.text
        return response.json()["items"]

    def list_pages(self, path, **params):
        page = self.get(path, **params).json()
        if page["nextCursor"] is None:
            return [page["items"]]
        return [page["items"], *self.list_pages(path, **params | {"cursor": page["nextCursor"]})]


def sign_in_as(client, site, user_key):
    """Issue a token directly; the sign-in tests cover the OAuth flow."""
    user, state = site.users[user_key], client.app.state
    family = TokenFamilyModel(user_id=user.id, client_id=APP_CLIENT_ID, scope="")
    with state.database.sessions.begin() as session:
        session.add(family)
    return UserClient(client, site, user, encode_access_token(state.settings, user.id, family.id))


@contextmanager
def start_client(settings, **changed_settings):
    """Start a second API process's worth of state on the same database."""
    app = create_app(settings.model_copy(update=changed_settings))
    with TestClient(app, base_url=PUBLIC_URL, raise_server_exceptions=False) as client:
        yield client


def run_in_parallel(*functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(lambda function: function(), functions))


def read_json(response, expected_status=200):
    assert response.status_code == expected_status, response.text
    return response.json()


def assert_problem(response, expected_status, expected_code):
    assert response.headers["content-type"] == "application/problem+json", response.text
    problem = response.json()
    assert (response.status_code, problem["code"]) == (expected_status, expected_code), problem
    assert problem["status"] == expected_status
    return problem
