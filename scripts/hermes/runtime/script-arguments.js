/** Returns the `scriptArguments` that were given to `buildVmArguments`. */
export function getScriptArguments() {
  return globalThis.hermescli.getScriptArgs();
}
