import { getRandomValues } from 'expo-crypto';
import type * as Phone from './random-uuid';

/** Browsers withhold randomUUID from plain HTTP, which is how a home network reaches the app. */
export const randomUuid: typeof Phone.randomUuid = () =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) => {
    const [byte = 0] = getRandomValues(new Uint8Array(1));
    // RFC 9562: the variant's digit is 8, 9, a or b.
    return (place === 'x' ? byte % 16 : 8 + (byte % 4)).toString(16);
  });
