// Replaces node:vm, with which tests run a web view's script. The script also sees the VM's globals.

export function runInNewContext(script, globals) {
  return new Function(...Object.keys(globals), script)(...Object.values(globals));
}
