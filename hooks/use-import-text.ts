import { useQuery } from "@tanstack/react-query";

import { getImportText } from "@/libs/api/generated";

/** The text stays on the server, so reading it needs a connection. */
export function useImportText(emailId: string) {
  return useQuery({
    queryKey: ["importText", emailId],
    queryFn: async () => {
      const { data } = await getImportText({ path: { email_id: emailId }, throwOnError: true });
      return data.text;
    },
    staleTime: Infinity,
  });
}
