import { buildNativeBundles, MAX_BUNDLE_BYTES, type NativeBundle } from './support/native-bundles';
import { runScript } from './support/processes';

function printBundle({ platform, sizeBytes, modules }: NativeBundle): void {
  console.log(
    `${platform}: ${sizeBytes.toLocaleString('en')} bytes of Hermes bytecode, ${modules.length} modules`,
  );
}

function verifyBundle({ platform, sizeBytes, modules }: NativeBundle): void {
  const devModules = modules.filter((module) => module.startsWith('dev/'));
  if (devModules.length > 0) throw new Error(`The ${platform} bundle contains ${devModules.join(', ')}`);
  if (sizeBytes >= MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle (${sizeBytes} bytes) is not under ${MAX_BUNDLE_BYTES} bytes`);
  }
}

runScript(async () => {
  const bundles = await buildNativeBundles();
  bundles.forEach(printBundle);
  bundles.forEach(verifyBundle);
});
