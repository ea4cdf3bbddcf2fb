module.exports = (api) => ({
  // Under Jest, lazy imports limit each test file to loading the screens that it renders.
  presets: [['babel-preset-expo', { lazyImports: api.env('test') }]],
});
