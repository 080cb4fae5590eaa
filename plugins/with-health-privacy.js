const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { withAndroidFile, withAndroidStrings } = require('./android-files');

const ACTIVITY = '.HealthPrivacyActivity';
const RATIONALE = 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE';
const ALIAS = 'ViewPermissionUsageActivity';
const STRINGS = {
  health_privacy_title: 'Your health data',
  health_privacy_text: [
    'Strength reads your heart rate variability, resting heart rate and sleep, for today and the 28 days before. It writes nothing to Health Connect.',
    'They give a readiness score, which can make a session lighter after a rough night.',
    'Readings and scores stay on this device. They are never synced, exported, backed up or shared.',
    'To remove them, open Settings › Health in Strength and choose Disconnect.'
  ].join('\n\n')
};

const nameOf = ({ $ }) => $['android:name'];
const isRationale = ({ action = [] }) => action.map(nameOf).includes(RATIONALE);

/**
 * Moves Health Connect's privacy link from the main activity to a page of its own.
 * List it before react-native-health-connect: manifest edits run last to first.
 */
module.exports = config => {
  config = withAndroidFile(
    config,
    require.resolve('./health-privacy/HealthPrivacyActivity.kt'),
    `java/${config.android.package.replaceAll('.', '/')}/HealthPrivacyActivity.kt`
  );
  config = withAndroidStrings(config, STRINGS);
  return withAndroidManifest(config, mod => {
    const app = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults
    );
    const main = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const filters = main['intent-filter'];
    // Up to Android 13 the link is an intent filter, and from 14 an alias.
    main['intent-filter'] = filters.filter(filter => !isRationale(filter));
    app.activity = [
      ...app.activity.filter(activity => nameOf(activity) !== ACTIVITY),
      {
        $: { 'android:name': ACTIVITY, 'android:exported': 'true' },
        'intent-filter': filters.filter(isRationale)
      }
    ];
    const alias = app['activity-alias'].find(each => nameOf(each) === ALIAS);
    alias.$['android:targetActivity'] = ACTIVITY;
    return mod;
  });
};
