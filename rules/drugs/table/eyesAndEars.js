// ATC group S. Model-labelled; the format is described in index.js.
export default `
S01AA01 | kloramfenikol | chloramphenicol | eye_infection
  eye_ointment | %1 |
S01AA12 | tobramisin | tobramycin | eye_infection
  eye_drops | %0,3 | Tobsin
  eye_drops | | Tobrex
  eye_ointment | %0,3 | Tobrex, Tobrased
S01AA13 | fusidik asit | fusidic acid | eye_infection
  eye_drops | %1 |
  eye_drops | | Fucithalmic
S01AA23 | netilmisin | netilmicin | eye_infection
  eye_drops | %0,3 | Netira
S01AA30 | oksitetrasiklin + polimiksin B | oxytetracycline + polymyxin B | eye_infection
  eye_ointment | | Terramycin
S01AD09 | gansiklovir | ganciclovir | herpes_keratitis
  eye_gel | %0,15 | Virgan
S01AE01 | ofloksasin | ofloxacin | eye_infection
  eye_drops | %0,3 | Exocin
S01AE03 | siprofloksasin | ciprofloxacin | eye_infection
  eye_drops | %0,3 | Siprogut
S01AE05 | levofloksasin | levofloxacin | eye_infection
  eye_drops | %0,5 |
S01AE07 | moksifloksasin | moxifloxacin | eye_infection
  eye_drops | %0,5 | Moxai, Demoxif
S01BA01 | deksametazon | dexamethasone | eye_inflammation
  eye_drops | %0,1 | Maxidex
  eye_ointment | %0,1 | Maxidex
S01BA04 | prednizolon | prednisolone | eye_inflammation
  eye_drops | %1 | Pred Forte
S01BA07 | florometolon | fluorometholone | eye_inflammation
  eye_drops | %0,1 | Flarex
  eye_drops | | FML
S01BA14 | loteprednol | loteprednol | eye_inflammation eye_allergy
  eye_drops | %0,5 | Lotemax, Dolte
S01BC03 | diklofenak | diclofenac | eye_inflammation
  eye_drops | %0,1 | Inflased
S01BC05 | ketorolak | ketorolac | eye_inflammation
  eye_drops | %0,4 | Acular LS
S01BC10 | nepafenak | nepafenac | eye_inflammation
  eye_drops | %0,1; %0,3 | Apfecto
S01CA01 | moksifloksasin + deksametazon | moxifloxacin + dexamethasone | eye_inflammation eye_infection
  eye_drops | | Moxidexa
S01EA05 | brimonidin | brimonidine | glaucoma
  eye_drops | %0,15 | Brimogut
  eye_drops | %0,2 |
S01EB01 | pilokarpin | pilocarpine | glaucoma
  eye_drops | %2 | Pilosed
S01EC01 | asetazolamid | acetazolamide | glaucoma
  tablet | 250 mg | Diazomid
S01EC03 | dorzolamid | dorzolamide | glaucoma
  eye_drops | %2 |
S01EC04 | brinzolamid | brinzolamide | glaucoma
  eye_drops | %1 |
S01ED05 | karteolol | carteolol | glaucoma
  eye_drops | %2 | Carteol
S01ED51 | dorzolamid + timolol | dorzolamide + timolol | glaucoma
  eye_drops | | Oftomix, Tomec
S01ED51 | brimonidin + timolol | brimonidine + timolol | glaucoma
  eye_drops | | Combigan
S01ED51 | brinzolamid + timolol | brinzolamide + timolol | glaucoma
  eye_drops | | Azarga
S01ED51 | latanoprost + timolol | latanoprost + timolol | glaucoma
  eye_drops | | Xalacom
S01ED51 | travoprost + timolol | travoprost + timolol | glaucoma
  eye_drops | | Duotrav
S01ED51 | bimatoprost + timolol | bimatoprost + timolol | glaucoma
  eye_drops | | Ganfort
S01EE01 | latanoprost | latanoprost | glaucoma
  eye_drops | %0,005 | Xalatan, Latapol
S01EE03 | bimatoprost | bimatoprost | glaucoma
  eye_drops | %0,01 | Lumigan RC
S01EE04 | travoprost | travoprost | glaucoma
  eye_drops | %0,004 |
  eye_drops | | Travatan
S01GA02 | tetrizolin | tetryzoline | red_eye
  eye_drops | %0,05 | Visine
S01GX07 | azelastin | azelastine | eye_allergy
  eye_drops | %0,05 | Allergodil
S01GX08 | ketotifen | ketotifen | eye_allergy
  eye_drops | %0,025 | Zaditen
S01GX09 | olopatadin | olopatadine | eye_allergy
  eye_drops | %0,1 | Patanol, Ofnol
  eye_drops | %0,2 | Ofnol
S01GX10 | epinastin | epinastine | eye_allergy
  eye_drops | %0,05 | Relestat
S01LA04 | ranibizumab | ranibizumab | macular_degeneration macular_oedema
  injection | 10 mg/ml | Lucentis
S01LA05 | aflibersept | aflibercept | macular_degeneration macular_oedema
  injection | 40 mg/ml | Eylea
S01XA18 | siklosporin | ciclosporin | dry_eye
  eye_drops | %0,05 | Restasis, Depores
S01XA20 | polivinil alkol + povidon | polyvinyl alcohol + povidone | dry_eye
  eye_drops | | Refresh, Novaqua
S01XA20 | sodyum hiyalüronat | sodium hyaluronate | dry_eye
  eye_drops | %0,15 | Eyestil, Dryex
S01XA20 | dekstran + hipromelloz | dextran + hypromellose | dry_eye
  eye_drops | | Tears Naturale
S02AA15 | siprofloksasin | ciprofloxacin | outer_ear_infection
  ear_drops | %0,3 | Siprogut
S03AA06 | gentamisin | gentamicin | eye_infection outer_ear_infection
  eye_drops | %0,3 |
`;
