// The library is served from the server's installed package, by src/http/assets.ts.
import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '/assets/simplewebauthn/index.js';

const MESSAGE_ID_BY_ERROR = {
  NotAllowedError: 'cancelled',
  InvalidStateError: 'duplicate',
  INVALID_CREDENTIALS: 'unknown',
};
const REQUEST_TIMEOUT_MS = 15_000;

const button = document.querySelector('#prompt button');

function showState(stateId) {
  for (const section of document.querySelectorAll('section')) {
    section.hidden = section.id !== stateId;
  }
  // Moving the focus makes a screen reader announce the state.
  document.querySelector(`#${stateId} h1`).focus();
}

function setErrorMessage(messageId) {
  for (const message of document.querySelectorAll('.error')) {
    message.hidden = message.id !== messageId;
  }
}

/** `errorName` is the name of a DOMException or an error code of the API. */
function showError(errorName) {
  if (errorName === 'NOT_FOUND') showState('expired');
  else if (errorName === 'NotSupportedError') showState('unsupported');
  else setErrorMessage(MESSAGE_ID_BY_ERROR[errorName] ?? 'failed');
}

function returnToApp(redirectUrl) {
  // A browser may refuse to open an app without a tap, so the page also shows a link.
  document.querySelector('#completed a').href = redirectUrl;
  showState('completed');
  location.replace(redirectUrl);
}

async function runCeremony() {
  const { ceremonyType, options } = button.dataset;
  const startCeremony = ceremonyType === 'registration' ? startRegistration : startAuthentication;
  const credential = await startCeremony({ optionsJSON: JSON.parse(options) });

  const response = await fetch(`${location.pathname}/${ceremonyType}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(credential),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const body = await response.json();
  if (response.ok) returnToApp(body.redirectUrl);
  else showError(body.code);
}

button.addEventListener('click', async () => {
  button.disabled = true;
  setErrorMessage(null);
  await runCeremony().catch((error) => showError(error.name));
  button.disabled = false;
});

if (browserSupportsWebAuthn()) button.disabled = false;
else showState('unsupported');
