// ATC group C. Model-labelled; the format is described in index.js.
export default `
C01AA05 | digoksin | digoxin | heart_failure atrial_fibrillation
  tablet | 0,25 mg |
  injection | 0,5 mg/2 ml |
  drops | 0,5 mg/ml |
C01BB01 | lidokain | lidocaine | ventricular_arrhythmia
  injection | %2 | Aritmal
  injection | %10 |
C01BC03 | propafenon | propafenone | atrial_fibrillation svt
  tablet | 150 mg; 300 mg | Rytmonorm
C01BD01 | amiodaron | amiodarone | ventricular_arrhythmia atrial_fibrillation
  tablet | 200 mg | Cordarone
  injection | 150 mg/3 ml | Amidovin, Cordalin
C01CA03 | noradrenalin | noradrenaline | low_blood_pressure shock
  injection | 4 mg/4 ml | Cardenor, Biemefrin
C01CA04 | dopamin | dopamine | shock
  injection | 200 mg/5 ml | Dopasel, Dopadren
C01CA07 | dobutamin | dobutamine | heart_failure
  injection | 250 mg/20 ml | Dobcard
C01CA24 | adrenalin | adrenaline | anaphylaxis cardiac_arrest
  injection | 0,25 mg/ml; 0,5 mg/ml; 1 mg/ml |
  injection | 0,15 mg/0,3 ml | Penepin Jr
  injection | 0,3 mg/0,3 ml | Penepin
C01CE02 | milrinon | milrinone | heart_failure
  injection | 10 mg/10 ml | Milricor
C01CX08 | levosimendan | levosimendan | heart_failure
  injection | 2,5 mg/ml |
C01DA02 | gliseril trinitrat | glyceryl trinitrate | angina
  injection | 10 mg/10 ml | Perlinganit
  mouth_spray | 0,4 mg | Nitrolingual
C01DA08 | izosorbid dinitrat | isosorbide dinitrate | angina
  sublingual | 5 mg | Isordil
  tablet | 10 mg | Isordil
C01DA14 | izosorbid mononitrat | isosorbide mononitrate | angina
  tablet | 20 mg; 40 mg | Monoket, Isorat
  slow_tablet | 60 mg | Monodur
  slow_capsule | 50 mg | Monoket Long
C01EB10 | adenozin | adenosine | svt
  injection | 50 mg/10 ml | Adozin
C01EB15 | trimetazidin | trimetazidine | angina
  tablet | 20 mg | Vastarel
  slow_tablet | 35 mg | Vastarel MR, Triplus MR
  slow_capsule | 80 mg | Vastarel MR
C01EB17 | ivabradin | ivabradine | angina heart_failure
  tablet | 5 mg; 7,5 mg | Coralan
C01EB18 | ranolazin | ranolazine | angina
  slow_tablet | 375 mg; 500 mg; 750 mg | Latixa, Razina
C02AB01 | metildopa | methyldopa | hypertension
  tablet | 250 mg | Alfamet
C02AC06 | rilmenidin | rilmenidine | hypertension
  tablet | 1 mg | Hyperium
C02CA04 | doksazosin | doxazosin | hypertension bph
  tablet | 2 mg; 4 mg | Cardura, Kardozin
  slow_tablet | 4 mg; 8 mg | Cardura XL
C02KX01 | bosentan | bosentan | pulmonary_hypertension
  tablet | 62,5 mg; 125 mg | Tracleer, Diamond
C02KX02 | ambrisentan | ambrisentan | pulmonary_hypertension
  tablet | 5 mg; 10 mg | Volibris
C02KX04 | masitentan | macitentan | pulmonary_hypertension
  tablet | 10 mg | Opsumit, Masipah
C02KX05 | riosiguat | riociguat | pulmonary_hypertension
  tablet | 0,5 mg; 1 mg; 1,5 mg; 2 mg; 2,5 mg | Adempas
C03BA11 | indapamid | indapamide | hypertension
  tablet | 2,5 mg | Fludin, Flupamid, Indurin
  slow_tablet | 1,5 mg | Fludex SR, Flubest SR
C03CA01 | furosemid | furosemide | oedema heart_failure hypertension
  tablet | 40 mg | Lasix, Desal, Lizik
  injection | 20 mg/2 ml | Lasix, Furomid, Furoject
C03DA01 | spironolakton | spironolactone | heart_failure oedema hypertension hyperaldosteronism
  tablet | 25 mg; 100 mg | Aldactone
C03DA04 | eplerenon | eplerenone | heart_failure
  tablet | 25 mg | Inspra, Epleday
C03DA05 | finerenon | finerenone | kidney_disease
  tablet | 10 mg; 20 mg | Kerendia
C03EA01 | spironolakton + hidroklorotiyazid | spironolactone + hydrochlorothiazide | hypertension oedema
  tablet | 25 mg; 50 mg | Aldactazide
C03XA01 | tolvaptan | tolvaptan | low_sodium
  tablet | 15 mg | Samsca
  tablet | 30 mg |
C04AD03 | pentoksifilin | pentoxifylline | peripheral_artery_disease
  slow_tablet | 400 mg | Trentilin
  slow_tablet | 600 mg | Trental
C05AD01 | tribenosid + lidokain | tribenoside + lidocaine | haemorrhoids
  cream | | Procto-Glyvenol
  suppository | | Procto-Glyvenol
C05BA01 | mukopolisakkarit polisülfat | heparinoid | bruising superficial_phlebitis
  gel | | Hirudoid Forte
C05BX01 | kalsiyum dobesilat | calcium dobesilate | venous_insufficiency diabetic_retinopathy
  capsule | 500 mg | Doxium, Modet
  tablet | 1000 mg | Doxium, Modet
C05CA53 | diosmin + hesperidin | diosmin + hesperidin | venous_insufficiency haemorrhoids
  tablet | 500 mg | Daflon
C05CA54 | okserutin | oxerutins | venous_insufficiency
  tablet | 500 mg | Venoruton Forte
C07AA05 | propranolol | propranolol | hypertension angina migraine_prevention essential_tremor
  tablet | 40 mg | Dideral
C07AA07 | sotalol | sotalol | ventricular_arrhythmia atrial_fibrillation
  tablet | 80 mg | Darob
C07AB02 | metoprolol | metoprolol | hypertension angina heart_failure heart_attack
  slow_tablet | 25 mg; 50 mg; 100 mg | Beloc Zok, Saneloc, Betablok
  tablet | 50 mg; 100 mg | Problok
  injection | 5 mg/5 ml |
C07AB03 | atenolol | atenolol | hypertension angina heart_attack
  tablet | 50 mg; 100 mg | Tensinor
C07AB07 | bisoprolol | bisoprolol | hypertension angina heart_failure
  tablet | 2,5 mg | Kardoritm
  tablet | 5 mg | Concor, Rizoprol, Kardoritm
  tablet | 10 mg | Concor, Kardoritm
C07AB09 | esmolol | esmolol | svt
  injection | 10 mg/ml | Esmobloc
C07AB12 | nebivolol | nebivolol | hypertension heart_failure
  tablet | 5 mg | Vasoxen, Nexivol, Bloxer, Nevimol
  tablet | 10 mg | Vasoxen, Nexivol, Nevimol
C07AG02 | karvedilol | carvedilol | hypertension heart_failure angina
  tablet | 3,125 mg | Dilatrend, Arlec
  tablet | 6,25 mg; 12,5 mg; 25 mg | Dilatrend, Arlec, Coronis, Calbicor
C07BB12 | nebivolol + hidroklorotiyazid | nebivolol + hydrochlorothiazide | hypertension
  tablet | 5/12,5 mg; 5/25 mg | Vasoxen Plus
C08CA01 | amlodipin | amlodipine | hypertension angina
  tablet | 5 mg; 10 mg | Norvasc, Vazkor, Amlodis, Nipidol, Amlokard, Norlopin, Normopres, Vasocard
C08CA02 | felodipin | felodipine | hypertension angina
  slow_tablet | 2,5 mg; 5 mg | Plendil
C08CA05 | nifedipin | nifedipine | hypertension angina
  slow_tablet | 30 mg | Adalat Crono
  capsule | 10 mg | Nidicard
C08CA06 | nimodipin | nimodipine | subarachnoid_haemorrhage
  tablet | 30 mg | Nimotop
  injection | | Nimotop
C08CA09 | lasidipin | lacidipine | hypertension
  tablet | 4 mg | Lacipil
C08CA13 | lerkanidipin | lercanidipine | hypertension
  tablet | 10 mg; 20 mg | Lercadip
C08CA15 | benidipin | benidipine | hypertension angina
  tablet | 4 mg; 8 mg | Benipin, Benitide
C08DA01 | verapamil | verapamil | hypertension angina svt
  tablet | 40 mg; 80 mg | Isoptin
  slow_tablet | 120 mg | Isoptin KKH
  slow_tablet | 240 mg | Isoptin SR
C08DB01 | diltiazem | diltiazem | hypertension angina
  tablet | 30 mg; 60 mg | Diltizem
  slow_tablet | 90 mg; 120 mg | Diltizem SR
  injection | 25 mg | Diltizem
C09AA01 | kaptopril | captopril | hypertension heart_failure diabetic_nephropathy
  tablet | 25 mg | Kapril, Kaptoril
  tablet | 50 mg | Kaptoril
C09AA02 | enalapril | enalapril | hypertension heart_failure
  tablet | 5 mg; 10 mg | Enapril
C09AA03 | lisinopril | lisinopril | hypertension heart_failure heart_attack
  tablet | 5 mg; 10 mg; 20 mg | Rilace, Sinopryl
C09AA04 | perindopril | perindopril | hypertension heart_failure coronary_disease
  tablet | 5 mg; 10 mg | Coversyl
C09AA05 | ramipril | ramipril | hypertension heart_failure heart_attack
  tablet | 2,5 mg; 5 mg | Delix, Race
  tablet | 10 mg | Delix Protect, Race
C09AA08 | silazapril | cilazapril | hypertension
  tablet | 1 mg; 2,5 mg; 5 mg | Inhibace
C09AA09 | fosinopril | fosinopril | hypertension heart_failure
  tablet | 10 mg; 20 mg | Monopril
C09AA10 | trandolapril | trandolapril | hypertension
  capsule | 0,5 mg; 2 mg; 4 mg | Gopten
C09AA15 | zofenopril | zofenopril | hypertension heart_attack
  tablet | 15 mg; 30 mg | Zoprotec
C09BA02 | enalapril + hidroklorotiyazid | enalapril + hydrochlorothiazide | hypertension
  tablet | | Konveril Plus
C09BA03 | lisinopril + hidroklorotiyazid | lisinopril + hydrochlorothiazide | hypertension
  tablet | | Sinoretik, Sinoretik Fort
C09BA04 | perindopril + indapamid | perindopril + indapamide | hypertension
  tablet | 4/1,25 mg; 5/1,25 mg; 10/2,5 mg | Coversyl Plus
C09BA05 | ramipril + hidroklorotiyazid | ramipril + hydrochlorothiazide | hypertension
  tablet | 2,5/12,5 mg; 5/25 mg | Race Plus
  tablet | 10/12,5 mg; 10/25 mg | Delix Plus
C09BA08 | silazapril + hidroklorotiyazid | cilazapril + hydrochlorothiazide | hypertension
  tablet | 5/12,5 mg | Inhibace Plus
C09BA09 | fosinopril + hidroklorotiyazid | fosinopril + hydrochlorothiazide | hypertension
  tablet | 10/12,5 mg; 20/12,5 mg | Monopril Plus
C09BA15 | zofenopril + hidroklorotiyazid | zofenopril + hydrochlorothiazide | hypertension
  tablet | 30/12,5 mg | Zoprotec Plus
C09BB02 | enalapril + lerkanidipin | enalapril + lercanidipine | hypertension
  tablet | 20/10 mg; 20/20 mg | Zanipress
C09BB04 | perindopril + amlodipin | perindopril + amlodipine | hypertension coronary_disease
  tablet | 5/5 mg; 5/10 mg; 10/5 mg; 10/10 mg | Coveram
  tablet | 4/5 mg; 4/10 mg; 8/5 mg; 8/10 mg |
C09BB06 | enalapril + nitrendipin | enalapril + nitrendipine | hypertension
  tablet | 10/20 mg | Enit
C09BB10 | verapamil + trandolapril | verapamil + trandolapril | hypertension
  slow_tablet | 180/2 mg | Tarka
  slow_tablet | 240/4 mg | Tarka Forte
C09BX01 | perindopril + indapamid + amlodipin | perindopril + indapamide + amlodipine | hypertension
  tablet | 5/1,25/5 mg; 5/1,25/10 mg; 10/2,5/5 mg; 10/2,5/10 mg | Triplixam
C09BX02 | bisoprolol + perindopril | bisoprolol + perindopril | hypertension coronary_disease
  tablet | 5/5 mg |
C09CA01 | losartan | losartan | hypertension diabetic_nephropathy
  tablet | 50 mg; 100 mg | Cozaar, Eklips, Sarilen
C09CA03 | valsartan | valsartan | hypertension heart_failure heart_attack
  tablet | 80 mg; 160 mg; 320 mg | Diovan, Cardopan
C09CA04 | irbesartan | irbesartan | hypertension diabetic_nephropathy
  tablet | 150 mg; 300 mg | Karvea, Irda, Arbesta, Irbecor
C09CA06 | kandesartan | candesartan | hypertension heart_failure
  tablet | 8 mg; 16 mg | Atacand, Ayra, Cantab, Tensart, Candexil, Candecard
  tablet | 32 mg | Cantab, Tensart, Candexil
C09CA07 | telmisartan | telmisartan | hypertension
  tablet | 80 mg | Micardis, Telvis
C09CA08 | olmesartan | olmesartan | hypertension
  tablet | 10 mg; 40 mg | Olmetec, Hipersar
  tablet | 20 mg | Olmetec, Hipersar, Olmysar
C09DA01 | losartan + hidroklorotiyazid | losartan + hydrochlorothiazide | hypertension
  tablet | 50/12,5 mg | Hyzaar, Eklips Plus, Sarilen Plus, Sarvastan
  tablet | 100/12,5 mg | Hyzaar, Sarilen Plus
  tablet | 100/25 mg | Hyzaar Forte, Sarilen Plus
C09DA02 | eprosartan + hidroklorotiyazid | eprosartan + hydrochlorothiazide | hypertension
  tablet | 600/12,5 mg | Teveten Plus
C09DA03 | valsartan + hidroklorotiyazid | valsartan + hydrochlorothiazide | hypertension
  tablet | 80/12,5 mg; 160/25 mg; 320/25 mg | Co-Diovan, Cardopan Plus
  tablet | 160/12,5 mg; 320/12,5 mg | Co-Diovan, Cardopan Plus, Valcor Plus
C09DA04 | irbesartan + hidroklorotiyazid | irbesartan + hydrochlorothiazide | hypertension
  tablet | 150/12,5 mg; 300/12,5 mg | Karvezide, Co-Irda, Arbesta Plus, Irbecor Plus
  tablet | 300/25 mg | Karvezide, Co-Irda, Arbesta Plus
C09DA06 | kandesartan + hidroklorotiyazid | candesartan + hydrochlorothiazide | hypertension
  tablet | 16/12,5 mg | Atacand Plus, Ayra Plus, Cantab Plus, Tensart Plus, Candexil Plus, Candecard Plus
  tablet | 32/12,5 mg | Cantab Plus, Tensart Plus, Candexil Plus
C09DA07 | telmisartan + hidroklorotiyazid | telmisartan + hydrochlorothiazide | hypertension
  tablet | 80/12,5 mg | Micardis Plus, Telvis Plus
  tablet | 80/25 mg | Telvis Plus
C09DA08 | olmesartan + hidroklorotiyazid | olmesartan + hydrochlorothiazide | hypertension
  tablet | 20/12,5 mg | Olmetec Plus, Hipersar Plus, Olmeday Plus, Olmysar Plus
  tablet | 20/25 mg; 40/12,5 mg; 40/25 mg | Olmetec Plus, Hipersar Plus
C09DB01 | amlodipin + valsartan | amlodipine + valsartan | hypertension
  tablet | 5/160 mg; 10/160 mg | Exforge, Cardofix, Combisar, Valcodin
C09DB02 | olmesartan + amlodipin | olmesartan + amlodipine | hypertension
  tablet | 20/5 mg; 40/5 mg; 40/10 mg | Sevikar, Excaliba
C09DB04 | telmisartan + amlodipin | telmisartan + amlodipine | hypertension
  tablet | 80/5 mg; 80/10 mg | Telmodip
C09DB05 | irbesartan + amlodipin | irbesartan + amlodipine | hypertension
  tablet | 150/5 mg; 150/10 mg; 300/5 mg; 300/10 mg | Irdapin
C09DB07 | kandesartan + amlodipin | candesartan + amlodipine | hypertension
  tablet | 16/5 mg; 16/10 mg | Tansifa
C09DX01 | amlodipin + valsartan + hidroklorotiyazid | amlodipine + valsartan + hydrochlorothiazide | hypertension
  tablet | 5/160/12,5 mg; 10/160/12,5 mg; 5/160/25 mg; 10/160/25 mg | Cardofix Plus
C09DX03 | olmesartan + amlodipin + hidroklorotiyazid | olmesartan + amlodipine + hydrochlorothiazide | hypertension
  tablet | 20/5/12,5 mg; 40/5/12,5 mg; 40/10/12,5 mg; 40/5/25 mg; 40/10/25 mg | Excaliba Plus
C09DX04 | sakubitril + valsartan | sacubitril + valsartan | heart_failure
  tablet | 24/26 mg; 49/51 mg; 97/103 mg | Oneptus
C09DX07 | irbesartan + amlodipin + hidroklorotiyazid | irbesartan + amlodipine + hydrochlorothiazide | hypertension
  tablet | 150/5/12,5 mg; 150/10/12,5 mg; 300/5/12,5 mg; 300/10/12,5 mg | Irdapin Plus
C10AA03 | pravastatin | pravastatin | high_cholesterol cardiovascular_prevention
  tablet | 10 mg; 20 mg; 40 mg | Pravachol
C10AA05 | atorvastatin | atorvastatin | high_cholesterol cardiovascular_prevention
  tablet | 10 mg; 20 mg | Lipitor, Ator, Tarden, Cholvast, Alvastin, Ateroz, Colastin-L, Divator
  tablet | 40 mg | Lipitor, Ator, Tarden, Cholvast, Alvastin, Ateroz, Colastin-L
  tablet | 80 mg | Lipitor, Ator, Tarden, Alvastin, Colastin-L
C10AA07 | rosuvastatin | rosuvastatin | high_cholesterol cardiovascular_prevention
  tablet | 5 mg | Colnar, Ultrox
  tablet | 10 mg | Crestor, Colnar, Rosucor, Ultrox, Rosuvas, Livercol, Rosufix, Stage
  tablet | 20 mg | Crestor, Colnar, Ultrox, Rosuvas, Livercol, Stage
  tablet | 40 mg | Colnar, Ultrox, Livercol
C10AA08 | pitavastatin | pitavastatin | high_cholesterol
  tablet | 1 mg | Alipza
  tablet | 2 mg; 4 mg | Alipza, Pratin
C10AB04 | gemfibrozil | gemfibrozil | high_triglycerides
  tablet | 600 mg | Lopid
C10AB05 | fenofibrat | fenofibrate | high_triglycerides high_cholesterol
  capsule | 267 mg | Lipanthyl, Fenogal
  slow_capsule | 250 mg | Lipofen SR
  tablet | 160 mg | Lipanthyl
C10AX09 | ezetimib | ezetimibe | high_cholesterol
  tablet | 10 mg | Ezetrol, Ezetec
C10AX13 | evolokumab | evolocumab | high_cholesterol
  injection | 140 mg | Repatha
C10BA05 | ezetimib + atorvastatin | ezetimibe + atorvastatin | high_cholesterol
  tablet | 10/10 mg; 10/20 mg; 10/40 mg | Ezetec Plus
C10BA06 | ezetimib + rosuvastatin | ezetimibe + rosuvastatin | high_cholesterol
  tablet | 10/5 mg; 10/10 mg; 10/20 mg; 10/40 mg | Ezeros
C10BX03 | amlodipin + atorvastatin | amlodipine + atorvastatin | hypertension high_cholesterol
  tablet | 5/10 mg; 5/20 mg; 10/10 mg; 10/20 mg | Caduet
`;
