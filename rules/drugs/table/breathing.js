// ATC group R. Model-labelled; the format is described in index.js.
export default `
R01AA05 | oksimetazolin | oxymetazoline | blocked_nose
  nasal_spray | %0,05; %0,01 |
  nasal_spray | %0,025 | Burazin
R01AA07 | ksilometazolin | xylometazoline | blocked_nose
  nasal_spray | %0,1 | Otrivine
R01AC03 | azelastin | azelastine | hay_fever
  nasal_spray | | Allergodil, Nazetin
R01AD01 | beklometazon | beclometasone | hay_fever
  nasal_spray | | Rinoclenil
R01AD08 | flutikazon propiyonat | fluticasone propionate | hay_fever
  nasal_spray | | Flixonase, Flutel, Dalman
R01AD09 | mometazon | mometasone | hay_fever nasal_polyps
  nasal_spray | %0,05 | Nazoster, Risonel, Nazofix, Mometix
R01AD11 | triamsinolon | triamcinolone | hay_fever
  nasal_spray | | Nasacort
R01AD12 | flutikazon furoat | fluticasone furoate | hay_fever
  nasal_spray | 27,5 mcg | Avamys
R01AD58 | azelastin + flutikazon | azelastine + fluticasone | hay_fever
  nasal_spray | | Dymista
R01BA02 | psödoefedrin | pseudoephedrine | blocked_nose
  tablet | 60 mg | Sudafed
  syrup | 30 mg/5 ml | Sudafed, Eksofed
R02AX01 | flurbiprofen | flurbiprofen | sore_throat
  mouthwash | %0,25 | Majezik, Maximus
  mouth_spray | %0,25 | Majezik, Maximus
R03AC02 | salbutamol | salbutamol | asthma copd
  inhaler | 100 mcg | Ventolin, Salres, Brecur
  nebuliser | 2,5 mg/2,5 ml | Ronkotol, Salres, Vent-O-Sal, Brecur
  nebuliser | | Ventolin
R03AC13 | formoterol | formoterol | asthma copd
  inhaled_powder | 12 mcg |
R03AC18 | indakaterol | indacaterol | copd
  inhaled_powder | 150 mcg |
R03AK06 | salmeterol + flutikazon | salmeterol + fluticasone | asthma copd
  inhaled_powder | 50/100 mcg | Brequal
  inhaled_powder | 50/250 mcg | Airplus, Respiro, Serair, Brequal
  inhaled_powder | 50/500 mcg | Seretide, Airplus, Respiro, Serair, Brequal
  inhaler | 25/125 mcg; 25/250 mcg | Respiro
  inhaler | | Seretide
R03AK07 | budesonid + formoterol | budesonide + formoterol | asthma copd
  inhaled_powder | 80/4,5 mcg; 160/4,5 mcg | Symbicort
  inhaled_powder | 320/9 mcg | Symbicort Forte
R03AK07 | formoterol + budesonid | formoterol + budesonide | asthma copd
  inhaled_powder | 12/200 mcg; 12/400 mcg | Forpack, Rolastym
  inhaled_powder | | Foradil Combi, Ventofor Combi
  inhaler | | Rolastym
R03AK08 | beklometazon + formoterol | beclometasone + formoterol | asthma copd
  inhaler | 100/6 mcg | Foster
  inhaled_powder | 100/6 mcg | Foster
R03AK10 | flutikazon furoat + vilanterol | fluticasone furoate + vilanterol | asthma copd
  inhaled_powder | 100/25 mcg; 200/25 mcg | Relvar
R03AL02 | ipratropium + salbutamol | ipratropium + salbutamol | copd
  nebuliser | | Iprasal, Ipravent
  inhaler | | Ipravent, Ipralev
R03AL03 | umeklidinyum + vilanterol | umeclidinium + vilanterol | copd
  inhaled_powder | 62,5/25 mcg | Anoro
R03AL04 | indakaterol + glikopironyum | indacaterol + glycopyrronium | copd
  inhaled_powder | 85/43 mcg |
R03AL08 | flutikazon furoat + umeklidinyum + vilanterol | fluticasone furoate + umeclidinium + vilanterol | copd asthma
  inhaled_powder | | Trelegy
R03BA02 | budesonid | budesonide | asthma
  inhaled_powder | 400 mcg | Budenosin
  nebuliser | 0,25 mg/ml; 0,5 mg/ml | Cortair, Inflacort, Budenosin
R03BA05 | flutikazon | fluticasone | asthma
  inhaler | 50 mcg; 125 mcg | Flixotide
  inhaler | 250 mcg |
  inhaled_powder | 100 mcg; 250 mcg | Flixotide
  nebuliser | 0,5 mg/2 ml; 2 mg/2 ml | Flixotide, Flixair
R03BA08 | siklesonid | ciclesonide | asthma
  inhaler | 80 mcg; 160 mcg |
R03BB01 | ipratropium | ipratropium | copd asthma
  nebuliser | 250 mcg/2 ml; 500 mcg/2 ml | Ipratom
R03BB04 | tiotropium | tiotropium | copd
  inhaled_powder | 18 mcg | Spiriva, Tiofix, Brontio
R03BB06 | glikopironyum | glycopyrronium | copd
  inhaled_powder | 50 mcg |
R03CC02 | salbutamol | salbutamol | asthma
  syrup | 2 mg/5 ml | Ventolin
R03DA04 | teofilin | theophylline | asthma copd
  slow_capsule | 100 mg; 200 mg; 300 mg | Teokap
  slow_tablet | 200 mg; 300 mg | Bronkolin
  injection | | Teobag
R03DC03 | montelukast | montelukast | asthma hay_fever
  tablet | 10 mg | Singulair, Onceair, Notta, Zespira, Airfix, Luxat
  chewable | 4 mg; 5 mg | Singulair, Onceair, Notta, Zespira
  sachet | 4 mg | Onceair, Zespira
R03DC53 | desloratadin + montelukast | desloratadine + montelukast | hay_fever asthma
  tablet | 5/10 mg | Desmont, Aircomb
R03DC53 | levosetirizin + montelukast | levocetirizine + montelukast | hay_fever asthma
  tablet | 5/10 mg | Levmont, Fixdual, Airpass, Levokast
R03DX05 | omalizumab | omalizumab | asthma hives
  injection | 150 mg | Xolair
R03DX09 | mepolizumab | mepolizumab | asthma
  injection | 100 mg | Nucala
R03DX10 | benralizumab | benralizumab | asthma
  injection | 30 mg | Fasenra
R05CB01 | asetilsistein | acetylcysteine | productive_cough
  effervescent | 600 mg | NAC, Extal
  effervescent | 900 mg | NAC, Muconex, Extal
  effervescent | 1200 mg | Muconex, Extal
  sachet | 600 mg | Asist Plus
  sachet | 900 mg; 1200 mg | Asist
  sachet | | Muconex
  syrup | 200 mg/5 ml | Mucolator
R05CB03 | karbosistein | carbocisteine | productive_cough
  syrup | 250 mg/5 ml | Mukotik
R05CB06 | ambroksol | ambroxol | productive_cough
  syrup | 15 mg/5 ml; 30 mg/5 ml | Sekrol, Pulmor
R05CB15 | erdostein | erdosteine | productive_cough
  capsule | 300 mg | Erdostin, Evosten
  suspension | 175 mg/5 ml | Erdostin, Evosten
R05DB07 | oksolamin | oxolamine | dry_cough
  syrup | 50 mg/5 ml | Perebron, Oksabron
R05DB13 | butamirat | butamirate | dry_cough
  syrup | 7,5 mg/5 ml | Sinecod, Butamcod, Butirol
  syrup | | Kreval, Kreval Forte
  slow_tablet | 50 mg | Kreval
R05DB27 | levodropropizin | levodropropizine | dry_cough
  syrup | 30 mg/5 ml | Levopront
  tablet | 60 mg | Levopront
R06AA09 | doksilamin | doxylamine | insomnia
  tablet | 25 mg | Unisom
R06AA10 | trimetobenzamid | trimethobenzamide | nausea
  tablet | 200 mg | Emedur
  suppository | 100 mg | Emedur
  injection | 200 mg/2 ml | Emedur
R06AA11 | dimenhidrinat | dimenhydrinate | motion_sickness nausea vertigo
  tablet | 50 mg | Dramamine, Anti-Em
  injection | 50 mg | Dramamine
R06AB05 | feniramin | pheniramine | hay_fever hives
  injection | 45,5 mg/2 ml | Avil
  syrup | 15 mg/5 ml | Avil
R06AE07 | setirizin | cetirizine | hay_fever hives
  tablet | 10 mg | Zyrtec, Allerset, Cetryn, Hitrizin
  syrup | 1 mg/ml | Zyrtec, Allerset, Hitrizin
  syrup | 5 mg/5 ml | Hitrizin
  syrup | | Cetryn, Yenizin
  drops | 10 mg/ml | Zyrtec, Allerset
R06AE09 | levosetirizin | levocetirizine | hay_fever hives
  tablet | 5 mg | Crebros
R06AX02 | siproheptadin | cyproheptadine | hay_fever hives
  syrup | 2 mg/5 ml | Sipraktin
R06AX13 | loratadin | loratadine | hay_fever hives
  tablet | 10 mg | Claritine
R06AX17 | ketotifen | ketotifen | hay_fever asthma
  tablet | 1 mg | Zaditen
  syrup | 1 mg/5 ml | Zaditen
R06AX22 | ebastin | ebastine | hay_fever hives
  tablet | 10 mg | Ebafit
  tablet | 20 mg | Kestine, Ebafit
R06AX26 | feksofenadin | fexofenadine | hay_fever hives
  tablet | 120 mg; 180 mg | Fexadyne, Fexofen
R06AX27 | desloratadin | desloratadine | hay_fever hives
  tablet | 5 mg | Aerius, Deloday, Lordes, Deslodin
  syrup | 2,5 mg/5 ml | Lordes, Deslodin, Alores
  syrup | 0,5 mg/ml | Deloday
R06AX28 | rupatadin | rupatadine | hay_fever hives
  tablet | 10 mg | Rupafin, Rupatek, Anthix
R06AX29 | bilastin | bilastine | hay_fever hives
  tablet | 20 mg | Bilaxten
`;
