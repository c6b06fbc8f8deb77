// Only the bundle comes from this project. On a phone it runs in the development build of apps/driver.
module.exports = {
  name: 'Campus Ride Driver (simulated GPS)',
  slug: 'campus-ride-driver',
  scheme: 'campusridedriver',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../../apps/driver/assets/favicon.png', lang: 'en-GH' },
  extra: { hasGoogleMapsApiKey: Boolean(process.env.GOOGLE_MAPS_API_KEY) },
};
