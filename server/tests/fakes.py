class FakeLiveUpdateGateway:
    def __init__(self):
        self.updates = []

    def publish_update(self, kind, subject_id=None, user_id=None):
        self.updates.append((kind, subject_id, user_id))


class FakeTaskQueueGateway:
    def __init__(self):
        self.delivery_request_count = 0
        self.is_running = True

    def request_delivery(self):
        self.delivery_request_count += 1

    def is_reachable(self):
        return self.is_running
