:root {
  --brand: #012b13;
  --accent: #c8d94d;
  --primary: #15803d;
  --tint: #dcfce7;
  --tint-border: #bbf7d0;
  --page: #f8fafc;
  --card: #fff;
  --text: #111827;
  --label: #374151;
  --secondary-text: #6b7280;
  --border: #e5e7eb;
  --error: #b91c1c;
  --error-tint: #fee2e2;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--label);
  font:
    15px/1.45 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

button {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  white-space: nowrap;
  cursor: pointer;
}

button:active,
button:disabled,
a:active {
  opacity: 0.7;
}

a {
  align-self: center;
  padding: 12px;
  color: var(--primary);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

header {
  display: flex;
  flex-direction: column;
  padding: 4px 8px 24px;
  border-radius: 0 0 40px 40px;
  background: var(--brand);
  color: var(--accent);
}

.languages {
  align-self: flex-end;
}

.languages button {
  padding: 0 10px;
  color: var(--card);
  font-size: 13px;
}

.languages [aria-pressed='true'] {
  color: var(--accent);
  text-decoration: underline 2px;
  text-underline-offset: 6px;
}

.brand {
  margin: auto;
  text-align: center;
}

.brand img {
  display: block;
  width: 72px;
  margin: auto;
}

.brand-name {
  font-size: 30px;
  font-weight: 800;
}

main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 460px;
  margin: auto;
  padding: 24px;
}

h1 {
  margin-bottom: 4px;
  color: var(--text);
  font-size: 23px;
  font-weight: 800;
}

.heading {
  text-align: center;
}

.success::before {
  content: '✓';
  display: block;
  width: 70px;
  margin: 8px auto 16px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--primary);
  font-size: 32px;
  line-height: 70px;
}

ol {
  display: grid;
  gap: 12px;
  padding: 16px 16px 16px 38px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
}

li::marker {
  color: var(--primary);
  font-weight: 800;
}

form {
  display: grid;
  gap: 14px;
}

label {
  display: block;
  margin-bottom: 6px;
  font-size: 14px;
  font-weight: 600;
}

.input-box {
  display: flex;
  border: 1.5px solid var(--border);
  border-radius: 12px;
  background: var(--card);
}

.input-box:has([aria-invalid='true']) {
  border-color: var(--error);
}

.input-box:focus-within {
  outline: 2px solid var(--primary);
  outline-offset: -1px;
}

input {
  flex: 1;
  width: 0;
  height: 48px;
  padding: 0 14px;
  border: 0;
  border-radius: inherit;
  outline: 0;
  color: var(--text);
  font: inherit;
  font-size: 16px; /* Safari on iOS zooms in on a smaller input. */
}

.hint,
.error {
  margin-top: 4px;
  color: var(--secondary-text);
  font-size: 13px;
}

.error {
  color: var(--error);
}

.alert {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--error-tint);
  color: var(--error);
}

.submit {
  min-height: 52px;
  border-radius: 14px;
  background: var(--accent);
  color: var(--brand);
  font-size: 17px;
}

.submit.secondary {
  border: 1.5px solid var(--tint-border);
  background: var(--card);
  color: var(--primary);
  font-size: 15px;
}

@media (min-width: 900px) {
  #root {
    display: grid;
    grid-template-columns: 2fr 3fr;
    min-height: 100vh;
  }

  header {
    padding: 16px 24px 76px;
    border-radius: 0 40px 40px 0;
    font-size: 17px;
  }

  .brand img {
    width: 148px;
  }

  .brand-name {
    font-size: 46px;
  }
}
