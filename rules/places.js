import { DISTRICTS } from './data/districts.js';
import { fold } from './text.js';

/** The 81 provinces in their official spelling and Turkish order. */
export const PROVINCES = Object.keys(DISTRICTS);

const BY_FOLDED = new Map(PROVINCES.map((name) => [fold(name), name]));

export const provinceNamed = (text) => BY_FOLDED.get(fold(text));

export const districtsOf = (city) => DISTRICTS[provinceNamed(city ?? '')] ?? [];

export function districtNamed(city, text) {
  const districts = districtsOf(city);
  if (districts.includes(text)) return text;
  const wanted = fold(text);
  return districts.find((name) => fold(name) === wanted);
}

/** The names that hold the typed text, those that begin with it first. */
export function searchNames(names, typed) {
  const wanted = fold(typed);
  const found = names.filter((name) => fold(name).includes(wanted));
  const leads = (name) => fold(name).startsWith(wanted);
  return [...found.filter(leads), ...found.filter((name) => !leads(name))];
}
