// Replaces the packages that `expect` and `jest-each` import and that need a file system.

export const ErrorWithStack = Error;
export const convertDescriptorToString = String;
export const isPromise = (value) => typeof value?.then === 'function';
export const pluralize = (word, count) => `${count} ${word}${count === 1 ? '' : 's'}`;
export const formatExecError = (error) => error.stack;
export const formatStackTrace = (stack) => stack;
export const separateMessageFromStack = (stack) => ({ stack });
export const escapeStrForRegex = (text) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
