from uuid import UUID

from dev.flight_messages import build_whole_flight, deliver_message
from waylark.models.plans import Plan


def test_replay_runs_from_schedule_change_to_landing(
    plan_id, runtime, fake_store, run_tasks, list_pushes, get_status
):
    with runtime.begin_transaction() as transaction:
        plan = transaction.session.get_one(Plan, UUID(plan_id))

    for message in build_whole_flight(plan):
        deliver_message(runtime, fake_store, message)
        run_tasks()

    assert [title for title, _ in list_pushes()] == [
        "Now departs 20m later",
        "Gate B4 assigned",
        "Delayed 45m",
        "Gate changed to B17",
        "Delay down to 15m",
    ]
    assert get_status()["status"] == "landed"
