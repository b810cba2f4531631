import { api } from '../api';
import { useServices } from '../platform/services';

/** @returns {boolean} False if the phone or the server is known not to support passkeys. */
export function useHasPasskeys() {
  const { passkeys } = useServices();
  const { data } = api.endpoints.getCapabilities.useQuery();
  return passkeys.isSupported() && data?.hasPasskeys !== false;
}
