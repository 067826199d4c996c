import { router, Stack } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { ServicesContext } from "@/hooks/use-services";
import { createFakeServices } from "@/test/fake-services";

import { FormSheet } from "../form-sheet";

async function openForm({ isDirty = true, shouldDiscard = false, onSave = async () => true } = {}) {
  const services = createFakeServices({ dialogs: { confirm: jest.fn(async () => shouldDiscard) } });
  renderRouter({
    _layout: () => (
      <ServicesContext value={services}>
        <Stack />
      </ServicesContext>
    ),
    index: () => null,
    form: () => (
      <FormSheet title="New trip" isDirty={isDirty} onSave={onSave}>
        {null}
      </FormSheet>
    ),
  });
  await act(async () => router.push("/form"));
  return services;
}

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

describe("FormSheet", () => {
  it("closes an unchanged form without a confirmation", async () => {
    await openForm({ isDirty: false });

    await pressButton("Cancel");

    expect(screen).toHavePathname("/");
  });

  it("keeps a changed form open when the user declines to discard", async () => {
    await openForm({ shouldDiscard: false });

    await pressButton("Cancel");

    expect(screen).toHavePathname("/form");
  });

  it("closes a changed form when the user confirms the discard", async () => {
    await openForm({ shouldDiscard: true });

    await pressButton("Cancel");

    expect(screen).toHavePathname("/");
  });

  it("asks before back navigation removes a changed form", async () => {
    const { dialogs } = await openForm();

    await act(async () => router.back());

    expect(dialogs.confirm).toHaveBeenCalledTimes(1);
  });

  it("closes after a save without a confirmation", async () => {
    const { dialogs } = await openForm();

    await pressButton("Save");

    expect(screen).toHavePathname("/");
    expect(dialogs.confirm).not.toHaveBeenCalled();
  });

  it("stays open with Save enabled when onSave rejects", async () => {
    await openForm({ onSave: () => Promise.reject(new Error("disk full")) });

    await pressButton("Save");

    expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
  });
});
