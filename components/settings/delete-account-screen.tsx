import { z } from "zod";

import { FormError, PasswordField } from "@/components/auth/form-fields";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { bindField } from "@/components/ui/form-binding";
import { IconCircle } from "@/components/ui/icon-circle";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { DetailScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/hooks/use-account";
import { useApiForm } from "@/hooks/use-api-form";
import { useRecords } from "@/hooks/use-records";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { deleteAccount, type Account, type TripRecord } from "@/libs/api/generated";
import { passwordSchema } from "@/libs/auth/schemas";
import { formatCount } from "@/libs/format/text";
import { openStoreSubscriptions } from "@/libs/subscription/store";
import { showToast } from "@/libs/toast";

import { ExportRow } from "./export-row";

function listCompanionNames({ members, ownerId }: TripRecord): string {
  const companions = members.filter(({ userId }) => userId !== ownerId);
  return companions.map(({ displayName }) => displayName).join(", ");
}

function DeletionForm({ account, sharedTripCount }: { account: Account; sharedTripCount: number }) {
  const { dialogs } = useServices();
  const { signOut } = useSession();
  const { form, submitForm, isSubmitting, formError, getApiError } = useApiForm({
    defaultValues: { password: "" },
    schema: z.object({ password: account.hasPassword ? passwordSchema : z.string() }),
    async sendRequest(body) {
      const isConfirmed = await dialogs.confirm({
        title: "Delete your account?",
        message:
          sharedTripCount > 0
            ? `This also deletes ${formatCount(sharedTripCount, "shared trip")} for everyone. It can’t be undone.`
            : "It can’t be undone.",
        confirmLabel: "Delete",
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteAccount({ body, throwOnError: true });
      await signOut();
      showToast("Your account was deleted");
    },
  });

  return (
    <>
      {account.hasPassword && (
        <form.Field name="password">
          {(field) => (
            <PasswordField
              {...bindField(field)}
              hint="Enter it to confirm that it’s you."
              apiError={getApiError("password")}
            />
          )}
        </form.Field>
      )}
      <FormError message={formError} />
      <Button
        label="Delete my account"
        variant="destructive"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

export function DeleteAccountScreen() {
  const account = useAccount();
  const { data: trips = [] } = useRecords("trips");
  if (!account) return null;

  const ownedTrips = trips.filter(({ ownerId }) => ownerId === account.id);
  const sharedTrips = ownedTrips.filter(({ members }) => members.length > 1);
  const joinedTripCount = trips.length - ownedTrips.length;

  return (
    <DetailScreen title="Delete account">
      <Text role="heading" variant="subtitle">
        This can’t be undone
      </Text>
      <Text color="secondary">
        Your trips, documents, forwarded emails, alerts and AI connections are deleted for good, and
        your forwarding address stops working.
        {joinedTripCount > 0 &&
          ` You also leave ${formatCount(joinedTripCount, "trip")} shared with you.`}
      </Text>
      <ListSection
        title="Also deleted for your companions"
        footer="They lose these trips, including plans they added. We’ll let them know."
      >
        {sharedTrips.map((trip) => (
          <ListRow
            key={trip.id}
            leading={<IconCircle icon="people" tone="danger" />}
            title={trip.name}
            subtitle={`Shared with ${listCompanionNames(trip)}`}
          />
        ))}
      </ListSection>
      {account.tier === "pro" && account.subscriptionWillRenew !== false && (
        <Banner
          tone="warning"
          icon="creditCard"
          title="Your subscription keeps renewing"
          message="Cancel it in your app store first."
          action={{ label: "Manage", onPress: openStoreSubscriptions }}
        />
      )}
      <ListSection>
        <ExportRow />
      </ListSection>
      <DeletionForm account={account} sharedTripCount={sharedTrips.length} />
    </DetailScreen>
  );
}
