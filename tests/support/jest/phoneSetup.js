Object.assign(globalThis, globalThis.networkGlobals);
