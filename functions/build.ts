import path from 'node:path';
import { bundleFunctions } from './bundle';

void bundleFunctions(path.join(__dirname, 'src/index.ts'), path.join(__dirname, 'build')).then(
  (bundler) => bundler.dispose(),
);
