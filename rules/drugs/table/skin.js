// ATC group D. Model-labelled; the format is described in index.js.
export default `
D01AC01 | klotrimazol | clotrimazole | skin_fungus athletes_foot
  cream | | Canesten
D01AC05 | izokonazol | isoconazole | skin_fungus athletes_foot
  cream | %1 | Travogen
  skin_spray | %1 |
D01AC07 | tiokonazol | tioconazole | skin_fungus
  cream | %1 | Dermo-Trosyd, Dermo-Rest
D01AC08 | ketokonazol | ketoconazole | seborrhoeic_dermatitis pityriasis_versicolor skin_fungus
  cream | %2 | Ketoral
  shampoo | %2 | Ketoral, Konazol
D01AC11 | oksikonazol | oxiconazole | skin_fungus athletes_foot
  cream | %1 | Oceral
D01AC14 | sertakonazol | sertaconazole | skin_fungus athletes_foot
  cream | %2 | Zalain
  lotion | %2 | Zalain
D01AC20 | izokonazol + diflukortolon | isoconazole + diflucortolone | skin_fungus
  cream | | Travocort, Travazol, Mantazol
D01AE14 | siklopiroks | ciclopirox | skin_fungus nail_fungus
  cream | %1 | Nibulen, Canolen
  lotion | %1 | Nibulen
  shampoo | %1,5 |
D01AE15 | terbinafin | terbinafine | skin_fungus athletes_foot pityriasis_versicolor
  cream | %1 | Terbisil, Tekfin, Terbin
  skin_spray | %1 | Terbisil, Tekfin, Terbin
D01AE16 | amorolfin | amorolfine | nail_fungus
  lotion | %5 |
D01AE22 | naftifin | naftifine | skin_fungus athletes_foot
  cream | %1 | Exoderil
  skin_spray | %1 | Exoderil
D01AE23 | butenafin | butenafine | skin_fungus athletes_foot
  cream | %1 | Butefin
  skin_spray | %1 | Butefin
D01BA02 | terbinafin | terbinafine | nail_fungus skin_fungus
  tablet | 250 mg | Terbisil, Tekfin, Terbin, Terminus, Corbinal
D02AE01 | üre | urea | dry_skin
  cream | %20 | Ürederm
  lotion | %10 | Ürederm
  lotion | | Excipial
D03AX03 | dekspantenol | dexpanthenol | minor_wounds
  cream | %5 | Pantenol
  cream | | Bepanthen
  ointment | %5 | Pantenol
D03AX14 | Centella asiatica özütü | Centella asiatica extract | minor_wounds
  ointment | %1 |
  ointment | | Madecassol
D04AA13 | dimetinden | dimetindene | itching
  gel | %0,1 |
  gel | | Fenistil
D04AB01 | lidokain | lidocaine | local_anaesthesia
  ointment | %5 | Anestol
  ointment | | Lokalen
D05AX02 | kalsipotriol | calcipotriol | psoriasis
  ointment | | Psorcutan
  lotion | | Psorcutan
D05AX52 | kalsipotriol + betametazon | calcipotriol + betamethasone | psoriasis
  ointment | | Psorcutan Beta
D05BB02 | asitretin | acitretin | psoriasis
  capsule | 10 mg; 25 mg | Psoretin
D06AX01 | fusidik asit | fusidic acid | skin_infection impetigo
  cream | %2 | Fucidin, Stafine, Fucitec, Fusix
  ointment | %2 | Fucidin, Stafine, Fucitec, Fusix
D06AX09 | mupirosin | mupirocin | skin_infection impetigo
  cream | %2 | Bactroban, Mupiron
  ointment | %2 | Bactroban, Balaban, Mupiron
D06BA01 | gümüş sülfadiazin | silver sulfadiazine | burns
  cream | %1 | Silverdin
  cream | | Silvadiazin, Silvamed
D06BB03 | asiklovir | aciclovir | cold_sores
  cream | %5 | Zovirax, Asiviral, Aklovir, Virosil
D06BB06 | pensiklovir | penciclovir | cold_sores
  cream | %1 | Vectavir
D06BB10 | imikimod | imiquimod | genital_warts actinic_keratosis basal_cell_carcinoma
  cream | %5 | Aldara
D06BX01 | metronidazol | metronidazole | rosacea
  cream | | Roza
  gel | | Roza
D07AA02 | hidrokortizon | hydrocortisone | eczema
  ointment | %0,5 | Hipokort
  cream | %0,5 | Hipokort
D07AB01 | klobetazon | clobetasone | eczema
  cream | %0,05 | Eumovate
  ointment | %0,05 | Eumovate
D07AB02 | hidrokortizon bütirat | hydrocortisone butyrate | eczema psoriasis
  cream | %0,1 |
D07AC01 | betametazon | betamethasone | eczema psoriasis
  cream | %0,1 | Betnovate
  cream | | Dermabel
  ointment | %0,1 | Betnovate, Seroderm
  ointment | | Dermabel
  lotion | | Betnovate
D07AC13 | mometazon | mometasone | eczema psoriasis
  cream | %0,1 | Elocon, Momecon, Codermo
  cream | | M-Furo
  ointment | %0,1 | Elocon, Momecon, Codermo
  ointment | | M-Furo
  lotion | %0,1 | Elocon, Momecon, Codermo
  lotion | | M-Furo
D07AC14 | metilprednizolon aseponat | methylprednisolone aceponate | eczema
  cream | %0,1 | Advantan
  ointment | %0,1 | Advantan
  lotion | %0,1 | Advantan
D07AC15 | beklometazon | beclometasone | eczema psoriasis
  cream | %0,025 | Beklazon
  ointment | %0,025 | Beklazon
  lotion | %0,025 | Beklazon
D07AC17 | flutikazon | fluticasone | eczema psoriasis
  ointment | %0,005 | Cutivate
D07AC18 | prednikarbat | prednicarbate | eczema
  cream | %0,25 |
D07AD01 | klobetazol | clobetasol | psoriasis eczema
  cream | %0,05 | Dermovate, Psovate, Psoderm, Klobate
  ointment | %0,05 | Dermovate, Psovate, Psoderm, Klobate
  lotion | %0,05 | Psoderm
  lotion | | Dermovate, Psovate
D07BC04 | diflukortolon + klorkinaldol | diflucortolone + chlorquinaldol | infected_eczema
  cream | | Impetex, Nerisona C
D07CC01 | betametazon + fusidik asit | betamethasone + fusidic acid | infected_eczema
  cream | | Fucicort
D07XC01 | betametazon + salisilik asit | betamethasone + salicylic acid | psoriasis eczema
  ointment | | Betasalic
  lotion | | Betasalic
D08AF01 | nitrofurazon | nitrofural | burns skin_infection
  ointment | %0,2 | Furacin, Furaderm
D08AG02 | povidon iyot | povidone-iodine | skin_antisepsis
  lotion | %10 | Batticon
D10AD01 | tretinoin | tretinoin | acne
  cream | %0,05; %0,025; %0,1 | Acnelyse
  cream | | Tretin
D10AD03 | adapalen | adapalene | acne
  gel | %0,1 | Differin
D10AE01 | benzoil peroksit | benzoyl peroxide | acne
  gel | %5; %10 |
D10AF01 | klindamisin | clindamycin | acne
  lotion | %1 | Cleocin-T
D10AF05 | nadifloksasin | nadifloxacin | acne
  cream | %1 | Nadixa
D10AF51 | klindamisin + benzoil peroksit | clindamycin + benzoyl peroxide | acne
  gel | | Clindoxyl
D10AX03 | azelaik asit | azelaic acid | acne rosacea
  cream | | Azelderm
D10BA01 | izotretinoin | isotretinoin | acne
  capsule | 10 mg; 20 mg | Aknetrent, Zoretanin, Acnegen
D11AH01 | takrolimus | tacrolimus | eczema
  ointment | %0,03; %0,1 | Tacrolin
D11AH02 | pimekrolimus | pimecrolimus | eczema
  cream | | Elidel
D11AH05 | dupilumab | dupilumab | eczema asthma nasal_polyps
  injection | 300 mg | Dupixent
D11AX01 | minoksidil | minoxidil | hair_loss
  skin_spray | %2 | Minoxil
  skin_spray | %5 | Minoxil Forte
D11AX10 | finasterid | finasteride | hair_loss
  tablet | 1 mg | Propecia
D11AX11 | hidrokinon | hydroquinone | melasma
  cream | %2; %4 | Expigment
`;
