from urllib.parse import parse_qsl, urlsplit

from authlib.oauth2.rfc7636 import create_s256_code_challenge

from tests.support.api import UserClient

CODE_VERIFIER = "v" * 43
APP_PARAMETERS = {"client_id": "beltround-app", "redirect_uri": "beltround://auth"}


def build_authorization_query(**parameters):
    query = APP_PARAMETERS | {
        "response_type": "code",
        "state": "state-1",
        "code_challenge": create_s256_code_challenge(CODE_VERIFIER),
        "code_challenge_method": "S256",
    }
    return {name: value for name, value in (query | parameters).items() if value is not None}


def get_sign_in_page(client, **parameters):
    return client.get("/oauth/authorize", params=build_authorization_query(**parameters))


def post_credentials(client, email, password, **parameters):
    return client.post(
        "/oauth/authorize",
        params=build_authorization_query(**parameters),
        data={"email": email, "password": password},
    )


def parse_redirect_query(response):
    return dict(parse_qsl(urlsplit(response.headers["location"]).query))


def obtain_code(client, user, **parameters):
    response = post_credentials(client, user.email, user.password, **parameters)
    return parse_redirect_query(response)["code"]


def exchange_code(client, code, **parameters):
    form = {"grant_type": "authorization_code", "code": code, "code_verifier": CODE_VERIFIER}
    return client.post("/oauth/token", data=APP_PARAMETERS | form | parameters)


def obtain_tokens(client, user, **parameters):
    return exchange_code(client, obtain_code(client, user, **parameters), **parameters).json()


def sign_in_over_http(client, site, user_key):
    user = site.users[user_key]
    return UserClient(client, site, user, obtain_tokens(client, user)["access_token"])


def refresh_tokens(client, tokens, client_id="beltround-app"):
    form = {"grant_type": "refresh_token", "refresh_token": tokens["refresh_token"]}
    return client.post("/oauth/token", data=form | {"client_id": client_id})


def get_current_user(client, access_token):
    return client.get("/me", headers={"Authorization": f"Bearer {access_token}"})


def assert_invalid_grant(response):
    assert (response.status_code, response.json()["error"]) == (400, "invalid_grant")
