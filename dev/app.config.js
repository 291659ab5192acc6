export default {
  name: 'Rotunda',
  slug: 'rotunda-preview',
  version: '1.0.0',
  platforms: ['web'],
  web: { bundler: 'metro', favicon: '../assets/icon.png' },
};
