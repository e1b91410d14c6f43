const { testEnvironment } = require("jest-expo/jest-preset");
const NodeXmlHttpRequest = require("xhr2");

const ReactNativeEnvironment = require(testEnvironment);

class XMLHttpRequest extends NodeXmlHttpRequest {
  // Firestore passes an empty string as the body of a GET request, for which xhr2 logs a warning.
  send(body) {
    super.send(body || undefined);
  }
}

/** The preset's environment with a real network, which also cancels the timers that a test file leaves behind. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timers = [];

  constructor(...environmentArguments) {
    super(...environmentArguments);
    this.global.networkGlobals = {
      fetch,
      Headers,
      Request,
      Response,
      AbortController,
      AbortSignal,
      XMLHttpRequest,
    };
    for (const name of ["setTimeout", "setInterval"]) {
      this.global[name] = (...timerArguments) => {
        const timer = globalThis[name](...timerArguments);
        this.timers.push(timer);
        return timer;
      };
    }
  }

  /** Prints the errors that the app reported during a failed test, because one of them is often the cause. */
  handleTestEvent({ name }) {
    if (name !== "test_fn_failure") return;
    for (const error of this.global.getReportedErrors()) {
      this.global.console.error("reportError received:", error);
    }
  }

  async teardown() {
    this.timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
