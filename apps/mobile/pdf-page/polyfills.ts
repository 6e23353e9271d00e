// pdf.js's legacy build uses these two without a polyfill, and iOS has them only from version 17.4.

if (!('withResolvers' in Promise)) {
  Object.assign(Promise, {
    withResolvers() {
      const resolvers = {};
      const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
      return { promise, ...resolvers };
    },
  });
}

if (!('transferToFixedLength' in ArrayBuffer.prototype)) {
  // eslint-disable-next-line no-extend-native -- A polyfill.
  Object.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
    value(this: ArrayBuffer, byteLength = this.byteLength) {
      const bytes = new Uint8Array(byteLength);
      bytes.set(new Uint8Array(this, 0, Math.min(byteLength, this.byteLength)));
      return bytes.buffer;
    },
  });
}
