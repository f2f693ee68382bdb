from lowtop.shared.tasks import Task

TASKS: list[Task] = []
