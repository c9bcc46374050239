/** Calls a control endpoint of the fake provider at `providerBaseUrl`. */
export function sendControlRequest(
  providerBaseUrl: string,
  method: string,
  path: string,
  body?: unknown,
): Promise<Response> {
  return fetch(providerBaseUrl.replace('/client/v4', `/control/${path}`), {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}
