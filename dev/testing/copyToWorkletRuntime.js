const { isPlainObject, mapValues } = require('es-toolkit');
const { createContext, runInContext } = require('node:vm');

// A worklet runtime has the language's built-ins and none of the app's modules or polyfills.
const runtime = createContext();

function copyFunction(original) {
  if (original.__workletHash === undefined) {
    throw new Error(`The function name=${original.name} is not a worklet`);
  }
  // The Babel plugin stores the source, which reads its captured values from `this.__closure`.
  const copy = runInContext(`(${original.__initData.code})`, runtime);
  return copy.bind({ __closure: copyToWorkletRuntime(original.__closure) });
}

/** Copies a value as react-native-worklets does, and throws for one that could not be used there. */
function copyToWorkletRuntime(value) {
  if (typeof value === 'function') {
    return copyFunction(value);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (ArrayBuffer.isView(value)) {
    return value.slice();
  }
  if (Array.isArray(value)) {
    return value.map(copyToWorkletRuntime);
  }
  if (isPlainObject(value)) {
    return mapValues(value, copyToWorkletRuntime);
  }
  throw new Error(`Cannot copy a value of type=${value.constructor.name}`);
}

module.exports = { copyToWorkletRuntime };
