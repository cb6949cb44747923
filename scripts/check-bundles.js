// Builds both release bundles, checks their contents and compiles them with Hermes.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const PROJECT_ROOT = path.dirname(require.resolve('../package.json'));
const PLATFORMS = ['android', 'ios'];

const BUILD_VARIABLES = {
  CAUCE_API_URL: 'https://api.example.org',
  CAUCE_SUPPORT_PHONE: '55 0000 0000',
  CAUCE_SUPPORT_EMAIL: 'soporte@example.org',
};

const FORBIDDEN_SOURCE_PREFIXES = [
  'dev/',
  'test/',
  'node_modules/react-native-web/',
  'src/native/debugConfig.js',
];

const HERMESC_BY_OS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const buildBundle = (platform, bundlePath) =>
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Gradle and Xcode also leave minification to Hermes.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, ...BUILD_VARIABLES },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

const checkSources = (platform, bundlePath) => {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources
    .map(source => path.relative(PROJECT_ROOT, source).replaceAll('\\', '/'))
    .filter(source =>
      FORBIDDEN_SOURCE_PREFIXES.some(prefix => source.startsWith(prefix)),
    );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains development code:\n${forbiddenSources.join('\n')}`,
    );
  }
};

const checkBuildVariables = (platform, bundlePath) => {
  const bundle = fs.readFileSync(bundlePath, 'utf8');
  for (const [name, value] of Object.entries(BUILD_VARIABLES)) {
    if (!bundle.includes(value)) {
      throw new Error(`The ${platform} release bundle does not inline ${name}`);
    }
  }
};

const compileBytecode = (bundlePath, bytecodePath) =>
  execFileSync(
    require.resolve(`hermes-compiler/hermesc/${HERMESC_BY_OS[os.platform()]}`),
    // As in both release builds, debug information goes into a source map.
    [
      '-O',
      '-output-source-map',
      '-w',
      '-emit-binary',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'cauce-bundle-'));
try {
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
    buildBundle(platform, bundlePath);
    checkSources(platform, bundlePath);
    checkBuildVariables(platform, bundlePath);
    compileBytecode(bundlePath, bytecodePath);
    const megabytes = fs.statSync(bytecodePath).size / 1e6;
    console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  fs.rmSync(outputDirectory, { recursive: true });
}
