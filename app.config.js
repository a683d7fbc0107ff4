function isHttpsUrl(value) {
  return URL.canParse(value) && new URL(value).protocol === 'https:';
}

function assertApiUrl(apiUrl) {
  if (!apiUrl) {
    throw new Error(
      'EXPO_PUBLIC_API_URL is not set. A production build needs the HTTPS address of the ' +
        'Dapple server, for example EXPO_PUBLIC_API_URL=https://api.example.com.',
    );
  }
  if (!isHttpsUrl(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS URL, but it is "${apiUrl}".`);
  }
}

// `config` is the content of app.json. Expo sets NODE_ENV to "production" when it bundles for
// release, which includes the bundling step of an Xcode archive and of a Gradle release build.
module.exports = function createAppConfig({ config }) {
  if (process.env.NODE_ENV === 'production') {
    assertApiUrl(process.env.EXPO_PUBLIC_API_URL);
  }
  return config;
};
