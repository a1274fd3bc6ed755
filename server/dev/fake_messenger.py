"""Records alerts in a file instead of sending them."""

from pathlib import Path

from beltround.alerts.email import Email
from beltround.alerts.models import Channel
from beltround.core.schemas import Schema
from beltround.core.settings import Settings
from dev.settings import get_data_directory


class RecordedMessage(Schema):
    channel: Channel
    to: str
    body: str
    subject: str | None = None
    html: str | None = None


class FakeMessenger:
    """The worker process appends one JSON line per message; the API process reads them."""

    def __init__(self, settings: Settings) -> None:
        self._path: Path = get_data_directory(settings.database_url) / "messages.jsonl"
        self._path.parent.mkdir(parents=True, exist_ok=True)
        self._path.touch()

    async def send_email(self, to: str, email: Email) -> None:
        self._record_message(
            RecordedMessage(
                channel=Channel.EMAIL,
                to=to,
                body=email.text,
                subject=email.subject,
                html=email.html,
            )
        )

    async def send_sms(self, to: str, body: str) -> None:
        self._record_message(RecordedMessage(channel=Channel.SMS, to=to, body=body))

    def list_messages(self) -> list[RecordedMessage]:
        # The text after the last newline is empty, or a line that is still being written.
        complete_lines = self._path.read_bytes().split(b"\n")[:-1]
        return [RecordedMessage.model_validate_json(line) for line in complete_lines]

    def _record_message(self, message: RecordedMessage) -> None:
        with self._path.open("ab", buffering=0) as file:
            file.write(message.model_dump_json().encode() + b"\n")
