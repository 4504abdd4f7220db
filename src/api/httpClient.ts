import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import {createEmitter} from '../domain/emitter';
import {RequestError} from '../domain/requestError';
import {SECOND_MS} from '../domain/rules';
import type {ErrorBody} from './schema.generated';

export type HttpClient = ReturnType<typeof createHttpClient>;

// An iOS background task has about 30 seconds in all.
const REQUEST_TIMEOUT_MS = 12 * SECOND_MS;

function isJsonObject(body: unknown): body is object {
  return typeof body === 'object' && body !== null;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    isJsonObject(body) &&
    'code' in body &&
    typeof body.code === 'string' &&
    'message' in body
  );
}

/** A response that is not the API's own, such as a Wi-Fi login page, is a network failure. */
function findError({
  status,
  data,
}: AxiosResponse<unknown>): RequestError | null {
  if (status === 204 || (status === 200 && isJsonObject(data))) {
    return null;
  }
  return isErrorBody(data)
    ? new RequestError(data.code, status)
    : new RequestError('network_unavailable');
}

export function createHttpClient(baseURL: string) {
  const instance = axios.create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  const unauthorized = createEmitter();
  let currentToken: string | null = null;

  /** Resolves to the response body, or rejects with a RequestError. */
  async function sendRequest<T>(config: AxiosRequestConfig): Promise<T> {
    const token = currentToken;
    const headers = token === null ? {} : {Authorization: `Bearer ${token}`};
    const response = await instance
      .request<T>({...config, headers})
      .catch(() => {
        throw new RequestError('network_unavailable');
      });

    // The response to one user's request must never reach the next user's state.
    if (token !== currentToken) {
      throw new RequestError('session_changed');
    }
    const error = findError(response);
    // Without a token there is nothing to discard, and a sign-in may be storing a new one.
    if (error?.code === 'unauthorized' && token !== null) {
      await unauthorized.emit();
    }
    if (error) {
      throw error;
    }
    return response.data;
  }

  return {
    sendRequest,
    onUnauthorized: unauthorized.subscribe,
    setToken(token: string | null) {
      currentToken = token;
    },
  };
}
