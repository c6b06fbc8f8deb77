/**
 * Replaces a server or test-support module with a call to Node's own loader. The server then runs as it does in
 * production, without Babel or React Native's globals, and loads once per worker instead of once per test file.
 */
module.exports = {
  process: (_sourceText, sourcePath) => ({
    code: `module.exports = nodeGlobals.require(${JSON.stringify(sourcePath)});`,
  }),
};
