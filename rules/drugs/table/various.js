// ATC group V. Model-labelled; the format is described in index.js.
export default `
V03AB25 | flumazenil | flumazenil | benzodiazepine_overdose
  injection | 0,5 mg/5 ml; 1 mg/10 ml | Mazenil
V03AB35 | sugammadeks | sugammadex | relaxant_reversal
  injection | 200 mg/2 ml | Brimadeks
V03AC01 | deferoksamin | deferoxamine | iron_overload
  injection | 500 mg | Desferal
V03AC02 | deferipron | deferiprone | iron_overload
  tablet | 500 mg | Ferriprox
V03AC03 | deferasiroks | deferasirox | iron_overload
  tablet | 90 mg; 180 mg | Fuarte, Febind, Ferout
  tablet | 360 mg | Fuarte, Enferox, Febind, Ferout
  dispersible_tablet | 125 mg; 250 mg | Exjade, Fuarte, Enferox, Ferout
  dispersible_tablet | 500 mg | Exjade, Fesor, Fuarte, Enferox, Febind, Ferout
V03AE01 | kalsiyum polistiren sülfonat | calcium polystyrene sulfonate | high_potassium
  sachet | | Anti-Potasium
V03AE02 | sevelamer | sevelamer | high_phosphate
  tablet | 800 mg |
V03AE07 | kalsiyum asetat | calcium acetate | high_phosphate
  tablet | 700 mg; 1000 mg |
V03AF03 | kalsiyum folinat | calcium folinate | methotrexate_toxicity colorectal_cancer
  injection | 50 mg; 300 mg |
  tablet | 15 mg | Folca
`;
