import { create } from 'axios';
import { ApiError } from './apiError.js';

const TIMEOUT_MS = 15_000;

const isJsonObject = (data) => typeof data === 'object' && data !== null;

/** A success counts only when it looks like ours: no content, or JSON with the expected field. */
function isExpected({ status, data }, expects) {
  if (!expects) return status === 204;
  return (
    status >= 200 && status < 300 && isJsonObject(data) && (expects === true || expects in data)
  );
}

function toApiError({ status, data }) {
  const { code, message, fields } = data?.error ?? {};
  const isOurs = status >= 400 && typeof code === 'string' && typeof message === 'string';
  return new ApiError(
    isOurs ? { code, status, message, fields } : { code: 'unexpectedReply', status },
  );
}

/** Sends one request. `expects` names a field of the reply, or is true for any JSON object. */
export function createTransport({ baseUrl, ...axiosOptions }) {
  const http = create({
    baseURL: `${baseUrl}/api/v1`,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    ...axiosOptions,
  });

  return async function send({ expects, ...request }, token) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const reply = await http.request({ ...request, headers }).catch(() => {
      throw new ApiError({ code: 'offline' });
    });
    if (!isExpected(reply, expects)) throw toApiError(reply);
    return expects ? reply.data : undefined;
  };
}
