// ATC group P. Model-labelled; the format is described in index.js.
export default `
P01AB01 | metronidazol | metronidazole | amoebiasis giardiasis trichomoniasis anaerobic_infection
  tablet | 250 mg | Nidazol
  tablet | 500 mg | Flagyl, Nidazol
  suspension | 125 mg/5 ml | Flagyl
P01AB03 | ornidazol | ornidazole | amoebiasis giardiasis trichomoniasis
  tablet | 250 mg | Biteral, Ornisid
  tablet | 500 mg | Biteral, Ornisid Fort, Ornitop
P01AB07 | seknidazol | secnidazole | amoebiasis giardiasis trichomoniasis
  tablet | 500 mg | Flagentyl
P01BA02 | hidroksiklorokin | hydroxychloroquine | lupus rheumatoid_arthritis malaria
  tablet | 200 mg | Plaquenil
P02CA01 | mebendazol | mebendazole | intestinal_worms
  tablet | 100 mg | Vermazol
P02CA03 | albendazol | albendazole | intestinal_worms hydatid_disease
  tablet | 200 mg; 400 mg | Andazol
  suspension | | Andazol
P02CC01 | pirantel | pyrantel | intestinal_worms
  tablet | 250 mg | Kontil
  suspension | 250 mg/5 ml | Kontil
P02CF01 | ivermektin | ivermectin | scabies strongyloidiasis
  tablet | 3 mg | Ziver
P02DA01 | niklozamid | niclosamide | intestinal_worms
  tablet | 500 mg | Yomesan
P03AC04 | permetrin | permethrin | scabies
  cream | %5 | Metrin, Anti-Skab
  lotion | %5 | Metrin, Anti-Skab
`;
