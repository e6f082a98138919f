const baseConfig = require('../../playwright.config');

const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];

module.exports = {
  ...baseConfig,
  testDir: '.',
  projects: [
    ...VIEWPORTS.flatMap(viewport =>
      ['light', 'dark'].map(colorScheme => ({
        name: `${viewport.width}-${colorScheme}`,
        use: {viewport, colorScheme, hasLongestNames: true},
      })),
    ),
    {name: 'docs', use: {deviceScaleFactor: 2}},
  ],
};
