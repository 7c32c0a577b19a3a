// ATC group H. Model-labelled; the format is described in index.js.
export default `
H01AC01 | somatropin | somatropin | growth_hormone_deficiency turner_syndrome
  injection | 5 mg; 10 mg; 15 mg | Omnitrope
  injection | | Genotropin
H01BA02 | desmopressin | desmopressin | diabetes_insipidus bedwetting
  melting_tablet | 60 mcg; 120 mcg | Minirin Melt
H01BA04 | terlipressin | terlipressin | variceal_bleeding
  injection | 1 mg | Glypressin
H01BB02 | oksitosin | oxytocin | labour_induction postpartum_bleeding
  injection | 5 IU | Synpitan, Postuitrin
H01BB03 | karbetosin | carbetocin | postpartum_bleeding
  injection | 100 mcg | Pabal
H01CB02 | oktreotid | octreotide | acromegaly neuroendocrine_tumour
  injection | 0,1 mg/ml | Sandostatin
  injection | 10 mg; 20 mg; 30 mg | Sandostatin LAR
H01CB03 | lanreotid | lanreotide | acromegaly neuroendocrine_tumour
  injection | 60 mg; 90 mg; 120 mg | Somatuline
H01CC02 | setroreliks | cetrorelix | infertility
  injection | 0,25 mg | Cetrotide
H02AA02 | fludrokortizon | fludrocortisone | adrenal_insufficiency
  tablet | 0,1 mg | Astonin-H
H02AB01 | betametazon | betamethasone | rheumatoid_arthritis severe_allergy bursitis
  injection | | Diprospan, Celestone
H02AB02 | deksametazon | dexamethasone | severe_allergy brain_oedema asthma rheumatoid_arthritis
  tablet | 0,5 mg; 0,75 mg | Dekort
  tablet | 4 mg; 8 mg | Dekort, Kordexa
  injection | 8 mg/2 ml | Dekort, Onadron, Deksamet
H02AB04 | metilprednizolon | methylprednisolone | severe_allergy asthma rheumatoid_arthritis lupus multiple_sclerosis
  tablet | 4 mg; 16 mg | Prednol, Precort
  injection | 20 mg; 250 mg | Prednol-L, Precort-Liyo, Cortipol
  injection | 40 mg | Prednol-L, Precort-Liyo, Depo-Medrol, Cortipol
H02AB06 | prednizolon | prednisolone | severe_allergy asthma rheumatoid_arthritis lupus nephrotic_syndrome
  tablet | 5 mg | Deltacortril
H02AB08 | triamsinolon | triamcinolone | rheumatoid_arthritis osteoarthritis bursitis
  injection | 40 mg | Kenacort-A
  injection | | Sinakort-A, Artropan
H02AB09 | hidrokortizon | hydrocortisone | adrenal_insufficiency
  tablet | 10 mg | Genkort
  injection | 100 mg |
H02AB13 | deflazakort | deflazacort | rheumatoid_arthritis duchenne
  tablet | 6 mg; 30 mg | Flantadin
H03AA01 | levotiroksin | levothyroxine | hypothyroidism goitre
  tablet | 25 mcg; 50 mcg; 75 mcg; 100 mcg; 125 mcg; 150 mcg | Euthyrox, Levotiron
  tablet | 175 mcg; 200 mcg | Levotiron
H03AA02 | liyotironin | liothyronine | hypothyroidism
  tablet | 25 mcg | Tiromel
H03AA03 | levotiroksin + liyotironin | levothyroxine + liothyronine | hypothyroidism
  tablet | | Bitiron
H03BA02 | propiltiyourasil | propylthiouracil | hyperthyroidism
  tablet | 50 mg | Propycil
H03BB02 | tiamazol (metimazol) | thiamazole (methimazole) | hyperthyroidism
  tablet | 5 mg; 10 mg | Thyromazol
H04AA01 | glukagon | glucagon | hypoglycaemia
  injection | 1 mg | Glucagen
H05AA02 | teriparatid | teriparatide | osteoporosis
  injection | 20 mcg | Forsteo
H05BX01 | sinakalset | cinacalcet | secondary_hyperparathyroidism
  tablet | 30 mg; 60 mg | Cineset, Cynacal
  tablet | 90 mg | Cynacal
H05BX02 | parikalsitol | paricalcitol | secondary_hyperparathyroidism
  injection | 5 mcg/ml; 10 mcg/2 ml | Parical
`;
