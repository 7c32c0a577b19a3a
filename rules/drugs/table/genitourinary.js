// ATC group G. Model-labelled; the format is described in index.js.
export default `
G01AC05 | dekualinyum | dequalinium | bacterial_vaginosis
  pessary | 10 mg |
G01AF02 | klotrimazol | clotrimazole | vaginal_thrush
  pessary | | Gyno-Canesten
G01AF12 | fentikonazol | fenticonazole | vaginal_thrush
  pessary | 600 mg | Gyno-Lomexin
  pessary | 1000 mg |
G01AF19 | sertakonazol | sertaconazole | vaginal_thrush
  pessary | 300 mg | Zalain
G01AF20 | metronidazol + mikonazol | metronidazole + miconazole | vaginal_thrush bacterial_vaginosis trichomoniasis
  pessary | | Neo-Penotran, Neo-Penotran Forte, Nidazol-M
G02AB01 | metilergometrin | methylergometrine | postpartum_bleeding
  tablet | 0,125 mg | Metiler
  injection | 0,2 mg/ml | Metiler
G02AD02 | dinoproston | dinoprostone | labour_induction
  pessary | 10 mg | Propess
G02CB01 | bromokriptin | bromocriptine | high_prolactin acromegaly parkinsons
  tablet | 2,5 mg | Parlodel
G02CB03 | kabergolin | cabergoline | high_prolactin
  tablet | 0,5 mg | Dostinex
G03AA07 | levonorgestrel + etinilestradiol | levonorgestrel + ethinylestradiol | contraception
  tablet | | Microgynon, Miranova
G03AA09 | desogestrel + etinilestradiol | desogestrel + ethinylestradiol | contraception
  tablet | | Desolett, Myralon
G03AA10 | gestoden + etinilestradiol | gestodene + ethinylestradiol | contraception
  tablet | | Ginera
G03AA12 | drospirenon + etinilestradiol | drospirenone + ethinylestradiol | contraception
  tablet | | Yasmin, Yazz, Drospera, Drosetil
G03AA16 | dienogest + etinilestradiol | dienogest + ethinylestradiol | contraception
  tablet | | Dienille
G03AB08 | dienogest + estradiol | dienogest + estradiol | contraception heavy_periods
  tablet | | Qlairista
G03AC09 | desogestrel | desogestrel | contraception
  tablet | 75 mcg | Cerazette, Desirett
G03AD01 | levonorgestrel | levonorgestrel | emergency_contraception
  tablet | 1,5 mg | Ertes72
G03AD02 | ulipristal | ulipristal | emergency_contraception
  tablet | 30 mg | Ella
G03BA03 | testosteron | testosterone | hypogonadism
  injection | 250 mg | Sustanon, Nebido
G03BB01 | mesterolon | mesterolone | hypogonadism
  tablet | 25 mg | Proviron
G03CA03 | estradiol | estradiol | menopause
  tablet | 2 mg | Estrofem
  patch | 7,8 mg | Climara Forte
G03CA03 | estradiol | estradiol | vaginal_atrophy
  pessary | 10 mcg | Vagifem
G03CA04 | estriol | estriol | vaginal_atrophy
  vaginal_cream | | Estriol
G03DA02 | medroksiprogesteron | medroxyprogesterone | absent_periods uterine_bleeding
  tablet | 5 mg | Tarlusal
G03DA04 | progesteron | progesterone | progesterone_deficiency infertility
  capsule | 100 mg; 200 mg | Progestan
  injection | 50 mg/ml | Progestan
  injection | 25 mg | Progestan, Prolutex
  pessary | 100 mg | Lutinus
G03DB01 | didrogesteron | dydrogesterone | progesterone_deficiency endometriosis period_pain
  tablet | 10 mg | Duphaston
G03DB08 | dienogest | dienogest | endometriosis
  tablet | 2 mg | Visanne, Dienomet
G03DC02 | noretisteron | norethisterone | uterine_bleeding endometriosis absent_periods
  tablet | 5 mg | Primolut-N
G03DC03 | linestrenol | lynestrenol | uterine_bleeding endometriosis
  tablet | 5 mg | Orgametril
G03FA01 | estradiol + noretisteron | estradiol + norethisterone | menopause
  tablet | | Activelle
G03FA17 | estradiol + drospirenon | estradiol + drospirenone | menopause
  tablet | | Angeliq
G03FB01 | estradiol + norgestrel | estradiol + norgestrel | menopause
  tablet | | Cyclo-Progynova
G03GA01 | koryonik gonadotropin | chorionic gonadotrophin | infertility hypogonadism
  injection | 5000 IU | Choriomon
G03GA02 | menotropin | menotrophin | infertility
  injection | 75 IU | Menopur, Meriofert
  injection | 150 IU | Meriofert
  injection | 600 IU; 1200 IU | Menopur
G03GA04 | ürofollitropin | urofollitropin | infertility
  injection | 75 IU; 150 IU | Fostimon
G03GA05 | follitropin alfa | follitropin alfa | infertility
  injection | 300 IU; 450 IU; 900 IU | Gonal-F
G03GA06 | follitropin beta | follitropin beta | infertility
  injection | 300 IU; 600 IU; 900 IU | Puregon
G03GA08 | koriogonadotropin alfa | choriogonadotropin alfa | infertility
  injection | 250 mcg | Ovitrelle
G03GB02 | klomifen | clomifene | infertility
  tablet | 50 mg | Klomen
G03HA01 | siproteron | cyproterone | prostate_cancer
  tablet | 50 mg; 100 mg | Androcur
G03HB01 | siproteron + etinilestradiol | cyproterone + ethinylestradiol | acne hirsutism
  tablet | | Diane-35, Elleacnelle
G04BD04 | oksibutinin | oxybutynin | overactive_bladder
  tablet | 5 mg | Üropan
  syrup | 5 mg/5 ml | Üropan
G04BD06 | propiverin | propiverine | overactive_bladder
  tablet | 15 mg; 5 mg | Mictonorm
  slow_capsule | 30 mg; 45 mg | Mictonorm SR
G04BD07 | tolterodin | tolterodine | overactive_bladder
  tablet | 1 mg; 2 mg | Detrusitol
  slow_capsule | 4 mg | Detrusitol SR
G04BD08 | solifenasin | solifenacin | overactive_bladder
  tablet | 5 mg; 10 mg | Vesicare, Kinzy, Solifas, Vesifix, Soliron
G04BD09 | trospiyum | trospium | overactive_bladder
  tablet | 30 mg | Spasmex
G04BD10 | darifenasin | darifenacin | overactive_bladder
  slow_tablet | 7,5 mg; 15 mg | Emselex
G04BD11 | fesoterodin | fesoterodine | overactive_bladder
  slow_tablet | 4 mg; 8 mg | Toviaz
G04BD12 | mirabegron | mirabegron | overactive_bladder
  slow_tablet | 50 mg | Betmiga
G04BE03 | sildenafil | sildenafil | erectile_dysfunction
  tablet | 25 mg | Viagra
  tablet | 50 mg | Viagra, Degra, Vigrande, Sildegra, Silfect, Sinegra
  tablet | 100 mg | Viagra, Degra, Vigrande, Sildegra, Silfect, Combo, Vigaroo, Sinegra
G04BE03 | sildenafil | sildenafil | pulmonary_hypertension
  tablet | 20 mg | Revatio
G04BE08 | tadalafil | tadalafil | erectile_dysfunction bph
  tablet | 5 mg | Cialis, Lifta, Hardcis, Orcafil, Flynta
  tablet | 10 mg | Lifta
  tablet | 20 mg | Cialis, Lifta, Hardcis, Orcafil, Flynta, Longis, Afilta
G04BE09 | vardenafil | vardenafil | erectile_dysfunction
  tablet | 20 mg |
G04BX14 | dapoksetin | dapoxetine | premature_ejaculation
  tablet | 30 mg; 60 mg | Priligy
G04BX15 | pentosan polisülfat | pentosan polysulfate | interstitial_cystitis
  capsule | 100 mg | Elmiron
G04CA01 | alfuzosin | alfuzosin | bph
  slow_tablet | 10 mg | Xatral XL
G04CA02 | tamsulosin | tamsulosin | bph
  slow_capsule | 0,4 mg | Flomax MR, Tamprost, Uromax, Tamidra MR
G04CA03 | terazosin | terazosin | bph hypertension
  tablet | 5 mg | Hytrin, Teraumon
G04CA04 | silodosin | silodosin | bph
  capsule | 4 mg; 8 mg | Urorec
G04CB01 | finasterid | finasteride | bph
  tablet | 5 mg | Proscar, Dilaprost
G04CB02 | dutasterid | dutasteride | bph
  capsule | 0,5 mg | Avodart, Dutapros
`;
