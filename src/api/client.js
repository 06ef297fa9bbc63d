import axios from 'axios';
import i18n from '../locales/i18n';

const REQUEST_TIMEOUT_MS = 15_000;

/** A failed request. `message` is for the user. `status` is undefined if no response arrived. */
class ApiError extends Error {
  constructor({ status, code, message, fields = {} }) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

/** Its methods resolve to the response body and reject with ApiError. */
export const client = axios.create({ timeout: REQUEST_TIMEOUT_MS });

let credentials = null;

export function setApiUrl(apiUrl) {
  client.defaults.baseURL = apiUrl;
}

/** @param {{ token: string, onRevoked: () => void } | null} nextCredentials */
export function setCredentials(nextCredentials) {
  credentials = nextCredentials;
}

function addHeaders(config) {
  config.headers['Accept-Language'] = i18n.language;
  if (credentials) {
    config.headers.Authorization = `Bearer ${credentials.token}`;
  }
  return config;
}

function throwApiError({ response, config }) {
  if (response?.status === 401 && config.headers.Authorization === `Bearer ${credentials?.token}`) {
    credentials.onRevoked();
  }
  const refusal = response?.data?.error ?? {
    code: 'unreachable',
    message: i18n.t('errors.unreachable'),
  };
  throw new ApiError({ status: response?.status, ...refusal });
}

client.interceptors.request.use(addHeaders);
client.interceptors.response.use((response) => response.data, throwApiError);
