import json
from pathlib import Path

import dev
from tests.features.email_parsing.messages import FLIGHT_TEXT, create_message
from waylark.features.email_parsing.command import print_parsed_emails

SAMPLE_EMAILS_DIRECTORY = Path(dev.__file__).parent / "sample_emails"


def run_command(paths, capsys):
    print_parsed_emails(paths)
    return [json.loads(line) for line in capsys.readouterr().out.splitlines()]


def write_message(path, text):
    path.write_bytes(create_message(text).as_bytes())
    return path


def test_each_file_prints_one_line_in_order(tmp_path, capsys):
    paths = [
        write_message(tmp_path / "a.eml", "Hello"),
        write_message(tmp_path / "b.eml", FLIGHT_TEXT),
    ]

    assert [result["parseStatus"] for result in run_command(paths, capsys)] == ["failed", "parsed"]


def test_plan_has_camel_case_keys_and_local_times(tmp_path, capsys):
    [result] = run_command([write_message(tmp_path / "flight.eml", FLIGHT_TEXT)], capsys)

    assert {"startTime": "18:30", "pricePaid": "1284.40"}.items() <= result["plans"][0].items()


def test_cancellation_with_only_a_code_prints_as_a_plan(tmp_path, capsys):
    text = "Your flight booking has been cancelled.\nBooking reference: K7Q2PL"

    [result] = run_command([write_message(tmp_path / "cancelled.eml", text)], capsys)

    assert [(plan["confirmationCode"], plan["status"]) for plan in result["plans"]] == [
        ("K7Q2PL", "cancelled")
    ]


def test_sample_emails_need_no_review(capsys):
    results = run_command(sorted(SAMPLE_EMAILS_DIRECTORY.glob("*.eml")), capsys)

    assert {result["parseStatus"] for result in results} == {"parsed"}
