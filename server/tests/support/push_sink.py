"""A loopback push gateway that keeps the messages it accepts."""

import json
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class _PushHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        status = self.server.status
        if status == 204:
            self.server.messages.append(body)
        self.send_response(status)
        self.end_headers()

    def log_message(self, *_arguments):
        pass


class PushSink(ThreadingHTTPServer):
    request_queue_size = 64

    def __init__(self):
        super().__init__(("127.0.0.1", 0), _PushHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/push"
        self.messages = []
        self.status = 204
        threading.Thread(target=self.serve_forever, args=[0.01], daemon=True).start()

    def close(self):
        self.shutdown()
        self.server_close()
