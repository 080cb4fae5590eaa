// The rest is in app.json. The team that signs the watch app differs for each developer.
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID }
});
