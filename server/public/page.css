/* The app's design tokens, for the pages that the server renders. */
:root {
  --background: #faf7f0;
  --surface: #ffffff;
  --surface-variant: #f5f1e8;
  --border: #ece6d8;
  --card-border: transparent;
  --text: #171a1f;
  --text-muted: #6b665e;
  --primary: #d0400c;
  --on-primary: #ffffff;
  --primary-container: #fff1e8;
  --on-primary-container: #b83708;
  --error: #c03232;
  --error-container: #fdecec;
  --header-start: #f8602a;
  --header-end: #d9450e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #131110;
    --surface: #1d1a18;
    --surface-variant: #2a2623;
    --border: #332e29;
    --card-border: #332e29;
    --text: #f7f3ec;
    --text-muted: #b0a89f;
    --primary: #ff7a45;
    --on-primary: #171a1f;
    --primary-container: #38200f;
    --on-primary-container: #ff9466;
    --error: #ff8a8a;
    --error-container: #3a1414;
    --header-start: #a83a0f;
    --header-end: #6e2408;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  padding-bottom: 24px;
  background: var(--background);
  color: var(--text);
  font:
    400 0.875rem/1.5 Poppins,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  padding: 7vh 16px calc(7vh + 40px);
  border-radius: 0 0 32px 32px;
  background:
    radial-gradient(circle at 5% -20%, #ffffff14 150px, transparent 151px),
    radial-gradient(circle at 95% 75%, #ffffff14 100px, transparent 101px),
    linear-gradient(var(--header-start), var(--header-end));
  color: #ffffff;
  font-size: 1.75rem;
  font-weight: 700;
}

header img {
  width: 48px;
  height: 48px;
  border: 2px solid #ffffff66;
  border-radius: 14px;
}

main,
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

main {
  width: min(100% - 32px, 400px);
  margin: -40px auto 0;
  padding: 24px 20px 20px;
  border: 1px solid var(--card-border);
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 4px 14px #2e231312;
  text-align: center;
}

h1 {
  font-size: 1.4375rem;
  line-height: 1.26;
  text-wrap: balance;
  outline: none;
}

p {
  text-wrap: balance;
  color: var(--text-muted);
}

.artwork {
  align-self: center;
  width: min(160px, 22vh);
  height: min(160px, 22vh);
  margin-bottom: 4px;
  padding: 18px;
  border-radius: 50%;
  background: var(--primary-container);
}

.artwork img {
  width: 100%;
  height: 100%;
}

.code {
  padding: 12px;
  border-radius: 16px;
  background: var(--surface-variant);
  color: var(--text);
  font-size: min(2.125rem, 9vw);
  font-weight: 700;
  letter-spacing: 0.12em;
  user-select: all;
}

.error {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--error-container);
  color: var(--error);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-height: 54px;
  padding: 8px 16px;
  border: 0;
  border-radius: 18px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

p + .button {
  margin-top: 8px;
}

.button.secondary {
  border: 1.5px solid var(--border);
  background: none;
  color: var(--text);
}

.button:active {
  transform: scale(0.97);
}

.button:focus-visible {
  outline: 2px solid var(--on-primary-container);
  outline-offset: 2px;
}

/* A button is disabled only while its action is in progress, so it shows a spinner. */
.button:disabled::before {
  content: '';
  width: 14px;
  height: 14px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: transform 110ms;
  }

  .button:disabled::before {
    animation: spin 800ms linear infinite;
  }
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
