// Builds the release bundle of the platform given as the argument, and checks its contents and size.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
);
const MAX_BYTECODE_BYTES = 5_500_000;
const DEVELOPMENT_MODULE_PATTERN =
  /^(dev|e2e|test|bench|server\/(?!src\/rules))\b/;

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // As in the native release builds, where Hermes compiles the unminified bundle.
      '--minify=false',
      // CI builds both platforms at once.
      '--max-workers=1',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {cwd: ROOT_DIRECTORY, stdio: 'inherit'},
  );
  return bundlePath;
}

function assertNoDevelopmentModule(bundlePath) {
  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (modulePaths.length > 0) {
    throw new Error(`${bundlePath} contains ${modulePaths.join(', ')}`);
  }
}

function assertBytecodeSize(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const {size} = fs.statSync(bytecodePath);
  console.log(`${path.basename(bytecodePath)}: ${size} bytes`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `Bytecode has ${size} bytes; expected <= ${MAX_BYTECODE_BYTES}`,
    );
  }
}

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
const outputPath = buildBundle(process.argv[2]);
assertNoDevelopmentModule(outputPath);
assertBytecodeSize(outputPath);
