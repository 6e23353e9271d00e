import { checkBundles } from './bundles.ts';
import { checkConfiguration } from './configuration.ts';

const problems = [...(await checkConfiguration()), ...(await checkBundles())];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
}
