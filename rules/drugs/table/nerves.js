// ATC group N. Model-labelled; the format is described in index.js.
export default `
N01AF03 | tiyopental | thiopental | general_anaesthesia
  injection | 0,5 g; 1 g | Pental
N01AH01 | fentanil | fentanyl | general_anaesthesia severe_pain
  injection | 0,5 mg/10 ml | Talinat
N01AH06 | remifentanil | remifentanil | general_anaesthesia
  injection | 2 mg; 5 mg | Rentanil
N01AX03 | ketamin | ketamine | general_anaesthesia
  injection | 500 mg | Ketalar
N01AX10 | propofol | propofol | general_anaesthesia sedation
  injection | %1 |
N01BB01 | bupivakain | bupivacaine | local_anaesthesia
  injection | %0,5 | Marcaine, Buvasin
N01BB02 | lidokain | lidocaine | local_anaesthesia
  injection | %2 | Jetokain Simplex
  skin_spray | %10 | Vemcaine
N01BB04 | prilokain | prilocaine | local_anaesthesia
  injection | %2 | Priloc, Citanest
N01BB20 | lidokain + prilokain | lidocaine + prilocaine | local_anaesthesia
  cream | %5 | Emla
N02AA01 | morfin | morphine | severe_pain
  injection | 10 mg |
  tablet | 15 mg; 30 mg | Morfia
N02AA05 | oksikodon | oxycodone | severe_pain
  capsule | 5 mg; 10 mg; 20 mg | Oxopane
N02AB02 | petidin | pethidine | severe_pain
  injection | 100 mg/2 ml |
N02AB03 | fentanil | fentanyl | severe_pain
  patch | 12 mcg; 25 mcg; 50 mcg; 75 mcg; 100 mcg | Durogesic
N02AJ06 | parasetamol + kodein + kafein | paracetamol + codeine + caffeine | pain
  tablet | | Geralgine-K
N02AJ13 | tramadol + parasetamol | tramadol + paracetamol | pain
  tablet | | Zaldiar
N02AX02 | tramadol | tramadol | severe_pain
  capsule | 50 mg | Contramal
  slow_tablet | 100 mg | Contramal Retard
  injection | 100 mg/2 ml | Contramal, Tramosel, Tradolex, Ultramex
  drops | 100 mg/ml | Contramal
N02BA01 | asetilsalisilik asit | acetylsalicylic acid | pain fever headache
  tablet | 500 mg | Aspirin
N02BB02 | metamizol | metamizole | pain fever
  tablet | 500 mg | Novalgin
  injection | 1 g/2 ml | Andolor
  injection | | Novalgin
  syrup | | Novalgin
N02BE01 | parasetamol | paracetamol | pain fever headache toothache
  tablet | 500 mg | Parol, Minoset, Tylol, Tamol, Panadol, Pirofen, Parcetol
  suspension | 120 mg/5 ml | Parol, Calpol, Tylol, Pirofen
  suspension | 250 mg/5 ml | Parol Plus, Tylol 6 Plus, Pirofen
  syrup | 120 mg/5 ml | A-Per, Parcetol
  syrup | | Calpol 6 Plus
  injection | 10 mg/ml | Parol, Paracerol
  injection | | Partemol
  suppository | 120 mg | Paranox
N02BE51 | parasetamol + kafein | paracetamol + caffeine | pain headache
  tablet | 500/30 mg | Vermidon, Geralgine
  tablet | 500/65 mg | Panadol Extra
  tablet | | Parol Plus
N02BE51 | parasetamol + propifenazon + kafein | paracetamol + propyphenazone + caffeine | pain headache
  tablet | | Minoset Plus
N02BE51 | parasetamol + klorfeniramin + dekonjestan | paracetamol + chlorphenamine + decongestant | common_cold
  tablet | | A-Ferin Forte, Theraflu Forte
  sachet | | Tylol Hot
N02BF01 | gabapentin | gabapentin | epilepsy nerve_pain
  capsule | 100 mg; 300 mg; 400 mg | Neurontin, Gabaset
  tablet | 600 mg; 800 mg | Neurontin, Gabaset, Neruda, Nepitin
N02BF02 | pregabalin | pregabalin | nerve_pain epilepsy anxiety fibromyalgia
  capsule | 25 mg | Lyrica, Regapen, Symra, Alyse
  capsule | 75 mg | Lyrica, Regapen, Symra, Alyse, Prelica
  capsule | 150 mg; 300 mg | Lyrica, Regapen, Symra, Alyse, Galara
  capsule | 225 mg | Lyrica, Symra
N02CA52 | ergotamin + kafein (kombinasyon) | ergotamine + caffeine (combination) | migraine
  tablet | | Avmigran, Cafergot, Ergafein
N02CC01 | sumatriptan | sumatriptan | migraine
  tablet | 50 mg; 100 mg | Imigran
  injection | 6 mg | Imigran
N02CC06 | eletriptan | eletriptan | migraine
  tablet | 40 mg | Relpax
N02CC07 | frovatriptan | frovatriptan | migraine
  tablet | 2,5 mg | Migrex
N02CD02 | galkanezumab | galcanezumab | migraine_prevention
  injection | 120 mg | Emgality
N03AA02 | fenobarbital | phenobarbital | epilepsy
  tablet | 15 mg | Luminaletten
  tablet | | Luminal
N03AA03 | primidon | primidone | epilepsy essential_tremor
  tablet | 250 mg | Mysoline
N03AB02 | fenitoin | phenytoin | epilepsy
  capsule | 100 mg | Epanutin
  tablet | 100 mg | Epdantoin
  injection | 250 mg/5 ml | Epitoin
N03AE01 | klonazepam | clonazepam | epilepsy panic_disorder
  tablet | 2 mg |
  drops | 2,5 mg/ml | Rivotril
N03AF01 | karbamazepin | carbamazepine | epilepsy trigeminal_neuralgia bipolar
  tablet | 200 mg | Tegretol, Karazepin
  tablet | 400 mg | Karazepin
  slow_tablet | 200 mg; 400 mg | Tegretol CR
  syrup | %2 | Tegretol
N03AF02 | okskarbazepin | oxcarbazepine | epilepsy
  suspension | 60 mg/ml | Trileptal
N03AG01 | valproat | valproate | epilepsy bipolar
  slow_tablet | 300 mg | Depalex XR
  slow_tablet | 500 mg | Depakin Chrono, Depalex XR
  oral_solution | 200 mg/ml | Depakin
  syrup | 50 mg/ml | Convulex
  syrup | | Depakin
  injection | 400 mg |
N03AG04 | vigabatrin | vigabatrin | epilepsy infantile_spasms
  tablet | 500 mg | Sabril
N03AX09 | lamotrijin | lamotrigine | epilepsy bipolar
  chewable | 5 mg | Lamictal DC
  chewable | 25 mg; 50 mg; 100 mg; 200 mg | Lamictal DC, Pinral
N03AX11 | topiramat | topiramate | epilepsy migraine_prevention
  tablet | 25 mg; 50 mg; 100 mg | Topamax, Xamate
  tablet | 200 mg | Topamax
N03AX14 | levetirasetam | levetiracetam | epilepsy
  tablet | 250 mg; 500 mg; 1000 mg | Keppra, Epixx, Epitam, Lev-End, Levemax
  tablet | 750 mg | Epixx, Lev-End
  oral_solution | 100 mg/ml | Keppra, Epixx, Lev-End
  injection | 500 mg/5 ml | Levetam
  slow_tablet | 500 mg | Epixx XR, Epitam, Levemax
  slow_tablet | 750 mg | Epixx XR, Epitam
N03AX15 | zonisamid | zonisamide | epilepsy
  capsule | 100 mg | Excegran
N03AX18 | lakozamid | lacosamide | epilepsy
  tablet | 50 mg; 100 mg; 150 mg; 200 mg | Benvida, Elepsi
  injection | 10 mg/ml | Benvida
N04AA02 | biperiden | biperiden | parkinsons drug_movement_disorder
  tablet | 2 mg | Akineton
  injection | 5 mg | Akineton
N04AA11 | bornaprin | bornaprine | parkinsons
  tablet | 4 mg | Sormodren
N04BA02 | levodopa + benserazid | levodopa + benserazide | parkinsons
  tablet | 125 mg | Madopar
  slow_capsule | 125 mg | Madopar HBS
N04BA03 | levodopa + karbidopa + entakapon | levodopa + carbidopa + entacapone | parkinsons
  tablet | 50/12,5/200 mg; 75/18,75/200 mg; 100/25/200 mg; 125/31,25/200 mg; 150/37,5/200 mg; 200/50/200 mg | Dopalevo, Antipar
N04BB01 | amantadin | amantadine | parkinsons
  tablet | 100 mg | PK-Merz
  injection | | PK-Merz
N04BC04 | ropinirol | ropinirole | parkinsons restless_legs
  slow_tablet | 2 mg; 4 mg; 8 mg | Requip XL
N04BC05 | pramipeksol | pramipexole | parkinsons restless_legs
  tablet | 0,25 mg; 1 mg | Pexola, Parkyn, Ramipex
  slow_tablet | 0,375 mg; 0,75 mg; 1,5 mg; 3 mg; 4,5 mg | Pexola ER, Parkyn
N04BC07 | apomorfin | apomorphine | parkinsons
  injection | 20 mg/2 ml; 50 mg/5 ml | Epamor
N04BC08 | piribedil | piribedil | parkinsons
  slow_tablet | 50 mg | Trivastal
N04BD02 | rasajilin | rasagiline | parkinsons
  tablet | 1 mg | Azilect, Rasalas, Etkinia
N05AA01 | klorpromazin | chlorpromazine | schizophrenia
  tablet | 100 mg | Largactil
  injection | 25 mg | Largactil
N05AB06 | trifluoperazin | trifluoperazine | schizophrenia
  tablet | 1 mg; 2 mg; 5 mg | Stilizan
N05AD01 | haloperidol | haloperidol | schizophrenia tourettes
  tablet | 5 mg; 10 mg; 20 mg | Norodol
  drops | 2 mg/ml | Norodol
  injection | 5 mg; 10 mg; 50 mg | Norodol
N05AE04 | ziprasidon | ziprasidone | schizophrenia bipolar
  capsule | 20 mg; 40 mg; 60 mg; 80 mg | Zeldox
N05AE05 | lurasidon | lurasidone | schizophrenia bipolar
  tablet | 20 mg; 40 mg; 80 mg |
N05AF01 | flupentiksol | flupentixol | schizophrenia
  tablet | 3 mg | Fluanxol
  injection | 20 mg | Fluanxol
N05AF05 | zuklopentiksol | zuclopenthixol | schizophrenia
  tablet | 2 mg | Clopixol
  injection | 50 mg; 200 mg | Clopixol
  drops | 20 mg/ml | Clopixol
N05AH02 | klozapin | clozapine | schizophrenia
  tablet | 25 mg; 100 mg | Clonex
N05AH03 | olanzapin | olanzapine | schizophrenia bipolar
  tablet | 2,5 mg | Rexapin, Ozaprin, Olfrex, Zyzapin
  tablet | 5 mg | Zyprexa, Rexapin, Ozaprin, Oferta, Olfrex, Zyzapin, Olnegis
  tablet | 7,5 mg | Oferta, Zyzapin, Olnegis
  tablet | 10 mg | Zyprexa, Rexapin, Ozaprin, Oferta, Ollafax, Olfrex, Zyzapin, Olnegis
  tablet | 15 mg | Rexapin, Olfrex, Zyzapin
  tablet | 20 mg | Rexapin, Ozaprin, Olfrex, Zyzapin, Olnegis
  melting_tablet | 5 mg; 10 mg; 15 mg; 20 mg | Zyprexa Velotab, Rexapin Easytab, Olaxinn, Olfrex, Ozaprin Rapid
N05AH04 | ketiapin | quetiapine | schizophrenia bipolar depression
  tablet | 25 mg; 100 mg; 200 mg | Seroquel, Cedrina, Ketya, Gyrex, Quet, Ketilept, Ankep, Serex
  tablet | 50 mg | Cedrina, Gyrex, Ankep, Serex
  tablet | 150 mg | Cedrina, Quet, Ketilept
  tablet | 300 mg | Seroquel, Cedrina, Ketya, Gyrex, Quet, Ketilept, Ankep, Serex, Sequa
  tablet | 400 mg | Cedrina, Gyrex, Quet, Ankep
  slow_tablet | 50 mg; 150 mg; 200 mg | Ketya XR, Quet XR, Keday XR
  slow_tablet | 300 mg; 400 mg | Ketya XR, Keday XR
N05AL01 | sülpirid | sulpiride | schizophrenia
  capsule | 50 mg | Sülpir, Meresa
  tablet | 200 mg | Meresa
N05AL05 | amisülprid | amisulpride | schizophrenia
  tablet | 200 mg; 400 mg | Solian
N05AN01 | lityum | lithium | bipolar
  capsule | 300 mg | Lithuril
N05AX08 | risperidon | risperidone | schizophrenia bipolar autism_irritability
  tablet | 0,5 mg |
  tablet | 1 mg; 2 mg; 3 mg; 4 mg | Risperdal, Rixper, Ricus, Rileptid
  oral_solution | 1 mg/ml | Risperdal, Ricus
  injection | 25 mg; 37,5 mg; 50 mg | Risperdal Consta
N05AX12 | aripiprazol | aripiprazole | schizophrenia bipolar autism_irritability
  tablet | 2 mg | Aripa
  tablet | 5 mg; 10 mg; 15 mg; 30 mg | Abilify, Abizol, Ignis, Aripa
  tablet | 20 mg | Abizol, Aripa
  oral_solution | 1 mg/ml | Abilify, Abizol, Ignis, Aripa
  injection | 400 mg | Abilify Maintena
  melting_tablet | 10 mg | Abizol, Ripazol
  melting_tablet | 15 mg | Abizol
N05AX13 | paliperidon | paliperidone | schizophrenia
  slow_tablet | 3 mg; 6 mg; 9 mg | Invega
  injection | 50 mg; 75 mg; 100 mg; 150 mg | Xeplion
  injection | 175 mg; 263 mg; 350 mg; 525 mg | Trevicta
N05AX15 | kariprazin | cariprazine | schizophrenia
  capsule | 1,5 mg; 3 mg; 4,5 mg; 6 mg |
N05BA01 | diazepam | diazepam | anxiety muscle_spasm epilepsy alcohol_withdrawal
  capsule | 2 mg; 5 mg; 10 mg | Diazem
  tablet | 5 mg | Nervium
  injection | 10 mg | Diazem
  enema | 5 mg; 10 mg |
N05BA06 | lorazepam | lorazepam | anxiety
  tablet | 1 mg | Ativan
N05BA12 | alprazolam | alprazolam | anxiety panic_disorder
  tablet | 0,5 mg; 1 mg | Xanax
N05BB01 | hidroksizin | hydroxyzine | anxiety itching
  tablet | | Atarax
  syrup | | Atarax
N05CD08 | midazolam | midazolam | sedation
  injection | 5 mg/5 ml; 15 mg/3 ml; 50 mg/10 ml | Zolamid
N05CF01 | zopiklon | zopiclone | insomnia
  tablet | 7,5 mg | Imovane
N05CM18 | deksmedetomidin | dexmedetomidine | sedation
  injection | 200 mcg/2 ml | Sedadomid, Dekstomid
N06AA02 | imipramin | imipramine | depression bedwetting
  tablet | 25 mg | Tofranil
N06AA04 | klomipramin | clomipramine | ocd depression
  tablet | 10 mg; 25 mg | Anafranil
  slow_tablet | 75 mg | Anafranil SR
N06AA05 | opipramol | opipramol | anxiety
  tablet | 50 mg | Insidon, Insomin, Deprenil
N06AA09 | amitriptilin | amitriptyline | depression nerve_pain migraine_prevention
  tablet | 10 mg; 25 mg | Laroxyl
N06AA21 | maprotilin | maprotiline | depression
  tablet | 25 mg; 75 mg | Ludiomil
N06AB03 | fluoksetin | fluoxetine | depression ocd bulimia panic_disorder
  capsule | 20 mg | Prozac, Depreks, Fulsac, Zedprex
  oral_solution | 20 mg/5 ml | Zedprex
N06AB04 | sitalopram | citalopram | depression panic_disorder
  tablet | 20 mg | Cipram, Citol
  tablet | 40 mg | Citol
N06AB05 | paroksetin | paroxetine | depression panic_disorder ocd anxiety social_anxiety ptsd
  tablet | 10 mg; 30 mg; 40 mg | Paxera
  tablet | 20 mg | Paxil, Paxera
N06AB06 | sertralin | sertraline | depression panic_disorder ocd social_anxiety ptsd
  tablet | 25 mg | Selectra
  tablet | 50 mg | Lustral, Selectra, Misol
  tablet | 100 mg | Lustral, Selectra, Misol, Seralin
N06AB08 | fluvoksamin | fluvoxamine | ocd depression
  tablet | 100 mg | Faverin
N06AB10 | essitalopram | escitalopram | depression anxiety panic_disorder social_anxiety ocd
  tablet | 5 mg; 15 mg | Citoles, Secita, Anzyl, Esmax
  tablet | 10 mg | Cipralex, Citoles, Secita, Losiram, Anzyl, Esplus, Esmax
  tablet | 20 mg | Cipralex, Citoles, Secita, Esram, Losiram, Anzyl, Esplus, Esmax
  drops | 10 mg/ml | Citoles
N06AG02 | moklobemid | moclobemide | depression social_anxiety
  tablet | 150 mg; 300 mg | Aurorix
N06AX03 | mianserin | mianserin | depression
  tablet | 10 mg; 30 mg | Tolvon
N06AX05 | trazodon | trazodone | depression
  tablet | 50 mg; 100 mg | Desyrel
N06AX11 | mirtazapin | mirtazapine | depression
  tablet | 15 mg; 45 mg | Redepra
  tablet | 30 mg | Remeron, Redepra, Mirtaron
  melting_tablet | 15 mg; 30 mg; 45 mg | Zestat, Velorin
N06AX12 | bupropion | bupropion | depression
  slow_tablet | 150 mg; 300 mg | Wellbutrin XL
N06AX12 | bupropion | bupropion | smoking_cessation
  slow_tablet | 150 mg | Zyban
N06AX14 | tianeptin | tianeptine | depression
  tablet | 12,5 mg | Stablon
N06AX16 | venlafaksin | venlafaxine | depression anxiety panic_disorder social_anxiety
  slow_capsule | 37,5 mg; 75 mg; 150 mg | Efexor XR, Venegis XR
N06AX18 | reboksetin | reboxetine | depression
  tablet | 4 mg | Edronax
N06AX21 | duloksetin | duloxetine | depression anxiety diabetic_neuropathy fibromyalgia
  capsule | 20 mg; 40 mg | Nexetin
  capsule | 30 mg; 60 mg | Cymbalta, Duxet, Dulester, Duloxx, Dyloxia
N06AX22 | agomelatin | agomelatine | depression
  tablet | 25 mg | Valdoxan
N06AX26 | vortioksetin | vortioxetine | depression
  tablet | 5 mg; 10 mg; 20 mg | Fonksera
N06BA04 | metilfenidat | methylphenidate | adhd
  tablet | 10 mg |
  slow_tablet | 18 mg; 27 mg; 36 mg; 54 mg | Concerta, Konsenidat
  slow_capsule | 10 mg; 20 mg; 30 mg; 40 mg | Medikinet
N06BA07 | modafinil | modafinil | narcolepsy
  tablet | 100 mg | Modiodal, Modiwake
  tablet | 200 mg | Modiwake, Modiogen
N06BA09 | atomoksetin | atomoxetine | adhd
  capsule | 10 mg; 18 mg; 25 mg; 40 mg; 60 mg | Attex, Atominex, Setinox, Fixatom
  capsule | 80 mg | Attex, Atominex, Setinox
  capsule | 100 mg | Attex
  oral_solution | 4 mg/ml | Attex
N06BA13 | armodafinil | armodafinil | narcolepsy
  tablet | 150 mg | Nuvigil
N06BX03 | pirasetam | piracetam | myoclonus
  tablet | 800 mg | Nootropil
  syrup | | Nootropil
  injection | 1 g | Nootropil
N06DA02 | donepezil | donepezil | alzheimers
  tablet | 5 mg; 10 mg | Doenza, Dozyl, Alzancer, Dement, Arypez
  melting_tablet | 5 mg | Doenza, Dozyl, Alzancer
  melting_tablet | 10 mg | Aricept Evess, Doenza, Dozyl, Alzancer
N06DA03 | rivastigmin | rivastigmine | alzheimers parkinsons_dementia
  capsule | 1,5 mg; 3 mg; 4,5 mg; 6 mg | Exelon
  oral_solution | 2 mg/ml | Exelon
N06DA52 | donepezil + memantin | donepezil + memantine | alzheimers
  tablet | 5/10 mg; 10/10 mg; 10/20 mg; 5/5 mg; 5/20 mg |
N06DX01 | memantin | memantine | alzheimers
  tablet | 10 mg | Ebixa, Demax, Cogito, Alzant, Mexia, Melanda
  tablet | 20 mg | Ebixa, Demax, Cogito, Mexia, Melanda
  oral_solution | | Melanda
N06DX02 | Ginkgo biloba özütü | Ginkgo biloba extract | dementia
  tablet | 80 mg | Tebokan Special
  tablet | 120 mg | Tebokan Intens
N07AA01 | neostigmin | neostigmine | myasthenia
  injection | 0,5 mg | Plantigmin
N07AA02 | piridostigmin | pyridostigmine | myasthenia
  tablet | 60 mg | Mestinon
N07BA01 | nikotin | nicotine | smoking_cessation
  gum | 2 mg; 4 mg | Nicorette
  patch | 10 mg; 15 mg; 25 mg | Nicorette
N07BA03 | vareniklin | varenicline | smoking_cessation
  tablet | 0,5 mg; 1 mg | Champix
N07BB01 | disülfiram | disulfiram | alcohol_dependence
  tablet | 500 mg |
N07BB03 | akamprosat | acamprosate | alcohol_dependence
  tablet | | Campral
N07BB04 | naltrekson | naltrexone | alcohol_dependence opioid_dependence
  tablet | 50 mg |
N07BC51 | buprenorfin + nalokson | buprenorphine + naloxone | opioid_dependence
  sublingual | 2/0,5 mg; 8/2 mg | Suboxone
N07CA01 | betahistin | betahistine | vertigo menieres
  tablet | 8 mg; 16 mg | Betaserc, Vasoserc
  tablet | 24 mg | Betaserc, Vasoserc BID
N07CA02 | sinnarizin | cinnarizine | vertigo motion_sickness
  tablet | 25 mg | Sefal
N07CA03 | flunarizin | flunarizine | migraine_prevention vertigo
  tablet | 5 mg | Sibelium
N07XX02 | riluzol | riluzole | als
  tablet | 50 mg | Rilutek
N07XX07 | fampridin | fampridine | multiple_sclerosis
  slow_tablet | 10 mg |
`;
