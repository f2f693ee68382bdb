from lowtop.modules.notifications.mail import send_queued_mails
from lowtop.shared.tasks import Task

TASKS = [Task(send_queued_mails, interval_seconds=1)]
