import { createFunctions } from '../../../apps/functions/src/createFunctions';
import { createDevDependencies } from './createDevDependencies';

module.exports = createFunctions(createDevDependencies());
