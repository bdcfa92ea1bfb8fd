const { TestEnvironment } = require('jest-environment-node');

const SHARED_CONSTRUCTOR_NAMES = [
  'ArrayBuffer',
  'Uint8Array',
  'Uint8ClampedArray',
  'Int32Array',
  'BigInt64Array',
  'Float32Array',
];

/** Shares Node's typed array constructors with tests, since native addons check `instanceof`. */
module.exports = class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    for (const name of SHARED_CONSTRUCTOR_NAMES) this.global[name] = globalThis[name];
  }
};
