// ATC group L. Model-labelled; the format is described in index.js.
export default `
L01AA01 | siklofosfamid | cyclophosphamide | lymphoma breast_cancer
  tablet | 50 mg | Endoxan
  injection | 500 mg; 1 g | Endoxan
L01AA02 | klorambusil | chlorambucil | cll lymphoma
  tablet | 2 mg | Leukeran
L01AA03 | melfalan | melphalan | myeloma
  tablet | 2 mg | Alkeran
L01AA06 | ifosfamid | ifosfamide | testicular_cancer sarcoma
  injection | 500 mg; 1 g; 2 g | Holoxan
L01AA09 | bendamustin | bendamustine | cll lymphoma
  injection | 25 mg; 100 mg | Bendamus
L01AB01 | busulfan | busulfan | cml
  injection | 60 mg |
L01AX03 | temozolomid | temozolomide | brain_tumour
  capsule | 5 mg | Temodal, Temomid
  capsule | 20 mg; 100 mg; 250 mg | Temodal, Temomid, Temozolid
L01AX04 | dakarbazin | dacarbazine | melanoma lymphoma
  injection | 100 mg; 200 mg |
L01BA01 | metotreksat | methotrexate | all lymphoma
  injection | 50 mg; 500 mg |
L01BA04 | pemetreksed | pemetrexed | lung_cancer mesothelioma
  injection | 100 mg | Pemtrex, Pemetu
  injection | 500 mg | Alimta, Pemtrex, Pemetu
L01BB02 | merkaptopürin | mercaptopurine | all
  tablet | 50 mg | Merpurin
L01BB05 | fludarabin | fludarabine | cll
  injection | 50 mg |
L01BC01 | sitarabin | cytarabine | aml all
  injection | 1000 mg |
L01BC02 | fluorourasil | fluorouracil | colorectal_cancer stomach_cancer breast_cancer
  injection | 500 mg; 1000 mg |
L01BC05 | gemsitabin | gemcitabine | pancreatic_cancer lung_cancer breast_cancer ovarian_cancer
  injection | 200 mg; 1000 mg; 1400 mg; 2000 mg | Gemko
L01BC06 | kapesitabin | capecitabine | colorectal_cancer breast_cancer stomach_cancer
  tablet | 150 mg; 500 mg | Kapeda, Xeltabin
L01BC07 | azasitidin | azacitidine | mds aml
  injection | 100 mg | Vidaza
L01BC08 | desitabin | decitabine | mds aml
  injection | 50 mg |
L01CA01 | vinblastin | vinblastine | lymphoma testicular_cancer
  injection | | Vinko
L01CA02 | vinkristin | vincristine | all lymphoma
  injection | 1 mg; 2 mg |
L01CA04 | vinorelbin | vinorelbine | lung_cancer breast_cancer
  injection | 10 mg; 50 mg |
  capsule | 20 mg; 30 mg | Navelbine
L01CB01 | etoposid | etoposide | lung_cancer testicular_cancer
  injection | 100 mg | Etopex
  capsule | 50 mg | Lastet
L01CD01 | paklitaksel | paclitaxel | breast_cancer ovarian_cancer lung_cancer
  injection | 30 mg; 100 mg | Ataxil, Taksen
  injection | 150 mg; 300 mg | Taksen
L01CD02 | dosetaksel | docetaxel | breast_cancer lung_cancer prostate_cancer stomach_cancer
  injection | 20 mg; 80 mg | Doxitax, Docetu
  injection | 160 mg | Doxitax
L01CD04 | kabazitaksel | cabazitaxel | prostate_cancer
  injection | 60 mg | Jevtana
L01CE01 | topotekan | topotecan | ovarian_cancer lung_cancer
  injection | 4 mg | Topotu
L01CE02 | irinotekan | irinotecan | colorectal_cancer
  injection | 40 mg; 100 mg | Irontu
  injection | 300 mg | Irinocam
L01DB01 | doksorubisin | doxorubicin | breast_cancer lymphoma sarcoma ovarian_cancer
  injection | 10 mg; 50 mg | Adrimisin, Doxtu
  injection | | Caelyx
L01DB03 | epirubisin | epirubicin | breast_cancer
  injection | 50 mg | Pirucin
  injection | 100 mg |
L01DB06 | idarubisin | idarubicin | aml
  injection | 10 mg |
L01DC01 | bleomisin | bleomycin | testicular_cancer lymphoma
  injection | 15 mg | Blemisin
L01EA01 | imatinib | imatinib | cml gist all
  tablet | 100 mg | Glivec, Imatis, Imagliv
  tablet | 400 mg | Glivec, Imatis, Imagliv, Imatenil
  capsule | 100 mg; 400 mg | Imatenil, Imavec
L01EA02 | dasatinib | dasatinib | cml all
  tablet | 20 mg; 50 mg; 70 mg | Sprycel
  tablet | 100 mg |
L01EA03 | nilotinib | nilotinib | cml
  capsule | 200 mg | Tasigna
L01EA04 | bosutinib | bosutinib | cml
  tablet | 100 mg; 500 mg | Bosulif
L01EB01 | gefitinib | gefitinib | lung_cancer
  tablet | 250 mg | Iressa
L01EB02 | erlotinib | erlotinib | lung_cancer pancreatic_cancer
  tablet | 100 mg; 150 mg | Tarceva, Ertinob
L01EB03 | afatinib | afatinib | lung_cancer
  tablet | 20 mg; 30 mg; 40 mg | Giotrif
L01EB04 | osimertinib | osimertinib | lung_cancer
  tablet | 40 mg; 80 mg | Tagrisso
L01EC01 | vemurafenib | vemurafenib | melanoma
  tablet | 240 mg | Zelboraf
L01EC02 | dabrafenib | dabrafenib | melanoma lung_cancer
  capsule | 50 mg; 75 mg | Tafinlar
L01ED01 | krizotinib | crizotinib | lung_cancer
  capsule | 200 mg; 250 mg | Xalkori
L01ED03 | alektinib | alectinib | lung_cancer
  capsule | 150 mg | Alecensa
L01ED04 | brigatinib | brigatinib | lung_cancer
  tablet | 30 mg; 90 mg; 180 mg | Alunbrig
L01ED05 | lorlatinib | lorlatinib | lung_cancer
  tablet | 25 mg; 100 mg | Lorviqua
L01EE01 | trametinib | trametinib | melanoma lung_cancer
  tablet | 2 mg | Mekinist
L01EF01 | palbosiklib | palbociclib | breast_cancer
  capsule | 75 mg; 100 mg; 125 mg | Reampla
  tablet | 75 mg; 100 mg; 125 mg | Reampla
L01EF02 | ribosiklib | ribociclib | breast_cancer
  tablet | 200 mg | Valamor
L01EF03 | abemasiklib | abemaciclib | breast_cancer
  tablet | 50 mg; 100 mg; 150 mg |
L01EG02 | everolimus | everolimus | kidney_cancer breast_cancer neuroendocrine_tumour
  tablet | 5 mg; 10 mg | Afinitor
L01EH01 | lapatinib | lapatinib | breast_cancer
  tablet | 250 mg | Tykerb
L01EJ01 | ruksolitinib | ruxolitinib | myelofibrosis polycythaemia
  tablet | 5 mg; 10 mg; 15 mg; 20 mg | Jakavi
L01EK01 | aksitinib | axitinib | kidney_cancer
  tablet | 1 mg; 5 mg | Inlyta
L01EL01 | ibrutinib | ibrutinib | cll lymphoma
  capsule | 140 mg | Imbruvica
  tablet | 140 mg; 280 mg; 420 mg; 560 mg | Imbruvica
L01EL02 | akalabrutinib | acalabrutinib | cll lymphoma
  capsule | 100 mg | Calquence
L01EX01 | sunitinib | sunitinib | kidney_cancer gist
  capsule | 12,5 mg; 25 mg; 50 mg | Sutent
L01EX02 | sorafenib | sorafenib | liver_cancer kidney_cancer thyroid_cancer
  tablet | 200 mg | Nexavar
L01EX03 | pazopanib | pazopanib | kidney_cancer sarcoma
  tablet | 200 mg; 400 mg | Votrient
L01EX05 | regorafenib | regorafenib | colorectal_cancer gist liver_cancer
  tablet | 40 mg | Stivarga
L01EX07 | kabozantinib | cabozantinib | kidney_cancer liver_cancer
  tablet | 20 mg; 40 mg; 60 mg | Cabometyx
L01EX09 | nintedanib | nintedanib | pulmonary_fibrosis
  capsule | 100 mg; 150 mg | Ofev
L01FA01 | rituksimab | rituximab | lymphoma cll rheumatoid_arthritis
  injection | 100 mg; 500 mg | Mabthera, Truxima, Redditux, Ruxience
  injection | 1400 mg | Mabthera
L01FA03 | obinutuzumab | obinutuzumab | cll lymphoma
  injection | 1000 mg | Gazyva
L01FC01 | daratumumab | daratumumab | myeloma
  injection | 100 mg; 400 mg; 1800 mg | Darzalex
L01FD01 | trastuzumab | trastuzumab | breast_cancer stomach_cancer
  injection | 150 mg | Herceptin, Herzuma, Canhera, Trazimera
L01FD02 | pertuzumab | pertuzumab | breast_cancer
  injection | 420 mg | Perjeta
L01FD03 | trastuzumab emtansin | trastuzumab emtansine | breast_cancer
  injection | 100 mg; 160 mg | Kadcyla
L01FE01 | setuksimab | cetuximab | colorectal_cancer head_neck_cancer
  injection | 100 mg | Erbitux
L01FE02 | panitumumab | panitumumab | colorectal_cancer
  injection | | Vectibix
L01FF01 | nivolumab | nivolumab | melanoma lung_cancer kidney_cancer lymphoma
  injection | 40 mg; 100 mg | Opdivo
L01FF02 | pembrolizumab | pembrolizumab | melanoma lung_cancer head_neck_cancer
  injection | 100 mg | Keytruda
L01FF03 | durvalumab | durvalumab | lung_cancer
  injection | 120 mg; 500 mg | Imfinzi
L01FF05 | atezolizumab | atezolizumab | lung_cancer liver_cancer
  injection | 840 mg; 1200 mg | Tecentriq
L01FG01 | bevasizumab | bevacizumab | colorectal_cancer lung_cancer ovarian_cancer
  injection | 100 mg; 400 mg | Altuzan, Mvasi, Zirabev
L01FX04 | ipilimumab | ipilimumab | melanoma
  injection | 50 mg; 200 mg | Yervoy
L01FX05 | brentuksimab vedotin | brentuximab vedotin | lymphoma
  injection | 50 mg | Adcetris
L01XA01 | sisplatin | cisplatin | testicular_cancer ovarian_cancer bladder_cancer
  injection | 10 mg |
  injection | 25 mg; 50 mg; 100 mg | Cipintu
L01XA02 | karboplatin | carboplatin | ovarian_cancer lung_cancer
  injection | 50 mg; 150 mg; 450 mg; 600 mg | Carbodex
L01XA03 | oksaliplatin | oxaliplatin | colorectal_cancer
  injection | 50 mg; 100 mg | Oxalpin, Ploxal
  injection | 200 mg | Ploxal
L01XG01 | bortezomib | bortezomib | myeloma lymphoma
  injection | 3,5 mg | Borcade, Biemib
L01XG02 | karfilzomib | carfilzomib | myeloma
  injection | 60 mg | Kyprolis
L01XG03 | iksazomib | ixazomib | myeloma
  capsule | 2,3 mg; 3 mg; 4 mg | Ninlaro
L01XJ01 | vismodegib | vismodegib | basal_cell_carcinoma
  capsule | 150 mg | Erivedge
L01XK01 | olaparib | olaparib | ovarian_cancer breast_cancer prostate_cancer
  tablet | 100 mg; 150 mg | Lynparza
L01XX05 | hidroksikarbamid | hydroxycarbamide | cml sickle_cell polycythaemia thrombocythaemia
  capsule | 500 mg | Hydrea
L01XX35 | anagrelid | anagrelide | thrombocythaemia
  capsule | 0,5 mg | Thromboreductin
L01XX52 | venetoklaks | venetoclax | cll aml
  tablet | 10 mg; 50 mg; 100 mg | Venclyxto
L02AB01 | megestrol | megestrol | breast_cancer endometrial_cancer
  tablet | 160 mg | Megace, Borea
L02AE02 | löprorelin | leuprorelin | prostate_cancer endometriosis precocious_puberty
  injection | 3,75 mg; 11,25 mg | Lucrin
  injection | 22,5 mg; 45 mg | Eligard
L02AE03 | goserelin | goserelin | prostate_cancer breast_cancer endometriosis
  implant | 3,6 mg; 10,8 mg | Zoladex
L02AE04 | triptorelin | triptorelin | prostate_cancer endometriosis precocious_puberty
  injection | 0,1 mg | Gonapeptyl
L02BA01 | tamoksifen | tamoxifen | breast_cancer
  tablet | 10 mg; 20 mg |
L02BA03 | fulvestrant | fulvestrant | breast_cancer
  injection | 250 mg/5 ml | Faslodex
L02BB03 | bikalutamid | bicalutamide | prostate_cancer
  tablet | 50 mg | Casodex, Procalut, Casomid
  tablet | 150 mg | Casodex
L02BB04 | enzalutamid | enzalutamide | prostate_cancer
  capsule | 40 mg | Xtandi
L02BB05 | apalutamid | apalutamide | prostate_cancer
  tablet | 60 mg | Erleada
L02BB06 | darolutamid | darolutamide | prostate_cancer
  tablet | 300 mg | Nubeqa
L02BG03 | anastrozol | anastrozole | breast_cancer
  tablet | 1 mg | Arimidex, Aristu, Santra
L02BG04 | letrozol | letrozole | breast_cancer
  tablet | 2,5 mg | Femara, Letrasan, Letroks, Letu
L02BG06 | eksemestan | exemestane | breast_cancer
  tablet | 25 mg | Aromasin
L02BX03 | abirateron | abiraterone | prostate_cancer
  tablet | 250 mg; 500 mg | Zytiga, Abyga
L03AA02 | filgrastim | filgrastim | neutropenia
  injection | 30 MIU | Leucostim, Fraven
  injection | 48 MIU | Fraven
L03AA13 | pegfilgrastim | pegfilgrastim | neutropenia
  injection | 6 mg | Neulastim
L03AB07 | interferon beta-1a | interferon beta-1a | multiple_sclerosis
  injection | 30 mcg | Avonex
  injection | | Rebif
L03AB11 | peginterferon alfa-2a | peginterferon alfa-2a | hepatitis_b hepatitis_c
  injection | 135 mcg; 180 mcg | Pegasys
L03AX13 | glatiramer | glatiramer | multiple_sclerosis
  injection | 20 mg; 40 mg | Copaxone
L04AA06 | mikofenolat | mycophenolate | transplant_rejection
  tablet | 180 mg; 360 mg | Myfortic
  tablet | 500 mg | Mofecept
L04AA24 | abatasept | abatacept | rheumatoid_arthritis
  injection | 125 mg; 250 mg | Orencia
L04AA32 | apremilast | apremilast | psoriasis psoriatic_arthritis
  tablet | 30 mg |
L04AA40 | kladribin | cladribine | multiple_sclerosis
  tablet | 10 mg | Mavenclad
L04AB01 | etanersept | etanercept | rheumatoid_arthritis ankylosing_spondylitis psoriatic_arthritis psoriasis
  injection | 25 mg | Enbrel
  injection | 50 mg | Enbrel, Erelzi
L04AB02 | infliksimab | infliximab | rheumatoid_arthritis ankylosing_spondylitis crohns ulcerative_colitis psoriasis
  injection | 100 mg | Remicade, Remsima, Ixifi
L04AB04 | adalimumab | adalimumab | rheumatoid_arthritis ankylosing_spondylitis crohns ulcerative_colitis psoriasis
  injection | 20 mg | Humira, Amgevita
  injection | 40 mg | Humira, Amgevita, Hyrimoz
L04AB05 | sertolizumab pegol | certolizumab pegol | rheumatoid_arthritis ankylosing_spondylitis psoriatic_arthritis
  injection | 200 mg | Cimzia
L04AB06 | golimumab | golimumab | rheumatoid_arthritis ankylosing_spondylitis psoriatic_arthritis
  injection | 50 mg | Simponi
L04AC02 | basiliksimab | basiliximab | transplant_rejection
  injection | 20 mg | Simulect
L04AC03 | anakinra | anakinra | rheumatoid_arthritis fmf
  injection | 100 mg | Kineret
L04AC05 | ustekinumab | ustekinumab | psoriasis psoriatic_arthritis crohns
  injection | 45 mg; 90 mg; 130 mg | Stelara
L04AC07 | tosilizumab | tocilizumab | rheumatoid_arthritis
  injection | 80 mg; 162 mg; 200 mg; 400 mg | Actemra
L04AC08 | kanakinumab | canakinumab | fmf
  injection | 150 mg | Ilaris
L04AC10 | sekukinumab | secukinumab | psoriasis psoriatic_arthritis ankylosing_spondylitis
  injection | 150 mg | Verxant
L04AC13 | iksekizumab | ixekizumab | psoriasis psoriatic_arthritis
  injection | 80 mg | Copellor
L04AC16 | guselkumab | guselkumab | psoriasis psoriatic_arthritis
  injection | 100 mg | Tremfya
L04AC18 | risankizumab | risankizumab | psoriasis psoriatic_arthritis
  injection | 150 mg | Skyrizi
L04AD01 | siklosporin | ciclosporin | transplant_rejection psoriasis rheumatoid_arthritis
  capsule | 25 mg; 100 mg | Sandimmun Neoral
  oral_solution | 100 mg/ml | Sandimmun Neoral
  injection | 50 mg | Sandimmun
L04AD02 | takrolimus | tacrolimus | transplant_rejection
  capsule | 0,5 mg; 1 mg; 5 mg | Prograf, Adoport
  slow_capsule | 0,5 mg; 1 mg; 3 mg; 5 mg | Advagraf
  injection | 5 mg | Prograf
L04AE01 | fingolimod | fingolimod | multiple_sclerosis
  capsule | 0,5 mg | Fingya, Vintor, Judexa
L04AF01 | tofasitinib | tofacitinib | rheumatoid_arthritis psoriatic_arthritis ulcerative_colitis
  tablet | 5 mg | Xeljanz
  slow_tablet | 11 mg | Xeljanz XR
L04AF02 | barisitinib | baricitinib | rheumatoid_arthritis eczema
  tablet | 2 mg; 4 mg | Unamity
L04AF03 | upadasitinib | upadacitinib | rheumatoid_arthritis psoriatic_arthritis eczema
  slow_tablet | 15 mg | Rinvoq
L04AG03 | natalizumab | natalizumab | multiple_sclerosis
  injection | 300 mg | Tysabri
L04AG05 | vedolizumab | vedolizumab | ulcerative_colitis crohns
  injection | 300 mg | Entyvio
L04AG08 | okrelizumab | ocrelizumab | multiple_sclerosis
  injection | 300 mg | Ocrevus
L04AG12 | ofatumumab | ofatumumab | multiple_sclerosis
  injection | 20 mg |
L04AH01 | sirolimus | sirolimus | transplant_rejection
  tablet | 1 mg | Rapamune
  oral_solution | 1 mg/ml | Rapamune
L04AH02 | everolimus | everolimus | transplant_rejection
  tablet | 0,25 mg; 0,75 mg | Certican
L04AJ01 | ekulizumab | eculizumab | pnh
  injection | 300 mg | Soliris
L04AK01 | leflunomid | leflunomide | rheumatoid_arthritis psoriatic_arthritis
  tablet | 10 mg | Reumil
  tablet | 20 mg | Arava, Reumil
L04AK02 | teriflunomid | teriflunomide | multiple_sclerosis
  tablet | 14 mg | Aubagio, Bauda
L04AX01 | azatiyoprin | azathioprine | transplant_rejection rheumatoid_arthritis
  tablet | 25 mg; 50 mg | Imuran
L04AX03 | metotreksat | methotrexate | rheumatoid_arthritis psoriasis
  tablet | 2,5 mg |
  injection | 7,5 mg; 10 mg; 12,5 mg; 15 mg; 17,5 mg; 20 mg; 25 mg | Metoart Con
L04AX04 | lenalidomid | lenalidomide | myeloma mds
  capsule | 5 mg; 10 mg; 15 mg; 25 mg | Revlimid, Rivelime, Lenatu, Paused
  capsule | 20 mg | Rivelime
L04AX05 | pirfenidon | pirfenidone | pulmonary_fibrosis
  tablet | 200 mg; 600 mg | Pirfect
  tablet | 267 mg; 801 mg | Esbriet
L04AX06 | pomalidomid | pomalidomide | myeloma
  capsule | 1 mg | Pomalem
  capsule | 2 mg; 3 mg; 4 mg | Imnovid, Pomalem
L04AX07 | dimetil fumarat | dimethyl fumarate | multiple_sclerosis
  capsule | 120 mg; 240 mg | Tecfidera, Lidwina, Tenipra, Pharon
`;
