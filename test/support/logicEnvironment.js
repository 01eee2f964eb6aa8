const { TestEnvironment } = require('jest-environment-node');

/** A test sees only a copy of `process.env`, so the time zone has to be set from outside its sandbox. */
module.exports = class LogicEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.setProcessTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }
};
