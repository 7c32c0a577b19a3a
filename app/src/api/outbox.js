// Outgoing messages wait on the device until the server has them. They leave one at a time, which keeps their order.
import { v4 as uuid } from 'uuid';
import { accountStore } from '../device/accountStore';
import { createStore } from '../utils/store';
import { onFrame, sendFrame } from './transport/socket';

const STORE_NAME = 'chat.outbox';
const FIRST_WAIT_MS = 3000;
const LONGEST_WAIT_MS = 30_000;
const PASSING_REFUSALS = ['too_often', 'try_again', 'server_error'];

/** The waiting messages, oldest first. One that the server has refused for good has the code as `refusal`. */
export const outbox = createStore([]);

let owner = null;

async function changeOutbox(change) {
  const store = owner;
  const messages = await store?.update(STORE_NAME, (stored) => change(stored ?? []));
  if (messages && store === owner) outbox.set(messages);
}

const without = (messages, id) => messages.filter((message) => message.id !== id);

/** Resolves once the message is safe on the device. */
export const queueMessage = (message) =>
  changeOutbox((messages) => [...messages, { ...message, id: uuid(), sentAt: new Date().toISOString() }]);

export const requeueMessage = ({ refusal, ...message }) =>
  changeOutbox((messages) => [...without(messages, message.id), message]);

export const dropMessage = (id) => changeOutbox((messages) => without(messages, id));

/** Sends an account's waiting messages until the returned function is called. */
export function runOutbox(accountId) {
  let inFlight;
  let timer;

  function sendNext(tries = 0) {
    clearTimeout(timer);
    const next = outbox.get().find((message) => !message.refusal);
    inFlight = next && sendFrame('message.send', next) ? next.id : undefined;
    if (inFlight) timer = setTimeout(sendNext, Math.min(FIRST_WAIT_MS * 2 ** tries, LONGEST_WAIT_MS), tries + 1);
  }

  function refuse({ id, code }) {
    if (id !== inFlight || PASSING_REFUSALS.includes(code)) return;
    return changeOutbox((messages) => messages.map((each) => (each.id === id ? { ...each, refusal: code } : each)));
  }

  const stillWaiting = (message) => message.id === inFlight && !message.refusal;
  const stops = [
    outbox.subscribe((messages) => messages.some(stillWaiting) || sendNext()),
    onFrame('ready', () => sendNext()),
    onFrame('message.stored', ({ id }) => dropMessage(id)),
    onFrame('error', refuse),
  ];
  owner = accountStore(accountId);
  changeOutbox((messages) => messages);

  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
    owner = null;
    outbox.set([]);
  };
}
