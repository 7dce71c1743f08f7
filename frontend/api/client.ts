import type { Endpoint, EndpointInput, EndpointOutput } from "@ttb/core/api/endpoint";
import { problemSchema } from "@ttb/core/schemas/problem";
import { AxiosError, create, isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { useSession } from "@/stores/session";
import { ApiError } from "@/utils/ApiError";
import { markAnswered, markOffline, useReachability } from "./reachability";
import { setServerTime } from "./serverClock";

const TIMEOUT_MS = 15_000;

/** Without the setting, the web app calls the server that served it. */
export const http = create({
  baseURL: process.env.EXPO_PUBLIC_API_URL,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  validateStatus: null,
});

export interface CallOptions {
  holdToken?: string;
  idempotencyKey?: string;
  signal?: AbortSignal;
}

const unauthorizedListeners = new Set<() => void>();

/** Runs after the server refuses the session's token. Returns the way to stop listening. */
export function onUnauthorized(listener: () => void): () => void {
  unauthorizedListeners.add(listener);
  return () => unauthorizedListeners.delete(listener);
}

/** Resolves with any answer, and throws ApiError when none comes. */
export async function send<Body>(request: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
  const { outages } = useReachability.getState();
  try {
    const response = await http.request<Body>(request);
    markAnswered(outages);
    return response;
  } catch (error) {
    if (isCancel(error)) throw error;
    if (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) throw new ApiError("timeout");
    markOffline();
    throw new ApiError("offline");
  }
}

export async function call<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { holdToken, idempotencyKey, signal }: CallOptions = {},
): Promise<EndpointOutput<E>> {
  const { params, query, body } = input as { params?: Record<string, string>; query?: object; body?: unknown };
  const { token } = useSession.getState();
  const { status, data } = await send<{ serverTime?: string } | undefined>({
    method: endpoint.method,
    url: endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? "")),
    params: query,
    data: body,
    signal,
    headers: {
      Authorization: token ? `Bearer ${token}` : undefined,
      "X-Hold-Token": holdToken,
      "Idempotency-Key": idempotencyKey,
    },
  });

  if (status < 300) {
    if (data?.serverTime) setServerTime(data.serverTime);
    return (endpoint.response ? data : undefined) as EndpointOutput<E>;
  }

  // A late refusal of an old token must not end a newer session.
  if (status === 401 && token && token === useSession.getState().token) {
    useSession.getState().expire();
    unauthorizedListeners.forEach((listener) => listener());
  }
  const problem = problemSchema.safeParse(data).data;
  throw new ApiError(problem?.code ?? "unavailable", problem);
}
