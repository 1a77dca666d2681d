import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Implements the native Networking module with Node's fetch. Above it, axios and React Native's
// XMLHttpRequest run as on a phone.

const pendingRequests = new Map();
let lastIosRequestId = 0;

export const network = {
  isReachable: true,
  requests: [],
};

/** `route` is "METHOD /path". */
export const listRequests = route => network.requests.filter(request => request.route === route);

export const hasPendingRequests = () => pendingRequests.size > 0;
export const discardPendingRequests = () => pendingRequests.clear();

/** Waits for the oldest request's response, so that responses arrive in the same order in every run. */
export async function deliverNextResponse() {
  const [[requestId, pendingResponse]] = pendingRequests;
  const { status, headers, url, text, error } = await pendingResponse;
  const isAborted = !pendingRequests.delete(requestId);
  if (isAborted) return;
  if (!error) {
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, headers, url]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, text]);
  }
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, error]);
}

async function fetchResponse(url, options) {
  const isLoopback = new URL(url).hostname === '127.0.0.1';
  if (!network.isReachable || !isLoopback) throw new Error(`${url} is unreachable`);
  // Reusing a connection would race with the server's keep-alive timeout.
  const requestHeaders = new Headers(options.headers);
  requestHeaders.set('connection', 'close');
  const response = await fetch(url, { ...options, headers: requestHeaders });
  const headers = Object.fromEntries(response.headers);
  return { url, headers, status: response.status, text: await response.text() };
}

function startRequest(requestId, { method, url, headers, data, timeout }) {
  const { origin, pathname, searchParams } = new URL(url);
  const route = `${method} ${pathname}`;
  network.requests.push({ route, origin, params: Object.fromEntries(searchParams), timeout });
  const response = fetchResponse(url, { method, headers, body: data.string });
  pendingRequests.set(
    requestId,
    response.catch(error => ({ error: error.message })),
  );
}

Object.assign(NativeModules.Networking, {
  abortRequest: requestId => pendingRequests.delete(requestId),
  sendRequest: Platform.select({
    ios(request, onRequestId) {
      startRequest(++lastIosRequestId, request);
      onRequestId(lastIosRequestId);
    },
    android(method, url, requestId, headers, data, _responseType, _isIncremental, timeout) {
      startRequest(requestId, { method, url, headers, data, timeout });
    },
  }),
});

// React Native installs this global in InitializeCore, which its Jest preset skips. It must exist
// before axios loads and selects its adapter, so jest.config.js lists this file as a setup file.
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;

beforeEach(() => {
  network.isReachable = true;
  network.requests = [];
});
