from datetime import timedelta


class FrozenClock:
    def __init__(self, now):
        self.now = now

    def get_current_time(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class RecordingTaskQueue:
    def __init__(self):
        self.tasks = []

    def enqueue_task(self, task_name, *arguments):
        self.tasks.append((task_name, arguments))


class RecordingChangePublisher:
    def __init__(self):
        self.user_ids = []

    def publish_change(self, user_ids):
        self.user_ids.extend(user_ids)
