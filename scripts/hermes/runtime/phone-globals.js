// Adds the globals that React Native and Expo add on a phone. The language itself gets no polyfill.
import structuredClone from '@ungap/structured-clone';
import { AbortController, AbortSignal } from 'abortcontroller-polyfill/dist/cjs-ponyfill.js';
import { URL, URLSearchParams } from 'whatwg-url-minimum';

Object.assign(globalThis, {
  AbortController,
  AbortSignal,
  URL,
  URLSearchParams,
  global: globalThis,
  performance: { now: Date.now },
  queueMicrotask: (callback) => void Promise.resolve().then(callback),
  structuredClone,
});
for (const level of ['debug', 'info', 'warn', 'error']) console[level] = console.log;
