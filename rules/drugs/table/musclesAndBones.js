// ATC group M. Model-labelled; the format is described in index.js.
export default `
M01AB01 | indometasin | indometacin | rheumatoid_arthritis osteoarthritis ankylosing_spondylitis gout
  capsule | 25 mg | Endol
  suppository | 100 mg | Endol
M01AB05 | diklofenak | diclofenac | pain osteoarthritis rheumatoid_arthritis ankylosing_spondylitis period_pain
  tablet | 25 mg | Dikloron
  tablet | 50 mg | Voltaren, Dolorex, Dikloron, Cataflam, Dicloflam, Kalidren
  slow_tablet | 75 mg | Voltaren SR, Dikloron SR, Diclomec SR
  slow_tablet | 100 mg | Voltaren Retard, Dikloron, Diclomec SR
  injection | 75 mg/3 ml | Dikloron, Diclomec
  suppository | 100 mg | Voltaren
M01AB08 | etodolak | etodolac | pain osteoarthritis rheumatoid_arthritis
  tablet | 300 mg | Edolar, Dolarit, Lodine
  tablet | 400 mg | Etol Fort, Tadolak, Edolar Fort, Dolarit, Esodax
  tablet | 500 mg | Tadolak, Edolar
  slow_tablet | 600 mg | Etol SR, Tadolak, Etotac
M01AB11 | asemetasin | acemetacin | osteoarthritis rheumatoid_arthritis
  capsule | 60 mg | Rantudil Forte
  slow_capsule | 90 mg |
M01AB16 | aseklofenak | aceclofenac | osteoarthritis rheumatoid_arthritis ankylosing_spondylitis
  tablet | 100 mg | Biofenac
M01AC01 | piroksikam | piroxicam | osteoarthritis rheumatoid_arthritis
  tablet | 20 mg | Cycladol
M01AC02 | tenoksikam | tenoxicam | osteoarthritis rheumatoid_arthritis
  tablet | 20 mg | Tilcotil, Oksamen
  injection | 20 mg | Tilcotil, Oksamen-L
M01AC05 | lornoksikam | lornoxicam | pain osteoarthritis rheumatoid_arthritis
  tablet | 8 mg | Xefo Rapid
  injection | 8 mg |
M01AC06 | meloksikam | meloxicam | osteoarthritis rheumatoid_arthritis ankylosing_spondylitis
  tablet | 7,5 mg | Melox
  tablet | 15 mg | Melox Fort, Exen Fort, Zeloxim Fort, Meksun, Runomex, Melcam
  injection | 15 mg | Melox, Zeloxim
M01AE01 | ibuprofen | ibuprofen | pain fever headache period_pain osteoarthritis rheumatoid_arthritis
  tablet | 400 mg | Brufen, Suprafen
  tablet | 600 mg | Brufen, Profen
  slow_tablet | 800 mg | Brufen Retard
  capsule | 200 mg | Advil
  suspension | 100 mg/5 ml |
  suspension | 200 mg/5 ml | Ibu-Fort
  syrup | 100 mg/5 ml | Dolven, Pedifen, Ibufen
  injection | 400 mg | Intrafen, Dorifen
  injection | 800 mg | Intrafen
M01AE02 | naproksen | naproxen | pain period_pain osteoarthritis rheumatoid_arthritis gout
  tablet | 220 mg | Aleve
  tablet | 275 mg | Apranax, Aprol
  tablet | 500 mg | Naprosyn, Inaprol Fort
  tablet | 550 mg | Apranax Fort, Aprol, Apraljin Forte, Aprowell
  slow_tablet | 750 mg | Naprosyn CR
M01AE03 | ketoprofen | ketoprofen | pain osteoarthritis rheumatoid_arthritis
  tablet | 150 mg | Bi-Profenid
  slow_tablet | | Bi-Profenid
  injection | 100 mg |
M01AE09 | flurbiprofen | flurbiprofen | pain period_pain osteoarthritis rheumatoid_arthritis
  tablet | 100 mg | Majezik, Maximus, Fortine, Zero-P, Algopet
  slow_capsule | 200 mg | Majezik SR, Zero-P, Algopet
M01AE11 | tiaprofenik asit | tiaprofenic acid | osteoarthritis rheumatoid_arthritis
  tablet | 300 mg | Surgam
M01AE17 | deksketoprofen | dexketoprofen | pain period_pain toothache
  tablet | 25 mg | Arveles, Dexofen, Leodex, Rastel, Elektra, Dexiren, Ketavel
  tablet | 50 mg | Dexofen, Elektra, Ketavel
  injection | 50 mg/2 ml | Arveles, Dexiren, Ketavel, Metadem
  effervescent | 50 mg | Dexday
M01AE51 | ibuprofen + psödoefedrin | ibuprofen + pseudoephedrine | common_cold
  tablet | 200/30 mg | Dolorin Cold
  tablet | | Nurofen Cold & Flu
M01AG01 | mefenamik asit | mefenamic acid | pain period_pain
  tablet | 500 mg | Ponstan
M01AH01 | selekoksib | celecoxib | osteoarthritis rheumatoid_arthritis ankylosing_spondylitis
  capsule | 100 mg | Celgyn
  capsule | 200 mg | Celebrex, Celgyn
M01AX17 | nimesulid | nimesulide | pain period_pain
  tablet | 100 mg | Nimes, Nimelid
M02AA06 | etofenamat | etofenamate | muscle_joint_pain sprain
  gel | %5 | Flexo
  gel | | Doline, Rheumon
  cream | %10 |
  skin_spray | %10 | Flexo, Rheumon
  skin_spray | | Doline
M02AA07 | piroksikam | piroxicam | muscle_joint_pain
  gel | %0,5 |
M02AA10 | ketoprofen | ketoprofen | muscle_joint_pain sprain
  gel | %2,5 | Fastjel, Profenid
M02AA12 | naproksen | naproxen | muscle_joint_pain sprain
  gel | %10 | Naprosyn
M02AA13 | ibuprofen | ibuprofen | muscle_joint_pain sprain
  gel | %5 |
  cream | %5 | Dolgit
M02AA15 | diklofenak | diclofenac | muscle_joint_pain sprain osteoarthritis
  gel | %1 | Dikloron, Diclomec, Dolorex
  gel | %2,32 | Voltaren, Dikloron, Diclomec
M02AA26 | nimesulid | nimesulide | muscle_joint_pain sprain
  gel | %1 | Sulidin, Nimes, Nimelid
M02AA27 | deksketoprofen | dexketoprofen | muscle_joint_pain sprain
  gel | %1,25 | Leodex
M03AC09 | rokuronyum | rocuronium | surgical_muscle_relaxation
  injection | 50 mg/5 ml | Muscuron, Myocron
  injection | 100 mg/10 ml |
M03AX01 | botulinum toksini tip A | botulinum toxin type A | spasticity dystonia
  injection | 100 IU | Botox
  injection | 500 IU | Dysport
M03BB53 | klorzoksazon + parasetamol | chlorzoxazone + paracetamol | muscle_spasm
  tablet | | Parafon
M03BX01 | baklofen | baclofen | spasticity
  tablet | 10 mg | Lioresal
M03BX02 | tizanidin | tizanidine | spasticity muscle_spasm
  tablet | 2 mg | Sirdalud
  slow_capsule | 6 mg |
M03BX05 | tiyokolşikosid | thiocolchicoside | muscle_spasm
  capsule | 4 mg; 8 mg | Muscoril, Muscoflex, Tyoflex
  tablet | 8 mg | Adeleks
  injection | 4 mg/2 ml | Muscoril, Muscoflex, Maxthio, Tyoflex, Adeleks
M03BX08 | siklobenzaprin | cyclobenzaprine | muscle_spasm
  tablet | 10 mg | Flessi
M03BX30 | feniramidol | fenyramidol | muscle_spasm
  tablet | 400 mg | Cabral, Draxol
  injection | 800 mg | Cabral
M03BX55 | flurbiprofen + tiyokolşikosid | flurbiprofen + thiocolchicoside | muscle_spasm muscle_joint_pain
  tablet | 100/8 mg | Majezik Duo
M03BX55 | deksketoprofen + tiyokolşikosid | dexketoprofen + thiocolchicoside | muscle_spasm muscle_joint_pain
  tablet | 25/4 mg; 25/8 mg | Leodex Plus
  effervescent | 25/4 mg; 25/8 mg | Dexplus
M03BX55 | etodolak + tiyokolşikosid | etodolac + thiocolchicoside | muscle_spasm muscle_joint_pain
  tablet | 400/8 mg | Etotio
M04AA01 | allopurinol | allopurinol | gout high_uric_acid
  tablet | 300 mg | Ürikoliz
M04AA03 | febuksostat | febuxostat | gout high_uric_acid
  tablet | 80 mg; 120 mg | Adenuric
M04AC01 | kolşisin | colchicine | gout fmf
  tablet | 0,5 mg | Colchicum-Dispert, Kolsin
M05BA04 | alendronat | alendronic acid | osteoporosis
  tablet | 70 mg | Fosamax, Vegabon
M05BA06 | ibandronat | ibandronic acid | osteoporosis
  tablet | 150 mg | Bonviva
  injection | 3 mg/3 ml | Bonviva
M05BA08 | zoledronik asit | zoledronic acid | osteoporosis pagets
  injection | 5 mg/100 ml | Aclasta
M05BA08 | zoledronik asit | zoledronic acid | bone_metastases high_calcium
  injection | 4 mg/5 ml | Zolenat
M05BB03 | alendronat + D3 vitamini | alendronic acid + vitamin D3 | osteoporosis
  tablet | | Fosavance, Vegabon Plus D
M05BX04 | denosumab | denosumab | osteoporosis
  injection | 60 mg | Prolia
M05BX04 | denosumab | denosumab | bone_metastases
  injection | 120 mg | Xgeva
M09AX07 | nusinersen | nusinersen | sma
  injection | 12 mg/5 ml | Spinraza
`;
