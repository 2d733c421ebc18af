import { readdirSync } from 'node:fs';

/** The packages that each shipped package may import. */
const PACKAGE_DEPENDENCIES = {
  domain: [],
  theme: [],
  client: ['domain'],
  server: ['domain', 'theme'],
  mobile: ['client', 'domain', 'theme'],
  portal: ['client', 'domain', 'theme'],
};
const ALL_PACKAGES = [...Object.keys(PACKAGE_DEPENDENCIES), 'dev', 'test', 'bench', 'scripts'];

/** A layer may import only the layers after it. */
const MOBILE_LAYERS = ['app', 'components', 'hooks', 'lib', 'sync', 'store', 'services', 'locales'];
const PORTAL_LAYERS = ['routes', 'components', 'hooks', 'lib'];
const SERVER_LAYERS = ['features', 'core', 'adapters', 'db'];

function buildPackageZone([packageName, dependencies]) {
  const forbiddenPackages = ALL_PACKAGES.filter(
    (name) => name !== packageName && !dependencies.includes(name),
  );
  return {
    target: packageName,
    from: [...forbiddenPackages, ...ALL_PACKAGES.map((name) => `${name}/test-support`)],
    message: `${packageName} may import only the source of: ${[packageName, ...dependencies].join(', ')}.`,
  };
}

function buildLayerZones(directory, layers) {
  return layers.slice(1).map((layer) => ({
    target: `${directory}/${layer}`,
    from: layers.slice(0, layers.indexOf(layer)).map((upperLayer) => `${directory}/${upperLayer}`),
    message: `Imports in ${directory} follow the order ${layers.join(' > ')}.`,
  }));
}

function buildFeatureZones(directory) {
  return readdirSync(new URL(`../${directory}`, import.meta.url)).map((feature) => ({
    target: `${directory}/${feature}`,
    from: directory,
    except: [feature],
    message: 'A feature may not import another feature. Move shared code to core.',
  }));
}

/** The `zones` option of ESLint's `import/no-restricted-paths` rule. */
export const IMPORT_ZONES = [
  ...Object.entries(PACKAGE_DEPENDENCIES).map(buildPackageZone),
  ...buildLayerZones('mobile', MOBILE_LAYERS),
  ...buildLayerZones('portal', PORTAL_LAYERS),
  ...buildLayerZones('server/src', SERVER_LAYERS),
  ...buildFeatureZones('server/src/features'),
];
