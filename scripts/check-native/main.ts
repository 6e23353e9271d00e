import { checkBundles } from './bundles.ts';
import { checkConfiguration } from './configuration.ts';
import { checkLocalModules } from './local-modules.ts';
import { checkProjects } from './projects.ts';

const problems = [
  ...(await checkConfiguration()),
  ...(await checkProjects()),
  ...(await checkLocalModules()),
  ...(await checkBundles()),
];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
}
