"""A loopback SMTP server that records what it accepts."""

from contextlib import contextmanager, suppress
from email import message_from_bytes, policy
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Thread


class SmtpHandler(StreamRequestHandler):
    def send_reply(self, line):
        self.wfile.write(f"{line}\r\n".encode())

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.setup()

    def handle(self):
        # A client that rejects the certificate aborts the handshake.
        with suppress(OSError):
            self.serve_commands()

    def serve_commands(self):
        if self.server.is_down:
            return
        if self.server.has_implicit_tls:
            self.start_tls()
        self.send_reply("220 ready")
        while line := self.rfile.readline():
            command = line[:4].upper().decode()
            self.server.commands.append(command)
            if line.upper().startswith(b"STARTTLS"):
                self.send_reply("220 ready")
                self.start_tls()
                continue
            if command == "DATA":
                self.send_reply("354 continue")
                self.server.raw_messages.append(b"".join(iter(self.rfile.readline, b".\r\n")))
            self.send_reply(self.server.replies.get(command, "250 ok"))


class MailServer(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.url = f"smtp://127.0.0.1:{self.server_address[1]}"
        self.is_down = False
        self.tls_context = None
        self.has_implicit_tls = False
        # Command, such as "RCPT", to its reply line.
        self.replies = {}
        self.commands = []
        self.raw_messages = []

    @property
    def messages(self):
        return [message_from_bytes(raw, policy=policy.default) for raw in self.raw_messages]


@contextmanager
def run_server(server):
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.005}, daemon=True).start()
    with server:
        yield server
        server.shutdown()
