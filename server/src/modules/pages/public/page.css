* {
  box-sizing: border-box;
  margin: 0;
  -webkit-tap-highlight-color: transparent;
}

/* WKWebView applies the system text size only through its own font keywords. */
@supports (font: -apple-system-body) and (-webkit-touch-callout: none) {
  html {
    font: -apple-system-body;
  }
}

body {
  background: var(--surface);
  color: var(--on-surface);
  font: 0.9375rem/1.34 var(--font-family);
  letter-spacing: -0.1px;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

:focus-visible {
  outline: 2px solid var(--text-link);
  outline-offset: 2px;
}

button {
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}

strong {
  font-weight: 600;
}

a,
.link {
  color: var(--text-link);
  font-weight: 600;
}

a:active,
button:active {
  opacity: 0.7;
}

.link {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-width: 48px;
  min-height: 48px;
  text-decoration: none;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.page {
  display: flex;
  flex-direction: column;
  max-width: 440px;
  min-height: 100vh;
  margin: 0 auto;
  padding: clamp(16px, 6vh, 48px) 24px 16px;
}

.page main {
  flex: 1;
}

.page header {
  margin-bottom: 32px;
  text-align: center;
}

.page header img {
  display: block;
  margin: 0 auto 16px;
}

.page header p {
  margin-top: 4px;
  color: var(--on-surface-variant);
  text-wrap: balance;
}

.page footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
}

.page footer a {
  padding: 0 8px;
}

h1 {
  text-wrap: balance;
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.21;
  letter-spacing: -0.8px;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 700;
  letter-spacing: -0.3px;
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 8px;
}

.note {
  text-wrap: balance;
  color: var(--on-surface-variant);
  text-align: center;
}

.caption {
  font-size: 0.8125rem;
}

.summary {
  margin-bottom: 24px;
  padding: 16px 16px 16px 34px;
  border-radius: 20px;
  background: var(--accent-container);
}

.document {
  max-width: 680px;
  padding-top: 16px;
  line-height: 1.55;
}

.document h2 {
  margin-top: 24px;
  padding-top: 24px;
  border-top: 1px solid var(--border);
}

.document h2 ~ :is(p, ul) {
  margin: 12px 0;
}

.back-button::before {
  content: '';
  width: 8px;
  height: 8px;
  margin-right: 4px;
  border: solid;
  border-width: 0 0 2px 2px;
  transform: rotate(45deg);
}

.embedded {
  padding: 16px;
}
