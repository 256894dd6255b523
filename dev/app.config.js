import { fileURLToPath } from 'node:url';

// App icons, plugins and store settings matter only to a release, and are in ../app.json.
export default {
  name: 'Tenleaf',
  slug: 'tenleaf-dev',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#0B1512',
  web: { favicon: fileURLToPath(new URL('../assets/favicon.png', import.meta.url)) },
};
