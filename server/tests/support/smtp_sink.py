"""A loopback SMTP server that keeps what it receives."""

import email
import email.policy
import queue
import socketserver
import threading


class _SmtpHandler(socketserver.StreamRequestHandler):
    def handle(self):
        self._reply("220 sink")
        for line in self.rfile:
            command = line[:4].upper()
            if command == b"QUIT":
                self._reply("221 bye")
                return
            if command == b"DATA":
                self._reply("354 continue")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                message = email.message_from_bytes(content, policy=email.policy.default)
                self.server.messages.put(message)
            self._reply(self.server.recipient_reply if command == b"RCPT" else "250 ok")

    def _reply(self, text):
        self.wfile.write(f"{text}\r\n".encode())


class SmtpSink(socketserver.ThreadingTCPServer):
    """Owns its port from the start, and refuses connections until `start` is called."""

    request_queue_size = 64

    def __init__(self):
        super().__init__(("127.0.0.1", 0), _SmtpHandler, bind_and_activate=False)
        self.server_bind()
        self.port = self.server_address[1]
        self.messages = queue.Queue()
        self.recipient_reply = "250 ok"
        self._thread = threading.Thread(target=self.serve_forever, args=[0.01])

    def start(self):
        self.server_activate()
        self._thread.start()

    def close(self):
        if self._thread.is_alive():
            self.shutdown()
        self.server_close()
