/** What to do after damage, most urgent first. Bodies are Markdown. */
export const damageArticles = [
  {
    id: "first-steps",
    titles: {
      en: "First steps after any damage",
      fr: "Les premiers gestes après un sinistre",
    },
    bodies: {
      en: `People come first, then the boat, then the paperwork.

## Straight away

1. **Count the crew** and look for injuries. Everyone puts on a lifejacket.
2. If a life is in danger, send a **MAYDAY on VHF 16**. If it is urgent but no life is at risk, send a **PAN-PAN**.
3. Stop the damage from spreading, as far as you safely can.

## Once everyone is safe

- Note the time, your position, the wind and the sea.
- Photograph before you tidy up: the whole boat, then each damaged part.
- Take the names and numbers of witnesses.
- Declare the damage, then ask a yard for a quote.

> Wait for your insurer’s agreement before you have anything repaired.`,
      fr: `Les personnes d’abord, le bateau ensuite, les papiers en dernier.

## Tout de suite

1. **Comptez l’équipage** et vérifiez que personne n’est blessé. Tout le monde enfile un gilet.
2. Si une vie est en danger, lancez un **MAYDAY sur le canal 16**. Si c’est urgent sans danger pour les personnes, lancez un **PAN-PAN**.
3. Empêchez les dégâts de s’aggraver, sans vous mettre en danger.

## Une fois tout le monde en sécurité

- Notez l’heure, votre position, le vent et l’état de la mer.
- Photographiez avant de ranger : le bateau entier, puis chaque partie abîmée.
- Relevez le nom et le numéro des témoins.
- Déclarez le sinistre, puis demandez un devis à un chantier.

> Attendez l’accord de votre assureur avant toute réparation.`,
    },
  },
  {
    id: "collision",
    titles: { en: "After a collision", fr: "Après un abordage" },
    bodies: {
      en: `## On the water

1. Check for injuries **on both boats**.
2. Look for water coming in, above all near the impact.
3. Stay close until you know that the other boat is safe.
4. Call on **VHF 16** if someone is hurt or a boat is taking water.

## Write one report together

Both skippers sign the same report. Put in it:

- the date, time and position;
- each boat’s name, skipper and insurer;
- a sketch of both courses and the point of impact;
- the damage, any injuries and the witnesses.

Photograph both boats and the signed report. When you declare, answer yes to **Third party involved**.`,
      fr: `## Sur l’eau

1. Vérifiez qu’il n’y a pas de blessé **sur les deux bateaux**.
2. Cherchez une voie d’eau, surtout près du choc.
3. Restez à proximité tant que l’autre bateau n’est pas hors de danger.
4. Appelez sur le **canal 16** en cas de blessé ou de voie d’eau.

## Rédigez un seul constat

Les deux chefs de bord signent le même constat. Indiquez-y :

- la date, l’heure et la position ;
- le nom, le chef de bord et l’assureur de chaque bateau ;
- un croquis des deux routes et du point de choc ;
- les dégâts, les blessés éventuels et les témoins.

Photographiez les deux bateaux et le constat signé. Dans votre déclaration, répondez oui à **Tiers impliqué**.`,
    },
  },
  {
    id: "grounding",
    titles: { en: "Running aground", fr: "En cas d’échouement" },
    bodies: {
      en: `1. Check that nobody is hurt, and put on lifejackets.
2. **Do not go astern straight away.** Find out first whether the hull is holed.
3. Lift the floorboards and look for leaks.
4. If you are stuck or taking water, call on **VHF 16** and give your position.

## Before you accept a tow

In France, rescuing people is free. Towing or recovering a boat is charged. If nobody is in danger, call the assistance desk first.

## Afterwards

Note where and when you touched. Keep an eye on the bilge, photograph any damage and declare it.`,
      fr: `1. Vérifiez que personne n’est blessé et enfilez les gilets.
2. **Ne battez pas arrière tout de suite.** Assurez-vous d’abord que la coque n’est pas percée.
3. Soulevez les planchers et cherchez une voie d’eau.
4. Si vous restez échoué ou si l’eau entre, appelez sur le **canal 16** et donnez votre position.

## Avant d’accepter un remorquage

En France, le secours aux personnes est gratuit. Le remorquage ou la récupération d’un bateau est payant. Si personne n’est en danger, appelez d’abord l’assistance.

## Ensuite

Notez le lieu et l’heure du talonnage. Surveillez les fonds, photographiez les dégâts et déclarez-les.`,
    },
  },
  {
    id: "fire",
    titles: { en: "Fire on board", fr: "Le feu à bord" },
    bodies: {
      en: `1. **Stop the boat.** Everyone puts on a lifejacket.
2. Keep the flames downwind, so that they blow away from the crew.
3. Shut off the fuel.
4. Aim the extinguisher at the **base of the flames**.
5. Send a **MAYDAY on VHF 16**. If someone is free, they do it while you fight the fire.

> Never throw water on burning fuel or on an electrical fire.

## Afterwards

Watch for the fire starting again. Photograph the damage before you clear anything, and keep the burnt parts for the surveyor.`,
      fr: `1. **Stoppez le bateau.** Tout le monde enfile un gilet.
2. Gardez les flammes sous le vent, pour qu’elles s’éloignent de l’équipage.
3. Coupez l’arrivée de carburant.
4. Dirigez l’extincteur vers la **base des flammes**.
5. Lancez un **MAYDAY sur le canal 16**. Si quelqu’un est disponible, il s’en charge pendant que vous combattez le feu.

> Ne jetez jamais d’eau sur du carburant en feu ni sur un feu électrique.

## Ensuite

Guettez une reprise du feu. Photographiez les dégâts avant de déblayer, et gardez les pièces brûlées pour l’expert.`,
    },
  },
  {
    id: "theft",
    titles: { en: "Theft or break-in", fr: "Vol ou effraction" },
    bodies: {
      en: `**The time to declare a theft is short**: it can be as little as two working days.

1. Leave everything as you found it, and photograph forced locks and hatches.
2. File a complaint with the **police or gendarmerie**, and keep the receipt.
3. List what is missing, with serial numbers and invoices if you have them.
4. Declare the theft, and add a photo of the receipt.
5. Close the boat up again, so that nothing more is lost.`,
      fr: `**Le délai pour déclarer un vol est court** : il peut n’être que de deux jours ouvrés.

1. Laissez tout en l’état, et photographiez les serrures et les panneaux forcés.
2. Portez plainte auprès de la **police ou de la gendarmerie**, et gardez le récépissé.
3. Dressez la liste de ce qui manque, avec les numéros de série et les factures si vous les avez.
4. Déclarez le vol, et joignez une photo du récépissé.
5. Refermez le bateau pour éviter d’autres pertes.`,
    },
  },
  {
    id: "declaring",
    titles: { en: "Declaring in time", fr: "Déclarer dans les délais" },
    bodies: {
      en: `Declare as soon as you know of the damage. Your contract sets the deadline, and the claim form works out the date for you.

In France, a contract gives you at least **five working days**, or **two for a theft** (Code des assurances, article L113-2).

## What to have ready

- The date, time and place.
- What happened, in your own words.
- Photos. You can add more later.
- The name and boat of anyone else involved.

## If you are late

Declare all the same, and say why. In France, lateness costs you your cover only if the contract says so and the insurer shows that the delay harmed it.`,
      fr: `Déclarez le sinistre dès que vous en avez connaissance. Votre contrat fixe le délai, et le formulaire calcule la date pour vous.

En France, le contrat vous laisse au moins **cinq jours ouvrés**, ou **deux en cas de vol** (Code des assurances, article L113-2).

## À préparer

- La date, l’heure et le lieu.
- Le récit des faits, avec vos mots.
- Des photos. Vous pourrez en ajouter plus tard.
- Le nom et le bateau de tout tiers impliqué.

## Si le délai est passé

Déclarez quand même, en expliquant pourquoi. En France, un retard ne vous prive de garantie que si le contrat le prévoit et si l’assureur prouve que ce retard lui a causé un préjudice.`,
    },
  },
];
