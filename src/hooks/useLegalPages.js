import { useServices } from '../platform/services';

/** @returns {{ openTerms: () => void, openPrivacy: () => void }} Each opens the server's page. */
export function useLegalPages() {
  const { browser, http } = useServices();
  return {
    openTerms: () => browser.openPage(`${http.baseUrl}/terms`),
    openPrivacy: () => browser.openPage(`${http.baseUrl}/privacy`),
  };
}
