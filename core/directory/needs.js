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

const BODY = {
  fr: "tête main bras jambe doigt pied côte cheville",
  en: "head hand arm leg finger foot ankle wrist",
};
const HURT = [
  ...everyPair(BODY.fr, ["cassé", "cassée", "coupé", "coupée", "écrasé"]),
  ...everyPair("cassé coupé ouvert écrasé cogné coup", BODY.fr.split(" ")),
  ...everyPair("broken broke cut hit crushed banged", BODY.en.split(" ")),
];

const GOING_ASHORE = [
  ...everyPair("vers drossé", ["côte", "plage", "falaise", "digue"]),
  ...everyPair("drifting dragging blown driven", ["ashore", "shore", "beach"]),
];

/** Words that lead to Distress. */
const DANGER = `
  112, 196, 15, 18, 911, 999, snsm, cross, mrcc, vhf, 16,
  sos, mayday, may day, pan pan, mob, ${[...IN_THE_WATER, ...HURT, ...GOING_ASHORE].join()},
  danger, dangereux, détresse, urgence, urgent, secours, sauvetage, sauveteur, sauver, pompier, samu,
  garde côte, accident, feu, incendie, flamme, fumée, brûle, brûlé, brûlure, explosion, fuite de gaz, odeur de gaz,
  coule, couler, coulons, sombre, sombrer, naufrage, voie d'eau, prend l'eau, prenons l'eau, entrée d'eau,
  fuite d'eau, eau dans le bateau, eau dans la cale, remplit d'eau, rocher, caillou, cailloux,
  chavire, chavirer, chavirage, dessalé, retourné, radeau, abandonner, évacuer, évacuation,
  par dessus bord, noyé, noyée, noyade, se noie, plongeur,
  médecin, docteur, médical, médicale, ambulance, hôpital, blessé, blessée, blessure, malaise, malade,
  inconscient, inconsciente, évanoui, évanouie, saigne, saignement, hémorragie, fracture, douleur, poitrine,
  cardiaque, infarctus, avc, respire, respirer, étouffe, hypothermie, allergie, convulsion,
  mourir, mourant, perdu connaissance, perte de connaissance, sans connaissance, répond plus, réagit plus,
  assommé, assommée, coma, crise, épilepsie, asthme, diabète, diabétique, traumatisme, commotion, plaie, sang, vomit,
  fièvre, insolation, intoxication, intoxiqué, monoxyde, électrocuté, électrocution, piqûre, morsure, mal de mer,
  accouche, défibrillateur, hélicoptère, hélitreuillage,
  crame, court circuit, se remplit, pleine d'eau, plein d'eau, eau monte, inondé, inondation, planchers dans l'eau,
  quille arrachée, quille perdue, perdu la quille, coque percée, trou dans la coque, brèche, récif, écueil,
  fusée, bateau en difficulté, personne en difficulté, kitesurfeur, véliplanchiste, en péril, perdu en mer, perdu dans le brouillard, perdu dans la brume, nageur, baigneur,
  distress, emergency, rescue, coastguard, coast guard, lifeboat, life raft, liferaft, abandon, abandoning,
  fire, flame, smoke, burning, burn, burnt, gas leak, smell gas,
  sink, sinking, sunk, sank, flooding, flooded, taking water, taking in water, water coming, holed, capsize, capsized, overturned,
  leak, leaking, water in the boat, water in the bilge, filling with water, on the rocks,
  overboard, over board, fell in, fell into, drown, drowning, drowned, diver,
  doctor, medic, medical, hospital, first aid, injured, injury, injuries, hurt, wounded, ill, sick,
  unconscious, fainted, collapsed, bleeding, blood, pain, chest, heart, stroke,
  breathing, breathe, choking, hypothermia, allergic, seizure, dying,
  unresponsive, responding, passed out, knocked out, concussion, cpr, pulse, defibrillator, attack, asthma, diabetic,
  epileptic, anaphylaxis, poisoning, monoxide, electrocuted, electric shock, wound, dislocated, vomiting, fever,
  heatstroke, seasick, sting, stung, bitten, helicopter, medevac,
  gas smell, going down, going under, full of water, water rising, water ingress, swamped, hole in the hull,
  keel fell, keel gone, lost keel, knockdown, knocked down, hit a reef, lee shore, flare, lost in fog, lost at sea,
  swimmer, kitesurfer, boat in difficulty, save us`;

