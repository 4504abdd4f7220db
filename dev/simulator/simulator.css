:root {
  color-scheme: light dark;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100vh;
  margin: 0;
  background: light-dark(#e8edf1, #05090f);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 16px;
  box-shadow: 0 8px 32px #0003;
}

aside {
  width: 340px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

h1 {
  margin: 0;
  font-size: 20px;
}

h2 {
  margin: 12px 0 6px;
  font-size: 13px;
}

p {
  margin: 4px 0 8px;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

label {
  display: flex;
  gap: 4px;
}

button {
  margin: 0 6px 6px 0;
  padding: 6px 8px;
  border: 0;
  border-radius: 8px;
  background: #133e87;
  color: #fff;
  font: inherit;
  cursor: pointer;
}

button.output {
  width: 100%;
  margin-right: 0;
  padding: 10px 14px;
  background: light-dark(#fff, #15243a);
  color: inherit;
  text-align: left;
  white-space: pre-line;
}

button.output::first-line {
  font-weight: 700;
}

@media (max-width: 780px) {
  iframe {
    width: 100vw;
    height: 100vh;
    border-radius: 0;
  }

  aside {
    display: none;
  }
}
