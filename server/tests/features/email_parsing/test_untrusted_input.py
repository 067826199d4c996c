from email.message import EmailMessage

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.features.email_parsing.messages import (
    FLIGHT_SUMMARY,
    FLIGHT_TEXT,
    RECEIVED_AT,
    create_message,
    load_samples,
    parse_body,
    parse_message,
    render_table,
    summarize_plans,
)
from waylark.features.email_parsing import limits
from waylark.features.email_parsing.pipeline import parse_email, parse_pasted_text

SAMPLES = list(load_samples().values())
SAMPLE_LINES = sorted({line for sample in SAMPLES for line in sample["body"].splitlines()})
SAMPLE_WORDS = sorted({word for line in SAMPLE_LINES for word in line.split()})
seeded = settings(derandomize=True, database=None, deadline=None, max_examples=150)


def assert_valid_result(parsed_email):
    # The pipeline reports its own exceptions as "unreadable".
    assert parsed_email.failure_reason != "unreadable"
    assert all(plan.title and plan.date for plan in parsed_email.plans)
    assert "\x00" not in parsed_email.model_dump_json(exclude={"documents"}).replace(
        "\\u0000", "\0"
    )


def nest_message(level_count):
    message = create_message(FLIGHT_TEXT)
    for _ in range(level_count):
        outer = EmailMessage()
        outer.set_content(message)
        message = outer
    return message


@seeded
@given(st.binary())
def test_arbitrary_bytes_give_a_result(raw_message):
    assert_valid_result(parse_email(raw_message, RECEIVED_AT))


@seeded
@given(st.text(st.characters()))
def test_arbitrary_text_gives_a_result(text):
    assert_valid_result(parse_pasted_text(text, RECEIVED_AT))


@seeded
@given(st.lists(st.sampled_from(SAMPLE_LINES), min_size=5, max_size=40))
def test_shuffled_booking_lines_give_a_result(lines):
    assert_valid_result(parse_body(render_table("\n".join(lines)), subtype="html"))


@seeded
@given(st.lists(st.sampled_from([*SAMPLE_WORDS, *["\n", "\t"] * 200]), min_size=20, max_size=150))
def test_shuffled_booking_words_give_a_result(words):
    assert_valid_result(parse_pasted_text(" ".join(words), RECEIVED_AT))


@seeded
@given(st.sampled_from(SAMPLES), st.integers(0, 1500), st.integers(0, 60), st.binary(max_size=12))
def test_corrupted_message_gives_a_result(sample, start, length, replacement):
    raw_message = create_message(sample["body"], subject=sample["subject"]).as_bytes()
    corrupted = raw_message[:start] + replacement + raw_message[start + length :]

    assert_valid_result(parse_email(corrupted, RECEIVED_AT))


def test_message_at_the_nesting_limit_is_read():
    parsed_email = parse_message(nest_message(limits.MAX_NESTED_MESSAGES))

    assert summarize_plans(parsed_email) == [FLIGHT_SUMMARY]


def test_message_past_the_nesting_limit_is_refused():
    parsed_email = parse_message(nest_message(limits.MAX_NESTED_MESSAGES + 1))

    assert parsed_email.failure_reason == "nested_too_deep"


def test_message_with_too_many_parts_is_refused():
    message = create_message(FLIGHT_TEXT)
    for _ in range(limits.MAX_MIME_PARTS):
        message.add_attachment("note")

    assert parse_message(message).failure_reason == "too_many_parts"


@pytest.mark.parametrize(
    ("body", "subtype"),
    [
        ("word\n" * (limits.MAX_TEXT_LENGTH // 5 + 1), "plain"),
        ("<div>\n" * (limits.MAX_HTML_TAGS + 1), "html"),
    ],
    ids=["text", "tags"],
)
def test_oversized_body_is_refused(body, subtype):
    assert parse_body(body, subtype=subtype).failure_reason == "too_large"


def test_deeply_nested_html_is_read():
    html = "<div>\n" * 2000 + FLIGHT_TEXT.replace("\n", "<br>")

    assert summarize_plans(parse_body(html, subtype="html")) == [FLIGHT_SUMMARY]


def test_unknown_charset_is_read_as_utf_8():
    raw_message = f"Content-Type: text/plain; charset=unknown\n\n{FLIGHT_TEXT}".encode()

    assert summarize_plans(parse_email(raw_message, RECEIVED_AT)) == [FLIGHT_SUMMARY]


def test_message_with_too_many_lines_is_refused():
    raw_message = b"\n" * limits.MAX_MESSAGE_LINES + b"Subject: Your booking\n"

    assert parse_email(raw_message, RECEIVED_AT).failure_reason == "too_large"


def test_unclosed_formatting_tags_are_not_repeated_in_each_paragraph():
    paragraphs = "".join(f'<p><s id="{index}">Old fare</p>\n' for index in range(2000))
    html = paragraphs + FLIGHT_TEXT.replace("\n", "<br>")

    assert summarize_plans(parse_body(html, subtype="html")) == [FLIGHT_SUMMARY]
