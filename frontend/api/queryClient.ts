import { focusManager, QueryClient, queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import type { Endpoint, EndpointInput, EndpointOutput } from "@ttb/core/api/endpoint";
import { AppState } from "react-native";
import { call } from "./client";

// By default a query pauses while offline and never fails, so no screen could say so.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false },
    mutations: { networkMode: "always" },
  },
});

AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));

/** Options for `useQuery`, under the key `[endpoint.path, input]`. */
export function apiQuery<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): UseQueryOptions<EndpointOutput<E>> {
  const queryKey: readonly unknown[] = [endpoint.path, input];
  return queryOptions({ queryKey, queryFn: ({ signal }) => call(endpoint, input, { signal }) });
}
