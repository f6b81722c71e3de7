import { FAILURES, html, type Reply } from './replies';

const escaped = (words: string) => words.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);

function page(title: string, body: string): Reply {
  return html(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<title>${title}</title>
<link rel="icon" href="data:,">
<style>
  :root { color-scheme: light dark; font: 17px/1.5 system-ui }
  main { max-width: 30em; margin: 2em auto; padding: 0 1em }
  button, select { font: inherit; padding: 0.6em 1.1em; margin: 0.25em 0 }
</style>
<main><h1>${title}</h1>${body}</main>`);
}

export function consentPage(scope: string): Reply {
  const scopes = scope.split(' ').map((name) => `<li>${escaped(name)}</li>`);
  return page(
    'Spotify stand-in',
    `<p>This is a test server on your own computer, not Spotify. The app asks for:</p>
     <ul>${scopes.join('')}</ul>
     <form method="post">
       <button name="decision" value="agree">Agree</button>
       <button name="decision" value="cancel">Cancel</button>
     </form>`,
  );
}

/** Takes the place of Spotify's own player, with buttons for what can happen there. */
export function appPage(actions: Record<string, { label: string }>): Reply {
  const buttons = Object.entries(actions).map(
    ([name, { label }]) => `<button name="action" value="${name}">${label}</button>`,
  );
  const failures = Object.keys(FAILURES).map((name) => `<option>${name}</option>`);
  return page(
    'Stand-in player',
    `<p>This page is now a Spotify device. It makes no sound. Go back to the app to play a song.</p>
     <h2 id="status" role="status"></h2>
     <form method="post">${buttons.join(' ')}</form>
     <form method="post">
       <label>Fail the next search and play with <select name="failure">${failures.join('')}</select></label>
       <button>Script it</button>
     </form>
     <script>
       const show = async () =>
         (document.getElementById('status').textContent = await (await fetch('/app/status')).text());
       show();
       setInterval(show, 1000);
     </script>`,
  );
}
