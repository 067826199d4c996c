import { act, renderHook } from "@testing-library/react-native";

import { useAccount } from "@/hooks/use-account";
import { useNow } from "@/hooks/use-now";
import { useRecordEditor } from "@/hooks/use-record-editor";
import { useRecord, useRecords } from "@/hooks/use-records";
import { ServicesContext } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { useStoredValue } from "@/hooks/use-stored-value";
import { client } from "@/libs/api/generated/client.gen";
import { buildAccount, buildPlan, buildTrip, TRIP_ID } from "@/test/factories";
import { flushUpdates } from "@/test/render-app";
import { startDevice } from "@/test/start-device";

import { DataProvider } from "../data-provider";

const PLAN = buildPlan();
const OTHER_PLAN = buildPlan({ tripId: "trip-2" });

async function renderDataHook(useHook) {
  const { api, services, stopSync } = await startDevice({
    trips: [buildTrip(), buildTrip({ id: "trip-2" })],
    plans: [PLAN, OTHER_PLAN],
  });
  stopSync();
  api.isOnline = false;
  client.setConfig({ adapter: api.adapter });
  const { result } = renderHook(
    () => ({ value: useHook(), editor: useRecordEditor(), session: useSession() }),
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <DataProvider>{children}</DataProvider>
        </ServicesContext>
      ),
    },
  );
  await flushUpdates();
  return result;
}

async function runAction(action) {
  await act(action);
  await flushUpdates();
}

it("has the account on the first render", async () => {
  const accounts = [];

  await renderDataHook(() => accounts.push(useAccount()));

  expect(accounts[0]).toEqual(buildAccount());
});

it("updates the lists of both trips when a plan moves", async () => {
  const result = await renderDataHook(() => [
    useRecords("plans", { tripId: TRIP_ID }).data?.length,
    useRecords("plans", { tripId: "trip-2" }).data?.length,
  ]);

  await runAction(() => result.current.editor.updateRecord("plans", PLAN.id, { tripId: "trip-2" }));

  expect(result.current.value).toEqual([0, 2]);
});

it("leaves the list of another trip untouched by an edit", async () => {
  const result = await renderDataHook(() => useRecords("plans", { tripId: "trip-2" }).data);
  const initialPlans = result.current.value;

  await runAction(() => result.current.editor.updateRecord("plans", PLAN.id, { title: "Belém" }));

  expect(result.current.value).toBe(initialPlans);
});

it("returns null for a record that is deleted while open", async () => {
  const result = await renderDataHook(() => useRecord("plans", PLAN.id).data);

  await runAction(() => result.current.editor.deleteRecord("plans", PLAN.id));

  expect(result.current.value).toBeNull();
});

it("shows the next account nothing of the previous one", async () => {
  const result = await renderDataHook(() => [useAccount()?.id, useRecords("plans").data]);
  const account = buildAccount({ id: "account-2" });

  await runAction(() => result.current.session.signOut());
  await runAction(() => result.current.session.startSession({ token: "token-2", account }));

  expect(result.current.value).toEqual(["account-2", []]);
});

it.each([
  ["account", "default"],
  ["device", "stored"],
])("after sign-out, reads a value of scope %s as %p", async (scope, expected) => {
  const result = await renderDataHook(() => useStoredValue("example", "default", scope));
  await runAction(() => result.current.value[1]("stored"));

  await runAction(() => result.current.session.signOut());

  expect(result.current.value[0]).toBe(expected);
});

it("ticks useNow at the start of the next minute", async () => {
  jest.useFakeTimers({ now: Date.parse("2027-05-05T12:00:45Z") });
  const { result } = renderHook(() => useNow());

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(result.current.toISOString()).toBe("2027-05-05T12:01:00.000Z");
});
