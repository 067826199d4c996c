"""Each sample under `samples/` is read as an HTML table, as stacked blocks and as plain text."""

import pytest

from tests.features.email_parsing.messages import (
    load_samples,
    parse_body,
    render_blocks,
    render_plain_text,
    render_table,
    summarize_plans,
)

SAMPLES = load_samples()
FLATTENED_NAMES = [name for name, sample in SAMPLES.items() if not sample.get("needs_columns")]


def parse_sample(name, render=render_table, subtype="html"):
    sample = SAMPLES[name]
    return parse_body(
        render(sample["body"]), subtype=subtype, subject=sample["subject"], sender=sample["sender"]
    )


def list_names_with(key):
    return [name for name, sample in SAMPLES.items() if key in sample]


@pytest.mark.parametrize("name", SAMPLES)
def test_table_gives_the_expected_plans(name):
    assert summarize_plans(parse_sample(name)) == SAMPLES[name]["plans"]


@pytest.mark.parametrize("name", FLATTENED_NAMES)
def test_stacked_blocks_give_the_expected_plans(name):
    assert summarize_plans(parse_sample(name, render_blocks)) == SAMPLES[name]["plans"]


@pytest.mark.parametrize("name", FLATTENED_NAMES)
def test_plain_text_gives_the_expected_plans(name):
    parsed_email = parse_sample(name, render_plain_text, "plain")

    assert summarize_plans(parsed_email) == SAMPLES[name]["plans"]


@pytest.mark.parametrize("name", list_names_with("needs_columns"))
def test_table_that_lost_its_columns_is_correct_or_flagged(name):
    parsed_email = parse_sample(name, render_blocks)

    is_correct = summarize_plans(parsed_email) == SAMPLES[name]["plans"]
    assert is_correct or parsed_email.parse_status != "parsed"


@pytest.mark.parametrize("name", SAMPLES)
def test_only_the_expected_fields_are_flagged(name):
    flagged = {field for plan in parse_sample(name).plans for field in plan.review_fields}

    assert sorted(flagged) == SAMPLES[name].get("review_fields", [])


@pytest.mark.parametrize("name", SAMPLES)
def test_only_a_change_is_marked_as_one(name):
    assert parse_sample(name).is_change == SAMPLES[name].get("is_change", False)


@pytest.mark.parametrize("name", SAMPLES)
def test_only_a_cancellation_without_plans_gives_a_code(name):
    codes = [cancelled.confirmation_code for cancelled in parse_sample(name).cancelled_codes]

    assert codes == SAMPLES[name].get("cancelled_codes", [])


@pytest.mark.parametrize("name", list_names_with("details"))
def test_first_plan_has_the_expected_details(name):
    expected = SAMPLES[name]["details"]

    plan = parse_sample(name).plans[0]

    assert plan.model_dump(mode="json", include=set(expected)) == expected
