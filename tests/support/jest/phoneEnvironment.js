const { testEnvironment } = require("jest-expo/jest-preset");

const ReactNativeEnvironment = require(testEnvironment);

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
