const { execFileSync } = require('node:child_process');

/** Builds the static preview that browser tests and benchmarks open. */
module.exports = async () => {
  const expo = require.resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    [expo, 'export', '-p', 'web', '--no-minify', '--output-dir', '.cache/preview'],
    {
      cwd: 'dev',
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
};