const BREAKDOWN = `
  panne, dépannage, dépanner, dépanneur, moteur, démarre, démarrer, démarreur, cale, caler, surchauffe, chauffe,
  batterie, alternateur, électrique, électricité, essence, gasoil, gazole, carburant, hélice, inverseur, courroie,
  jus, voyant, turbine, embrayage, transmission, tousse, désamorcé, réservoir, moteur ne répond plus,
  breakdown, broken down, broke down, brokedown, engine, motor, start, starter, stall, stalled, overheat, overheating,
  battery, batteries, jump start, alternator, electrical, power, fuel, petrol, diesel, propeller, prop, gearbox,
  outboard, impeller, belt, clutch, throttle, coolant, oil pressure, out of gas, cut out, engine not responding`;

const TOWING = `
  remorque, remorquage, remorquer, remorqué, remorqueur, tracter, échoué, échouée, échouement, échouage,
  déséchouer, envasé, ensablé, posé, planté, banc de sable, dérive, dériver,
  tow, towing, towed, towage, towboat, tug, aground, grounded, grounding, sandbank, sandbar, mud, stuck, stranded,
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
    hauban, étai, drisse, bôme, enrouleur, guindeau, bloqué, coincé, barre ne répond plus,
    shroud, forestay, halyard, boom, furler, windlass, jammed, steering not responding,
    rudder, steering, dismasted, mast, rigging, torn sail, anchor, net, fouled`,
  repatriation: `
    rapatriement, rapatrier, hébergement, hôtel, logement, dormir, rentrer, retour, train, taxi, avion,
    repatriation, repatriate, accommodation, bed, sleep, stay, home, flight, travel`,
  claims: `
    sinistre, déclarer, déclaration, dossier, indemnisation, indemniser, indemnité, remboursement, rembourser, franchise,
    claim, claiming, declare, compensation, refund, reimbursement, payout, excess, deductible`,
  damage: `
    dommage, dégât, avarie, endommagé, abîmé, abîmée, rayé, rayure, fissure, choc, collision, abordage, heurté,
    percuté, talonné, talonnage, tempête, foudre, grêle, constat, accident, vandalisme, coque,
    accrochage, accroché, cassé, tordu, enfoncé, tapé, embouti, rentré dedans, gelcoat, tiers, responsabilité,
    damage, damaged, scratch, scratched, crack, cracked, dent, hit, collided, crash, storm, lightning, hail,
    vandalism, hull, bent, bumped, rammed, smashed, scraped, third party, liability`,
  repair: `${REPAIRS}, ${SURVEY}`,
  theft: `
    vol, volée, voler, voleur, cambriolage, cambriolé, effraction, dérobé, bateau disparu, plainte,
    annexe disparue, zodiac disparu, moteur disparu, piqué, outboard stolen, outboard nicked, nicked, dinghy missing, tender missing, dinghy gone, tender gone, boat gone,
    moteur volé, theft, stolen, steal, stole, thief, thieves, burglary, burgled, robbed, break in, broken into,
    boat missing, engine stolen`,
  policy: `
    contrat, police d'assurance, souscrire, souscription, assurer, devis, tarif, prix, cotisation, prime, paiement,
    payer, prélèvement, facture, échéance, garantie, couverture, couvert, avenant, résilier, résiliation,
    renouveler, renouvellement, adresse, vendu, vente, achat, assuré, rib, iban, nouveau bateau, zone de navigation,
    policy, policies, contract, insure, quote, price, premium, payment, pay, invoice, bill, cover, coverage,
    covered, cancel, cancellation, renew, renewal, address, sold, sell, bought, insured, direct debit, bank details, new boat,
    cruising area`,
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
  on ou par pas plus pour qui s sans se suis sur un une veux y
  am an and are at can for from get has have her his i is it my need no not of or our please t the to want we with won`.split(
    /\s+/,
  ),
);
