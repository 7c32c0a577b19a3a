// key | Turkish | English | other words that people search by. Model-labelled.
export default `
abdominal_cramps | Karın spazmı | Abdominal cramps | karın ağrısı, kolik
abdominal_infection | Karın içi enfeksiyon | Abdominal infection
absent_periods | Adet görememe (amenore) | Amenorrhoea
acne | Akne | Acne | sivilce
acromegaly | Akromegali | Acromegaly
actinic_keratosis | Aktinik keratoz | Actinic keratosis
adhd | Dikkat eksikliği ve hiperaktivite bozukluğu | Attention deficit hyperactivity disorder | DEHB, ADHD
adrenal_insufficiency | Böbrek üstü bezi yetmezliği | Adrenal insufficiency | Addison
af_stroke_prevention | Atriyal fibrilasyonda inmenin önlenmesi | Stroke prevention in atrial fibrillation | kan sulandırıcı
alcohol_dependence | Alkol bağımlılığı | Alcohol dependence
alcohol_withdrawal | Alkol yoksunluğu | Alcohol withdrawal
all | Akut lenfoblastik lösemi | Acute lymphoblastic leukaemia
als | Amiyotrofik lateral skleroz | Amyotrophic lateral sclerosis | ALS
alzheimers | Alzheimer hastalığı | Alzheimer's disease | demans, bunama
aml | Akut miyeloid lösemi | Acute myeloid leukaemia
amoebiasis | Amip enfeksiyonu | Amoebiasis
anaerobic_infection | Anaerop bakteri enfeksiyonu | Anaerobic infection
anaphylaxis | Anafilaksi | Anaphylaxis
angina | Anjina (kalp kaynaklı göğüs ağrısı) | Angina
ankylosing_spondylitis | Ankilozan spondilit | Ankylosing spondylitis
anxiety | Kaygı bozukluğu | Anxiety | anksiyete
aplastic_anaemia | Aplastik anemi | Aplastic anaemia
aspergillosis | Aspergilloz | Aspergillosis
asthma | Astım | Asthma | nefes darlığı
athletes_foot | Ayak mantarı | Athlete's foot
atrial_fibrillation | Atriyal fibrilasyon | Atrial fibrillation | ritim bozukluğu
autism_irritability | Otizmde huzursuzluk | Irritability in autism
b12_deficiency | B12 vitamini eksikliği | Vitamin B12 deficiency
bacterial_vaginosis | Bakteriyel vajinoz | Bacterial vaginosis
basal_cell_carcinoma | Bazal hücreli karsinom | Basal cell carcinoma
bedwetting | Gece altını ıslatma | Bedwetting | enürezis
benzodiazepine_overdose | Benzodiazepin etkisinin geri çevrilmesi | Reversal of benzodiazepine sedation
biliary_cholangitis | Primer biliyer kolanjit | Primary biliary cholangitis
bipolar | Bipolar bozukluk | Bipolar disorder | mani
bladder_cancer | Mesane kanseri | Bladder cancer
bleeding | Kanama | Bleeding
blocked_nose | Burun tıkanıklığı | Nasal congestion
bone_infection | Kemik enfeksiyonu | Bone infection | osteomiyelit
bone_metastases | Kemik metastazı | Bone metastases
bowel_cleansing | İşlem öncesi bağırsak temizliği | Bowel cleansing before a procedure
bph | İyi huylu prostat büyümesi | Benign prostatic hyperplasia
bradycardia | Yavaş kalp atımı (bradikardi) | Bradycardia
brain_oedema | Beyin ödemi | Cerebral oedema
brain_tumour | Beyin tümörü (gliom) | Brain tumour (glioma)
breast_cancer | Meme kanseri | Breast cancer
bronchitis | Bakteriyel bronşit | Bacterial bronchitis
brucellosis | Bruselloz | Brucellosis
bruising | Ezik ve morluk | Bruising
bulimia | Bulimia | Bulimia
burns | Yanık | Burns
bursitis | Bursit | Bursitis
calcium_deficiency | Kalsiyum eksikliği | Calcium deficiency
cardiac_arrest | Kalp durması | Cardiac arrest
cardiovascular_prevention | Kalp ve damar olaylarının önlenmesi | Prevention of cardiovascular events
carnitine_deficiency | Karnitin eksikliği | Carnitine deficiency
chemo_anaemia | Kemoterapiye bağlı anemi | Anaemia from chemotherapy
chemo_nausea | Kemoterapiye bağlı bulantı ve kusma | Nausea and vomiting from chemotherapy
chickenpox | Suçiçeği | Chickenpox
chlamydia | Klamidya enfeksiyonu | Chlamydia
cll | Kronik lenfositik lösemi | Chronic lymphocytic leukaemia
cml | Kronik miyeloid lösemi | Chronic myeloid leukaemia
cmv | Sitomegalovirüs enfeksiyonu | Cytomegalovirus infection | CMV
cold_sores | Uçuk | Cold sores
colorectal_cancer | Kalın bağırsak kanseri | Colorectal cancer | kolon kanseri
common_cold | Soğuk algınlığı belirtileri | Common cold symptoms | nezle, grip
constipation | Kabızlık | Constipation
contraception | Doğum kontrolü | Contraception
copd | KOAH | Chronic obstructive pulmonary disease | COPD
coronary_disease | Koroner arter hastalığı | Coronary artery disease
coronary_syndrome | Akut koroner sendrom | Acute coronary syndrome
crohns | Crohn hastalığı | Crohn's disease
cryptococcal_meningitis | Kriptokok menenjiti | Cryptococcal meningitis
cystic_fibrosis | Kistik fibrozis | Cystic fibrosis
dementia | Demans belirtileri | Dementia symptoms
depression | Depresyon | Depression
diabetes_1 | Tip 1 diyabet | Type 1 diabetes | şeker hastalığı, diyabet
diabetes_2 | Tip 2 diyabet | Type 2 diabetes | şeker hastalığı, diyabet, diabetes
diabetes_insipidus | Şekersiz diyabet | Diabetes insipidus
diabetic_nephropathy | Diyabete bağlı böbrek hastalığı | Diabetic nephropathy
diabetic_neuropathy | Diyabetik nöropati | Diabetic neuropathy
diabetic_retinopathy | Diyabetik retinopati | Diabetic retinopathy
diarrhoea | İshal | Diarrhoea | diarrhea
drug_movement_disorder | İlaca bağlı hareket bozukluğu | Drug-induced movement disorder
dry_cough | Kuru öksürük | Dry cough | öksürük
dry_eye | Göz kuruluğu | Dry eye
dry_skin | Cilt kuruluğu | Dry skin
duchenne | Duchenne kas distrofisi | Duchenne muscular dystrophy
dystonia | Distoni | Dystonia
ear_infection | Orta kulak iltihabı | Otitis media | otit, ear infection
eczema | Egzama | Eczema | dermatit
emergency_contraception | Acil doğum kontrolü | Emergency contraception | ertesi gün hapı
endocarditis | Endokardit | Endocarditis
endometrial_cancer | Rahim kanseri | Endometrial cancer
endometriosis | Endometriozis | Endometriosis | çikolata kisti
epilepsy | Epilepsi | Epilepsy | sara, nöbet
erectile_dysfunction | Sertleşme sorunu | Erectile dysfunction
essential_tremor | Esansiyel tremor | Essential tremor | titreme
eye_allergy | Alerjik konjonktivit | Allergic conjunctivitis | göz alerjisi
eye_infection | Bakteriyel göz enfeksiyonu | Bacterial eye infection | konjonktivit
eye_inflammation | Göz iltihabı | Eye inflammation
fabry | Fabry hastalığı | Fabry disease
febrile_neutropenia | Ateşli nötropeni | Febrile neutropenia
fever | Ateş | Fever | ateş düşürücü
fibromyalgia | Fibromiyalji | Fibromyalgia
flatulence | Gaz ve şişkinlik | Flatulence
fmf | Ailevi Akdeniz ateşi | Familial Mediterranean fever | FMF
folate_deficiency | Folik asit eksikliği | Folate deficiency
gallstones | Safra taşı | Gallstones
gastroparesis | Gastroparezi | Gastroparesis
gaucher | Gaucher hastalığı | Gaucher disease
general_anaesthesia | Genel anestezi | General anaesthesia
genital_herpes | Genital herpes | Genital herpes
genital_warts | Genital siğil | Genital warts
giardiasis | Giardiyaz | Giardiasis
gingivitis | Diş eti iltihabı | Gingivitis
gist | Gastrointestinal stromal tümör | Gastrointestinal stromal tumour
glaucoma | Glokom | Glaucoma | göz tansiyonu
goitre | Guatr | Goitre
gonorrhoea | Bel soğukluğu | Gonorrhoea
gout | Gut | Gout
growth_hormone_deficiency | Büyüme hormonu eksikliği | Growth hormone deficiency
h_pylori | Helicobacter pylori enfeksiyonu | Helicobacter pylori infection | helikobakter
haemophilia_a | Hemofili A | Haemophilia A
haemophilia_b | Hemofili B | Haemophilia B
haemorrhoids | Hemoroid | Haemorrhoids | basur
hair_loss | Erkek tipi saç dökülmesi | Pattern hair loss
hay_fever | Alerjik rinit | Allergic rhinitis | alerji, saman nezlesi, hay fever
head_neck_cancer | Baş ve boyun kanseri | Head and neck cancer
headache | Baş ağrısı | Headache
heart_attack | Kalp krizi ve sonrasında korunma | Myocardial infarction and its aftercare | heart attack
heart_failure | Kalp yetmezliği | Heart failure
heartburn | Mide yanması | Heartburn
heavy_periods | Aşırı adet kanaması | Heavy periods
hepatic_encephalopathy | Hepatik ensefalopati | Hepatic encephalopathy
hepatitis_b | Kronik hepatit B | Chronic hepatitis B
hepatitis_c | Kronik hepatit C | Chronic hepatitis C
hereditary_angioedema | Kalıtsal anjiyoödem | Hereditary angioedema
herpes_keratitis | Herpes keratiti | Herpes keratitis
high_calcium | Kansere bağlı kalsiyum yüksekliği | Hypercalcaemia of malignancy
high_cholesterol | Kolesterol yüksekliği | High cholesterol
high_phosphate | Fosfor yüksekliği | Hyperphosphataemia
high_potassium | Potasyum yüksekliği | Hyperkalaemia
high_prolactin | Prolaktin yüksekliği | Hyperprolactinaemia
high_triglycerides | Trigliserit yüksekliği | High triglycerides
high_uric_acid | Ürik asit yüksekliği | Hyperuricaemia
hirsutism | Aşırı kıllanma | Hirsutism
hiv | HIV enfeksiyonu | HIV infection
hives | Kurdeşen (ürtiker) | Urticaria | alerji, hives
hydatid_disease | Kist hidatik | Hydatid disease
hyperaldosteronism | Hiperaldosteronizm | Hyperaldosteronism
hypertension | Yüksek tansiyon (hipertansiyon) | Hypertension | tansiyon, blood pressure, high blood pressure
hyperthyroidism | Hipertiroidi | Hyperthyroidism | tiroid, zehirli guatr
hypoglycaemia | Ağır kan şekeri düşüklüğü | Severe hypoglycaemia | hipoglisemi
hypogonadism | Hipogonadizm | Hypogonadism
hypoparathyroidism | Hipoparatiroidi | Hypoparathyroidism
hypothyroidism | Hipotiroidi | Hypothyroidism | tiroid, Haşimato, Hashimoto
ibs | Huzursuz bağırsak sendromu | Irritable bowel syndrome | İBS, spastik kolon
immunodeficiency | Bağışıklık yetmezliği | Immunodeficiency
impetigo | İmpetigo | Impetigo
indigestion | Hazımsızlık | Indigestion
infantile_spasms | İnfantil spazm | Infantile spasms
infected_eczema | İltihaplı egzama | Infected eczema
infectious_diarrhoea | Bakteriyel ishal | Infectious diarrhoea
infertility | Kısırlık tedavisi | Infertility | tüp bebek
influenza | Grip (influenza) | Influenza | flu
insomnia | Uykusuzluk | Insomnia
interstitial_cystitis | İnterstisyel sistit | Interstitial cystitis
intestinal_worms | Bağırsak kurdu | Intestinal worms | parazit
invasive_candida | Yaygın kandida enfeksiyonu | Invasive candidiasis
iron_deficiency | Demir eksikliği anemisi | Iron deficiency anaemia | kansızlık
iron_overload | Demir yüklenmesi | Iron overload
ischaemic_stroke | İskemik inme | Ischaemic stroke | felç
itching | Kaşıntı | Itching
itp | İmmün trombositopeni | Immune thrombocytopenia | İTP
kidney_cancer | Böbrek kanseri | Kidney cancer
kidney_disease | Kronik böbrek hastalığı | Chronic kidney disease
labour_induction | Doğumun başlatılması | Induction of labour
leishmaniasis | Leishmaniasis | Leishmaniasis
liver_cancer | Karaciğer kanseri | Liver cancer
local_anaesthesia | Lokal anestezi | Local anaesthesia
low_albumin | Albümin düşüklüğü | Hypoalbuminaemia
low_blood_pressure | Düşük tansiyon (hipotansiyon) | Hypotension
low_potassium | Potasyum düşüklüğü | Hypokalaemia
low_sodium | Sodyum düşüklüğü | Hyponatraemia
lung_cancer | Akciğer kanseri | Lung cancer
lupus | Lupus | Lupus
lymphoma | Lenfoma | Lymphoma
macular_degeneration | Yaş tip sarı nokta hastalığı | Wet macular degeneration
macular_oedema | Makula ödemi | Macular oedema
magnesium_deficiency | Magnezyum eksikliği | Magnesium deficiency
malaria | Sıtma | Malaria
mds | Miyelodisplastik sendrom | Myelodysplastic syndrome
melanoma | Melanom | Melanoma
melasma | Cilt lekesi (melazma) | Melasma
menieres | Meniere hastalığı | Ménière's disease
meningitis | Bakteriyel menenjit | Bacterial meningitis
menopause | Menopoz belirtileri | Menopause symptoms
mesothelioma | Mezotelyoma | Mesothelioma
methotrexate_toxicity | Metotreksat zehirlenmesi | Methotrexate toxicity
migraine | Migren | Migraine
migraine_prevention | Migrenin önlenmesi | Migraine prevention
minor_wounds | Yüzeysel yara | Minor wounds
motion_sickness | Taşıt tutması | Motion sickness
mouth_inflammation | Ağız içi iltihabı | Mouth inflammation
mouth_ulcer | Aft | Mouth ulcer | ağız yarası
mrsa | Dirençli stafilokok enfeksiyonu | Resistant staphylococcal infection | MRSA
multiple_sclerosis | Multipl skleroz | Multiple sclerosis | MS
muscle_joint_pain | Kas ve eklem ağrısı | Muscle and joint pain | bel ağrısı
muscle_spasm | Kas spazmı | Muscle spasm | kas gevşetici
myasthenia | Miyastenia gravis | Myasthenia gravis
myelofibrosis | Miyelofibrozis | Myelofibrosis
myeloma | Multipl miyelom | Multiple myeloma
myoclonus | Kortikal miyoklonus | Cortical myoclonus
nail_fungus | Tırnak mantarı | Fungal nail infection
narcolepsy | Narkolepsi | Narcolepsy
nasal_polyps | Burun polibi | Nasal polyps
nausea | Bulantı ve kusma | Nausea and vomiting | mide bulantısı
nephrotic_syndrome | Nefrotik sendrom | Nephrotic syndrome
nerve_pain | Nöropatik ağrı | Neuropathic pain | sinir ağrısı
neural_tube_prevention | Gebelikte nöral tüp kusurlarının önlenmesi | Prevention of neural tube defects
neuroendocrine_tumour | Nöroendokrin tümör | Neuroendocrine tumour
neutropenia | Nötropeni | Neutropenia
obesity | Obezite | Obesity
ocd | Obsesif kompulsif bozukluk | Obsessive-compulsive disorder | OKB, takıntı
oedema | Ödem | Oedema | idrar söktürücü
opioid_dependence | Opioid bağımlılığı | Opioid dependence
oral_thrush | Pamukçuk | Oral thrush
organophosphate_poisoning | Organofosfat zehirlenmesi | Organophosphate poisoning
osteoarthritis | Kireçlenme (osteoartrit) | Osteoarthritis
osteomalacia | Osteomalazi | Osteomalacia
osteoporosis | Kemik erimesi (osteoporoz) | Osteoporosis
outer_ear_infection | Dış kulak iltihabı | Otitis externa
ovarian_cancer | Yumurtalık kanseri | Ovarian cancer
overactive_bladder | Aşırı aktif mesane | Overactive bladder | idrar kaçırma
pagets | Kemiğin Paget hastalığı | Paget's disease of bone
pain | Ağrı | Pain | ağrı kesici
pancreatic_cancer | Pankreas kanseri | Pancreatic cancer
pancreatic_insufficiency | Pankreas yetmezliği | Pancreatic insufficiency
panic_disorder | Panik bozukluk | Panic disorder | panik atak
parkinsons | Parkinson hastalığı | Parkinson's disease
parkinsons_dementia | Parkinson hastalığında demans | Dementia in Parkinson's disease
peptic_ulcer | Mide ve onikiparmak bağırsağı ülseri | Peptic ulcer | ülser, mide koruyucu
period_pain | Adet sancısı | Period pain | regl ağrısı
peripheral_artery_disease | Periferik arter hastalığı | Peripheral artery disease
pernicious_anaemia | Pernisiyöz anemi | Pernicious anaemia
phenylketonuria | Fenilketonüri | Phenylketonuria
pityriasis_versicolor | Samyeli (tinea versikolor) | Pityriasis versicolor
pneumocystis | Pnömosistis zatürresi | Pneumocystis pneumonia
pneumonia | Zatürre | Pneumonia | pnömoni
pnh | Paroksismal noktürnal hemoglobinüri | Paroxysmal nocturnal haemoglobinuria
polycythaemia | Polisitemia vera | Polycythaemia vera
postop_nausea | Ameliyat sonrası bulantı ve kusma | Postoperative nausea and vomiting
postpartum_bleeding | Doğum sonrası kanama | Postpartum haemorrhage
precocious_puberty | Erken ergenlik | Precocious puberty
premature_ejaculation | Erken boşalma | Premature ejaculation
productive_cough | Balgamlı öksürük | Productive cough | öksürük, balgam söktürücü
progesterone_deficiency | Progesteron yetersizliği | Progesterone deficiency
prostate_cancer | Prostat kanseri | Prostate cancer
prostatitis | Prostat iltihabı | Prostatitis
psoriasis | Sedef hastalığı | Psoriasis
psoriatic_arthritis | Sedef romatizması | Psoriatic arthritis | psöriatik artrit
ptsd | Travma sonrası stres bozukluğu | Post-traumatic stress disorder
pulmonary_embolism | Akciğer embolisi | Pulmonary embolism
pulmonary_fibrosis | İdiyopatik akciğer fibrozisi | Idiopathic pulmonary fibrosis
pulmonary_hypertension | Pulmoner hipertansiyon | Pulmonary hypertension
red_eye | Göz kızarıklığı | Red eye
reflux | Reflü | Gastro-oesophageal reflux
relaxant_reversal | Ameliyatta kas gevşemesinin geri çevrilmesi | Reversal of neuromuscular blockade
renal_anaemia | Böbrek hastalığına bağlı anemi | Anaemia in kidney disease
renal_bone_disease | Böbrek hastalığına bağlı kemik bozukluğu | Renal osteodystrophy
resistant_gram_negative | Dirençli gram negatif enfeksiyon | Resistant gram-negative infection
respiratory_infection | Bakteriyel solunum yolu enfeksiyonu | Bacterial respiratory infection
restless_legs | Huzursuz bacak sendromu | Restless legs syndrome
rh_prevention | Kan uyuşmazlığının önlenmesi | Prevention of Rh sensitisation
rheumatic_fever | Romatizmal ateşin önlenmesi | Prevention of rheumatic fever
rheumatoid_arthritis | Romatoid artrit | Rheumatoid arthritis | iltihaplı romatizma
rickets | Raşitizm | Rickets
rosacea | Gül hastalığı (rozasea) | Rosacea
rsv_prevention | RSV enfeksiyonunun önlenmesi | Prevention of respiratory syncytial virus infection
sarcoma | Sarkom | Sarcoma
scabies | Uyuz | Scabies
schizophrenia | Şizofreni | Schizophrenia
seborrhoeic_dermatitis | Seboreik dermatit | Seborrhoeic dermatitis | kepek
secondary_hyperparathyroidism | İkincil hiperparatiroidi | Secondary hyperparathyroidism
sedation | Sedasyon | Sedation
sepsis | Sepsis | Sepsis
severe_allergy | Ağır alerjik durumlar | Severe allergic conditions
severe_pain | Şiddetli ağrı | Severe pain
shingles | Zona | Shingles
shock | Şok | Shock
sickle_cell | Orak hücre hastalığı | Sickle cell disease
sinusitis | Bakteriyel sinüzit | Bacterial sinusitis
skin_antisepsis | Cilt ve yara antisepsisi | Skin antisepsis
skin_fungus | Cilt mantarı | Fungal skin infection | mantar
skin_infection | Bakteriyel cilt enfeksiyonu | Bacterial skin infection
sma | Spinal müsküler atrofi | Spinal muscular atrophy | SMA
smoking_cessation | Sigarayı bırakma | Smoking cessation
social_anxiety | Sosyal kaygı bozukluğu | Social anxiety disorder | sosyal fobi
sore_throat | Boğaz ağrısı | Sore throat
spasticity | Spastisite | Spasticity
sprain | Burkulma | Sprain
stomach_cancer | Mide kanseri | Stomach cancer
stroke_prevention | İnmenin önlenmesi | Stroke prevention | kan sulandırıcı
strongyloidiasis | Strongiloidiyaz | Strongyloidiasis
subarachnoid_haemorrhage | Subaraknoid kanama sonrası damar spazmı | Vasospasm after subarachnoid haemorrhage
superficial_phlebitis | Yüzeysel flebit | Superficial phlebitis
surgical_muscle_relaxation | Ameliyatta kas gevşetme | Muscle relaxation during surgery
surgical_prophylaxis | Ameliyatta enfeksiyonun önlenmesi | Prevention of surgical infection
svt | Supraventriküler taşikardi | Supraventricular tachycardia | çarpıntı
syphilis | Frengi | Syphilis | sifiliz
testicular_cancer | Testis kanseri | Testicular cancer
thrombocythaemia | Esansiyel trombositemi | Essential thrombocythaemia
thyroid_cancer | Tiroid kanseri | Thyroid cancer
tonsillitis | Bakteriyel bademcik ve boğaz iltihabı | Bacterial tonsillitis and pharyngitis | farenjit
toothache | Diş ağrısı | Toothache
tourettes | Tourette sendromu | Tourette's syndrome | tik
transplant_rejection | Organ reddinin önlenmesi | Prevention of transplant rejection | organ nakli
travellers_diarrhoea | Turist ishali | Traveller's diarrhoea
trichomoniasis | Trikomonas enfeksiyonu | Trichomoniasis
trigeminal_neuralgia | Trigeminal nevralji | Trigeminal neuralgia
tuberculosis | Verem (tüberküloz) | Tuberculosis
turner_syndrome | Turner sendromu | Turner syndrome
tyrosinaemia | Tirozinemi tip 1 | Tyrosinaemia type 1
ulcerative_colitis | Ülseratif kolit | Ulcerative colitis
uterine_bleeding | Düzensiz rahim kanaması | Abnormal uterine bleeding | adet düzensizliği
uti | İdrar yolu enfeksiyonu | Urinary tract infection | sistit
vaginal_atrophy | Vajinal atrofi | Vaginal atrophy
vaginal_thrush | Vajinal mantar | Vaginal thrush
variceal_bleeding | Yemek borusu varis kanaması | Bleeding oesophageal varices
vein_thrombosis | Derin ven trombozu | Deep vein thrombosis | pıhtı, kan sulandırıcı
venous_insufficiency | Toplardamar yetmezliği | Venous insufficiency | varis
ventricular_arrhythmia | Ventriküler aritmi | Ventricular arrhythmia | ritim bozukluğu
vertigo | Baş dönmesi (vertigo) | Vertigo
vitamin_b_deficiency | B vitamini eksikliği | Vitamin B deficiency
vitamin_c_deficiency | C vitamini eksikliği | Vitamin C deficiency
vitamin_d_deficiency | D vitamini eksikliği | Vitamin D deficiency
vitamin_e_deficiency | E vitamini eksikliği | Vitamin E deficiency
vitamin_k_deficiency | K vitamini eksikliği | Vitamin K deficiency
von_willebrand | Von Willebrand hastalığı | Von Willebrand disease
zinc_deficiency | Çinko eksikliği | Zinc deficiency
zollinger_ellison | Zollinger-Ellison sendromu | Zollinger-Ellison syndrome
`;
