// Lets this config import another TypeScript file.
import 'tsx/cjs';

export { default } from '../app.config';
