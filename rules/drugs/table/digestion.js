// ATC group A. Model-labelled; the format is described in index.js.
export default `
A01AC01 | triamsinolon | triamcinolone | mouth_ulcer
  mouth_paste | %0,1 | Kenacort-A Orabase
A01AD02 | benzidamin | benzydamine | sore_throat mouth_inflammation
  mouthwash | %0,15 |
  mouthwash | | Tantum Verde, Tanflex
  mouth_spray | %0,15 | Tantum Verde, Tanflex
  mouth_spray | %0,3 | Tanflex Fort
A01AD11 | benzidamin + klorheksidin | benzydamine + chlorhexidine | sore_throat mouth_inflammation gingivitis
  mouthwash | | Kloroben, Andorex, Geraks, Oroheks Plus
  mouth_spray | | Kloroben, Andorex, Geraks, Oroheks Plus
A02AD01 | kalsiyum karbonat + magnezyum karbonat | calcium carbonate + magnesium carbonate | heartburn indigestion
  chewable | | Rennie
A02AD04 | hidrotalsit | hydrotalcite | heartburn indigestion
  tablet | 500 mg | Talcid
A02BA03 | famotidin | famotidine | reflux peptic_ulcer heartburn
  tablet | 20 mg | Famodin, Nevofam
  tablet | 40 mg | Famodin, Famoser, Nevofam, Gasterol
A02BB01 | misoprostol | misoprostol | peptic_ulcer
  tablet | 200 mcg | Cytotec
A02BC01 | omeprazol | omeprazole | reflux peptic_ulcer h_pylori zollinger_ellison
  capsule | 20 mg | Omeprol, Demeprazol
  injection | 40 mg | Omex
A02BC02 | pantoprazol | pantoprazole | reflux peptic_ulcer zollinger_ellison
  tablet | 20 mg | Panto, Pandev, Panthec, Protinum
  tablet | 40 mg | Pantpas, Pulcet, Protonex, Panto, Pandev, Pantactive, Panref, Protech, Stamic, Ulcoreks, Panthec, Protinum
  injection | 40 mg | Pandev, Progas, Zygosis, Protaz
A02BC03 | lansoprazol | lansoprazole | reflux peptic_ulcer h_pylori zollinger_ellison
  capsule | 15 mg | Lansor, Lansoprol, Degastrol
  capsule | 30 mg | Lansor, Lansoprol, Degastrol, Lanzedin, Opagis
A02BC04 | rabeprazol | rabeprazole | reflux peptic_ulcer zollinger_ellison
  tablet | 20 mg | Rabelis, Raneks, Rabiza, Prabex, Razogen
A02BC05 | esomeprazol | esomeprazole | reflux peptic_ulcer h_pylori zollinger_ellison
  tablet | 20 mg | Nexium
  tablet | 40 mg | Nexium, Nexstep
  capsule | 40 mg | Esom, Esopral, Esopro
  injection | 40 mg | Essium, Esoblok
A02BX02 | sukralfat | sucralfate | peptic_ulcer
  tablet | | Antepsin
  suspension | | Antepsin
A02BX13 | aljinat | alginate | reflux heartburn
  suspension | | Gaviscon, Gaviscon Double Action, Pronat, Gastren, Rennie Duo
  chewable | | Gaviscon Double Action
A03AA04 | mebeverin | mebeverine | ibs
  tablet | 100 mg | Duspatalin
  slow_capsule | 200 mg | Duspatalin
A03AA05 | trimebutin | trimebutine | ibs
  tablet | 100 mg | Debridat, Tribudat
  tablet | 200 mg | Debridat Fort, Tribudat Fort
  suspension | | Tribudat
A03AB06 | otilonyum bromür | otilonium bromide | ibs
  tablet | 40 mg | Spasmomen
A03AX04 | pinaveryum | pinaverium | ibs
  tablet | 50 mg; 100 mg | Dicetel
A03AX13 | simetikon | simeticone | flatulence
  drops | | Metsil
A03AX58 | alverin + simetikon | alverine + simeticone | ibs flatulence
  capsule | 60/300 mg | Meteospasmyl
A03BA01 | atropin | atropine | bradycardia organophosphate_poisoning
  injection | 0,25 mg/ml; 0,5 mg/ml; 1 mg/ml |
A03BB01 | hiyosin butilbromür | hyoscine butylbromide | abdominal_cramps
  tablet | 10 mg | Buscopan, Butopan
  injection | 20 mg/ml | Buscopan, Molit, Butopan, Xemol, Spazmotek
A03DB04 | hiyosin butilbromür + parasetamol | hyoscine butylbromide + paracetamol | abdominal_cramps period_pain
  tablet | 10/500 mg | Buscopan Plus
  tablet | | Spazmol Plus, Spazmotek Plus
A03FA01 | metoklopramid | metoclopramide | nausea gastroparesis
  tablet | 10 mg | Metpamid
  injection | 10 mg/2 ml | Metpamid, Nastifran
  oral_solution | 1 mg/ml | Metpamid
A03FA03 | domperidon | domperidone | nausea
  tablet | 10 mg | Motis
  suspension | 1 mg/ml | Motis
A04AA01 | ondansetron | ondansetron | chemo_nausea postop_nausea
  tablet | 4 mg | Zofer
  tablet | 8 mg | Zofer, Zoltem
  melting_tablet | 4 mg; 8 mg |
  injection | 4 mg/2 ml | Zofer, Ondaren, Kemoset
  injection | 8 mg/4 ml | Zofer, Ondaren, Kemoset, Nauzex
A04AA02 | granisetron | granisetron | chemo_nausea postop_nausea
  tablet | 1 mg; 2 mg | Kytril, Granitron, Granexa
  injection | 3 mg/3 ml | Kytril, Granitron, Neoset
A04AA05 | palonosetron | palonosetron | chemo_nausea
  injection | 250 mcg/5 ml; 0,25 mg/5 ml |
A04AD12 | aprepitant | aprepitant | chemo_nausea
  capsule | | Emend
  injection | 150 mg |
A05AA02 | ursodeoksikolik asit | ursodeoxycholic acid | gallstones biliary_cholangitis
  capsule | 250 mg | Ursactive, Safrax, Ursomed
  tablet | 500 mg | Ursactive, Ursovef
  suspension | 250 mg/5 ml | Ursomed
A06AB06 | sinameki glikozitleri | senna glycosides | constipation bowel_cleansing
  oral_solution | | X-M
  tablet | | X-M
A06AB20 | bisakodil + sinameki glikozitleri | bisacodyl + senna glycosides | constipation
  tablet | | Bekunis
A06AD11 | laktuloz | lactulose | constipation hepatic_encephalopathy
  syrup | 670 mg/ml | Duphalac
  syrup | 667 mg/ml |
  oral_solution | 667 mg/ml | Osmolak
A06AG01 | sodyum fosfat | sodium phosphate | constipation bowel_cleansing
  enema | | B.T.
A07AA02 | nistatin | nystatin | oral_thrush
  suspension | 100000 IU/ml | Fungostatin
  suspension | | Mikostatin
A07AA11 | rifaksimin | rifaximin | travellers_diarrhoea hepatic_encephalopathy
  tablet | 200 mg; 550 mg | Colidur, Hepazec
A07AX03 | nifuroksazid | nifuroxazide | diarrhoea
  capsule | 100 mg | Diafuryl
  capsule | 200 mg | Diafuryl Fort
  suspension | 200 mg/5 ml | Diafuryl
A07DA03 | loperamid | loperamide | diarrhoea
  tablet | 2 mg | Lopermid
A07EA06 | budesonid | budesonide | crohns ulcerative_colitis
  capsule | 3 mg | Budenofalk
  slow_tablet | 9 mg | Cortiment
A07EC01 | sülfasalazin | sulfasalazine | ulcerative_colitis rheumatoid_arthritis
  tablet | 500 mg | Salazopyrin
A07EC02 | mesalazin | mesalazine | ulcerative_colitis
  tablet | 500 mg | Salofalk
  tablet | 800 mg | Asacol
  slow_tablet | 500 mg | Pentasa
  sachet | 2 g | Pentasa
  suppository | 500 mg | Salofalk, Asacol
  suppository | 1 g | Pentasa
  enema | 4 g | Asacol
A07FA02 | Saccharomyces boulardii | Saccharomyces boulardii | diarrhoea
  capsule | 250 mg | Reflor
  sachet | 250 mg | Reflor
A07XA04 | rasekadotril | racecadotril | diarrhoea
  capsule | 100 mg | Raxerin
  melting_tablet | 10 mg; 30 mg | Raxerin
A08AB01 | orlistat | orlistat | obesity
  capsule | 120 mg | Xenical, Thincal
A09AA02 | pankreatin | pancreatin | pancreatic_insufficiency
  capsule | 10000 IU | Kreon
  capsule | 25000 IU |
  tablet | | Pankreoflat
A10AB01 | insan insülini (kısa etkili) | human insulin (short-acting) | diabetes_1 diabetes_2
  injection | 100 IU/ml | Humulin R, Actrapid
A10AB04 | insülin lispro | insulin lispro | diabetes_1 diabetes_2
  injection | 100 IU/ml; 200 IU/ml | Humalog
A10AB05 | insülin aspart | insulin aspart | diabetes_1 diabetes_2
  injection | 100 IU/ml | NovoRapid
A10AB06 | insülin glulisin | insulin glulisine | diabetes_1 diabetes_2
  injection | 100 IU/ml | Apidra
A10AC01 | insan insülini (NPH) | human insulin (isophane) | diabetes_1 diabetes_2
  injection | 100 IU/ml | Insulatard
A10AD01 | insan insülini (karışım) | human insulin (biphasic) | diabetes_1 diabetes_2
  injection | 100 IU/ml | Mixtard
  injection | | Humulin M
A10AD04 | insülin lispro (karışım) | insulin lispro (biphasic) | diabetes_1 diabetes_2
  injection | 100 IU/ml | Humalog Mix 25, Humalog Mix 50
A10AD05 | insülin aspart (karışım) | insulin aspart (biphasic) | diabetes_1 diabetes_2
  injection | 100 IU/ml | NovoMix 30
A10AD06 | insülin degludek + insülin aspart | insulin degludec + insulin aspart | diabetes_1 diabetes_2
  injection | 100 IU/ml | Ryzodeg
A10AE04 | insülin glarjin | insulin glargine | diabetes_1 diabetes_2
  injection | 100 IU/ml | Lantus, Basaglar, Glarin
  injection | 300 IU/ml | Toujeo
A10AE05 | insülin detemir | insulin detemir | diabetes_1 diabetes_2
  injection | 100 IU/ml | Levemir
A10AE54 | insülin glarjin + liksisenatid | insulin glargine + lixisenatide | diabetes_2
  injection | | Soliqua
A10BA02 | metformin | metformin | diabetes_2
  tablet | 500 mg |
  tablet | 850 mg; 1000 mg | Glifor, Diaformin, Matofin, Glukofen
  slow_tablet | 500 mg; 1000 mg | Matofin XR
A10BB01 | glibenklamid | glibenclamide | diabetes_2
  tablet | 5 mg | Gliben
A10BB07 | glipizid | glipizide | diabetes_2
  slow_tablet | 10 mg | Glucotrol XL
A10BB09 | gliklazid | gliclazide | diabetes_2
  tablet | 80 mg | Betanorm
  slow_tablet | 30 mg | Diamicron MR, Betanorm MR
  slow_tablet | 60 mg | Diamicron MR, Betanorm MR, Efikas MR
A10BB12 | glimepirid | glimepiride | diabetes_2
  tablet | 1 mg; 2 mg; 3 mg; 4 mg | Amaryl, Glimax
A10BD05 | pioglitazon + metformin | pioglitazone + metformin | diabetes_2
  tablet | 15/500 mg | Dropia-Met
  tablet | 15/850 mg; 15/1000 mg | Glifix Plus, Dropia-Met
A10BD07 | sitagliptin + metformin | sitagliptin + metformin | diabetes_2
  tablet | 50/500 mg; 50/850 mg; 50/1000 mg | Janumet, Sanosita Plus
A10BD08 | vildagliptin + metformin | vildagliptin + metformin | diabetes_2
  tablet | 50/850 mg; 50/1000 mg | Galvus Met, Vildabet Met, Vidaptin Met, Taglin Met, Vildega Plus, Glividin Met, Vilmet
A10BD11 | linagliptin + metformin | linagliptin + metformin | diabetes_2
  tablet | 2,5/850 mg; 2,5/1000 mg | Linatin Met
A10BD14 | repaglinid + metformin | repaglinide + metformin | diabetes_2
  tablet | 1/500 mg; 2/500 mg |
A10BD15 | dapagliflozin + metformin | dapagliflozin + metformin | diabetes_2
  slow_tablet | 5/1000 mg; 10/1000 mg |
  tablet | 5/850 mg; 5/1000 mg |
A10BD20 | empagliflozin + metformin | empagliflozin + metformin | diabetes_2
  tablet | 5/850 mg |
  tablet | 5/1000 mg; 12,5/1000 mg | Synjardy
A10BF01 | akarboz | acarbose | diabetes_2
  tablet | 50 mg; 100 mg | Glucobay
A10BG03 | pioglitazon | pioglitazone | diabetes_2
  tablet | 15 mg; 30 mg | Glifix, Dropia, Actos
  tablet | 45 mg | Glifix, Dropia
A10BH01 | sitagliptin | sitagliptin | diabetes_2
  tablet | 100 mg | Januvia, Sanosita
A10BH02 | vildagliptin | vildagliptin | diabetes_2
  tablet | 50 mg | Galvus, Vildabet, Vidaptin, Taglin, Vildega, Glividin
A10BH03 | saksagliptin | saxagliptin | diabetes_2
  tablet | 5 mg | Onglyza
A10BH05 | linagliptin | linagliptin | diabetes_2
  tablet | 5 mg | Trajenta, Linatin, Lintreja, Snoxx
A10BJ01 | eksenatid | exenatide | diabetes_2
  injection | 5 mcg; 10 mcg | Byetta
A10BJ02 | liraglutid | liraglutide | diabetes_2
  injection | 6 mg/ml | Victoza
A10BJ02 | liraglutid | liraglutide | obesity
  injection | 6 mg/ml | Saxenda
A10BJ05 | dulaglutid | dulaglutide | diabetes_2
  injection | 0,75 mg; 1,5 mg | Trulicity
A10BJ06 | semaglutid | semaglutide | diabetes_2
  injection | 0,25 mg; 0,5 mg; 1 mg | Ozempic
A10BJ06 | semaglutid | semaglutide | obesity
  injection | 0,25 mg; 0,5 mg; 1 mg; 1,7 mg; 2,4 mg | Wegovy
A10BK01 | dapagliflozin | dapagliflozin | diabetes_2 heart_failure kidney_disease
  tablet | 10 mg | Forziga, Calira, Dapitus
A10BK03 | empagliflozin | empagliflozin | diabetes_2 heart_failure kidney_disease
  tablet | 10 mg; 25 mg | Jardiance, Empafel, Empacros
A10BX03 | nateglinid | nateglinide | diabetes_2
  tablet | 120 mg | Teglix, Naglid
A10BX16 | tirzepatid | tirzepatide | diabetes_2 obesity
  injection | 2,5 mg; 5 mg; 7,5 mg; 10 mg; 12,5 mg; 15 mg | Mounjaro
A11CC04 | kalsitriol | calcitriol | renal_bone_disease hypoparathyroidism secondary_hyperparathyroidism
  capsule | 0,25 mcg; 0,5 mcg |
  injection | 1 mcg/ml; 2 mcg/ml |
A11CC05 | kolekalsiferol (D3 vitamini) | colecalciferol (vitamin D3) | vitamin_d_deficiency rickets osteomalacia
  drops | 50000 IU/15 ml | Monovit D3, D-Colefor
  drops | 150000 IU/10 ml | Coledan-D3, D-Colefor
  drops | 200000 IU/10 ml | Devit-3
  injection | 300000 IU/ml |
  injection | | Devit-3
  capsule | 1000 IU; 10000 IU | Devit-3, D-Colefor
  capsule | 5000 IU; 50000 IU | Devit-3, Coledan-D3, D-Colefor
  capsule | 20000 IU | Devit-3, Coledan-D3, Desiferol, D-Colefor
  tablet | 2000 IU | Coledan-D3, Desiferol
A11DB | B1 + B6 + B12 vitaminleri | vitamins B1 + B6 + B12 | vitamin_b_deficiency
  tablet | | Benexol B12, Apikobal, Tribeksol
A11EA | B kompleks vitaminleri | vitamin B complex | vitamin_b_deficiency
  tablet | | Bemiks
  injection | | Bemiks
A11GA01 | askorbik asit (C vitamini) | ascorbic acid (vitamin C) | vitamin_c_deficiency
  injection | 500 mg/5 ml | Redox-C, Vitabiol C
  effervescent | 1000 mg |
A11HA03 | tokoferol (E vitamini) | tocopherol (vitamin E) | vitamin_e_deficiency
  capsule | 200 IU | Evicap
  capsule | 400 IU | Evicap Fort
  injection | 300 mg/2 ml | Evigen
A12AX | kalsiyum + D3 vitamini | calcium + vitamin D3 | osteoporosis calcium_deficiency vitamin_d_deficiency
  effervescent | | Calcimax-D3, Calciday
A12BA30 | potasyum sitrat + potasyum bikarbonat | potassium citrate + potassium bicarbonate | low_potassium
  effervescent | | Kalinor
A12CB01 | çinko sülfat | zinc sulfate | zinc_deficiency
  syrup | 15 mg/5 ml | Zinco
  syrup | 30 mg/5 ml | Zinco Fort
  capsule | 50 mg | Zinco
  capsule | 220 mg |
A12CC10 | magnezyum oksit | magnesium oxide | magnesium_deficiency
  effervescent | 365 mg | Magnorm
A16AA01 | levokarnitin | levocarnitine | carnitine_deficiency
  injection | 1 g/5 ml | Metacartin
  oral_solution | 2 g | Metacartin
A16AB02 | imigluseraz | imiglucerase | gaucher
  injection | 400 IU | Cerezyme
A16AB04 | agalsidaz beta | agalsidase beta | fabry
  injection | 35 mg | Fabrazyme
A16AX01 | alfa lipoik asit | thioctic acid | diabetic_neuropathy
  tablet | 600 mg | Thioctacid, Tiopati
  injection | 600 mg |
A16AX04 | nitisinon | nitisinone | tyrosinaemia
  capsule | 5 mg; 10 mg |
A16AX06 | miglustat | miglustat | gaucher
  capsule | 100 mg | Zavesca
A16AX07 | sapropterin | sapropterin | phenylketonuria
  tablet | 100 mg | Kuvan, Diterin
`;
