const OPENED_LINK_KEY = 'preview:openedLink';

/**
 * Opens a link in the running app, from the dev panel's frame.
 *
 * @param {string} url
 */
export function openLink(url) {
  localStorage.setItem(OPENED_LINK_KEY, url);
}

/** A cold start takes its link from `?link=` in the page's address. */
export const links = {
  getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
  subscribe(onUrl) {
    function consumeLink() {
      const url = localStorage.getItem(OPENED_LINK_KEY);
      localStorage.removeItem(OPENED_LINK_KEY);
      if (url) onUrl(url);
    }
    window.addEventListener('storage', consumeLink);
    return () => window.removeEventListener('storage', consumeLink);
  },
};
