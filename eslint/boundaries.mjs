const packageZones = [
  { target: 'shared', from: ['app', 'backend', 'frontend'] },
  { target: 'frontend', from: ['app', 'backend'] },
  { target: 'app', from: ['backend', 'frontend'] },
  { target: 'backend', from: 'app' },
  { target: 'backend', from: 'frontend', except: ['src/render.tsx'] },
];

// Each layer of the app may import only the layers after it.
const appLayers = [
  ['app'],
  ['components', 'hooks'],
  ['atoms'],
  ['sync'],
  ['api', 'device'],
].map((folders) => folders.map((folder) => `app/src/${folder}`));

const layerZones = appLayers.slice(1).map((target, index) => ({
  target,
  from: appLayers.slice(0, index + 1).flat(),
}));

export const boundaryRules = {
  'import/no-cycle': ['error', { ignoreExternal: true }],
  'import/no-restricted-paths': [
    'error',
    { zones: [...packageZones, ...layerZones] },
  ],
};

/** The sync engine and the shared rules run under Node in tests, so they stay free of React. */
export const plainTypeScriptRules = {
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        'react',
        'react-native*',
        'expo',
        'expo-*',
        'jotai*',
        'node:*',
      ],
    },
  ],
};
