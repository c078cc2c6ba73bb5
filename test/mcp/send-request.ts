import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

export interface RequestOptions {
  method?: string;
  token?: string;
  headers?: Record<string, string>;
  /** Sent as JSON unless it is a string. */
  body?: unknown;
}

/** Uses node:http, because fetch cannot set Host and is a mock on the phone presets. */
export async function sendRequest(
  url: string,
  { method = 'POST', token, headers, body }: RequestOptions = {},
) {
  const outgoing = request(url, {
    method,
    agent: false,
    headers: {
      accept: 'application/json, text/event-stream',
      'content-type': 'application/json',
      ...(token !== undefined && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  outgoing.end(typeof body === 'string' ? body : JSON.stringify(body));
  const [response] = (await once(outgoing, 'response')) as [IncomingMessage];
  return {
    status: response.statusCode,
    headers: response.headers as Record<string, string>,
    body: await text(response),
  };
}

/** Resolves to the client token. */
export async function exchangeToken(
  baseUrl: string,
  pairingToken: string,
  label = 'Laptop',
): Promise<string> {
  const response = await sendRequest(`${baseUrl}/pair`, { token: pairingToken, body: { label } });
  if (response.status !== 200)
    throw new Error(`POST /pair returned ${response.status}: ${response.body}`);
  return JSON.parse(response.body).token;
}
