/** Shows the provider's consent page over the app. The dev server's return page posts its address. */
export const browser = {
  authorize: (url, returnUrl) =>
    new Promise((resolve) => {
      const frame = Object.assign(document.createElement('iframe'), {
        src: url,
        title: 'Browser',
        className: 'browser',
      });
      window.addEventListener('message', function finish({ source, data }) {
        if (source !== frame.contentWindow || !data.startsWith(returnUrl)) return;
        window.removeEventListener('message', finish);
        frame.remove();
        resolve(data);
      });
      document.body.append(frame);
    }),
  openPage: async (url) => window.open(url),
  openStoreSubscriptions: async () => alert('On a phone, this opens the store’s subscriptions.'),
};
