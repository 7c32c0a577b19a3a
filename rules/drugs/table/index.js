// The drug table is model-labelled. No pharmacist has reviewed it.
//
//   ATC code | ingredient in Turkish | in English | its main uses by this route, as keys of diseases.js
//     key of forms.js | strengths as a Turkish box prints them, with semicolons between | brands sold in each of them
//
// A drug's id is made from its name, form and strength, so respelling one of those makes a new drug.
import digestion from './digestion.js';
import blood from './blood.js';
import heart from './heart.js';
import skin from './skin.js';
import genitourinary from './genitourinary.js';
import hormones from './hormones.js';
import infections from './infections.js';
import cancerAndImmunity from './cancerAndImmunity.js';
import musclesAndBones from './musclesAndBones.js';
import nerves from './nerves.js';
import parasites from './parasites.js';
import breathing from './breathing.js';
import eyesAndEars from './eyesAndEars.js';
import various from './various.js';

export const TABLE = [
  digestion,
  blood,
  heart,
  skin,
  genitourinary,
  hormones,
  infections,
  cancerAndImmunity,
  musclesAndBones,
  nerves,
  parasites,
  breathing,
  eyesAndEars,
  various,
].join('');
