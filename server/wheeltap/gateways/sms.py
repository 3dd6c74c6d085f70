from wheeltap.gateways.http import HttpGateway


class SmsGateway(HttpGateway):
    def send_message(self, phone: str, text: str) -> None:
        self._send_request("POST", "", body={"phone": phone, "text": text})
