const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_WEBSITE_URL',
];

/** Settings are compiled into the app, so a missing one must stop the build. */
module.exports = ({ config }) => {
  const settings = { ...process.env };
  const missingNames = REQUIRED_SETTINGS.filter((name) => !settings[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing settings: ${missingNames.join(', ')}. See frontend/.env.example.`);
  }
  return config;
};
