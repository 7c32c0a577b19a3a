// ATC group B. Model-labelled; the format is described in index.js.
export default `
B01AA03 | varfarin | warfarin | vein_thrombosis pulmonary_embolism af_stroke_prevention
  tablet | 5 mg; 10 mg | Warfmadin
B01AB01 | heparin | heparin | vein_thrombosis pulmonary_embolism coronary_syndrome
  injection | 25000 IU/5 ml | Nevparin, Koparin, Vasparin, Poliparin, Seloparin
B01AB05 | enoksaparin | enoxaparin | vein_thrombosis pulmonary_embolism coronary_syndrome
  injection | 2000 IU/0,2 ml | Enox
  injection | 4000 IU/0,4 ml | Clexane, Oksapar, Enox, Axeparin
  injection | 6000 IU/0,6 ml | Oksapar, Enox, Axeparin
  injection | 8000 IU/0,8 ml | Oksapar, Enox
B01AB12 | bemiparin | bemiparin | vein_thrombosis
  injection | 5000 IU; 7500 IU; 10000 IU | Hibor
B01AC04 | klopidogrel | clopidogrel | coronary_syndrome heart_attack stroke_prevention peripheral_artery_disease
  tablet | 75 mg | Plavix, Karum, Pingel, Planor, Diloxol, Opirel, Klogel, Clopra, Atervix, Clogan
B01AC06 | asetilsalisilik asit (düşük doz) | acetylsalicylic acid (low dose) | heart_attack stroke_prevention angina
  tablet | 81 mg | Ecopirin Pro
  tablet | 100 mg | Coraspin, Ecopirin, Aspirin
  tablet | 150 mg | Ecopirin
  tablet | 300 mg | Coraspin, Ecopirin
B01AC07 | dipiridamol | dipyridamole | stroke_prevention
  tablet | 75 mg | Tromboliz
B01AC11 | iloprost | iloprost | pulmonary_hypertension
  nebuliser | 10 mcg/ml | Ventavis
B01AC17 | tirofiban | tirofiban | coronary_syndrome
  injection | 12,5 mg/50 ml | Tiroprest
B01AC22 | prasugrel | prasugrel | coronary_syndrome
  tablet | 10 mg | Effient
B01AC23 | silostazol | cilostazol | peripheral_artery_disease
  tablet | 100 mg | Pletal
B01AC24 | tikagrelor | ticagrelor | coronary_syndrome heart_attack
  tablet | 60 mg | Brilinta, Tilanta
  tablet | 90 mg | Brilinta, Tixalor, Agrilor, Tilanta
B01AC27 | seleksipag | selexipag | pulmonary_hypertension
  tablet | 200 mcg; 400 mcg; 600 mcg; 800 mcg; 1000 mcg; 1200 mcg; 1400 mcg; 1600 mcg | Uptravi
B01AD02 | alteplaz | alteplase | heart_attack ischaemic_stroke pulmonary_embolism
  injection | 10 mg; 50 mg | Actilyse
B01AE07 | dabigatran | dabigatran | af_stroke_prevention vein_thrombosis pulmonary_embolism
  capsule | 110 mg; 150 mg | Pradaxa
B01AF01 | rivaroksaban | rivaroxaban | af_stroke_prevention vein_thrombosis pulmonary_embolism
  tablet | 2,5 mg | Xarelto
  tablet | 10 mg; 15 mg; 20 mg | Xarelto, Rivoksar
B01AF02 | apiksaban | apixaban | af_stroke_prevention vein_thrombosis pulmonary_embolism
  tablet | 2,5 mg; 5 mg | Eliquis, Paxiban
B01AF03 | edoksaban | edoxaban | af_stroke_prevention vein_thrombosis pulmonary_embolism
  tablet | 30 mg; 60 mg | Lixiana
B01AX05 | fondaparinuks | fondaparinux | vein_thrombosis
  injection | 2,5 mg/0,5 ml | Arixtra
B02AA02 | traneksamik asit | tranexamic acid | heavy_periods bleeding
  tablet | 500 mg | Transamine
  injection | 250 mg/5 ml; 250 mg/2,5 ml | Transamine
  injection | | Tranexel
B02BA01 | fitomenadion (K1 vitamini) | phytomenadione (vitamin K1) | vitamin_k_deficiency
  injection | 10 mg/ml |
B02BD02 | pıhtılaşma faktörü VIII | coagulation factor VIII | haemophilia_a
  injection | 250 IU | Advate, Refacto AF, Elocta
  injection | 500 IU | Advate, Octanate, Refacto AF, Novoeight, Emoclot, Haemoctin, Beriate, Elocta
  injection | 1000 IU | Advate, Octanate, Fanhdi, Refacto AF, Novoeight, Emoclot, Beriate, Elocta
  injection | 1500 IU | Advate, Novoeight, Elocta
  injection | 2000 IU | Advate, Refacto AF, Novoeight, Elocta
B02BD04 | pıhtılaşma faktörü IX | coagulation factor IX | haemophilia_b
  injection | 500 IU | Aimafix
  injection | 600 IU | Immunine
  injection | 1000 IU | Benefix, Octanine F
B02BD06 | faktör VIII + von Willebrand faktörü | factor VIII + von Willebrand factor | von_willebrand haemophilia_a
  injection | 500 IU | Haemate
  injection | 1000 IU | Immunate
B02BD08 | eptakog alfa | eptacog alfa | haemophilia_a haemophilia_b
  injection | 1 mg; 2 mg | NovoSeven
B02BX04 | romiplostim | romiplostim | itp
  injection | 250 mcg | Nplate
B02BX05 | eltrombopag | eltrombopag | itp aplastic_anaemia
  tablet | 25 mg; 50 mg | Revolade, Rompag
B02BX06 | emisizumab | emicizumab | haemophilia_a
  injection | 30 mg/ml; 60 mg/0,4 ml; 105 mg/0,7 ml; 150 mg/ml | Hemlibra
B03AA01 | demir (II) glisin sülfat | ferrous glycine sulfate | iron_deficiency
  capsule | 100 mg | Ferro Sanol Duodenal
B03AA07 | demir (II) sülfat | ferrous sulfate | iron_deficiency
  tablet | 80 mg | Oroferon
B03AB05 | demir (III) hidroksit polimaltoz | ferric hydroxide polymaltose | iron_deficiency
  syrup | | Ferimax, Ferrum
  drops | 50 mg/ml | Ferifer, Vegaferon
  drops | | Ferrum Hausmann
  oral_solution | 100 mg/5 ml | Ferrum Hausmann, Ferifer, Vegaferon
  oral_solution | 40 mg/5 ml | Ferifer
B03AC | demir sükroz | iron sucrose | iron_deficiency
  injection | 100 mg/5 ml | Ferroven, Sukrofer
  injection | | Venofer
B03AC | demir karboksimaltoz | ferric carboxymaltose | iron_deficiency
  injection | 500 mg/10 ml | Inferject
B03AD | demir proteinsüksinilat + folinat | iron protein succinylate + folinate | iron_deficiency folate_deficiency
  oral_solution | | Ferplex Fol, Komfer Fol
B03AD04 | demir (III) polimaltoz + folik asit | ferric polymaltose + folic acid | iron_deficiency folate_deficiency
  tablet | | Maltofer Fol, Ferrum Fort, Vegaferon Fort
B03AE03 | demir (II) glisin sülfat + B vitaminleri | ferrous glycine sulfate + B vitamins | iron_deficiency
  syrup | | Ferro Sanol B
B03BA01 | siyanokobalamin (B12 vitamini) | cyanocobalamin (vitamin B12) | b12_deficiency pernicious_anaemia
  injection | 1000 mcg/ml | Dodex, Vitakobal
B03BB01 | folik asit | folic acid | folate_deficiency neural_tube_prevention
  tablet | 5 mg | Folbiol
B03XA01 | epoetin | epoetin | renal_anaemia chemo_anaemia
  injection | 2000 IU | Dropoetin
  injection | 3000 IU | Dropoetin, Epobel
  injection | 4000 IU | Eporon, Dropoetin, Epobel
  injection | 5000 IU | Epobel
  injection | 10000 IU | Neorecormon, Eporon, Epobel
B03XA02 | darbepoetin alfa | darbepoetin alfa | renal_anaemia chemo_anaemia
  injection | 10 mcg; 20 mcg; 30 mcg; 40 mcg; 50 mcg; 60 mcg; 80 mcg; 100 mcg; 150 mcg | Aranesp
B05AA01 | insan albümini | human albumin | low_albumin
  injection | %20 | Albuman, Alburex, Vialebex
  injection | | Zenalb
B06AC02 | ikatibant | icatibant | hereditary_angioedema
  injection | 30 mg/3 ml | Firazyr, Icatin, Heact
`;
