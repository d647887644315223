@import './fonts.css';

body {
  align-items: center;
  background: light-dark(#cfc7b9, #0f0d0b);
  color: light-dark(#22201c, #efe9df);
  color-scheme: light dark;
  display: flex;
  font: 13px / 1.5 CommitMono-Regular, monospace;
  gap: 48px;
  height: 100dvh;
  justify-content: center;
  margin: 0;
}

iframe {
  border: 0;
  border-radius: 36px;
  box-shadow: 0 0 0 8px light-dark(#22201c, #302b26);
  height: min(844px, 100dvh - 40px);
  width: 390px;
}

aside {
  max-height: 100dvh;
  overflow: auto;
  width: 300px;
}

h1 {
  font: 22px DepartureMono-Regular;
  text-transform: uppercase;
}

#note:not(:empty) {
  border-left: 3px solid #d63418;
  padding-left: 12px;
}

fieldset {
  border: 1px solid light-dark(#8f877b, #4a433b);
  margin: 16px 0;
  min-width: 0;
  padding: 8px 12px 12px;
}

legend {
  font-size: 12px;
  text-transform: uppercase;
}

label {
  align-items: center;
  display: flex;
  height: 36px;
  justify-content: space-between;
}

input {
  accent-color: #d63418;
}

select, button {
  background: light-dark(#f7f5f0, #27231f);
  border: 1px solid light-dark(#8f877b, #4a433b);
  color: inherit;
  font: inherit;
  padding: 4px;
}

select {
  width: 180px;
}

button {
  margin-top: 8px;
  padding: 8px;
  width: 100%;
}

@media (width < 780px) {
  iframe {
    border-radius: 0;
    box-shadow: none;
    height: 100dvh;
    width: 100%;
  }

  aside {
    display: none;
  }
}
