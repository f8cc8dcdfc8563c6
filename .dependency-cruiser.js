// Top to bottom: a floor imports only from itself and the floors below it.
const floors = [
  'app',
  ...[
    'components',
    'hooks',
    'providers',
    'atoms',
    'services',
    'storage',
    'device',
    'rules',
    'utils',
    'lib'
  ].map((floor) => `src/${floor}`)
];

const deviceLibraries =
  'expo-(calendar|notifications|file-system|sharing|document-picker|keep-awake|localization|crypto|splash-screen|font)|react-native-mmkv';

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    { name: 'resolvable', severity: 'error', from: {}, to: { couldNotResolve: true } },
    ...floors.slice(1).map((floor, index) => ({
      name: `${floor.replace('/', '-')}-imports-downwards`,
      severity: 'error',
      from: { path: `^${floor}/` },
      to: { path: `^(${floors.slice(0, index + 1).join('|')})/` }
    })),
    {
      name: 'screens-reach-data-through-hooks',
      severity: 'error',
      from: { path: '^(app|src/components)/' },
      to: { path: '^src/(storage|services)/' }
    },
    {
      name: 'device-libraries-stay-in-device',
      severity: 'error',
      from: { pathNot: '^src/device/' },
      to: { path: `node_modules/(${deviceLibraries})/` }
    }
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default']
    }
  }
};
