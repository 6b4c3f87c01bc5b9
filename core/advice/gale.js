/** What to do when a gale warning is issued. Bodies are Markdown. */
export const galeArticles = [
  {
    id: "gale-warnings",
    titles: {
      en: "Understanding the warning",
      fr: "Comprendre l’avis de coup de vent",
    },
    bodies: {
      en: `Météo-France issues a special bulletin (**BMS**) from force 7 along the coast and from force 8 offshore, normally no more than 24 hours ahead.

- **Force 7, near gale** (*grand frais*): 28 to 33 knots.
- **Force 8, gale** (*coup de vent*): 34 to 40 knots.

These are mean speeds. Gusts are stronger.

## Decide early

- **In harbour:** stay there, and secure the boat now.
- **At sea:** head for shelter if you can reach it well before the wind. If not, prepare the boat and keep sea room.

> This app’s forecast does not replace the official bulletin. Keep listening to VHF 16.`,
      fr: `Météo-France émet un bulletin météorologique spécial (**BMS**) dès force 7 à la côte et dès force 8 au large, en principe 24 heures à l’avance au plus.

- **Force 7, grand frais** : 28 à 33 nœuds.
- **Force 8, coup de vent** : 34 à 40 nœuds.

Il s’agit du vent moyen. Les rafales sont plus fortes.

## Décidez tôt

- **Au port** : restez-y, et préparez le bateau dès maintenant.
- **En mer** : gagnez un abri si vous pouvez l’atteindre bien avant le vent. Sinon, préparez le bateau et gardez de l’eau à courir.

> Les prévisions de cette application ne remplacent pas le bulletin officiel. Gardez la veille sur le canal 16.`,
    },
  },
  {
    id: "gale-at-sea",
    titles: {
      en: "At sea: prepare the boat",
      fr: "En mer : préparer le bateau",
    },
    bodies: {
      en: `Do it all while the deck is still easy to work on.

1. **Reef early.**
2. Lash down everything on deck, and stow whatever could fly about below.
3. Shut every hatch and porthole.
4. Charge the batteries, the handheld VHF and this phone.
5. Fix your position, and check what lies downwind of you.

> Keep away from a lee shore. A coast that the wind blows you towards leaves no room for a mistake or a breakdown.`,
      fr: `Faites tout tant que le pont est encore praticable.

1. **Réduisez la toile tôt.**
2. Saisissez tout sur le pont, et rangez ce qui pourrait voler à l’intérieur.
3. Fermez tous les panneaux et les hublots.
4. Chargez les batteries, la VHF portable et ce téléphone.
5. Faites le point, et regardez ce qui se trouve sous votre vent.

> Écartez-vous d’une côte sous le vent. Si le vent vous pousse vers la terre, vous n’avez plus de marge en cas d’erreur ou d’avarie.`,
    },
  },
  {
    id: "gale-crew",
    titles: {
      en: "At sea: prepare the crew",
      fr: "En mer : préparer l’équipage",
    },
    bodies: {
      en: `1. **Lifejackets on, tethers clipped** before anyone goes on deck.
2. Dress warmly before you get wet.
3. Eat now, and keep hot food and drink within reach.
4. Give someone ashore your position, your plan and when you will next call.
5. Show everyone the VHF and the **MOB** button of this app.

## If things get worse

Call early on **VHF 16**: **PAN-PAN** if it is urgent, **MAYDAY** if a life is in danger. Boats nearby hear the radio; they do not hear a phone call.`,
      fr: `1. **Gilet capelé, longe crochée** avant de monter sur le pont.
2. Couvrez-vous avant d’être mouillés.
3. Mangez maintenant, et gardez un repas et une boisson chauds à portée de main.
4. Donnez à un proche à terre votre position, vos intentions et l’heure de votre prochain appel.
5. Montrez à chacun la VHF et le bouton **MOB** de cette application.

## Si la situation se dégrade

Appelez tôt sur le **canal 16** : **PAN-PAN** en cas d’urgence, **MAYDAY** si une vie est en danger. Les bateaux voisins entendent la radio, pas un appel téléphonique.`,
    },
  },
  {
    id: "gale-in-harbour",
    titles: {
      en: "In harbour: secure the boat",
      fr: "Au port : préparer le bateau",
    },
    bodies: {
      en: `## Lines

- **Double every line**, and take each to a separate cleat or ring.
- Protect them wherever they rub.
- Check that the fenders are firm and at the right height.

## On board

- Take off sails, covers and anything else that catches the wind.
- Close hatches and seacocks, but **leave the drains open**.
- Photograph the boat and its lines as you leave.

> Once it blows, stay off the pontoons and quays. No boat is worth a life.`,
      fr: `## Amarres

- **Doublez chaque amarre**, en la frappant sur un taquet ou un anneau différent.
- Protégez-les du ragage.
- Vérifiez que les pare-battages sont gonflés et à la bonne hauteur.

## À bord

- Retirez les voiles, les tauds et tout ce qui donne prise au vent.
- Fermez les panneaux et les vannes, mais **laissez ouvertes les évacuations d’eau**.
- Photographiez le bateau et son amarrage en partant.

> Quand le vent est là, n’allez ni sur les pontons ni sur les quais. Aucun bateau ne vaut une vie.`,
    },
  },
  {
    id: "gale-afterwards",
    titles: { en: "After the gale", fr: "Après le coup de vent" },
    bodies: {
      en: `Wait until the warning is lifted before you go to the boat.

1. Look in the bilge, and find where any water came from.
2. Check the lines, cleats, hull and rigging.
3. Photograph any damage **before you move anything**.
4. Replace chafed lines and cover any opening, so that the damage stops there.
5. If your boat touched another, note its name and tell the harbour office.
6. Declare the damage, and wait for your insurer’s agreement before repairs.`,
      fr: `Attendez la fin de l’avis avant de vous rendre au bateau.

1. Inspectez les fonds, et cherchez d’où vient l’eau s’il y en a.
2. Contrôlez les amarres, les taquets, la coque et le gréement.
3. Photographiez les dégâts **avant de déplacer quoi que ce soit**.
4. Remplacez les amarres usées et bâchez toute ouverture, pour que les dégâts s’arrêtent là.
5. Si votre bateau en a touché un autre, notez son nom et prévenez la capitainerie.
6. Déclarez le sinistre, et attendez l’accord de votre assureur avant de réparer.`,
    },
  },
];
