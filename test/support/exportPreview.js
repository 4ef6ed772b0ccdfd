const { execFileSync } = require('node:child_process');

/** Builds the static preview once for all browser tests, unless PREVIEW_URL names a running one. */
module.exports = async () => {
  if (process.env.PREVIEW_URL) return;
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
