import { pill } from './frame.js';
import { html } from './markup.js';

function matchRow(text, { id, name, email, categories, verification, suspended }) {
  return html`<li>
    <a class="card row" href="/staff/experts/${id}">
      <span>
        <strong>${name ?? text.unnamed}</strong>
        <small>${email}</small>
        <small>${categories.map((category) => text.categories[category]).join(', ')}</small>
      </span>
      ${pill(text, suspended ? 'suspended' : verification)}
    </a>
  </li>`;
}

export function searchPage(text, { words, items, nextCursor }) {
  const following = new URLSearchParams({ words: words ?? '', cursor: nextCursor });
  const body = html`<h1>${text.search.title}</h1>
    <form class="card" role="search" action="/staff/experts">
      <label for="words">${text.search.label}</label>
      <input id="words" name="words" type="search" maxlength="300" value="${words}" />
      <div class="actions"><button>${text.search.submit}</button></div>
    </form>
    <p>${items.length ? text.search.order : text.search.none}</p>
    <ul>
      ${items.map((item) => matchRow(text, item))}
    </ul>
    ${nextCursor && html`<a href="/staff/experts?${following}">${text.nextPage}</a>`}`;
  return { title: text.search.title, path: '/staff/experts', body };
}
