import { exportPhoneBundles } from './phoneBundles';
import type { PhoneBundle } from './phoneBundles';

const TOOLING_PATTERN = /^\/?(dev|test|bench|scripts)\/|node_modules\/react-native-web\//;
/** Each of these files holds the whole core of three. */
const THREE_CORE_PATTERN = /node_modules\/three\/(build\/three\.(cjs|core\.js)|src\/Three\.Core\.js)$/;

function findBundleErrors({ sourcePaths }: PhoneBundle): string[] {
  const errors = sourcePaths
    .filter((sourcePath) => TOOLING_PATTERN.test(sourcePath))
    .map((sourcePath) => `contains development code: ${sourcePath}`);
  const threePaths = sourcePaths.filter((sourcePath) => THREE_CORE_PATTERN.test(sourcePath));
  if (threePaths.length !== 1)
    errors.push(`contains ${threePaths.length} copies of three: ${threePaths.join(', ')}`);
  if (!sourcePaths.some((sourcePath) => /^\/?app\/App\.tsx$/.test(sourcePath))) {
    errors.push('has source paths that do not start at the project root, so they cannot be checked');
  }
  return errors;
}

for (const bundle of exportPhoneBundles()) {
  console.log(
    `${bundle.platform}: ${bundle.sourcePaths.length} modules, ${(bundle.byteCount / 1e6).toFixed(2)} MB`,
  );
  for (const error of findBundleErrors(bundle)) {
    console.error(`The ${bundle.platform} bundle ${error}`);
    process.exitCode = 1;
  }
}
