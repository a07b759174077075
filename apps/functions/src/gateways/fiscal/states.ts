import { getStates } from '@brazilian-utils/brazilian-utils/get-states';
import { getTimezoneByState } from '@brazilian-utils/brazilian-utils/get-timezone-by-state';
import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

export function getStateIbgeCode(state: string): string {
  const match = getStates().find(({ code }) => code === state);
  if (!match) throw new Error(`Unknown state: ${state}`);
  return String(match.ibgeCode);
}

/** The state whose IBGE code starts `accessKey`. */
export function getIssuerState(accessKey: string): string {
  const match = getStates().find(({ ibgeCode }) => accessKey.startsWith(String(ibgeCode)));
  if (!match) throw new Error(`accessKey ${accessKey} does not start with a state code`);
  return match.code;
}

/** `instant` on the clock of `state`. The default pattern has the UTC offset, since the schemas refuse `Z`. */
export function formatStateTime(instant: Date, state: string, pattern = "yyyy-MM-dd'T'HH:mm:ssxxx"): string {
  const timeZone = getTimezoneByState(state);
  if (!timeZone) throw new Error(`Unknown state: ${state}`);
  return format(instant, pattern, { in: tz(timeZone) });
}
