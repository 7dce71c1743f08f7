import type { InternalAxiosRequestConfig } from "axios";
import { http } from "@/api/client";

type Answer = [status: number, body?: unknown];

export const problem = (status: number, code: string): Answer => [
  status,
  { type: "about:blank", title: code, status, code },
];

/** Answers the app's calls in place of the network, by keys like "get /trips". Returns the calls as they are made. */
export function answerCalls(answers: Record<string, (request: InternalAxiosRequestConfig) => Answer>) {
  const calls: InternalAxiosRequestConfig[] = [];
  http.defaults.adapter = async (config) => {
    calls.push(config);
    const [status, data] = answers[`${config.method} ${config.url}`]?.(config) ?? problem(404, "not_found");
    return { status, data, statusText: "", headers: {}, config };
  };
  return calls;
}
