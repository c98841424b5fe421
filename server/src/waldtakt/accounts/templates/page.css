:root {
  color-scheme: light dark;
  --background: #f3f4f6;
  --surface: #ffffff;
  --border: #e5e7eb;
  --text: #1f2937;
  --text-secondary: #434c5a;
  --input-border: #6b7280;
  --primary: #1b5280;
  --on-primary: #ffffff;
  --success: #064e3b;
  --success-tint: #d1fae5;
  --warning: #78350f;
  --warning-tint: #fff3c4;
  --error: #7f1d1d;
  --error-tint: #fee2e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1419;
    --surface: #1b232c;
    --border: #2f3b47;
    --text: #ecedee;
    --text-secondary: #b4bec8;
    --input-border: #8b98a5;
    --primary: #9ccbf5;
    --on-primary: #0f1419;
    --success: #86efac;
    --success-tint: #12362a;
    --warning: #fcd34d;
    --warning-tint: #3d2f0d;
    --error: #fcb4b4;
    --error-tint: #471a1a;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

main {
  max-width: 420px;
  margin: 0 auto;
  padding: 48px 24px;
}

header {
  margin-bottom: 24px;
  text-align: center;
}

.logo {
  width: 112px;
  height: 112px;
  padding: 14px;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 28px;
  box-shadow: 0 1px 3px rgb(0 0 0 / 8%);
}

.brand {
  margin: 8px 0 0;
  color: var(--primary);
  font-size: 1.875rem;
  font-weight: 700;
}

h1 {
  margin: 0;
  font-size: 1.125rem;
  text-align: center;
}

label {
  display: block;
  margin: 16px 0 8px;
  font-size: 0.875rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 12px;
  background: var(--surface);
  border: 1px solid var(--input-border);
  border-radius: 10px;
  color: inherit;
  font: inherit;
}

input[readonly] {
  background: none;
  border-color: var(--border);
  color: var(--text-secondary);
}

input[aria-invalid] {
  border: 2px solid var(--error);
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

button {
  width: 100%;
  min-height: 56px;
  margin-top: 24px;
  background: var(--primary);
  border: 0;
  border-radius: 12px;
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

.hint {
  margin: 8px 0 0;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.error {
  display: flex;
  gap: 8px;
  margin: 8px 0 0;
  padding: 12px;
  background: var(--error-tint);
  border-radius: 10px;
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 600;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.card {
  padding: 24px;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 12px;
  text-align: center;
}

.card p {
  margin: 8px 0 0;
  color: var(--text-secondary);
}

.card .icon {
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  padding: 16px;
  border-radius: 50%;
}

.success {
  background: var(--success-tint);
  color: var(--success);
}

.warning {
  background: var(--warning-tint);
  color: var(--warning);
}
