const TEXTS_BY_PURPOSE = {
  signIn: {
    codeName: 'sign-in code',
    title: 'Sign in to Peakward',
    introduction: 'Enter this code in the Peakward app to sign in:',
    footer: "If you didn't ask for it, ignore this e-mail. Nobody can sign in without the code.",
  },
  deleteAccount: {
    codeName: 'account deletion code',
    title: 'Delete your Peakward account',
    introduction: 'Enter this code on the deletion page to erase your account for good:',
    footer: "If you didn't ask for it, ignore this e-mail. Nothing is deleted without the code.",
  },
};

/**
 * @param {{ email: string, code: string, purpose: string, lifetimeMinutes: number }} request
 * @returns {import('../types.js').MailMessage}
 */
export function buildCodeMail({ email, code, purpose, lifetimeMinutes }) {
  const { codeName, title, introduction, footer } = TEXTS_BY_PURPOSE[purpose];
  const validity = `It works once, for the next ${lifetimeMinutes} minutes.`;
  return {
    to: email,
    // The code leads the subject so that a notification shows it.
    subject: `${code} is your Peakward ${codeName}`,
    text: [introduction, code, validity, footer].join('\n\n'),
    html: `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>${title}</title>
  </head>
  <body style="margin:0;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
    <div style="max-width:440px;margin:0 auto;padding:40px 24px">
      <h1 style="margin:0 0 24px;font-size:22px">${title}</h1>
      <p style="margin:0">${introduction}</p>
      <p style="margin:16px 0;font-size:40px;font-weight:700;letter-spacing:8px">${code}</p>
      <p style="margin:0 0 32px">${validity}</p>
      <p style="margin:0;padding-top:16px;border-top:1px solid #999;font-size:14px">${footer}</p>
    </div>
  </body>
</html>`,
  };
}
