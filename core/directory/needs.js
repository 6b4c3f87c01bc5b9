// The words that boaters use for what they need, in French and English. Commas part the entries.
// Case, accents, a plural's "s" and small words such as "the" or "de" do not count.
// A word that is often harmless ("dead", "water") stands only inside a phrase.

const everyPair = (words, endings) =>
  words.split(" ").flatMap((word) => endings.map((end) => `${word} ${end}`));

const IN_THE_WATER = [
  ...everyPair(
    "homme femme personne enfant équipier équipière mari fils fille quelqu'un tombé tombée",
    ["à la mer", "à l'eau", "disparu"],
  ),
  ...everyPair(
    "man woman person child kid crew husband wife someone fell fallen",
    ["water", "in the water", "in the sea", "missing"],
  ),
];

/** Words that lead to Distress. */
const DANGER = `
  112, 196, 15, 18, 911, 999, snsm, cross, mrcc, vhf, 16,
  sos, mayday, may day, pan pan, mob, ${IN_THE_WATER.join()},
  danger, dangereux, détresse, urgence, urgent, secours, sauvetage, sauveteur, sauver, pompier, samu,
  garde côte, accident, feu, incendie, flamme, fumée, brûle, brûlé, brûlure, explosion, fuite de gaz, odeur de gaz,
  coule, couler, coulons, sombre, sombrer, naufrage, voie d'eau, prend l'eau, prenons l'eau, entrée d'eau,
  fuite d'eau, eau dans le bateau, eau dans la cale, remplit d'eau, rocher, caillou, cailloux,
  chavire, chavirer, chavirage, dessalé, retourné, radeau, abandonner, évacuer, évacuation,
  par dessus bord, noyé, noyée, noyade, se noie, plongeur,
  médecin, docteur, médical, médicale, ambulance, hôpital, blessé, blessée, blessure, malaise, malade,
  inconscient, inconsciente, évanoui, évanouie, saigne, saignement, hémorragie, fracture, douleur, poitrine,
  cardiaque, infarctus, avc, respire, respirer, étouffe, hypothermie, allergie, convulsion,
  jambe cassée, bras cassé, mourir,
  distress, emergency, rescue, coastguard, coast guard, lifeboat, life raft, liferaft, abandon,
  fire, flame, smoke, burning, burn, burnt, gas leak, smell gas,
  sink, sinking, sunk, sank, flooding, flooded, taking water, taking in water, water coming, holed, capsize, capsized, overturned,
  leak, leaking, water in the boat, water in the bilge, filling with water, on the rocks,
  overboard, over board, fell in, fell into, drown, drowning, drowned, diver,
  doctor, medic, medical, hospital, first aid, injured, injury, injuries, hurt, wounded, ill, sick,
  unconscious, fainted, collapsed, bleeding, blood, broken leg, broken arm, pain, chest, heart, stroke,
  breathing, breathe, choking, hypothermia, allergic, seizure, dying`;

const BREAKDOWN = `
  panne, dépannage, dépanner, dépanneur, moteur, démarre, démarrer, démarreur, cale, caler, surchauffe, chauffe,
  batterie, alternateur, électrique, électricité, essence, gasoil, gazole, carburant, hélice, inverseur, courroie,
  breakdown, broken down, broke down, engine, motor, start, starter, stall, stalled, overheat, overheating,
  battery, batteries, jump start, alternator, electrical, power, fuel, petrol, diesel, propeller, prop, gearbox`;

const TOWING = `
  remorque, remorquage, remorquer, remorqué, remorqueur, tracter, échoué, échouée, échouement, échouage,
  déséchouer, envasé, banc de sable, dérive, dériver,
  tow, towing, towed, towage, towboat, tug, aground, grounded, grounding, sandbank, stuck, stranded,
  drift, drifting, adrift, salvage`;

const REPAIRS = `
  réparer, réparation, réparateur, travaux, chantier,
  repair, repaired, repairer, fix, yard, boatyard, shipyard`;

const SURVEY =
  "expert, expertise, expertiser, survey, surveyor, assessor, valuation";

/** The words of each need. A need is a situation, a group, a kind of local contact, or `danger`. */
export const WORDS_BY_NEED = {
  danger: DANGER,
  assistance:
    "aide, aider, aidez, assistance, problème, help, assist, trouble, problem",
  tow: `${BREAKDOWN}, ${TOWING},
    safran, gouvernail, barre, démâté, démâtage, mât, gréement, voile déchirée, ancre, mouillage, filet, casier,
    rudder, steering, dismasted, mast, rigging, torn sail, anchor, net, fouled`,
  repatriation: `
    rapatriement, rapatrier, hébergement, hôtel, logement, dormir, rentrer, retour, train, taxi, avion,
    repatriation, repatriate, accommodation, bed, sleep, home, flight, travel`,
  claims: `
    sinistre, déclarer, déclaration, dossier, indemnisation, indemniser, indemnité, remboursement, rembourser, franchise,
    claim, claiming, declare, compensation, refund, reimbursement, payout, excess, deductible`,
  damage: `
    dommage, dégât, avarie, endommagé, abîmé, abîmée, rayé, rayure, fissure, choc, collision, abordage, heurté,
    percuté, talonné, talonnage, tempête, foudre, grêle, constat, accident, vandalisme, coque,
    damage, damaged, scratch, scratched, crack, cracked, dent, hit, collided, crash, storm, lightning, hail,
    vandalism, hull`,
  repair: `${REPAIRS}, ${SURVEY}`,
  theft: `
    vol, volée, voler, voleur, cambriolage, cambriolé, effraction, dérobé, bateau disparu, plainte,
    moteur volé, theft, stolen, steal, stole, thief, thieves, burglary, burgled, robbed, break in, broken into,
    boat missing, engine stolen`,
  policy: `
    contrat, police d'assurance, souscrire, souscription, assurer, devis, tarif, prix, cotisation, prime, paiement,
    payer, prélèvement, facture, échéance, garantie, couverture, couvert, avenant, résilier, résiliation,
    renouveler, renouvellement, adresse, vendu, vente, achat,
    policy, policies, contract, insure, quote, price, premium, payment, pay, invoice, bill, cover, coverage,
    covered, cancel, cancellation, renew, renewal, address, sold, sell, bought`,
  certificate: `
    attestation, certificat, justificatif, preuve, papier, document,
    certificate, proof, paperwork, paper`,
  towing: `${TOWING}, panne, breakdown`,
  mechanic: `${BREAKDOWN}, mécanicien, mécanique, mécano, motoriste, mechanic, mechanical, engineer`,
  yard: `${REPAIRS}, grutage, grue, carénage, haul out, crane, lift`,
  surveyor: SURVEY,
  harbour: `
    capitainerie, port, marina, ponton, amarrage, escale,
    harbour, harbor, harbourmaster, harbour office, berth, mooring, pontoon`,
  lifeboat:
    "snsm, station de sauvetage, sauveteur, canot de sauvetage, lifeboat, rnli",
};

/** Words that say nothing of a need, as they are compared. */
export const SMALL_WORDS = new Set(
  `a ai au aux avec besoin c ce d dans de des du en est et il j je l la le les m ma me mes mon n ne nos notre nous
  on ou par pas plus pour qui s se suis sur un une veux y
  am an and are at can for from get has have i is it my need no not of or our please t the to want we with won`.split(
    /\s+/,
  ),
);
