const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const {
  AndroidConfig,
  withDangerousMod,
  withStringsXml
} = require('expo/config-plugins');

/** Copies a file to a path under app/src/main, filling in $SCHEME and $PACKAGE. */
exports.withAndroidFile = (config, source, path) =>
  withDangerousMod(config, [
    'android',
    mod => {
      const file = join(
        mod.modRequest.platformProjectRoot,
        'app/src/main',
        path
      );
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(
        file,
        readFileSync(source, 'utf8')
          .replaceAll('$SCHEME', mod.scheme)
          .replaceAll('$PACKAGE', mod.android.package)
      );
      return mod;
    }
  ]);

exports.withAndroidStrings = (config, strings) =>
  withStringsXml(config, mod => {
    const items = Object.entries(strings).map(([name, text]) => ({
      $: { name },
      _: text
    }));
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });
