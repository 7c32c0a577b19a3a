:root {
  --card: #fff;
  --field: #f8faff;
  --hairline: #e1e9f5;
  --outline: #b9c7de;
  --ink: #0d1b35;
  --soft: #4a5878;
  --faint: #5b6b88;
  --brand: #1763d1;
  --tint: #ebf3ff;
  --on-brand: #fff;
  --red: #b91c1c;
}
[data-theme='dark'] {
  color-scheme: dark;
  --card: #101f34;
  --field: #0d1829;
  --hairline: #1c3050;
  --outline: #35507a;
  --ink: #e8f0ff;
  --soft: #8ca0c0;
  --faint: #7c90b0;
  --brand: #4b9eff;
  --tint: #162d55;
  --on-brand: #070e1c;
  --red: #f87171;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--card);
  color: var(--ink);
  font:
    0.9375rem/1.45 Inter,
    -apple-system,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
}
main {
  display: grid;
  gap: 12px;
}
button,
input {
  min-height: 48px;
  min-width: 0;
  border: 1.5px solid var(--outline);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
:focus-visible {
  outline: 3px solid var(--brand);
  outline-offset: -2px;
}
.unseen {
  position: absolute;
  clip-path: inset(50%);
}
.note,
label,
.cards,
[role='alert'] {
  font-size: 0.8125rem;
}
.note,
label,
.cards span {
  color: var(--soft);
}
.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(max(7.5rem, 30%), 100%), 1fr));
  gap: 8px;
}
.cards button {
  display: grid;
  padding: 5px 10px;
  border-color: var(--hairline);
  text-align: left;
}
.cards [aria-pressed='true'] {
  border-color: var(--brand);
  background: var(--tint);
  color: var(--brand);
}
.fields {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 8px;
}
.field {
  display: flex;
  flex: 1 1 7rem;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}
.field.number {
  flex: 3 1 14rem;
}
label {
  font-weight: 600;
}
input {
  width: 100%;
  padding: 0 12px;
  background: var(--field);
  font-size: 1rem;
  font-variant-numeric: tabular-nums;
}
input::placeholder {
  color: var(--faint);
}
[aria-invalid='true'] {
  border-color: var(--red);
  outline-color: var(--red);
}
[role='alert'] {
  color: var(--red);
}
.challenge {
  display: grid;
  align-content: center;
  min-height: 100vh;
  padding: 16px;
  gap: 12px;
}
.challenge h1 {
  font-size: 1.125rem;
}
.challenge button {
  font-size: 1rem;
  font-weight: 700;
}
.bank {
  color: var(--brand);
  font-size: 0.8125rem;
  font-weight: 600;
}
.amount {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--tint);
}
.amount b {
  font-size: 1.5rem;
}
.solid {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--on-brand);
}
.solid:focus-visible {
  outline-color: var(--ink);
}
