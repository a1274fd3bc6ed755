"""Clients that upload as phones do: photo first, and the same id again until it is accepted."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from random import Random
from threading import Event
from typing import NamedTuple
from uuid import uuid4

import httpx

from tests.support.idlers import build_fault, build_replacement
from tests.support.records import build_answers, build_inspection, encode_image

CLIENT_COUNT = 50
MAX_RECORDS_PER_CLIENT = 100
MAX_PAUSE_SECONDS = 1
MAX_ATTEMPT_COUNT = 120
RETRY_DELAY_SECONDS = 0.5
REQUEST_TIMEOUT_SECONDS = 30
CRITICAL_SHARE = 0.1
PHOTO_SHARE = 0.2
PHOTO = encode_image((320, 240))


class Record(NamedTuple):
    path: str
    body: dict
    photo_ids: list[str]
    is_critical: bool

    @property
    def event_count(self):
        return 0 if self.path == "/replacements" else 1


class Clients:
    def __init__(self, api_url, site, headers):
        self.site = site
        self.accepted_records = []
        self.statuses = set()
        self._client_options = {
            "base_url": api_url,
            "headers": headers,
            "timeout": REQUEST_TIMEOUT_SECONDS,
            "trust_env": False,
            "verify": httpx.create_ssl_context(),
        }
        self._is_stopping = Event()

    @contextmanager
    def run(self):
        """Upload during the block. Each client finishes its current record afterwards."""
        with ThreadPoolExecutor(CLIENT_COUNT) as executor:
            futures = [executor.submit(self._run_client, seed) for seed in range(CLIENT_COUNT)]
            try:
                yield
            finally:
                self._is_stopping.set()
        for future in futures:
            future.result()

    def _run_client(self, seed):
        random = Random(seed)
        with httpx.Client(**self._client_options) as client:
            for _ in range(MAX_RECORDS_PER_CLIENT):
                if self._is_stopping.wait(random.uniform(0, MAX_PAUSE_SECONDS)):
                    return
                record = _build_record(self.site, random)
                for photo_id in record.photo_ids:
                    self._post(client, "/photos", data={"id": photo_id}, files={"file": PHOTO})
                self._post(client, record.path, json=record.body)
                self.accepted_records.append(record)

    def _post(self, client, path, **arguments):
        for _ in range(MAX_ATTEMPT_COUNT):
            try:
                response = client.post(path, **arguments)
            except httpx.TransportError:
                pass
            else:
                self.statuses.add(response.status_code)
                assert not response.is_client_error, response.text
                if response.is_success:
                    return
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"POST {path} was not accepted in {MAX_ATTEMPT_COUNT} attempts")


def _build_record(site, random):
    path = random.choice(["/inspections", "/inspections", "/faults", "/replacements"])
    roller_key = random.choice(list(site.roller_ids))
    if path == "/replacements":
        return Record(path, build_replacement(site, roller_key), [], is_critical=False)
    is_critical = random.random() < CRITICAL_SHARE
    photo_ids = [str(uuid4())] if random.random() < PHOTO_SHARE else []
    if path == "/faults":
        severity = "critical" if is_critical else "needs_repair"
        body = build_fault(site, roller_key, severity=severity, photoIds=photo_ids)
    else:
        outcome = "critical" if is_critical else "corrective"
        body = build_inspection(site, build_answers(outcome, photoIds=photo_ids))
    return Record(path, body, photo_ids, is_critical)
