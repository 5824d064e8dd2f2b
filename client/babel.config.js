module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run import(), which the app uses to load screens late.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
