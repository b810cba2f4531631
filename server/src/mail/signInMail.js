const INTRODUCTION = 'Enter this code in the Peakward app to sign in:';
const FOOTER = "If you didn't ask for it, ignore this e-mail. Nobody can sign in without the code.";

/**
 * @param {{ email: string, code: string, lifetimeMinutes: number }} signIn
 * @returns {import('../types.js').MailMessage}
 */
export function buildSignInMail({ email, code, lifetimeMinutes }) {
  const validity = `It works once, for the next ${lifetimeMinutes} minutes.`;
  return {
    to: email,
    // The code leads the subject so that a notification shows it.
    subject: `${code} is your Peakward sign-in code`,
    text: [INTRODUCTION, code, validity, FOOTER].join('\n\n'),
    html: `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>Sign in to Peakward</title>
  </head>
  <body style="margin:0;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
    <div style="max-width:440px;margin:0 auto;padding:40px 24px">
      <h1 style="margin:0 0 24px;font-size:22px">Sign in to Peakward</h1>
      <p style="margin:0">${INTRODUCTION}</p>
      <p style="margin:16px 0;font-size:40px;font-weight:700;letter-spacing:8px">${code}</p>
      <p style="margin:0 0 32px">${validity}</p>
      <p style="margin:0;padding-top:16px;border-top:1px solid #999;font-size:14px">${FOOTER}</p>
    </div>
  </body>
</html>`,
  };
}
