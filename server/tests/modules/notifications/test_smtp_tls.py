import ssl
from contextlib import closing
from datetime import UTC, datetime
from ipaddress import ip_address
from uuid import uuid4

import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import SecretStr

from lowtop.modules.notifications.retries import DeliveryError
from lowtop.modules.notifications.smtp import Mail, SmtpSender


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for 127.0.0.1, followed by its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=test")
    address = x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))])
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), serial_number=1)
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2120, 1, 1, tzinfo=UTC))
        .add_extension(address, critical=False)
        .sign(key, hashes.SHA256())
    )
    path = tmp_path / "certificate.pem"
    key_bytes = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path.write_bytes(certificate.public_bytes(Encoding.PEM) + key_bytes)
    return path


@pytest.fixture(params=["smtp", "smtps"])
def send_mail(request, settings, clock, mail_server, certificate_path):
    mail_server.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    mail_server.tls_context.load_cert_chain(certificate_path)
    mail_server.has_implicit_tls = request.param == "smtps"
    mail_server.replies = {"EHLO": "250-ok\r\n250-STARTTLS\r\n250 AUTH PLAIN", "AUTH": "235 ok"}
    url = mail_server.url.replace("smtp://", f"{request.param}://user:secret@")
    settings.smtp_url = SecretStr(url)
    mail = Mail(uuid4(), "ana@example.com", "Subject", "Text", "<p>HTML</p>")
    with closing(SmtpSender(settings)) as sender:
        yield lambda: sender.send_mail(mail, clock.now)


def test_trusted_server_gets_the_mail(send_mail, mail_server, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    send_mail()
    assert (mail_server.commands.count("AUTH"), len(mail_server.messages)) == (1, 1)


def test_untrusted_server_gets_no_credentials(send_mail, mail_server):
    with pytest.raises(DeliveryError, match="SSLCertVerificationError"):
        send_mail()
    assert "AUTH" not in mail_server.commands
