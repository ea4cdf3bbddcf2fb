const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

/**
 * Makes `MainActivity` call `clearRepeatedIntent`. A life cycle listener cannot do that, because
 * the generated activity passes `null` to `super.onCreate` instead of its `savedInstanceState`.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: '    app.daybraid.externalcommands.clearRepeatedIntent(this, savedInstanceState)',
      anchor: /super\.onCreate\(/,
      offset: 0,
      tag: 'repeated-intent-guard',
      comment: '    //',
    }).contents;
    return modConfig;
  });
