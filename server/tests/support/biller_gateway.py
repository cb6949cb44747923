"""A loopback HTTP server that speaks the biller gateway's protocol."""

import json
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

CONFIRMATION_NUMBER = "000731"
# Faults, besides a (status, content) pair. The payment is made before any of them.
HANG = "hang"
DISCONNECT = "disconnect"


class _GatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self._read_body()
        quote = {"status": "found", "amountCents": self.server.amount_cents}
        self._respond(quote | {"dueDate": "2027-01-20"}, self.server.quote_fault)

    def do_PUT(self):
        self._read_body()
        movement_id = self.path.rpartition("/")[2]
        status = self.server.outcomes.setdefault(movement_id, self.server.payment_status)
        reply = {"movementId": movement_id, "confirmationNumber": CONFIRMATION_NUMBER}
        self._respond(reply | {"status": status}, self.server.payment_fault)

    def log_message(self, *_arguments):
        pass

    def _read_body(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append((self.command, self.path, body))
        self.server.authorization = self.headers["Authorization"]

    def _respond(self, reply, fault):
        if fault == HANG:
            self.server.closed.wait()
        elif fault != DISCONNECT:
            status, content = fault or (200, json.dumps(reply).encode())
            self.send_response(status)
            self.end_headers()
            self.wfile.write(content)


class GatewayStandIn(ThreadingHTTPServer):
    request_queue_size = 64

    def __init__(self, amount_cents):
        super().__init__(("127.0.0.1", 0), _GatewayHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/v1"
        self.amount_cents = amount_cents
        self.payment_status = "paid"
        self.quote_fault = self.payment_fault = self.authorization = None
        self.requests = []
        # The first outcome of each movement id, which every resend gets again.
        self.outcomes = {}
        self.closed = threading.Event()
        threading.Thread(target=self.serve_forever, args=[0.01], daemon=True).start()

    def count_payment_requests(self):
        return sum(method == "PUT" for method, _path, _body in self.requests)

    def close(self):
        self.closed.set()
        self.shutdown()
        self.server_close()
