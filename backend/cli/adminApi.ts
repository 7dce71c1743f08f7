import type { Endpoint, EndpointInput, EndpointOutput } from "@ttb/core/api/endpoint";
import { problemSchema } from "@ttb/core/schemas/problem";
import { readEnvironment } from "@/settings";
import { localUrl } from "@/utils/addresses";
import { requestEndpoint, type RequestParts } from "@/utils/apiRequest";
import { UsageError } from "@/utils/usageError";
import { findLocalAdminToken } from "./localAdminToken";

/** Calls the running server's back office. Any refusal is thrown as a UsageError. */
export async function callAdminApi<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> & Pick<RequestParts, "raw">,
): Promise<EndpointOutput<E>> {
  const response = await requestAdminApi(endpoint, input as RequestParts);
  return (endpoint.response ? await response.json() : undefined) as EndpointOutput<E>;
}

export async function requestAdminApi(endpoint: Endpoint, parts: RequestParts = {}): Promise<Response> {
  const env = readEnvironment(process.env);
  const url = env.API_URL ?? localUrl(env.HOST, env.PORT);
  const token = env.ADMIN_TOKEN ?? findLocalAdminToken(url);
  if (!token) throw new UsageError(`No demo is running at ${url}. Start one, or set API_URL and ADMIN_TOKEN.`);

  const response = await requestEndpoint(url, endpoint, { ...parts, token }).catch(() => {
    throw new UsageError(`No answer from ${url}. Start the server, or set API_URL.`);
  });
  if (response.ok) return response;
  if (response.status === 401) throw new UsageError(`${url} refused the admin token. Check ADMIN_TOKEN.`);
  const problem = problemSchema.safeParse(await response.json().catch(() => undefined)).data;
  throw new UsageError(problem?.detail ?? `${url} answered ${response.status} ${response.statusText}.`);
}
