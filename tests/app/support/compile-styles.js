const { execFileSync } = require('node:child_process');

/** Compiles Tailwind once for the whole run. Test workers inherit the result through the environment. */
module.exports = function compileStyles() {
  process.env.SETFOLK_TEST_CSS = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
    { env: { ...process.env, NATIVEWIND_OS: 'ios' }, encoding: 'utf8', stdio: ['ignore', 'pipe', 'ignore'] },
  );
};
