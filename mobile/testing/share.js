import { fireEvent, within } from "@testing-library/react-native";

import { screen, wait } from "./phone";

const HIDDEN = { includeHiddenElements: true };

/** Lets the card that is being made load and be captured. Answers its text, and whether it had a photo. */
export async function developCard() {
  const card = within(screen.getByTestId("share-picture", HIDDEN));
  const text = card
    .getAllByText(/./, HIDDEN)
    .flatMap(({ props }) => props.children)
    .join("\n");
  const photo = card.queryByTestId("share-picture-photo", HIDDEN);
  if (photo) fireEvent(photo, "loadEnd");
  await wait(3000);
  await wait(100);
  return { text, hasPhoto: photo !== null };
}
