:root {
  color-scheme: light dark;
  --gradient-start: #ffffff;
  --gradient-end: #b1f0f7;
  --surface: #ffffff;
  --primary: #133e87;
  --on-primary: #ffffff;
  --on-surface: #12213a;
  --on-surface-variant: #4f6177;
  --outline-variant: #dce7ee;
  --shadow: 0 4px 14px #133e871a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --gradient-start: #0a1322;
    --gradient-end: #0b3340;
    --surface: #15243a;
    --primary: #a9cbff;
    --on-primary: #0a2250;
    --on-surface: #edf4fb;
    --on-surface-variant: #a3b5c9;
    --outline-variant: #283c55;
    --shadow: none;
  }
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100vh;
  margin: 0;
  padding: 32px 16px;
  background: linear-gradient(
    to bottom right,
    var(--gradient-start),
    var(--gradient-end)
  );
  color: var(--on-surface-variant);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: grid;
  justify-items: center;
  gap: 12px;
  color: var(--primary);
  font-size: 1.125rem;
  font-weight: 700;
}

main {
  width: 100%;
  max-width: 30rem;
  padding: 24px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: var(--shadow);
}

main > :last-child {
  margin-bottom: 0;
}

h1,
h2,
strong {
  color: var(--on-surface);
}

h1 {
  margin: 0;
  font-size: 1.75rem;
  line-height: 1.2;
  text-align: center;
}

h2 {
  margin: 24px 0 8px;
  font-size: 1.125rem;
}

p,
ol,
ul {
  margin: 8px 0;
}

ol,
ul {
  padding-left: 24px;
}

li + li {
  margin-top: 4px;
}

a {
  color: var(--primary);
}

footer {
  margin-top: 20px;
  padding-top: 16px;
  border-top: 1px solid var(--outline-variant);
  font-size: 0.8125rem;
  text-align: center;
}

.lead {
  text-align: center;
  text-wrap: balance;
}

.button {
  display: block;
  margin-top: 20px;
  padding: 14px;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button:active {
  opacity: 0.8;
}
