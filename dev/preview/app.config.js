const phoneConfig = require("../app.config");

module.exports = {
  ...phoneConfig,
  platforms: ["web"],
  web: { output: "single" },
};
