import { touchTargets } from '@eixo/design-tokens';
import { createContext, use } from 'react';

const GLOVED_TARGET_STYLE = { minWidth: touchTargets.gloved, minHeight: touchTargets.gloved };

/** True on screens that are used with gloves, where the kit's controls are larger. */
export const GlovedContext = createContext(false);

/** The style that enlarges a control under `GlovedContext`. */
export function useGlovedTargetStyle(): typeof GLOVED_TARGET_STYLE | false {
  return use(GlovedContext) && GLOVED_TARGET_STYLE;
}
