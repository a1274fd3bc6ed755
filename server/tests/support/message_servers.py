"""A real SMTP server and an HTTP SMS gateway, on loopback."""

import asyncio
import json
from contextlib import contextmanager
from email import message_from_bytes, policy
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from typing import NamedTuple
from urllib.parse import parse_qsl

from aiosmtpd.controller import Controller

from tests.support.environment import find_unused_port


class SmtpInbox:
    def __init__(self, port):
        self.port = port
        self.messages = []
        self.recipients = []
        self.refused_addresses = set()
        self.stalled_addresses = set()
        self.stalls_on_quit = False

    async def handle_QUIT(self, _server, _session, _envelope):  # noqa: N802
        if self.stalls_on_quit:
            await asyncio.Event().wait()
        return "221 Bye"

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address in self.stalled_addresses:
            await asyncio.Event().wait()
        if address in self.refused_addresses:
            return "550 Mailbox unavailable"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients += envelope.rcpt_tos
        return "250 OK"


@contextmanager
def run_smtp_server(**options):
    inbox = SmtpInbox(find_unused_port())
    controller = Controller(inbox, "127.0.0.1", inbox.port, ready_timeout=30, **options)
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()


class SmsRequest(NamedTuple):
    headers: object
    fields: dict


class SmsRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        gateway = self.server
        content = self.rfile.read(int(self.headers["Content-Length"])).decode()
        is_json = self.headers["Content-Type"] == "application/json"
        fields = json.loads(content) if is_json else dict(parse_qsl(content))
        if fields.get("to") in gateway.stalled_addresses:
            gateway.is_stopping.wait()
            return
        is_refused = fields.get("to") in gateway.refused_addresses
        if not is_refused:
            gateway.requests.append(SmsRequest(self.headers, fields))
        self.send_response(503 if is_refused else 202)
        self.end_headers()

    def log_message(self, *_arguments):
        pass


class SmsGatewayServer(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmsRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/messages"
        self.requests = []
        self.refused_addresses = set()
        self.stalled_addresses = set()
        self.is_stopping = Event()

    @property
    def recipients(self):
        return [request.fields["to"] for request in self.requests]


@contextmanager
def run_sms_gateway():
    with SmsGatewayServer() as gateway:
        Thread(target=gateway.serve_forever, args=[0.01]).start()
        try:
            yield gateway
        finally:
            gateway.is_stopping.set()
            gateway.shutdown()
