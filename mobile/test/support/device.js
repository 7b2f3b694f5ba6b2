// Stand-ins for the native modules, written from each library's documented answers.
const XMLHttpRequest = require('xhr2');

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

jest.mock('@react-native-community/netinfo', () => {
  const listeners = new Set();
  let state = { isConnected: true };
  return {
    configure() {},
    addEventListener(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
    setConnected(isConnected) {
      state = { isConnected };
      listeners.forEach(listener => listener(state));
    },
  };
});

jest.mock('react-native-keychain', () => {
  let saved = false;
  return {
    ACCESSIBLE: {},
    setGenericPassword: async (username, password) => (saved = { username, password }),
    getGenericPassword: async () => saved,
    resetGenericPassword: async () => (saved = false),
  };
});

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

jest.mock('@react-native-documents/picker', () => ({
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

/** As on a phone, a part of a form may be `{ uri, name, type }`, which is read from disk. */
global.FormData = class extends FormData {
  append(field, value) {
    if (!value.uri) return super.append(field, value);
    const bytes = require('node:fs').readFileSync(value.uri.replace('file://', ''));
    return super.append(field, new Blob([bytes], { type: value.type }), value.name);
  }
};

global.XMLHttpRequest = class extends XMLHttpRequest {
  async send(body) {
    if (!(body instanceof FormData)) return super.send(body);
    const encoded = new Response(body);
    this.setRequestHeader('Content-Type', encoded.headers.get('content-type'));
    return super.send(Buffer.from(await encoded.arrayBuffer()));
  }
};
