// The card form's side of the conversation that app/src/organisms/CardEntry.js describes.
const [number, expiry, cvc] = document.querySelectorAll('input');
const cards = [...document.querySelectorAll('[data-token]')];

const digitsOf = (text) => text.replace(/\D/g, '');
const typedCard = () => cards.find((card) => digitsOf(card.dataset.number) === digitsOf(number.value));

function tell(message) {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(JSON.stringify(message));
  else parent.postMessage(JSON.stringify(message), location.origin);
}

function isComingMonth(text) {
  const [, month, year] = /^\s*(0?[1-9]|1[0-2])\D*(?:20)?(\d\d)\s*$/.exec(text) ?? [];
  return new Date(2000 + Number(year), Number(month)) > Date.now();
}

const CHECKS = new Map([
  [number, typedCard],
  [expiry, isComingMonth],
  [cvc, (text) => /^\d{3}$/.test(text.trim())],
]);

function mark(input, faulty) {
  const fault = document.getElementById(`${input.id}-fault`);
  input.setAttribute('aria-invalid', faulty);
  fault.textContent = faulty ? fault.dataset.text : '';
}

function showTypedCard() {
  for (const card of cards) card.setAttribute('aria-pressed', card === typedCard());
}

function handOverToken() {
  const faulty = [...CHECKS.keys()].filter((input) => !CHECKS.get(input)(input.value));
  for (const input of CHECKS.keys()) mark(input, faulty.includes(input));
  faulty[0]?.focus();
  tell({ type: 'card.token', token: faulty.length ? null : typedCard().dataset.token });
}

for (const card of cards) {
  card.addEventListener('click', () => {
    number.value = card.dataset.number;
    expiry.value = `12/${(new Date().getFullYear() + 3) % 100}`;
    cvc.value = '123';
    for (const input of CHECKS.keys()) mark(input, false);
    showTypedCard();
  });
}

addEventListener('input', ({ target }) => {
  mark(target, false);
  showTypedCard();
});

addEventListener('message', ({ source, origin, data }) => {
  if (source !== parent || origin !== location.origin) return;
  const message = JSON.parse(data);
  if (message.type === 'card.submit') handOverToken();
  if (message.type === 'card.theme') document.documentElement.dataset.theme = message.theme;
});

const sayReady = () => tell({ type: 'card.ready', height: Math.ceil(document.body.getBoundingClientRect().height) });

new ResizeObserver(sayReady).observe(document.body);
// A frame that is scrolled out of sight may not be observed until it is seen.
sayReady();
