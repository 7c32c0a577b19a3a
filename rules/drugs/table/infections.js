// ATC group J. Model-labelled; the format is described in index.js.
export default `
J01AA02 | doksisiklin | doxycycline | acne chlamydia brucellosis pneumonia
  capsule | 100 mg | Tetradox, Monodoks
J01AA07 | tetrasiklin | tetracycline | acne brucellosis h_pylori
  capsule | 250 mg; 500 mg | Tetra
J01AA12 | tigesiklin | tigecycline | skin_infection abdominal_infection
  injection | 50 mg |
J01CA01 | ampisilin | ampicillin | respiratory_infection uti meningitis
  injection | 250 mg; 500 mg; 1 g | Penbisin
J01CA04 | amoksisilin | amoxicillin | tonsillitis ear_infection sinusitis pneumonia uti h_pylori
  tablet | 500 mg; 1 g | Largopen, Atoksilin
  suspension | 125 mg/5 ml | Largopen
  suspension | 250 mg/5 ml | Largopen, Atoksilin
J01CE02 | fenoksimetilpenisilin | phenoxymethylpenicillin | tonsillitis rheumatic_fever
  suspension | | Pen-Os
J01CE08 | benzatin benzilpenisilin | benzathine benzylpenicillin | tonsillitis syphilis rheumatic_fever
  injection | 1200000 IU; 2400000 IU | Deposilin
J01CR01 | ampisilin + sulbaktam | ampicillin + sulbactam | skin_infection abdominal_infection pneumonia
  injection | 250 mg; 500 mg; 1 g | Sulbaksit, Sulcid
J01CR02 | amoksisilin + klavulanik asit | amoxicillin + clavulanic acid | sinusitis ear_infection pneumonia bronchitis uti skin_infection
  tablet | 625 mg; 1000 mg | Augmentin, Klamoks, Amoklavin, Croxilex, Klavunat
  suspension | 200/28 mg | Klavunat
  suspension | 400/57 mg | Augmentin, Amoklavin, Klavunat, Bioment
  suspension | 600/42,9 mg | Augmentin ES, Klamoks ES, Amoklavin ES, Croxilex, Klavunat
  suspension | | Klamoks
  injection | 1,2 g | Amoklavin
J01CR04 | sultamisilin | sultamicillin | sinusitis ear_infection pneumonia uti skin_infection
  tablet | 375 mg | Duocid, Sulcid
  tablet | 750 mg | Sulcid
  suspension | 250 mg/5 ml | Duocid, Sulcid
J01CR05 | piperasilin + tazobaktam | piperacillin + tazobactam | pneumonia abdominal_infection skin_infection
  injection | 2,25 g; 4,5 g | Tazoject, Tazeracin
J01DB01 | sefaleksin | cefalexin | tonsillitis skin_infection uti
  tablet | 500 mg; 1 g | Sef
  suspension | 250 mg/5 ml | Sef
J01DB04 | sefazolin | cefazolin | surgical_prophylaxis skin_infection bone_infection
  injection | 250 mg | Sefazol, Iespor
  injection | 500 mg; 1 g | Sefazol, Cezol, Iespor, Eqizolin
J01DC02 | sefuroksim | cefuroxime | tonsillitis sinusitis ear_infection bronchitis uti skin_infection
  tablet | 250 mg | Cefaks, Enfexia
  tablet | 500 mg | Aksef, Cefaks, Enfexia
  suspension | 125 mg/5 ml; 250 mg/5 ml | Cefaks
  injection | 250 mg | Cefaks, Multisef
  injection | 750 mg | Aksef, Cefaks, Multisef
J01DC04 | sefaklor | cefaclor | tonsillitis ear_infection bronchitis uti
  effervescent | 500 mg; 1000 mg | Cec
J01DC10 | sefprozil | cefprozil | tonsillitis sinusitis ear_infection bronchitis
  tablet | 500 mg | Erasef
J01DD01 | sefotaksim | cefotaxime | pneumonia meningitis sepsis
  injection | 500 mg; 1 g | Sefotak, Eqitax, Betaksim
J01DD02 | seftazidim | ceftazidime | pneumonia uti sepsis meningitis
  injection | 500 mg | Iesetum, Zidim
  injection | 1 g | Zidim
J01DD04 | seftriakson | ceftriaxone | pneumonia meningitis sepsis uti gonorrhoea
  injection | 500 mg | Novosef, Desefin, Iesef, Forsef, Nevakson, Eqiceft
  injection | 1 g | Novosef, Desefin, Iesef, Forsef, Nevakson, Eqiceft, Cephaxon, Armaseft
J01DD08 | sefiksim | cefixime | uti ear_infection tonsillitis bronchitis gonorrhoea
  tablet | 400 mg | Suprax, Zimaks, Fixef, Molcef
  suspension | 100 mg/5 ml | Suprax, Zimaks, Fixef, Molcef
J01DD13 | sefpodoksim | cefpodoxime | tonsillitis sinusitis ear_infection pneumonia bronchitis
  tablet | 200 mg | Infex
  suspension | 100 mg/5 ml | Infex
J01DD14 | seftibuten | ceftibuten | tonsillitis ear_infection bronchitis
  suspension | 90 mg/5 ml | Wincef
J01DD15 | sefdinir | cefdinir | tonsillitis sinusitis ear_infection pneumonia bronchitis
  capsule | 300 mg | Tamcef, Cempes
  tablet | 300 mg | Ceftinex
  tablet | 600 mg | Ceftinex, Cempes, Clasem
  suspension | 125 mg/5 ml; 250 mg/5 ml | Ceftinex, Tamcef, Cempes, Clasem
J01DD52 | seftazidim + avibaktam | ceftazidime + avibactam | resistant_gram_negative
  injection | | Zavicefta
J01DD62 | sefoperazon + sulbaktam | cefoperazone + sulbactam | abdominal_infection uti sepsis
  injection | 1 g | Sefbaktam
J01DE01 | sefepim | cefepime | pneumonia uti febrile_neutropenia
  injection | 500 mg | Ekipim
  injection | 1 g | Ekipim, Roxipime
J01DH02 | meropenem | meropenem | abdominal_infection meningitis pneumonia skin_infection
  injection | 500 mg; 1 g | Merosid, Mopem, Maxipen
J01DH03 | ertapenem | ertapenem | abdominal_infection pneumonia uti skin_infection
  injection | 1 g |
J01DH51 | imipenem + silastatin | imipenem + cilastatin | abdominal_infection pneumonia sepsis uti
  injection | 500/500 mg | Cilapem, Silanem
J01EE01 | sülfametoksazol + trimetoprim | sulfamethoxazole + trimethoprim | uti pneumocystis bronchitis
  tablet | | Bactrim, Bactrim Forte, Trimoks
  suspension | 200/40 mg | Bactrim
  suspension | | Trimoks
  injection | 400/80 mg | Bactrim
J01FA09 | klaritromisin | clarithromycin | tonsillitis sinusitis pneumonia bronchitis h_pylori
  tablet | 250 mg | Macrol, Uniklar
  tablet | 500 mg | Klacid, Macrol, Klamer, Deklarit, Claricide, Klaromin, Uniklar, Maxiclar
  slow_tablet | 500 mg | Klacid MR, Macrol MR
  suspension | 125 mg/5 ml; 250 mg/5 ml | Macrol, Klamer
  injection | 500 mg | Inclar
J01FA10 | azitromisin | azithromycin | tonsillitis sinusitis pneumonia bronchitis chlamydia
  tablet | 250 mg | Azitro, Azeltin
  tablet | 500 mg | Zitromax, Azitro, Azro, Zitrotek, Azeltin, Azax, Azomax
  suspension | 200 mg/5 ml | Azitro, Azro, Azeltin
J01FA13 | diritromisin | dirithromycin | bronchitis tonsillitis
  tablet | | Dynabac
J01FF01 | klindamisin | clindamycin | skin_infection bone_infection abdominal_infection
  capsule | 150 mg | Cleocin, Klindan, Clin
  injection | 300 mg | Klindan, Clin
  injection | 600 mg | Klindan, Clin, Meneklin
J01FF02 | linkomisin | lincomycin | skin_infection bone_infection
  injection | 600 mg | Lincocin
J01GB01 | tobramisin | tobramycin | cystic_fibrosis
  nebuliser | 300 mg | Tobi
J01GB03 | gentamisin | gentamicin | sepsis uti
  injection | 20 mg; 40 mg; 120 mg | Genta
  injection | 80 mg; 160 mg | Genta, Genthaver
J01GB06 | amikasin | amikacin | sepsis uti
  injection | 100 mg; 500 mg | Amikozit, Amikaver, Amijeksin
J01MA02 | siprofloksasin | ciprofloxacin | uti prostatitis infectious_diarrhoea bone_infection
  tablet | 250 mg | Cipro
  tablet | 500 mg | Cipro, Ciflosin, Siprosan, Ciprasid, Sifloks, Roxin, Cipronatin
  tablet | 750 mg | Cipro, Ciflosin, Ciprasid, Sifloks, Roxin, Cipronatin
  injection | 200 mg; 400 mg | Flotic
  injection | | Cipropol
J01MA12 | levofloksasin | levofloxacin | pneumonia sinusitis uti prostatitis
  tablet | 500 mg | Tavanic, Floxilevo, Levonidin
  tablet | 750 mg | Lebel, Floxilevo, Levonidin
  injection | 500 mg | Levoxipolin
J01MA14 | moksifloksasin | moxifloxacin | pneumonia sinusitis bronchitis
  tablet | 400 mg | Avelox, Moxitec, Moksefen, Atafloks
  injection | 400 mg | Moksilox, Moxacin
J01XA01 | vankomisin | vancomycin | mrsa endocarditis sepsis
  injection | 500 mg; 1 g | Vancotek
J01XA02 | teikoplanin | teicoplanin | mrsa skin_infection bone_infection endocarditis
  injection | 200 mg; 400 mg | Targocid, Tekosit, Teikopol, Planicid
J01XC01 | fusidik asit | fusidic acid | skin_infection bone_infection
  tablet | 500 mg | Stafine
J01XD01 | metronidazol | metronidazole | anaerobic_infection abdominal_infection
  injection | %0,5 | Flagyl, Polgyl
J01XE01 | nitrofurantoin | nitrofurantoin | uti
  capsule | 50 mg | Piyeloseptyl
  tablet | | Piyeloseptyl
J01XX01 | fosfomisin | fosfomycin | uti
  sachet | 3 g | Monurol, Ürocare, Uromisin
  injection | 4 g | Fosit
J01XX08 | linezolid | linezolid | pneumonia skin_infection mrsa
  tablet | 600 mg | Zyvoxid
  injection | 2 mg/ml |
J01XX09 | daptomisin | daptomycin | skin_infection endocarditis
  injection | 350 mg; 500 mg |
J02AA01 | amfoterisin B | amphotericin B | invasive_candida aspergillosis leishmaniasis
  injection | 50 mg | Ambisome
J02AC01 | flukonazol | fluconazole | vaginal_thrush oral_thrush invasive_candida cryptococcal_meningitis
  capsule | 50 mg | Zolax
  capsule | 100 mg | Triflucan, Fluzole, Zolax
  capsule | 150 mg | Flucan, Fluzole, Zolax, Candimax
  capsule | 200 mg | Triflucan, Fluzole, Zolax, Candimax
  injection | | Triflucan
  syrup | 5 mg/ml | Triflucan
J02AC02 | itrakonazol | itraconazole | nail_fungus oral_thrush aspergillosis
  capsule | 100 mg | Funit
J02AC03 | vorikonazol | voriconazole | aspergillosis invasive_candida
  tablet | 50 mg; 200 mg | Vfend
  injection | 200 mg | Vfend, Vorix, Vorikandin
J02AC04 | posakonazol | posaconazole | aspergillosis oral_thrush
  suspension | 40 mg/ml | Noxafil
  tablet | 100 mg | Noxafil
J02AX04 | kaspofungin | caspofungin | invasive_candida aspergillosis
  injection | 50 mg; 70 mg | Caspopol, Fungidas
J02AX05 | mikafungin | micafungin | invasive_candida
  injection | 50 mg; 100 mg | Mycamine
J02AX06 | anidulafungin | anidulafungin | invasive_candida
  injection | 100 mg | Eraxis
J04AB02 | rifampisin | rifampicin | tuberculosis brucellosis
  capsule | 150 mg; 300 mg | Rifcap
J04AC01 | izoniazid | isoniazid | tuberculosis
  tablet | 100 mg; 300 mg | I.N.H.
J04AK01 | pirazinamid | pyrazinamide | tuberculosis
  tablet | 500 mg | Pirazinid
J04AK02 | etambutol | ethambutol | tuberculosis
  tablet | 500 mg | Miambutol
J05AB01 | asiklovir | aciclovir | shingles genital_herpes chickenpox
  tablet | 200 mg | Asiviral, Aklovir
  tablet | 400 mg | Asiviral
  tablet | 800 mg | Aklovir
  suspension | 200 mg/5 ml | Aklovir
  injection | 250 mg |
J05AB06 | gansiklovir | ganciclovir | cmv
  injection | 500 mg |
J05AB11 | valasiklovir | valaciclovir | shingles genital_herpes cold_sores
  tablet | 500 mg; 1000 mg | Valtrex
J05AB14 | valgansiklovir | valganciclovir | cmv
  tablet | 450 mg | Valcyte
J05AB15 | brivudin | brivudine | shingles
  tablet | 125 mg | Zostex
J05AE03 | ritonavir | ritonavir | hiv
  tablet | 100 mg | Norvir
J05AE10 | darunavir | darunavir | hiv
  tablet | 400 mg; 600 mg | Prezista
J05AF01 | zidovudin | zidovudine | hiv
  syrup | 50 mg/5 ml | Retrovir
  injection | 200 mg | Retrovir
  capsule | 250 mg | Retrovir
J05AF05 | lamivudin | lamivudine | hepatitis_b
  tablet | 100 mg | Zeffix, Medovir, Mivux
J05AF07 | tenofovir disoproksil | tenofovir disoproxil | hepatitis_b hiv
  tablet | 245 mg | Viread, Tenoviral, Ternavir, Virtenix, Evasif, Sotacar
J05AF10 | entekavir | entecavir | hepatitis_b
  tablet | 0,5 mg; 1 mg | Baraclude, Hepagard, Quantavir, Hednavir, Virente
J05AF13 | tenofovir alafenamid | tenofovir alafenamide | hepatitis_b
  tablet | 25 mg | Vemlidy
J05AH02 | oseltamivir | oseltamivir | influenza
  capsule | 75 mg | Enfluvir, Oseflu
  suspension | 12 mg/ml | Enfluvir
J05AJ01 | raltegravir | raltegravir | hiv
  tablet | 400 mg | Isentress
J05AJ03 | dolutegravir | dolutegravir | hiv
  tablet | 50 mg | Tivicay
J05AP56 | sofosbuvir + velpatasvir + voksilaprevir | sofosbuvir + velpatasvir + voxilaprevir | hepatitis_c
  tablet | 400/100/100 mg | Vosevi
J05AP57 | glekaprevir + pibrentasvir | glecaprevir + pibrentasvir | hepatitis_c
  tablet | 100/40 mg | Maviret
J05AR03 | emtrisitabin + tenofovir disoproksil | emtricitabine + tenofovir disoproxil | hiv
  tablet | 200/245 mg | Truvada, Hivent, Sidatria
J05AR13 | dolutegravir + abakavir + lamivudin | dolutegravir + abacavir + lamivudine | hiv
  tablet | | Triumeq
J05AR20 | biktegravir + emtrisitabin + tenofovir alafenamid | bictegravir + emtricitabine + tenofovir alafenamide | hiv
  tablet | 50/200/25 mg | Biktarvy
J05AR25 | dolutegravir + lamivudin | dolutegravir + lamivudine | hiv
  tablet | 50/300 mg |
J06BA02 | normal insan immünglobulini | normal human immunoglobulin | immunodeficiency itp
  injection | 2,5 g | Kiovig
  injection | 5 g; 10 g | Kiovig, Octagam, Privigen, Flebogamma, Nanogam, Ig Vena
  injection | 20 g | Kiovig, Flebogamma, Nanogam
  injection | | Gamunex-C
J06BB01 | anti-D immünglobulin | anti-D immunoglobulin | rh_prevention
  injection | 300 mcg | Rhophylac
J06BD01 | palivizumab | palivizumab | rsv_prevention
  injection | 50 mg | Synagis
`;
