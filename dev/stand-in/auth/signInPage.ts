import { TEST_LOGINS } from '../client/logins';
import type { SignInResult } from './authorization';

const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; background: #f7f6fa; color: #1c1a24; font: 16px/1.4 system-ui, sans-serif; }
  main { max-width: 400px; margin: 0 auto; padding: 20px; }
  h1 { margin: 16px 0 12px; font-size: 24px; }
  h2 { margin: 22px 0 8px; font-size: 15px; }
  label { display: block; margin: 10px 0 4px; font-size: 14px; font-weight: 600; }
  input, button { width: 100%; min-height: 44px; padding: 0 12px; border: 1px solid #8a8698; border-radius: 10px; background: #fff; color: inherit; font: inherit; }
  button { font-weight: 600; cursor: pointer; }
  button:active { opacity: 0.7; }
  .notice { margin: 0; padding: 10px 12px; border-radius: 10px; background: #fff0c2; font-size: 14px; }
  .error { color: #b3132f; }
  .checkbox { display: flex; align-items: center; gap: 10px; font-weight: 400; }
  .checkbox input { width: 20px; margin: 0; }
  .primary { border: 0; background: #1c1a24; color: #fff; }
  .logins { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; }`;

const renderPage = (content: string) => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Stand-in sign-in</title>
    <style>${STYLES}</style>
  </head>
  <body><main>${content}</main></body>
</html>`;

const QUICK_SIGN_IN_FORMS = TEST_LOGINS.map(
  ({ username, password }) => `
    <form method="post">
      <input type="hidden" name="password" value="${password}">
      <input type="hidden" name="remember" value="on">
      <button name="username" value="${username}">${username}</button>
    </form>`,
).join('');

export const renderSignInForm = ({ hasError }: { hasError: boolean }) =>
  renderPage(`
    <p class="notice"><strong>Stand-in.</strong> This page is for development. Never enter a real account here.</p>
    <h1>Game account</h1>
    ${hasError ? '<p class="error" role="alert">Those details match no test login.</p>' : ''}
    <form method="post">
      <label for="username">Username</label>
      <input id="username" name="username" autocapitalize="none" autocomplete="off" required>
      <label for="password">Password</label>
      <input id="password" name="password" type="password" autocomplete="off" required>
      <label class="checkbox"><input type="checkbox" name="remember">Stay signed in</label>
      <button class="primary">Sign in</button>
    </form>
    <h2>Test logins</h2>
    <div class="logins">${QUICK_SIGN_IN_FORMS}</div>`);

/** A parent page cannot observe an iframe's navigation, so a framed page posts the redirect instead. */
export const renderRedirectPage = (result: SignInResult) =>
  renderPage(`
    <p>Signing in…</p>
    <script>
      const { url, cookies } = ${JSON.stringify(result)};
      if (window.parent === window) {
        for (const [name, value] of Object.entries(cookies)) {
          document.cookie = name + '=' + value + '; path=/';
        }
        location.replace(url);
      } else {
        parent.postMessage({ type: 'stand-in-redirect', url, cookies }, '*');
      }
    </script>`);
