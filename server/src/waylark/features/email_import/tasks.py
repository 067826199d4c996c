from waylark.features.common.tasks import TaskDefinition

TASKS: list[TaskDefinition] = []
