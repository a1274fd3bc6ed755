"""Adapts a Starlette request to Authlib, which has no FastAPI server integration."""

import re
from collections.abc import Mapping
from typing import Annotated, cast

from authlib.oauth2.rfc6749 import OAuth2Payload, OAuth2Request
from fastapi import Depends, Request
from sqlalchemy.orm import Session
from starlette.datastructures import ImmutableMultiDict

from beltround.accounts.models import UserModel
from beltround.accounts.oauth.clients import Client, OAuthConfig
from beltround.core.errors import ApiError, ErrorCode

# PostgreSQL text holds neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")

Parameters = ImmutableMultiDict[str, str]


class OAuthPayload(OAuth2Payload):
    def __init__(self, parameters: Parameters) -> None:
        self._parameters = parameters

    @property
    def data(self) -> Mapping[str, str]:
        return self._parameters

    @property
    def datalist(self) -> Mapping[str, list[str]]:
        return {name: self._parameters.getlist(name) for name in self._parameters}


class OAuthRequest(OAuth2Request[Client, UserModel]):
    # Set by `OAuthServer`, for the grants.
    session: Session

    def __init__(self, request: Request, config: OAuthConfig, form: Parameters) -> None:
        self.clients = config.clients
        self.issuer = config.get_issuer(request)
        self.client_address = request.client.host if request.client else ""
        # Authlib checks this URI for HTTPS; behind a proxy, the request's own scheme is HTTP.
        super().__init__(request.method, self.issuer + request.url.path)
        self._args, self._form = request.query_params, form
        self.payload = OAuthPayload(Parameters(self._args.multi_items() + form.multi_items()))

    @property
    def args(self) -> Mapping[str, str]:
        return self._args

    @property
    def form(self) -> Mapping[str, str]:
        return self._form


async def get_oauth_request(request: Request) -> OAuthRequest:
    async with request.form(max_files=0, max_fields=20) as form:
        fields = [(name, str(value)) for name, value in form.multi_items()]
    values = [value for _name, value in fields + request.query_params.multi_items()]
    if any(UNSTORABLE_CHARACTER.search(value) for value in values):
        raise ApiError(ErrorCode.BAD_REQUEST)
    config = cast(OAuthConfig, request.app.state.oauth_config)
    return OAuthRequest(request, config, Parameters(fields))


OAuthRequestDep = Annotated[OAuthRequest, Depends(get_oauth_request)]
